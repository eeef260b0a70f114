import { lineOf, measure } from '@core/geometry';
import type { Trail } from '@core/graph';
import type { Job } from '@core/job';
import type { Instruction, Path, Route } from '@core/model';
import { assembleRoute } from '@core/route';
import { instructionsFromHints, isTurn, leavesAtM } from '@core/turns';

import { hintAt } from './hints';
import { type Reply, RoadCollection } from './roadNet';
import { withoutSpurs } from './trailShape';

/** So many links of a reply, from its link `first`. */
interface Piece {
  reply: Reply;
  first: number;
  count: number;
  /** The reply comes to its first link the same way as the trail, so its turn there holds. */
  arrivesAlike: boolean;
}

/** Of the replies that ride a trail's next link, the one that agrees with the trail best. */
function pieceAt(trail: Trail, next: number, replies: Reply[]): Piece {
  const pieces = replies.flatMap((reply) =>
    reply.trail.flatMap((link, first) => {
      if (link !== trail[next]) return [];
      let count = 1;
      while (next + count < trail.length && reply.trail[first + count] === trail[next + count]) count++;
      return { reply, first, count, arrivesAlike: reply.trail[first - 1] === trail[next - 1] };
    }),
  );
  return pieces.sort((a, b) => Number(b.arrivesAlike) - Number(a.arrivesAlike) || b.count - a.count)[0];
}

export const pathOf = (trail: Trail): Path => ({
  points: trail.flatMap((link, order) => link.points.slice(order > 0 ? 1 : 0)),
  gaps: [],
});

/** The route along a trail. It has the router's own turns, and a new one where it changes between replies. */
export function* routeOfTrail(trail: Trail, replies: Reply[]): Job<Route> {
  const line = yield* measure(pathOf(trail));
  const { points } = line;
  const instructions: Instruction[] = [];
  let isInRoundabout = false;
  for (let next = 0, index = 0; next < trail.length;) {
    const { reply, first, count, arrivesAlike } = pieceAt(trail, next, replies);
    const [from, to] = [reply.starts[first], reply.starts[first + count]];
    if (!arrivesAlike && index > 0 && !isInRoundabout) {
      instructions.push(...instructionsFromHints(line, [hintAt(points, index)], []).filter(isTurn));
    }
    const source = lineOf(reply.route);
    isInRoundabout = false;
    for (const turn of reply.route.instructions.filter(isTurn)) {
      if (turn.index < from + Number(!arrivesAlike) || turn.index >= to) continue;
      const at = index + turn.index - from;
      const moved = { ...turn, index: at, distanceFromStartM: line.alongM[at] };
      // The reply's exit number is that of its own way out.
      isInRoundabout = leavesAtM(source, turn) >= source.alongM[to];
      if (isInRoundabout) delete moved.exit;
      instructions.push(moved);
    }
    next += count;
    index += to - from;
    yield;
  }
  return yield* assembleRoute({ ...replies[0].route, points, instructions });
}

const DEAD_END_ROUNDNESS = 0.005;

/** A routed loop without the dead ends that lead to its shaping points. Its lobes stay, however narrow. */
export function* cutSpurs(loop: Route): Job<Route> {
  const roads = new RoadCollection();
  yield* roads.add(loop);
  const { replies } = yield* roads.net();
  const trail = withoutSpurs(replies[0].trail, DEAD_END_ROUNDNESS);
  return trail.length > 0 ? yield* routeOfTrail(trail, replies) : loop;
}
