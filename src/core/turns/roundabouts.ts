import { type Line, segmentAt } from '@core/geometry';
import type { Bounds, Instruction, LatLon } from '@core/model';

import { apartM, edgesAround } from './edges';
import type { Fit } from './fit';
import { type Ring, ringNear } from './rings';
import { RANK, type RoadTile, type Spot } from './roadTile';
import type { CuedCorner, Passage } from './shapeCues';

/** The bends into and out of a ring lie this near to it, and along the line. */
const NEAR_RING_M = 10;
export const RING_BEND_M = 10;

const ON_RING_M = 2;
const MIN_ON_RING_M = 6;

/** Ways are counted where they cross a circle this far outside the ring. Any nearer to each other, two are one. */
const ARM_M = 6;

/** Roughly where traffic keeps left. */
const KEEPS_LEFT: Bounds[] = [
  [-11, 49.9, 1.8, 61], // British Isles
  [14, 35.7, 14.7, 36.2], // Malta
  [32, 34.5, 34.7, 35.8], // Cyprus
  [11, -35, 60, -17], // Southern Africa
  [29, -17, 42, 4], // East Africa
  [62, 5, 92.5, 33], // South Asia
  [97.5, 5, 102, 20], // Thailand
  [95, -48, 179, 5], // Malaysia to New Zealand
  [129.5, 30, 146, 45.6], // Japan
];

const keepsLeft = ({ lat, lon }: LatLon): boolean =>
  KEEPS_LEFT.some(([west, south, east, north]) => lon > west && lon < east && lat > south && lat < north);

const angleOn = (ring: Ring, { x, y }: Spot): number => Math.atan2(y - ring.y, x - ring.x);

/** The places just outside a ring at which a car can leave it. Only those count as exits. */
function exitsOf(roads: RoadTile, ring: Ring): Spot[] {
  const radiusM = ring.radiusM + ARM_M;
  return edgesAround(roads.ways, ring, radiusM).flatMap(({ x, y, dx, dy, lengthM, way }) => {
    const nearestM = (ring.x - x) * dx + (ring.y - y) * dy;
    const halfChordM = Math.sqrt(radiusM ** 2 - ((ring.x - x) * dy - (ring.y - y) * dx) ** 2);
    return [-1, 1].flatMap((outwards) => {
      const alongM = nearestM + outwards * halfChordM;
      const isExit = way.rank >= RANK.service && way.oneWay !== -outwards;
      return isExit && alongM >= 0 && alongM < lengthM ? { x: x + dx * alongM, y: y + dy * alongM } : [];
    });
  });
}

/** Each metre of the line around a distance, as far as it stays inside the circle of the arms. */
function stretchInside(ring: Ring, { spotAt }: Fit, atM: number): number[] {
  const radiusM = ring.radiusM + ARM_M;
  const isInside = (alongM: number): boolean =>
    apartM(ring, spotAt(alongM)) < radiusM && Math.abs(alongM - atM) < 2 * Math.PI * radiusM;
  let [fromM, toM] = [atM, atM];
  while (isInside(fromM)) fromM--;
  while (isInside(toM)) toM++;
  return Array.from({ length: Math.round(toM - fromM) + 1 }, (_, step) => fromM + step);
}

/** The roundabout that a corner belongs to, if the line rides it the lawful way round and leaves by a road. */
export function passageAt(roads: RoadTile, fit: Fit, cornerM: number, place: LatLon): Passage | undefined {
  const { edges, spotAt, strayM } = fit;
  const ring = ringNear(roads, edges, spotAt(cornerM), NEAR_RING_M);
  if (!ring) return undefined;
  const inside = stretchInside(ring, fit, cornerM);
  const onRing = inside.filter((atM) => apartM(ring, spotAt(atM)) < ring.radiusM + ON_RING_M + strayM);
  if (onRing.length < MIN_ON_RING_M) return undefined;

  const [arrival, middle, departure] = [0, inside.length >> 1, inside.length - 1].map((step) =>
    spotAt(inside[step]),
  );
  const side = keepsLeft(place) ? 'left' : 'right';
  const roundTo = (spot: Spot): number =>
    ((side === 'left' ? -1 : 1) * (angleOn(ring, spot) - angleOn(ring, arrival)) + 4 * Math.PI) %
    (2 * Math.PI);
  // A line that goes round the wrong way, as a reversed one does, would be given the wrong exit.
  if (roundTo(middle) >= roundTo(departure)) return undefined;

  const exits = exitsOf(roads, ring).sort((a, b) => apartM(a, departure) - apartM(b, departure));
  const [taken] = exits;
  if (!taken || apartM(taken, departure) > ON_RING_M + 4 * strayM) return undefined;
  const passed = exits.filter(
    (arm) => roundTo(arm) < roundTo(taken) && Math.min(apartM(arm, arrival), apartM(arm, taken)) > ARM_M,
  );
  return { entryM: onRing[0], exitM: onRing[onRing.length - 1], side, exit: passed.length + 1 };
}

/** One cue for each passage, in place of the corners into, round and out of it. */
export function roundaboutsAmong(
  line: Line,
  corners: CuedCorner[],
): { roundabouts: Instruction[]; others: CuedCorner[] } {
  const roundabouts: Instruction[] = [];
  const others: CuedCorner[] = [];
  let endM = -Infinity;
  for (const corner of corners) {
    const { passage, street = '' } = corner;
    if (corner.atM <= endM) continue;
    if (!passage) others.push(corner);
    else if (passage.exitM > endM) {
      const { entryM, exitM, side, exit } = passage;
      while ((others.at(-1)?.atM ?? -Infinity) > entryM - RING_BEND_M) others.pop();
      const segment = segmentAt(line, entryM);
      const index = entryM - line.alongM[segment] < line.alongM[segment + 1] - entryM ? segment : segment + 1;
      roundabouts.push({
        index,
        type: 'roundabout',
        side,
        exit,
        street,
        distanceFromStartM: line.alongM[index],
      });
      endM = exitM + RING_BEND_M;
    }
  }
  return { roundabouts, others };
}
