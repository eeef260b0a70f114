import { distanceBetween, type Line, measure } from '@core/geometry';
import { lengthOf, type Link, type Trail, turnedRound } from '@core/graph';
import type { Job } from '@core/job';
import { type LatLon, Problem } from '@core/model';

import { mainTrails, withTheFlow } from './trails';
import { type CycleRouteWay, linkUp } from './wayGraph';

/** Ways this close miss only a crossing between them. */
const JOIN_UP_TO_M = 50;

/** A line that covers less of the ways than this is a walk through a network. */
const MIN_COVERED_SHARE = 0.6;

const MAX_PIECES = 300;

/** Any other role, such as 'alternative', 'excursion' or 'approach', marks a side branch. */
export const isMainRole = (role: string): boolean =>
  ['', 'main', 'route', 'subroute', 'forward', 'backward'].includes(role);

/** A cycle route in one direction. */
export interface Course {
  line: Line;
  /** The stretches that are signed only for the other direction. */
  wrongWay: { fromM: number; toM: number }[];
}

export interface Courses {
  outward: Course;
  back: Course;
  /** The length of the branches and stray pieces that are not on the line. */
  leftOutM: number;
}

const startOf = (trail: Trail): LatLon => trail[0].from.at;

const endOf = (trail: Trail): LatLon => trail[trail.length - 1].to.at;

const allTurnedRound = (chain: Trail[]): Trail[] => chain.map(turnedRound).reverse();

/** A piece beside the middle of the line would send the rider all the way back for it. */
function* liesBeside(chain: Trail[], point: LatLon, gapM: number): Job<boolean> {
  for (const trail of chain) {
    for (const [index, link] of trail.entries()) {
      if (distanceBetween(link.to.at, point) < gapM / 2) return true;
      if (index % 128 === 0) yield;
    }
  }
  return false;
}

/** From the longest trail outwards, always across the shortest gap. */
function* chained(trails: Trail[]): Job<Trail[]> {
  const [longest, ...others] = trails
    .map((trail) => ({ ways: [trail, turnedRound(trail)], lengthM: lengthOf(trail) }))
    .sort((a, b) => b.lengthM - a.lengthM);
  const chain = [longest.ways[0]];
  while (others.length > 0) {
    const ends = [startOf(chain[0]), endOf(chain[chain.length - 1])];
    let next = { gapM: Infinity, index: 0, trail: chain[0], isAtEnd: true };
    others.forEach(({ ways }, index) => {
      for (const trail of ways) {
        ends.forEach((end, side) => {
          const gapM = distanceBetween(end, startOf(trail));
          if (gapM < next.gapM) next = { gapM, index, trail, isAtEnd: side === 1 };
        });
      }
    });
    const [{ lengthM }] = others.splice(next.index, 1);
    yield;
    if (next.gapM > lengthM && (yield* liesBeside(chain, startOf(next.trail), next.gapM))) continue;
    if (next.isAtEnd) chain.push(next.trail);
    else chain.unshift(turnedRound(next.trail));
  }
  return chain;
}

function* courseAlong(chain: Trail[]): Job<Course> {
  const points: LatLon[] = [];
  const gaps: number[] = [];
  const wrongLinks: [first: number, last: number][] = [];
  for (const trail of chain) {
    for (const link of yield* withTheFlow(trail)) {
      const stepM = points.length > 0 ? distanceBetween(points[points.length - 1], link.from.at) : 0;
      if (stepM > JOIN_UP_TO_M) gaps.push(points.length);
      if (stepM === 0) points.pop();
      if (link.flow === 'against') wrongLinks.push([points.length, points.length + link.points.length - 1]);
      link.points.forEach((point) => points.push(point));
      yield;
    }
  }
  const line = yield* measure({ points, gaps });
  return {
    line,
    wrongWay: wrongLinks.map(([first, last]) => ({ fromM: line.alongM[first], toM: line.alongM[last] })),
  };
}

/** Whether the chain runs in the order in which the ways are listed, which for most routes is the signed one. */
function followsListing(chain: Trail[], links: Link[]): boolean {
  const ranks = new Map(links.map((link, rank) => [link, rank]));
  const order = chain.flat().map((link) => ranks.get(link) ?? ranks.get(link.twin) ?? 0);
  const rises = order.reduce((sum, rank, index) => sum + Math.sign(rank - (order[index - 1] ?? rank)), 0);
  return rises === 0 ? ranks.has(chain[0][0]) : rises > 0;
}

export const wrongWayM = ({ wrongWay }: Course, fromM = 0, toM = Infinity): number =>
  wrongWay.reduce((sum, one) => sum + Math.max(0, Math.min(toM, one.toM) - Math.max(fromM, one.fromM)), 0);

/** A line for each direction, from ways that may be unordered, reversed, repeated or broken. */
export function* coursesOf(ways: readonly CycleRouteWay[]): Job<Courses> {
  const links = yield* linkUp(ways.filter(({ role }) => isMainRole(role)));
  if (links.length === 0) throw new Problem('discover.noWays');
  const trails = yield* mainTrails(links);
  if (trails.length > MAX_PIECES) throw new Problem('discover.network');
  const found = yield* chained(trails);

  // A one-way link usually has a partner for the other direction.
  const rideM = (all: Link[]): number =>
    all.reduce((sum, { flow, lengthM }) => sum + (flow === 'both' ? lengthM : lengthM / 2), 0);
  const coveredM = lengthOf(found.flat());
  if (coveredM < MIN_COVERED_SHARE * rideM(links)) throw new Problem('discover.network');
  yield;

  const chain = followsListing(found, links) ? found : allTurnedRound(found);
  const listed = yield* courseAlong(chain);
  const opposite = yield* courseAlong(allTurnedRound(chain));
  const isSignedOpposite = wrongWayM(listed) - wrongWayM(opposite) > coveredM / 2;
  const [outward, back] = isSignedOpposite ? [opposite, listed] : [listed, opposite];
  const twoWayM = (all: Link[]): number => lengthOf(all.filter(({ flow }) => flow === 'both'));
  return { outward, back, leftOutM: twoWayM(links) - twoWayM(found.flat()) };
}
