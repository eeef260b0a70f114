import {
  boundsOf,
  type Line,
  measure,
  METRES_PER_DEG,
  metresPerDegLon,
  padBounds,
  sliceLine,
} from '@core/geometry';
import { finish, type Job } from '@core/job';
import { type Bounds, type LatLon, OFFLINE_PACK, type Path } from '@core/model';

/** Far more than the size limit ever reaches; it bounds the work on a line that jumps about the earth. */
const MAX_BOXES = 5000;

export interface PackBox {
  bounds: Bounds;
  /** With this box and those before it, the map reaches so far along the route. */
  reachM: number;
}

/** One box, or one on each side of the 180th meridian. */
function boundsAround(points: LatLon[]): Bounds[] {
  const [west, , east] = boundsOf(points);
  if (east - west <= 180) return [padBounds(boundsOf(points), OFFLINE_PACK.marginM)];
  const [from, south, to, north] = boundsOf(points.map(({ lat, lon }) => ({ lat, lon: (lon + 360) % 360 })));
  const sides: Bounds[] = [
    [from, south, 180, north],
    [-180, south, to - 360, north],
  ];
  return sides.map((side) => padBounds(side, OFFLINE_PACK.marginM));
}

function* chainAlong(line: Line): Job<PackBox[]> {
  const boxes: PackBox[] = [];
  let first = 0;
  for (const end of [...line.gaps, line.points.length]) {
    const [fromM, toM] = [line.alongM[first], line.alongM[end - 1]];
    const count = Math.max(1, Math.ceil((toM - fromM) / OFFLINE_PACK.boxLineM));
    const cutAt = (cut: number): number => (cut === count ? toM : fromM + ((toM - fromM) * cut) / count);
    for (let box = 0; box < count; box++) {
      const points = toM > fromM ? sliceLine(line, cutAt(box), cutAt(box + 1)).points : [line.points[first]];
      boundsAround(points).forEach((bounds, side, { length }) =>
        boxes.push({ bounds, reachM: cutAt(side === length - 1 ? box + 1 : box) }),
      );
      if (boxes.length >= MAX_BOXES) return boxes;
      yield;
    }
    first = end;
  }
  return boxes;
}

/** The boxes to download for a route, in riding order. */
export function* boxesAlong(path: Path): Job<PackBox[]> {
  const line = yield* measure(path);
  const chain = yield* chainAlong(line);
  const all = boundsOf(
    chain.flatMap(({ bounds: [west, south, east, north] }) => [
      { lon: west, lat: south },
      { lon: east, lat: north },
    ]),
  );
  const [west, south, east, north] = all;
  const spanM = Math.max(
    (east - west) * metresPerDegLon((south + north) / 2),
    (north - south) * METRES_PER_DEG,
  );
  const isSmall = spanM - 2 * OFFLINE_PACK.marginM < OFFLINE_PACK.singleBoxUnderM;
  return isSmall ? [{ bounds: all, reachM: chain[chain.length - 1].reachM }] : chain;
}

export const packBoxesOf = (path: Path): Bounds[] => finish(boxesAlong(path)).map(({ bounds }) => bounds);
