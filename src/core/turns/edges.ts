import type { Spot, Way } from './roadTile';

/** A straight piece of a way, from its spot `index` along a unit direction. */
export interface Edge extends Spot {
  way: Way;
  index: number;
  dx: number;
  dy: number;
  lengthM: number;
}

/** A place with a unit direction. */
export interface Heading extends Spot {
  dx: number;
  dy: number;
}

/** An edge's nearest place to a spot. */
export interface Foot extends Spot {
  edge: Edge;
  offM: number;
}

const PARALLEL_COSINE = Math.cos((32 * Math.PI) / 180);

export const apartM = (from: Spot, to: Spot): number => ((to.x - from.x) ** 2 + (to.y - from.y) ** 2) ** 0.5;

export function headingOf(place: Spot, from: Spot, to: Spot): Heading {
  const lengthM = apartM(from, to) || 1;
  return { x: place.x, y: place.y, dx: (to.x - from.x) / lengthM, dy: (to.y - from.y) / lengthM };
}

export function edgesAround(ways: Way[], { x, y }: Spot, reachM: number): Edge[] {
  const [west, south, east, north] = [x - reachM, y - reachM, x + reachM, y + reachM];
  const edges: Edge[] = [];
  for (let wayIndex = 0; wayIndex < ways.length; wayIndex++) {
    const way = ways[wayIndex];
    const { box, spots } = way;
    if (box[0] > east || box[2] < west || box[1] > north || box[3] < south) continue;
    for (let index = 0; index < spots.length - 1; index++) {
      const from = spots[index];
      const to = spots[index + 1];
      if ((from.x < west && to.x < west) || (from.x > east && to.x > east)) continue;
      if ((from.y < south && to.y < south) || (from.y > north && to.y > north)) continue;
      const lengthM = apartM(from, to);
      const [dx, dy] = [(to.x - from.x) / lengthM, (to.y - from.y) / lengthM];
      if (lengthM > 0) edges.push({ x: from.x, y: from.y, dx, dy, lengthM, way, index });
    }
  }
  return edges;
}

export function footOn(edge: Edge, spot: Spot): Foot {
  const alongM = (spot.x - edge.x) * edge.dx + (spot.y - edge.y) * edge.dy;
  const intoM = alongM < 0 ? 0 : alongM > edge.lengthM ? edge.lengthM : alongM;
  const x = edge.x + edge.dx * intoM;
  const y = edge.y + edge.dy * intoM;
  return { x, y, edge, offM: ((spot.x - x) ** 2 + (spot.y - y) ** 2) ** 0.5 };
}

/** The nearest edge that runs along a heading, in either direction. */
export function nearestAlong(edges: Edge[], heading: Heading, withinM: number): Foot | undefined {
  const { x, y, dx, dy } = heading;
  let nearest: Foot | undefined;
  let limitM = withinM;
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    const cosine = edge.dx * dx + edge.dy * dy;
    if (cosine < PARALLEL_COSINE && cosine > -PARALLEL_COSINE) continue;
    const besideM = (x - edge.x) * edge.dy - (y - edge.y) * edge.dx;
    if (besideM > limitM || besideM < -limitM) continue;
    const foot = footOn(edge, heading);
    if (foot.offM > limitM) continue;
    nearest = foot;
    limitM = foot.offM;
  }
  return nearest;
}
