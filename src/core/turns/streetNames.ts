import { type Line, bearingBetween, turnBetween } from '@core/geometry';
import type { Instruction } from '@core/model';

import { edgesAround, nearestAlong } from './edges';
import { type Fit, headingAt } from './fit';
import type { RoadTile } from './roadTile';

const NAMED_M = 25;
const SHARES = [0.2, 0.35, 0.5, 0.65, 0.8];
const MIN_AGREEING = 4;

/** Any wider, and a cycle path would get the name of the road beside it. */
const ON_WAY_M = 2;

/** The two layers of a tile simplify the same way differently. */
const SAME_WAY_M = 1;

/** The name of the way that a line takes between two distances, or '' unless that is beyond doubt. */
export function streetAlong(
  roads: RoadTile,
  { spotAt, strayM }: Pick<Fit, 'spotAt' | 'strayM'>,
  fromM: number,
  nextTurnM: number,
): string {
  const spanM = Math.min(NAMED_M, nextTurnM - fromM);
  const withinM = ON_WAY_M + 2 * strayM;
  const middle = spotAt(fromM + spanM / 2);
  const streets = edgesAround(roads.streets, middle, NAMED_M / 2 + withinM);
  if (streets.length === 0) return '';
  const ways = edgesAround(roads.ways, middle, NAMED_M / 2 + withinM);
  const names = SHARES.map((share) => {
    const heading = headingAt(spotAt, fromM + spanM * share, spanM * (strayM ? 0.4 : 0.1));
    const wayM = nearestAlong(ways, heading, withinM)?.offM ?? Infinity;
    return nearestAlong(streets, heading, Math.min(withinM, wayM + SAME_WAY_M))?.edge.way.name ?? '';
  });
  return names.find((name) => names.filter((other) => other === name).length >= MIN_AGREEING) ?? '';
}

const RING = { maxLengthM: 400, minExitDeg: 8 };

/** Where a router's turn reaches its new way. On a roundabout that is the first swerve against the ring's curve. */
export function leavesAtM(
  { points, alongM }: Line,
  { type, side, index, distanceFromStartM }: Instruction,
): number {
  if (type !== 'roundabout') return distanceFromStartM;
  const outwards = side === 'left' ? -1 : 1;
  const endM = Math.min(alongM[alongM.length - 1], distanceFromStartM + RING.maxLengthM);
  for (let next = index + 1; alongM[next] < endM; next++) {
    const [from, here, to] = points.slice(next - 1, next + 2);
    const turnDeg = turnBetween(bearingBetween(from, here), bearingBetween(here, to));
    if (turnDeg * outwards > RING.minExitDeg) return alongM[next];
  }
  return distanceFromStartM;
}
