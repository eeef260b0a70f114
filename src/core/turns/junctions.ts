import { RADIANS_PER_DEG } from '@core/geometry';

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

/** A corner's peak can lie some metres from the junction that causes it. */
const NEAR_M = { exact: 7, drifting: 11 };

/** A way is a branch if, this far on, it is clear of the line. */
const BRANCH = { lengthM: 14, clearM: 2.5 };

const RIDDEN_OFFSETS_M = Array.from({ length: 27 }, (_, step) => 2 * (step - 13));

const FULL_TURN_DEG = 55;
const STRAIGHTER = { byDeg: 20, ranksBelow: 3 };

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

function branchesAt({ atM }: Corner, { edges, spotAt, strayM }: Fit): Branch[] {
  const centre = spotAt(atM);
  const nearM = strayM === 0 ? NEAR_M.exact : NEAR_M.drifting;
  const nearest = new Map<Way, Foot>();
  for (const edge of edges) {
    const foot = footOn(edge, centre);
    if (foot.offM < (nearest.get(edge.way)?.offM ?? nearM)) nearest.set(edge.way, foot);
  }
  const ridden = RIDDEN_OFFSETS_M.map((offsetM) => spotAt(atM + offsetM));
  const isNearLine = (spot: Spot): boolean =>
    ridden.some((place) => apartM(place, spot) < BRANCH.clearM + 2 * strayM);
  const arrival = headingOf(centre, spotAt(atM - BRANCH.lengthM), centre);
  const branches: Branch[] = [];
  for (const [way, foot] of nearest) {
    // On an exact line, a way that passes by without touching it is no branch.
    const passesBy = strayM === 0 && !isNearLine(foot);
    for (const direction of [-1, 1]) {
      const end = walk(foot, direction, BRANCH.lengthM);
      if (isNearLine(end) || (passesBy && apartM(foot, walk(foot, -direction, 1)) > 0.5)) continue;
      const { dx, dy } = headingOf(foot, foot, end);
      const cosine = Math.max(-1, Math.min(1, dx * arrival.dx + dy * arrival.dy));
      branches.push({ rank: way.rank, turnDeg: Math.acos(cosine) / RADIANS_PER_DEG });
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
  return branchesAt(corner, fit).some((branch) => {
    const isStraighter = branch.turnDeg < turnDeg - STRAIGHTER.byDeg;
    const ranksBelow = isStraighter ? STRAIGHTER.ranksBelow : Number(turnDeg > FULL_TURN_DEG);
    return branch.rank >= rank - ranksBelow;
  });
}
