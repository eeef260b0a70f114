import {
  distanceBetween,
  lineOf,
  nearestOnLine,
  pointAt,
  type Projection,
  projectOnSegments,
} from '@core/geometry';
import type { LatLon, Route } from '@core/model';

import { isClosed } from './stops';

/** The stretch in which to rejoin: this much, and twice the way that the rider has strayed. */
const STRETCH_M = 700;
/** A metre of the line that is skipped weighs this much against a metre of the way to it. */
const SKIP_WEIGHT = 0.05;
const ENTRY = { nearlyAsNear: 1.25, slackM: 150, homeStretchFrom: 0.75 } as const;

/** The nearest place within a limited stretch after the last good progress, so never a home stretch close by. */
export function nearestAhead(route: Route, position: LatLon, progressM: number, lookBackM = 0): Projection {
  const line = lineOf(route);
  const strayM = distanceBetween(pointAt(line, progressM), position);
  const mostM = isClosed(route) ? Math.max(STRETCH_M, (line.lengthM - progressM) / 2) : Infinity;
  const toM = progressM + Math.min(mostM, STRETCH_M + 2 * strayM);
  let best = nearestOnLine(line, position, progressM, progressM);
  let leastCost = best.offM;
  projectOnSegments(
    line,
    position,
    Math.max(0, progressM - lookBackM),
    toM,
    () => leastCost,
    (segment, alongM, offM) => {
      const cost = offM + SKIP_WEIGHT * Math.abs(alongM - progressM);
      if (cost < leastCost) [best, leastCost] = [{ segment, alongM, offM }, cost];
    },
  );
  return best;
}

/** Where to lead a rider who has not been on the line yet: its start, unless another part is clearly nearer. */
export function entryOf(route: Route, position: LatLon): Projection {
  const line = lineOf(route);
  const nearest = nearestOnLine(line, position);
  const start = { segment: 0, alongM: 0, offM: distanceBetween(position, line.points[0]) };
  const isStartNear = start.offM <= nearest.offM * ENTRY.nearlyAsNear + ENTRY.slackM;
  if (isStartNear) return nearestOnLine(line, position, 0, start.offM);
  if (!isClosed(route) || nearest.alongM < line.lengthM * ENTRY.homeStretchFrom) return nearest;
  // Beside the home stretch of a loop, the rider is on the way to its start, unless the way out runs there too.
  const outward = nearestOnLine(line, position, 0, line.lengthM / 2);
  return outward.offM <= nearest.offM + ENTRY.slackM ? outward : start;
}
