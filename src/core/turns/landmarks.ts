import { type Line, nearestOnLine } from '@core/geometry';
import type { Instruction, RoutePoint } from '@core/model';

/** Tells turns from the instructions that mark a place: stops and the arrival. */
export const isTurn = ({ type }: Instruction): boolean => type !== 'stop' && type !== 'arrive';

const arrivalOf = ({ points, lengthM }: Line): Instruction => ({
  index: points.length - 1,
  type: 'arrive',
  side: null,
  street: '',
  distanceFromStartM: lengthM,
});

/** Each stop lies where the line comes nearest to it after the stop before. */
export function stopsAlong(line: Line, vias: RoutePoint[]): Instruction[] {
  let fromM = 0;
  return vias
    .filter(({ kind }) => kind === 'stop')
    .map((stop) => {
      const { segment, alongM } = nearestOnLine(line, stop, fromM);
      fromM = Math.max(fromM, alongM);
      const index = line.alongM[segment + 1] - fromM < fromM - line.alongM[segment] ? segment + 1 : segment;
      const isOnPoint = Math.abs(line.alongM[index] - fromM) < 1;
      if (isOnPoint) fromM = line.alongM[index];
      return { index, type: 'stop', side: null, street: stop.label, distanceFromStartM: fromM };
    });
}

/** Puts instructions in riding order, a stop ahead of the turn that leaves it, and ends them with the arrival. */
export function inRidingOrder(line: Line, instructions: Instruction[]): Instruction[] {
  const ordered = instructions
    .filter(({ type }) => type !== 'arrive')
    .sort((a, b) => a.distanceFromStartM - b.distanceFromStartM || Number(isTurn(a)) - Number(isTurn(b)));
  ordered.push(arrivalOf(line));
  return ordered;
}
