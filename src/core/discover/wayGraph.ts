import FlatQueue from 'flatqueue';

import { measure } from '@core/geometry';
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

export interface Junction {
  at: LatLon;
  exits: Link[];
}

/** A part of a way between two junctions, in one of its two directions. */
export interface Link {
  from: Junction;
  to: Junction;
  points: LatLon[];
  lengthM: number;
  flow: 'both' | 'with' | 'against';
  twin: Link;
}

export type Trail = Link[];

export const lengthOf = (trail: Trail): number => trail.reduce((sum, link) => sum + link.lengthM, 0);

export const turnedRound = (trail: Trail): Trail => trail.map((link) => link.twin).reverse();

const keyOf = ({ lat, lon }: LatLon): string => `${lat},${lon}`;

const isClosed = (points: LatLon[]): boolean => keyOf(points[0]) === keyOf(points[points.length - 1]);

function connect(from: Junction, to: Junction, points: LatLon[], lengthM: number, isOneWay: boolean): Link {
  const link = { from, to, points, lengthM, flow: isOneWay ? 'with' : 'both' } as Link;
  const flow = isOneWay ? 'against' : 'both';
  link.twin = { from: to, to: from, points: [...points].reverse(), lengthM, flow, twin: link };
  from.exits.push(link);
  to.exits.push(link.twin);
  return link;
}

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
    for (const at of [points[0], last]) junctions.set(keyOf(at), { at, exits: [] });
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
      const to = junctions.get(keyOf(point));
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

export interface Reach {
  /** Nearest first, beginning with the origin. */
  junctions: Junction[];
  /** The shortest trail from the origin; null where there is none. */
  trailTo(target: Junction): Trail | null;
}

/** Dijkstra's search over the links that are open. */
export function* reachFrom(
  origin: Junction,
  isOpen: (link: Link) => boolean,
  withinM = Infinity,
): Job<Reach> {
  const arrivals = new Map<Junction, Link | null>();
  const queue = new FlatQueue<Link | null>();
  queue.push(null, 0);
  while (queue.length > 0) {
    const distanceM = queue.peekValue() ?? 0;
    const arrival = queue.pop() ?? null;
    const junction = arrival?.to ?? origin;
    if (arrivals.has(junction)) continue;
    arrivals.set(junction, arrival);
    for (const exit of junction.exits) {
      if (isOpen(exit) && distanceM + exit.lengthM <= withinM) queue.push(exit, distanceM + exit.lengthM);
    }
    if (arrivals.size % 128 === 1) yield;
  }
  return {
    junctions: [...arrivals.keys()],
    trailTo(target) {
      if (!arrivals.has(target)) return null;
      const trail: Trail = [];
      for (let link = arrivals.get(target); link; link = arrivals.get(link.from)) trail.push(link);
      return trail.reverse();
    },
  };
}

export const farthestTrail = ({ junctions, trailTo }: Reach): Trail =>
  trailTo(junctions[junctions.length - 1]) ?? [];
