import type { Corner } from './corners';
import { apartM, type Foot, footOn, headingOf } from './edges';
import type { Fit } from './fit';
import { RANK, type Spot, type Way } from './roadTile';

/** A way that leaves the line at a corner. */
interface Branch {
  rank: number;
  /** How far a rider would turn to take it. */
  turnDeg: number;
}

const NEAR_M = { exact: 8, drifting: 9 };
const BRANCH_M = 14;
const STRAIGHTER_DEG = 20;

/** The place so far along a way from a foot on it, or the way's end. */
function walk({ edge, x, y }: Foot, direction: number, distanceM: number): Spot {
  const { spots } = edge.way;
  let here = { x, y };
  let leftM = distanceM;
  for (let next = edge.index + (direction > 0 ? 1 : 0); spots[next]; next += direction) {
    const stepM = apartM(here, spots[next]);
    if (stepM >= leftM) {
      const { dx, dy } = headingOf(here, here, spots[next]);
      return { x: here.x + dx * leftM, y: here.y + dy * leftM };
    }
    leftM -= stepM;
    here = spots[next];
  }
  return here;
}

function branchesAt({ atM }: Corner, { edges, spotAt, strayM, before, after }: Fit): Branch[] {
  const centre = spotAt(atM);
  const nearest = new Map<Way, Foot>();
  for (const edge of edges) {
    const foot = footOn(edge, centre);
    const limitM = nearest.get(edge.way)?.offM ?? (strayM ? NEAR_M.drifting : NEAR_M.exact);
    if (foot.offM < limitM) nearest.set(edge.way, foot);
  }
  const ridden = Array.from({ length: 27 }, (_, step) => spotAt(atM + 2 * (step - 13)));
  const arrival = headingOf(centre, spotAt(atM - BRANCH_M), centre);
  const branches: Branch[] = [];
  for (const [way, foot] of nearest) {
    for (const direction of [-1, 1]) {
      const end = walk(foot, direction, BRANCH_M);
      const awayM = Math.min(...ridden.map((spot) => apartM(spot, end)));
      const isOnLine = Math.min(...ridden.map((spot) => apartM(spot, foot))) < 2 + 2 * strayM;
      if (awayM < 2.5 + 2 * strayM) continue;
      if (!isOnLine && apartM(foot, walk(foot, -direction, 1)) > 0.5 && !strayM) continue;
      const { dx, dy } = headingOf(foot, foot, end);
      const cosine = Math.max(-1, Math.min(1, dx * arrival.dx + dy * arrival.dy));
      branches.push({ rank: way.rank, turnDeg: (Math.acos(cosine) * 180) / Math.PI });
    }
  }
  return branches;
}

function rankOf(feet: (Foot | undefined)[]): number {
  const ranks = feet.flatMap((foot) => (foot ? [foot.edge.way.rank] : [])).sort((a, b) => a - b);
  return ranks[ranks.length >> 1] ?? RANK.footway;
}

/**
 * Whether a rider could take the wrong way at a corner: another way runs straighter, or is as much of a road
 * as the route. A footpath that leaves the outside of a main road's bend is no such choice.
 */
export function isChoice(corner: Corner, fit: Fit): boolean {
  const rank = Math.min(rankOf(fit.before), rankOf(fit.after));
  const turnDeg = Math.abs(corner.turnDeg);
  return branchesAt(corner, fit).some(
    (branch) =>
      branch.rank >= rank - (turnDeg > 55 ? 1 : 0) ||
      (branch.turnDeg < turnDeg - STRAIGHTER_DEG && branch.rank >= rank - 3),
  );
}
