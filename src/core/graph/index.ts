import FlatQueue from 'flatqueue';

import type { Job } from '@core/job';
import type { LatLon } from '@core/model';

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

/** Ways meet where they share a point exactly. */
export const placeKey = ({ lat, lon }: LatLon): string => `${lat},${lon}`;

export function connect(
  from: Junction,
  to: Junction,
  points: LatLon[],
  lengthM: number,
  isOneWay: boolean,
): Link {
  const link = { from, to, points, lengthM, flow: isOneWay ? 'with' : 'both' } as Link;
  const flow = isOneWay ? 'against' : 'both';
  link.twin = { from: to, to: from, points: [...points].reverse(), lengthM, flow, twin: link };
  from.exits.push(link);
  to.exits.push(link.twin);
  return link;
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
  costMOf = (link: Link): number => link.lengthM,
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
      const onwardM = isOpen(exit) ? distanceM + costMOf(exit) : NaN;
      if (onwardM <= withinM) queue.push(exit, onwardM);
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
