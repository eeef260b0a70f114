import type { Line } from '@core/geometry';
import type { Job } from '@core/job';
import type { Instruction, Side } from '@core/model';

import { type Corner, cornersOf, isSameWay, SHAPE_TURN_DEG } from './corners';
import { legsApartM, turnOver } from './trace';

/** A line's way round a roundabout. */
export interface Passage {
  entryM: number;
  exitM: number;
  side: Side;
  exit: number;
}

/** A corner worth a cue. Only tiles can tell that it is a junction, and name it. */
export interface CuedCorner extends Corner {
  isJunction?: boolean;
  street?: string;
  passage?: Passage;
}

const ANGLES = { slightUnderDeg: 45, sharpOverDeg: 120, hairpinOverDeg: 145 };

/** Corners to one side that are this close are one curve. */
const CURVE_M = { onBend: 35, betweenJunctions: 18 };

/** A curve's whole angle is taken from this far outside it. */
const CURVE_REACH_M = 18;

/** The line has turned round where it is back within `withinM` of itself after `afterM`. A switchback keeps its side. */
const RETURN = { afterM: 30, withinM: 9, sidedOverM: 4 };

function continuesCurve(before: CuedCorner, corner: CuedCorner): boolean {
  const apartM = corner.trace.atM[corner.vertex] - corner.trace.atM[before.vertex];
  const limitM = before.isJunction || corner.isJunction ? CURVE_M.betweenJunctions : CURVE_M.onBend;
  return before.trace === corner.trace && apartM <= limitM && isSameWay(before.turnDeg, corner.turnDeg);
}

function cueFor(curve: CuedCorner[]): Instruction {
  const [first, last] = [curve[0], curve[curve.length - 1]];
  const peakDeg = Math.max(...curve.map(({ turnDeg }) => Math.abs(turnDeg)));
  const { index, atM, turnDeg } =
    curve.find(({ isJunction }) => isJunction) ??
    curve.find((corner) => Math.abs(corner.turnDeg) > 0.8 * peakDeg) ??
    first;
  const side = turnDeg < 0 ? 'left' : 'right';
  const cue: Instruction = { index, type: side, side, street: last.street ?? '', distanceFromStartM: atM };
  const wholeDeg = Math.max(
    peakDeg,
    Math.abs(turnOver(first.trace, first.vertex, last.vertex, CURVE_REACH_M)),
  );
  if (wholeDeg < ANGLES.slightUnderDeg) return { ...cue, type: 'slight' };
  if (wholeDeg <= ANGLES.sharpOverDeg) return cue;
  const apartM = legsApartM(first.trace, first.vertex, last.vertex, RETURN.afterM);
  if (apartM < RETURN.withinM)
    return { ...cue, type: 'uturn', side: apartM > RETURN.sidedOverM ? side : null };
  const isBend = wholeDeg > ANGLES.hairpinOverDeg && !curve.some(({ isJunction }) => isJunction);
  return isBend ? { ...cue, type: 'sharp', isBend } : { ...cue, type: 'sharp' };
}

/** A helix would otherwise be one endless curve. */
const MAX_CURVE_CORNERS = 6;

export function* cuesFor(corners: CuedCorner[]): Job<Instruction[]> {
  const cues: Instruction[] = [];
  for (let first = 0, next = 1; first < corners.length; first = next++) {
    const limit = Math.min(corners.length, first + MAX_CURVE_CORNERS);
    while (next < limit && continuesCurve(corners[next - 1], corners[next])) next++;
    if (cues.push(cueFor(corners.slice(first, next))) % 128 === 0) yield;
  }
  return cues;
}

/** The turns that a line's shape alone shows. */
export function* turnsFromShape(line: Line): Job<Instruction[]> {
  return yield* cuesFor(yield* cornersOf(line, { minDeg: SHAPE_TURN_DEG, countsJogs: false }));
}
