import { type Line, measure, segmentAt } from '@core/geometry';
import { type Job, STEPS_PER_YIELD } from '@core/job';
import { CLIMB, CLIMB_SCORES, type Climb, type ClimbCategory, GAIN, type Path } from '@core/model';

import { type HeightRun, heightsOf, readRun } from './heights';

/** Steps of a run. */
type Span = [first: number, last: number];

/** A road steeper than this is rising. */
const RISING_PCT = 2;

/** A rise ends once the road has fallen this far behind that slope; a big climb forgives more. */
const RESPITE = { minM: 7, maxM: 15, shareOfAscent: 0.02, maxLengthM: 1500 };

/** How far smoothing spreads a climb's foot and top. */
const BLUR_M = GAIN.smoothingM * 0.6;

/** Null where the slope is too short or too gentle to be a climb. */
export function categoryOf(lengthM: number, gradePct: number): ClimbCategory | null {
  if (lengthM < CLIMB.minLengthM || gradePct < CLIMB.minGradePct) return null;
  const score = Math.round(lengthM * gradePct);
  return CLIMB_SCORES.find(([, above]) => score > above)?.[0] ?? null;
}

/** The stretches that gain most on a steady slope, so none begins or ends with flatter road. */
function* risesIn({ eleM, stepM }: HeightRun, [first, last]: Span, slopePct: number): Job<Span[]> {
  const slopeM = (stepM * slopePct) / 100;
  const rises: Span[] = [];
  let work = 0;
  for (let foot = first; foot < last; foot++) {
    if (++work % STEPS_PER_YIELD === 0) yield;
    if (eleM[foot + 1] - eleM[foot] <= slopeM) continue;
    let top = foot;
    let bestLeadM = 0;
    for (let step = foot + 1; step <= last && (step - top - 1) * stepM <= RESPITE.maxLengthM; step++) {
      if (++work % STEPS_PER_YIELD === 0) yield;
      const leadM = eleM[step] - eleM[foot] - (step - foot) * slopeM;
      if (leadM > bestLeadM) {
        top = step;
        bestLeadM = leadM;
        continue;
      }
      const respiteM = RESPITE.minM + RESPITE.shareOfAscent * (eleM[top] - eleM[foot]);
      if (leadM <= 0 || bestLeadM - leadM > Math.min(RESPITE.maxM, respiteM)) break;
    }
    if ((top - foot) * stepM >= CLIMB.minLengthM - 2 * BLUR_M) rises.push([foot, top]);
    foot = top;
  }
  return rises;
}

interface End {
  index: number;
  atM: number;
  eleM: number;
}

/** Finds a climb's foot (-1) or top (1) among the line's own points, where smoothing has not blurred it. */
function sharpen(line: Line, run: HeightRun, step: number, outwards: -1 | 1, slopePct: number): End {
  const nearM = run.startM + step * run.stepM;
  const fromM = Math.max(run.startM, nearM - BLUR_M);
  const toM = Math.min(run.startM + (run.eleM.length - 1) * run.stepM + 0.001, nearM + BLUR_M);
  let end = { index: segmentAt(line, nearM) + (outwards > 0 ? 1 : 0), atM: nearM, eleM: run.eleM[step] };
  let bestLeadM = -Infinity;
  for (let index = segmentAt(line, fromM); line.alongM[index] <= toM; index++) {
    const atM = line.alongM[index];
    const eleM = line.points[index].ele ?? NaN;
    const leadM = outwards * (eleM - (atM * slopePct) / 100);
    if (atM < fromM || !(leadM > bestLeadM)) continue;
    bestLeadM = leadM;
    end = { index, atM, eleM };
  }
  // A single reading may be noise, so it counts only as far as the smoothed road bears it out.
  const smoothedM = [-1, -0.5, 0, 0.5, 1].map((share) => readRun(run, 'eleM', end.atM + share * BLUR_M));
  const eleM = Math.max(Math.min(...smoothedM), Math.min(Math.max(...smoothedM), end.eleM));
  return { ...end, eleM };
}

const toTenths = (value: number): number => Math.round(value * 10) / 10;

function climbOver(line: Line, run: HeightRun, [first, last]: Span): Climb | null {
  const halfGradePct = (50 * (run.eleM[last] - run.eleM[first])) / ((last - first) * run.stepM);
  const foot = sharpen(line, run, first, -1, halfGradePct);
  const top = sharpen(line, run, last, 1, halfGradePct);
  const lengthM = Math.round(top.atM - foot.atM);
  const ascentM = toTenths(top.eleM - foot.eleM);
  const gradePct = (100 * ascentM) / lengthM;
  const avgGradePct = toTenths(gradePct);
  const category = categoryOf(lengthM, Math.max(gradePct, Math.min(avgGradePct, CLIMB.minGradePct)));
  if (!category) return null;
  return {
    startIdx: foot.index,
    endIdx: top.index,
    startM: foot.atM,
    lengthM,
    ascentM,
    avgGradePct,
    category,
  };
}

export function* climbsOf(path: Path): Job<Climb[]> {
  const line = yield* measure(path);
  const climbs: Climb[] = [];
  for (const run of (yield* heightsOf(path)).runs) {
    for (const rise of yield* risesIn(run, [0, run.eleM.length - 1], RISING_PCT)) {
      const whole = climbOver(line, run, rise);
      // A rise that is too gentle as a whole may still hold a climb.
      const parts = whole ? [] : yield* risesIn(run, rise, CLIMB.minGradePct);
      for (const climb of [whole, ...parts.map((part) => climbOver(line, run, part))]) {
        if (climb) climbs.push(climb);
      }
      yield;
    }
  }
  return climbs;
}
