import { METRES_PER_DEG, metresPerDegLon, RADIANS_PER_DEG, wrapDeg } from '@core/geometry';
import { type Junction, lengthOf, type Link, type Trail } from '@core/graph';
import type { LatLon } from '@core/model';

/** A lobe shorter than this only turns the rider round, as a block or a car park does. */
const MIN_LOBE_M = 1500;
const MIN_LOBE_ROUNDNESS = 0.15;

/** What a link adds to a loop, seen from the loop's start. */
interface Sums {
  sweptM2: number;
  /** Its distance east and north of the start, times its length. */
  eastM2: number;
  northM2: number;
}

const known = new WeakMap<Link, Sums>();

function sumsOf(link: Link, start: LatLon): Sums {
  let sums = known.get(link);
  if (sums) return sums;
  sums = { sweptM2: 0, eastM2: 0, northM2: 0 };
  const lonScale = metresPerDegLon(start.lat);
  let [fromX, fromY] = [NaN, NaN];
  for (const { lat, lon } of link.points) {
    const [x, y] = [wrapDeg(lon - start.lon) * lonScale, (lat - start.lat) * METRES_PER_DEG];
    const stepM = Math.hypot(x - fromX, y - fromY);
    if (stepM > 0) {
      sums.sweptM2 += (fromX * y - fromY * x) / 2;
      sums.eastM2 += (stepM * (fromX + x)) / 2;
      sums.northM2 += (stepM * (fromY + y)) / 2;
    }
    [fromX, fromY] = [x, y];
  }
  known.set(link, sums);
  return sums;
}

const total = (trail: Trail, start: LatLon, part: keyof Sums): number =>
  trail.reduce((sum, link) => sum + sumsOf(link, start)[part], 0);

/** Area against that of a circle of the same length: 0 is out and back, a triangle has 0.6. */
export const roundnessOf = (ring: Trail, start = ring[0].from.at): number =>
  (4 * Math.PI * Math.abs(total(ring, start, 'sweptM2'))) / lengthOf(ring) ** 2;

/** Where a loop lies, seen from its start. */
export const headingOfTrail = (loop: Trail, start = loop[0].from.at): number =>
  Math.atan2(total(loop, start, 'eastM2'), total(loop, start, 'northM2')) / RADIANS_PER_DEG;

/** The share of a trail's length that lies on roads which it rides twice. */
export function retracedShare(trail: Trail): number {
  const passes = new Map<Link, number>();
  for (const link of trail) passes.set(link, (passes.get(link) ?? 0) + 1);
  return lengthOf(trail.filter((link) => passes.get(link) !== 1 || passes.has(link.twin))) / lengthOf(trail);
}

/** Leaves out each stretch that comes back to a junction and encloses next to nothing. */
export function withoutSpurs(loop: Trail, minRoundness = MIN_LOBE_ROUNDNESS): Trail {
  const start = loop[0].from.at;
  const loopM2 = Math.abs(total(loop, start, 'sweptM2'));
  const isSpur = (lobe: Trail): boolean =>
    // The loop itself also comes back to a junction, where it shares its first and last street.
    Math.abs(total(lobe, start, 'sweptM2')) <= loopM2 / 2 + 1 &&
    (lengthOf(lobe) < MIN_LOBE_M || roundnessOf(lobe, start) < minRoundness);

  const kept: Trail = [];
  const departures = new Map<Junction, number>();
  for (const link of loop) {
    departures.set(link.from, kept.length);
    kept.push(link);
    const first = departures.get(link.to) ?? -1;
    if (kept[first]?.from === link.to && isSpur(kept.slice(first))) kept.length = first;
  }
  return kept;
}
