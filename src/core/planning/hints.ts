import { bearingBetween, turnBetween } from '@core/geometry';
import type { LatLngEle, LatLon } from '@core/model';

/** A line with BRouter's voice hints: rows of point index, command, roundabout exit, metres and angle. */
export interface HintedLine {
  points: LatLngEle[];
  hints: number[][];
}

const COMMANDS = [
  { underDeg: 20, left: 1, right: 1 },
  { underDeg: 45, left: 3, right: 6 },
  { underDeg: 135, left: 2, right: 5 },
  { underDeg: 170, left: 4, right: 7 },
];
const U_TURN = 15;

/** The hint that BRouter would give for a junction at an inner point of a line. */
export function hintAt(points: readonly LatLon[], index: number): number[] {
  const [before, junction, after] = points.slice(index - 1, index + 2);
  const angleDeg = turnBetween(bearingBetween(before, junction), bearingBetween(junction, after));
  const commands = COMMANDS.find(({ underDeg }) => Math.abs(angleDeg) < underDeg);
  return [index, commands?.[angleDeg < 0 ? 'left' : 'right'] ?? U_TURN, 0, 0, Math.round(angleDeg)];
}
