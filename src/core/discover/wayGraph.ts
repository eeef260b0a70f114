import { measure } from '@core/geometry';
import { connect, type Junction, type Link, placeKey } from '@core/graph';
import type { Job } from '@core/job';
import type { LatLon } from '@core/model';

/** A closed way this short is a roundabout, which is drawn in the direction of travel. */
const ROUNDABOUT_UNDER_M = 500;

export interface CycleRouteWay {
  id: number;
  /** 'forward' and 'backward' mean ridden only along, or only against, the way's own points. */
  role: string;
  points: LatLon[];
}

const isClosed = (points: LatLon[]): boolean => placeKey(points[0]) === placeKey(points[points.length - 1]);

/** A way that is listed twice counts once, and is two-way unless both listings agree. */
function distinct(ways: readonly CycleRouteWay[]): CycleRouteWay[] {
  const byId = new Map<number, CycleRouteWay>();
  for (const way of ways) {
    const agrees = (byId.get(way.id) ?? way).role === way.role;
    if (way.points.length > 1) byId.set(way.id, agrees ? way : { ...way, role: '' });
  }
  return [...byId.values()];
}

/** Joins ways wherever one ends on a point of another. Gives one link of each pair, in the order of the ways. */
export function* linkUp(members: readonly CycleRouteWay[]): Job<Link[]> {
  const ways = distinct(members);
  const junctions = new Map<string, Junction>();
  for (const { points } of ways) {
    // A ring needs a second junction to lead anywhere.
    const last = points[isClosed(points) ? points.length >> 1 : points.length - 1];
    for (const at of [points[0], last]) junctions.set(placeKey(at), { at, exits: [] });
    yield;
  }

  const links: Link[] = [];
  for (const way of ways) {
    const points = way.role === 'backward' ? [...way.points].reverse() : way.points;
    const { alongM, lengthM } = yield* measure({ points, gaps: [] });
    const isRoundabout = isClosed(points) && lengthM < ROUNDABOUT_UNDER_M;
    const isOneWay = isRoundabout || way.role === 'forward' || way.role === 'backward';
    let start = 0;
    let from: Junction | undefined;
    points.forEach((point, index) => {
      const to = junctions.get(placeKey(point));
      if (!to) return;
      if (from && from !== to) {
        links.push(
          connect(from, to, points.slice(start, index + 1), alongM[index] - alongM[start], isOneWay),
        );
      }
      [from, start] = [to, index];
    });
    yield;
  }
  return links;
}
