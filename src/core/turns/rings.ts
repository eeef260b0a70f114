import { apartM, type Edge, edgesAround, nearestAlong } from './edges';
import { RANK, type RoadTile, type Spot } from './roadTile';

/** A circle of road. Tiles do not mark roundabouts, so they are known by their shape. */
export interface Ring extends Spot {
  radiusM: number;
}

const RADIUS_M = { min: 5, max: 45 };
const SPOKES = Array.from({ length: 12 }, (_, spoke) => (spoke * Math.PI) / 6);

/** A guess is corrected, and must then hold more closely. As shares of the radius, plus a metre. */
const SLACKS = [0.3, 0.15, 0.07];

const isRoad = ({ way }: Edge): boolean => way.rank >= RANK.minor;

function circleThrough(first: Spot, second: Spot, third: Spot): Ring {
  const [ax, ay, bx, by] = [first.x - second.x, first.y - second.y, third.x - second.x, third.y - second.y];
  const [a2, b2, cross] = [ax * ax + ay * ay, bx * bx + by * by, 2 * (ax * by - ay * bx)];
  const [x, y] = [(by * a2 - ay * b2) / cross, (ax * b2 - bx * a2) / cross];
  return { x: second.x + x, y: second.y + y, radiusM: Math.hypot(x, y) };
}

/** The circle near a guess along which road runs all the way round, if there is one. */
function settle(guess: Ring, roads: Edge[]): Ring | undefined {
  let ring = guess;
  for (const slack of SLACKS) {
    const next = { ...ring };
    for (const angle of SPOKES) {
      const [east, north] = [Math.cos(angle), Math.sin(angle)];
      const tangent = {
        x: ring.x + east * ring.radiusM,
        y: ring.y + north * ring.radiusM,
        dx: -north,
        dy: east,
      };
      const foot = nearestAlong(roads, tangent, 1 + slack * ring.radiusM);
      if (!foot) return undefined;
      const pullM = (apartM(ring, foot) - ring.radiusM) / SPOKES.length;
      next.x += 2 * pullM * east;
      next.y += 2 * pullM * north;
      next.radiusM += pullM;
    }
    ring = next;
  }
  return ring;
}

/** The ring that passes within `reachM` of a spot, going by the curves among the edges around it. */
export function ringNear(roads: RoadTile, edges: Edge[], spot: Spot, reachM: number): Ring | undefined {
  let around: Edge[] | undefined;
  for (const { way, index } of edges.filter(isRoad)) {
    for (const step of [1, 2]) {
      const [before, after] = [way.spots[index - step], way.spots[index + step]];
      const guess = before && after && circleThrough(before, way.spots[index], after);
      if (!guess || !(guess.radiusM >= RADIUS_M.min && guess.radiusM <= RADIUS_M.max)) continue;
      if (Math.abs(apartM(guess, spot) - guess.radiusM) > reachM) continue;
      around ??= edgesAround(roads.ways, spot, 2 * RADIUS_M.max + reachM).filter(isRoad);
      const ring = settle(guess, around);
      if (ring) return ring;
    }
  }
  return undefined;
}
