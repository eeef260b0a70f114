import {
  farthestTrail,
  type Junction,
  lengthOf,
  type Link,
  reachFrom,
  type Trail,
  turnedRound,
} from '@core/graph';
import type { Job } from '@core/job';

/** Less than this is a stub or a wrong turn in the data, not more of the route. */
const WORTH_RIDING_M = 200;

/** Enough for a chain of loops. A mesh would go on for ever, and is no route. */
const MAX_EXTENSIONS = 6;

/** The other carriageway is at most so many times as long, plus a block or two. */
const OTHER_CARRIAGEWAY = { times: 3, plusM: 1000 };

/**
 * The shortest way between two far ends covers only half of a loop. This rides on over unused links, from the
 * trail's end or from a junction before it where that adds more than it cuts off.
 */
function* extended(trail: Trail): Job<Trail | null> {
  const used = new Set(trail.flatMap((link) => [link, link.twin]));
  const isUnused = (link: Link): boolean => !used.has(link);
  const ranks = new Map(trail.map((link, rank) => [link.from, rank]));
  const trailM = lengthOf(trail);
  let best = { gainM: WORTH_RIDING_M, kept: 0, onward: trail };
  let cutM = 0;
  for (let kept = trail.length; kept > 0 && cutM < trailM / 2; cutM += trail[--kept].lengthM) {
    const junction = trail[kept - 1].to;
    if (!junction.exits.some(isUnused)) continue;
    const reach = yield* reachFrom(junction, isUnused);
    // Closing the loop as early on the trail as possible beats ending at a stub beyond it.
    const rejoinAt = reach.junctions.reduce(
      (first, one) => Math.min(first, ranks.get(one) ?? first),
      kept - 1,
    );
    const closing = reach.trailTo(trail[rejoinAt].from) ?? [];
    const farthest = farthestTrail(reach);
    const onward = lengthOf(closing) > lengthOf(farthest) / 2 ? closing : farthest;
    // One-way links beside the trail are its other carriageway, unless they are the other half of a loop.
    const isOtherHalf = lengthOf(onward) > 0.8 * trailM;
    const gainM = lengthOf(onward.filter((link) => isOtherHalf || link.flow === 'both')) - cutM;
    if (gainM > best.gainM) best = { gainM, kept, onward };
  }
  return best.kept > 0 ? trail.slice(0, best.kept).concat(best.onward) : null;
}

/** For each connected set of links, one trail that covers as much of it as a rider would call the route. */
export function* mainTrails(links: readonly Link[]): Job<Trail[]> {
  const seen = new Set<Junction>();
  const trails: Trail[] = [];
  for (const { from } of links) {
    if (seen.has(from)) continue;
    const { junctions } = yield* reachFrom(from, () => true);
    junctions.forEach((junction) => seen.add(junction));
    let trail = farthestTrail(yield* reachFrom(junctions[junctions.length - 1], () => true));
    for (let round = 0; round < MAX_EXTENSIONS; round++) {
      const [atEnd, atStart] = [yield* extended(trail), yield* extended(turnedRound(trail))];
      if (!atEnd && !atStart) break;
      trail = (lengthOf(atEnd ?? []) > lengthOf(atStart ?? []) ? atEnd : atStart) ?? trail;
    }
    trails.push(trail);
  }
  return trails;
}

/** The same one-way stretch by links that may be ridden this way, or as it is where there are none. */
function* lawful(stretch: Trail, isFirst: boolean, isLast: boolean): Job<Trail> {
  if (stretch.every((link) => link.flow === 'with')) return stretch;
  const [from, to] = [stretch[0].from, stretch[stretch.length - 1].to];
  const withinM = OTHER_CARRIAGEWAY.times * lengthOf(stretch) + OTHER_CARRIAGEWAY.plusM;
  const around = (yield* reachFrom(from, (link) => link.flow !== 'against', withinM)).trailTo(to);
  if (around?.length) return around;
  if (isFirst === isLast) return stretch;
  // At the trail's ends the two carriageways need not meet.
  const other = isLast
    ? farthestTrail(yield* reachFrom(from, (link) => link.flow === 'with', withinM))
    : turnedRound(farthestTrail(yield* reachFrom(to, (link) => link.flow === 'against', withinM)));
  return other.length > 0 ? other : stretch;
}

/** Takes the right carriageway, and the right side of each roundabout, for the direction of the trail. */
export function* withTheFlow(trail: Trail): Job<Trail> {
  const ridden: Trail = [];
  for (let start = 0, end = 1; start < trail.length; start = end++) {
    const isOneWay = trail[start].flow !== 'both';
    while (isOneWay && end < trail.length && trail[end].flow !== 'both') end++;
    const stretch = trail.slice(start, end);
    for (const link of isOneWay ? yield* lawful(stretch, start === 0, end === trail.length) : stretch) {
      // A way round may begin back along the trail, or end farther on along it.
      if (ridden.at(-1) === link.twin) ridden.pop();
      else ridden.push(link);
    }
  }
  return ridden;
}
