import { moveBy, RADIANS_PER_DEG } from '@core/geometry';
import type { LatLon } from '@core/model';

/** Two corners at `reachM` from the start, either side of a bearing. */
export interface Triangle {
  bearingDeg: number;
  /** Negative is anticlockwise. */
  halfAngleDeg: number;
  reachM: number;
  /** Which of the router's choices to ask for, from 0. */
  alternative: number;
}

export interface Attempt extends Triangle {
  /** Of the loop that came back, if one did. */
  lengthM?: number;
}

/** Roads are about this much longer than the triangle, once spurs are cut. */
const USUAL_DETOUR = 1.3;
const [MIN_DETOUR, MAX_DETOUR] = [0.8, 2.2];
const STEADY_WITHIN = 0.1;

/**
 * Each try should show roads that the earlier ones have not: it turns aside, goes the other way round or asks
 * for the router's second choice. The second keeps its direction and so corrects the size of the first.
 */
const SHAPES: [turnDeg: number, halfAngleDeg: number, alternative: number][] = [
  [0, 30, 0],
  [0, -30, 1],
  [35, 30, 0],
  [-35, -30, 1],
  [0, 55, 1],
  [-35, 30, 0],
  [35, -30, 1],
  [0, -15, 1],
  [60, 30, 0],
  [-60, -30, 0],
];

const perimeterPerReach = (halfAngleDeg: number): number =>
  2 + 2 * Math.abs(Math.sin(halfAngleDeg * RADIANS_PER_DEG));

/** An extreme detour is mostly one corner's bad luck. It is believed only when the next try repeats it. */
function detoursOf(attempts: readonly Attempt[]): number[] {
  const detours = attempts.flatMap(({ lengthM, reachM, halfAngleDeg }) =>
    lengthM ? lengthM / reachM / perimeterPerReach(halfAngleDeg) : [],
  );
  const isSteady =
    detours.length > 1 && detours.every((detour) => Math.abs(detour / detours[0] - 1) < STEADY_WITHIN);
  return isSteady ? detours : detours.map((detour) => Math.min(MAX_DETOUR, Math.max(MIN_DETOUR, detour)));
}

const geometricMean = (values: number[]): number =>
  values.reduce((product, value) => product * value, 1) ** (1 / values.length);

/** The triangle most likely to give a loop of `lengthM`, from what this direction and all of them gave so far. */
export function nextTriangle(
  bearingDeg: number,
  lengthM: number,
  own: readonly Attempt[],
  all: readonly Attempt[],
): Triangle {
  const [turnDeg, halfAngleDeg, alternative] = SHAPES[own.length % SHAPES.length];
  const [ownDetours, allDetours] = [detoursOf(own), detoursOf(all)];
  const detour = geometricMean(
    ownDetours.length > 0 ? ownDetours : [USUAL_DETOUR, USUAL_DETOUR, ...allDetours],
  );
  return {
    bearingDeg: bearingDeg + turnDeg,
    halfAngleDeg,
    alternative,
    reachM: lengthM / detour / perimeterPerReach(halfAngleDeg),
  };
}

export const cornersOf = (start: LatLon, { bearingDeg, halfAngleDeg, reachM }: Triangle): LatLon[] =>
  [-halfAngleDeg, halfAngleDeg].map((asideDeg) => moveBy(start, reachM, bearingDeg + asideDeg));
