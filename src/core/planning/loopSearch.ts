import { lengthOf, type Link, reachFrom, type Trail, turnedRound } from '@core/graph';
import type { Job } from '@core/job';

import { isOpen, type RoadNet } from './roadNet';
import { withoutSpurs } from './trailShape';

/** Each pair of so many links is tried as a loop's two corners. */
const TURNING_LINKS = 32;

/** A loop this much too long may still fit once its spurs are cut. */
const SPUR_ALLOWANCE = 1.25;

/** A road that the loop has used counts as this many times as long. */
const REUSE_COST = 4;

/** Evenly spread over the length of all links. */
function spreadOver(links: Link[]): Link[] {
  const stepM = lengthOf(links) / TURNING_LINKS;
  let passedM = stepM / 2;
  return links.filter(
    ({ lengthM }) => Math.floor(passedM / stepM) < Math.floor((passedM += lengthM) / stepM),
  );
}

/** The loops that lead out to one road of the net, across to another and home, and the replies themselves. */
export function* loopsIn(net: RoadNet, minM: number, maxM: number): Job<Trail[]> {
  const [{ trail: firstReply }] = net.replies;
  const [start, end] = [firstReply[0].from, firstReply[firstReply.length - 1].to];
  const outward = yield* reachFrom(start, isOpen, maxM / 2);
  const reached = new Set(outward.junctions);
  const turnings = spreadOver(net.links.filter(({ from }) => reached.has(from)));
  const loops = net.replies
    .filter(({ trail }) => trail[0].from === start && trail[trail.length - 1].to === end)
    .map(({ trail }) => withoutSpurs(trail));
  for (const first of turnings) {
    const out = [...(outward.trailTo(first.from) ?? []), first];
    const used = new Set(out.flatMap((link) => [link, link.twin]));
    const costMOf = (link: Link): number => link.lengthM * (used.has(link) ? REUSE_COST : 1);
    const across = yield* reachFrom(first.to, isOpen, Infinity, costMOf);
    const homeward = yield* reachFrom(end, ({ twin }) => isOpen(twin), Infinity, costMOf);
    for (const second of turnings) {
      const between = second === first ? [] : across.trailTo(second.from)?.concat(second);
      const home = homeward.trailTo(second.to);
      if (!between || !home) continue;
      const loop = out.concat(between, turnedRound(home));
      const loopM = lengthOf(loop);
      if (loopM > minM && loopM < SPUR_ALLOWANCE * maxM) loops.push(withoutSpurs(loop));
      yield;
    }
  }
  // Many pairs lie on the same loop.
  const byLength = new Map(loops.map((loop) => [lengthOf(loop), loop]));
  return [...byLength].flatMap(([loopM, loop]) => (loopM > minM && loopM < maxM ? [loop] : []));
}
