import { bearingBetween, lineOf, pointAt, wrapDeg } from '@core/geometry';
import type { LatLon, Path } from '@core/model';

const HEADING_POINTS = 24;
/** Enough to hold a router to the roads of a known loop. */
const SHAPING_POINTS = 48;

/** Evenly spread between the ends of a loop. */
export function pointsAround(loop: Path, count = SHAPING_POINTS): LatLon[] {
  const line = lineOf(loop);
  return Array.from({ length: count }, (_, index) =>
    pointAt(line, (line.lengthM * (index + 1)) / (count + 1)),
  );
}

/** Where a loop really lies, which a coast or a ridge can make quite different from where it was aimed. */
export function headingOfLoop(loop: Path): number {
  const [start] = loop.points;
  const middle = { ...start };
  for (const { lat, lon } of pointsAround(loop, HEADING_POINTS)) {
    middle.lat += (lat - start.lat) / HEADING_POINTS;
    middle.lon += wrapDeg(lon - start.lon) / HEADING_POINTS;
  }
  return bearingBetween(start, middle);
}
