/** Two corners at `reachM` from the start, either side of a bearing. */
export interface Triangle {
  bearingDeg: number;
  halfAngleDeg: number;
  reachM: number;
}

export interface Attempt extends Triangle {
  /** Of the loop that came back, if one did. */
  lengthM?: number;
}

/** Roads are about this much longer than the triangle, once spurs are cut. */
const USUAL_DETOUR = 1.3;
const [MIN_DETOUR, MAX_DETOUR] = [0.8, 2.2];

/** Each try moves the corners sideways too, since a corner that snaps to the same road gives the same loop. */
const SHAPES = [
  { turnDeg: 0, halfAngleDeg: 30 },
  { turnDeg: 0, halfAngleDeg: 30 },
  { turnDeg: 15, halfAngleDeg: 35 },
  { turnDeg: -15, halfAngleDeg: 35 },
  { turnDeg: 0, halfAngleDeg: 50 },
  { turnDeg: 25, halfAngleDeg: 22 },
  { turnDeg: -25, halfAngleDeg: 22 },
  { turnDeg: 20, halfAngleDeg: 50 },
  { turnDeg: -20, halfAngleDeg: 50 },
  { turnDeg: 0, halfAngleDeg: 18 },
];

const perimeterPerReach = (halfAngleDeg: number): number => 2 + 2 * Math.sin((halfAngleDeg * Math.PI) / 180);

const detoursOf = (attempts: readonly Attempt[]): number[] =>
  attempts.flatMap(({ lengthM, reachM, halfAngleDeg }) =>
    lengthM
      ? Math.min(MAX_DETOUR, Math.max(MIN_DETOUR, lengthM / reachM / perimeterPerReach(halfAngleDeg)))
      : [],
  );

const geometricMean = (values: number[]): number =>
  values.reduce((product, value) => product * value, 1) ** (1 / values.length);

/** The triangle most likely to give a loop of `lengthM`, from what this direction and all of them gave so far. */
export function nextTriangle(
  bearingDeg: number,
  lengthM: number,
  own: readonly Attempt[],
  all: readonly Attempt[],
): Triangle {
  const { turnDeg, halfAngleDeg } = SHAPES[own.length % SHAPES.length];
  const [ownDetours, allDetours] = [detoursOf(own), detoursOf(all)];
  const detour = geometricMean(
    ownDetours.length > 0 ? ownDetours : [USUAL_DETOUR, USUAL_DETOUR, ...allDetours],
  );
  return {
    bearingDeg: bearingDeg + turnDeg,
    halfAngleDeg,
    reachM: lengthM / detour / perimeterPerReach(halfAngleDeg),
  };
}
