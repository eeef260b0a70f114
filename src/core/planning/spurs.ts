import { distanceBetween, METRES_PER_DEG, metresPerDegLon, wrapDeg } from '@core/geometry';
import { type Job, STEPS_PER_YIELD } from '@core/job';
import type { LatLon } from '@core/model';

import { hintAt, type HintedLine } from './hints';
import { placeKey } from './loopShape';

/** A lobe shorter than this only turns the rider round, as a block or a car park does. */
const MIN_LOBE_M = 1500;
/** Area against that of a circle of the same length: 0 is out and back, a triangle has 0.6. */
const MIN_ROUNDNESS = 0.15;
const ROUNDABOUT_COMMANDS = [13, 14];
const ROUNDABOUT_M = 150;

interface Step {
  index: number;
  /** Where the line goes on from: after a cut, the later visit of the same place. */
  leavesAt: number;
  alongM: number;
  sweptM2: number;
}

/** The signed area of the triangle between the origin and a segment. */
function sweptBy(origin: LatLon, from: LatLon, to: LatLon): number {
  const cross =
    wrapDeg(from.lon - origin.lon) * (to.lat - origin.lat) -
    wrapDeg(to.lon - origin.lon) * (from.lat - origin.lat);
  return (cross * metresPerDegLon(origin.lat) * METRES_PER_DEG) / 2;
}

function* stepsWithoutSpurs(points: readonly LatLon[]): Job<Step[]> {
  const sweeps = points.map((point, index) => sweptBy(points[0], points[index - 1] ?? point, point));
  const loopM2 = Math.abs(sweeps.reduce((sum, sweep) => sum + sweep, 0));
  const isSpur = (from: Step, to: Step): boolean => {
    const lengthM = to.alongM - from.alongM;
    const areaM2 = Math.abs(to.sweptM2 - from.sweptM2);
    // The loop itself also returns to a place, where it shares its first and last street.
    if (areaM2 > loopM2 / 2 + 1) return false;
    return lengthM < MIN_LOBE_M || (4 * Math.PI * areaM2) / lengthM ** 2 < MIN_ROUNDNESS;
  };

  const steps: Step[] = [{ index: 0, leavesAt: 0, alongM: 0, sweptM2: 0 }];
  const stepByPlace = new Map([[placeKey(points[0]), 0]]);
  for (let index = 1; index < points.length; index++) {
    const last = steps[steps.length - 1];
    const alongM = last.alongM + distanceBetween(points[index - 1], points[index]);
    const step = { index, leavesAt: index, alongM, sweptM2: last.sweptM2 + sweeps[index] };
    const earlier = stepByPlace.get(placeKey(points[index]));
    if (earlier !== undefined && isSpur(steps[earlier], step)) {
      for (const cut of steps.splice(earlier + 1)) stepByPlace.delete(placeKey(points[cut.index]));
      steps[earlier].leavesAt = index;
    } else {
      stepByPlace.set(placeKey(points[index]), steps.length);
      steps.push(step);
    }
    if (index % STEPS_PER_YIELD === 0) yield;
  }
  return steps;
}

const isRoundabout = (hint?: number[]): hint is number[] => ROUNDABOUT_COMMANDS.includes(hint?.[1] ?? 0);

/** Removes a loop's out-and-back stretches, and gives each junction where one began its new hint. */
export function* cutSpurs(loop: HintedLine): Job<HintedLine> {
  const steps = yield* stepsWithoutSpurs(loop.points);
  const points = steps.map(({ index }) => loop.points[index]);
  const hintByIndex = new Map(loop.hints.map((hint) => [hint[0], hint]));
  const hints: number[][] = [];
  steps.forEach(({ index, leavesAt, alongM }, position) => {
    const hint = hintByIndex.get(leavesAt);
    const previous = hints.at(-1);
    const isInRoundabout = isRoundabout(previous) && alongM - steps[previous[0]].alongM < ROUNDABOUT_M;
    if (leavesAt === index || points.length === position + 1 || position === 0) {
      if (hint && leavesAt === index) hints.push([position, ...hint.slice(1)]);
    } else if (isRoundabout(hint) && isInRoundabout) {
      // The spur was one of the exits, which the rider now passes.
      previous[2] += hint[2];
    } else {
      hints.push(hintAt(points, position));
    }
  });
  return { points, hints };
}
