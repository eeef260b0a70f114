import { type Line, pointAt, RADIANS_PER_DEG, turnBetween } from '@core/geometry';

import { type Edge, edgesAround, type Foot, type Heading, headingOf, nearestAlong } from './edges';
import type { RoadTile, Spot } from './roadTile';

/** A stretch of line around a corner, moved onto the ways that it follows. */
export interface Fit {
  edges: Edge[];
  /** The moved line, by its distance along the whole. */
  spotAt: (atM: number) => Spot;
  before: (Foot | undefined)[];
  after: (Foot | undefined)[];
  /** How far the moved line still strays from its ways. */
  strayM: number;
  /** The line clearly follows mapped ways here. */
  isOnWays: boolean;
  /** The turn that those ways make, where a drifting line blurs it. */
  mappedTurnDeg?: number;
}

/** On each side of the corner. A tile holds about this much of its neighbours' ways. */
const SAMPLES_M = [5, 9, 13, 17, 21, 25];
const HEADING_M = 9;
const LOST_M = 5;
const EXACT_M = 0.7;
const MAX_SHIFT_M = 12;
const SEARCH_M = [MAX_SHIFT_M, 9, 7, 6, 5];
const MAX_STRAY_M = 3;

export function headingAt(spotAt: Fit['spotAt'], atM: number, overM: number): Heading {
  return headingOf(spotAt(atM), spotAt(atM - overM / 2), spotAt(atM + overM / 2));
}

/** The shift that best closes the distances to the ways. A straight way says nothing about shifts along it. */
function bestShift(headings: Heading[], feet: (Foot | undefined)[]): Spot {
  const damping = 0.3;
  let [xx, xy, yy, pullX, pullY] = [damping, 0, damping, 0, 0];
  feet.forEach((foot, sample) => {
    if (!foot) return;
    const { dx, dy } = foot.edge;
    xx += dy * dy;
    xy -= dx * dy;
    yy += dx * dx;
    pullX += foot.x - headings[sample].x;
    pullY += foot.y - headings[sample].y;
  });
  const determinant = xx * yy - xy * xy;
  return { x: (yy * pullX - xy * pullY) / determinant, y: (xx * pullY - xy * pullX) / determinant };
}

const strayOf = (feet: (Foot | undefined)[]): number =>
  feet.reduce((sum, foot) => sum + Math.min(LOST_M, foot?.offM ?? LOST_M), 0) / feet.length;

/** The mean direction of the ways under the samples next to the corner. */
function courseOf(headings: Heading[], feet: (Foot | undefined)[]): number {
  let [eastward, northward] = [0, 0];
  feet.slice(0, SAMPLES_M.length / 2).forEach((foot, sample) => {
    const heading = headings[sample];
    const { dx, dy } = foot?.edge ?? heading;
    const sense = Math.sign(dx * heading.dx + dy * heading.dy);
    eastward += sense * dx;
    northward += sense * dy;
  });
  return Math.atan2(eastward, northward) / RADIANS_PER_DEG;
}

export function fitAround(line: Line, cornerM: number, roads: RoadTile): Fit {
  const shift = { x: 0, y: 0 };
  const spotAt = (atM: number): Spot => {
    const { x, y } = roads.spotOf(pointAt(line, atM));
    return { x: x + shift.x, y: y + shift.y };
  };
  const edges = edgesAround(roads.ways, spotAt(cornerM), Math.max(...SAMPLES_M) + MAX_SHIFT_M);
  const headings = [-1, 1].flatMap((way) =>
    SAMPLES_M.map((m) => headingAt(spotAt, cornerM + way * m, HEADING_M)),
  );
  const feetWithin = (withinM: number): (Foot | undefined)[] =>
    headings.map((heading) => nearestAlong(edges, heading, withinM));

  let feet = feetWithin(SEARCH_M[0]);
  const isExact = feet.filter((foot) => foot && foot.offM < EXACT_M).length >= feet.length * 0.75;
  for (const withinM of isExact ? [] : SEARCH_M.slice(1)) {
    const step = bestShift(headings, feet);
    for (const spot of [shift, ...headings]) {
      spot.x += step.x;
      spot.y += step.y;
    }
    feet = feetWithin(withinM);
  }
  const [before, after] = [feet.slice(0, SAMPLES_M.length), feet.slice(SAMPLES_M.length)];
  const isOnWays =
    Math.max(strayOf(before), strayOf(after)) <= MAX_STRAY_M && Math.hypot(shift.x, shift.y) <= MAX_SHIFT_M;
  const fit = { edges, spotAt, before, after, isOnWays };
  if (isExact) return { ...fit, strayM: 0 };
  const mappedTurnDeg = turnBetween(
    courseOf(headings, before),
    courseOf(headings.slice(before.length), after),
  );
  return { ...fit, strayM: strayOf(feet), mappedTurnDeg };
}
