import { finish, type Job, STEPS_PER_YIELD } from '@core/job';
import type { LatLngEle, Path } from '@core/model';

import { bearingBetween, distanceBetween, wrapDeg } from './sphere';

/** A path with running distances. Segment i leads from point i to point i + 1; a gap's has no length. */
export interface Line extends Path {
  alongM: Float64Array;
  lengthM: number;
}

const measured = new WeakMap<LatLngEle[], Line>();

export function* measure({ points, gaps }: Path): Job<Line> {
  const known = measured.get(points);
  if (known && (known.gaps === gaps || known.gaps.length + gaps.length === 0)) return known;
  const alongM = new Float64Array(points.length);
  let lengthM = 0;
  let nextGap = 0;
  for (let index = 1; index < points.length; index++) {
    if (gaps[nextGap] === index) nextGap++;
    else lengthM += distanceBetween(points[index - 1], points[index]);
    alongM[index] = lengthM;
    if (index % STEPS_PER_YIELD === 0) yield;
  }
  const line = { points, gaps, alongM, lengthM };
  measured.set(points, line);
  return line;
}

/** Measures a path once; later calls cost nothing. */
export const lineOf = (path: Path): Line => finish(measure(path));

/** The segment under a distance. At a corner or a gap it is the one that leads on. */
export function segmentAt({ alongM, lengthM }: Line, atM: number): number {
  let low = 0;
  let high = alongM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (alongM[middle] <= atM && alongM[middle] < lengthM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function pointOnSegment({ points, alongM }: Line, segment: number, atM: number): LatLngEle {
  const from = points[segment];
  const to = points[segment + 1];
  if (!to || atM <= alongM[segment]) return from;
  if (atM >= alongM[segment + 1]) return to;
  const share = (atM - alongM[segment]) / (alongM[segment + 1] - alongM[segment]);
  const lat = from.lat + (to.lat - from.lat) * share;
  const lon = wrapDeg(from.lon + wrapDeg(to.lon - from.lon) * share);
  if (from.ele === undefined || to.ele === undefined) return { lat, lon };
  return { lat, lon, ele: from.ele + (to.ele - from.ele) * share };
}

export const pointAt = (line: Line, atM: number): LatLngEle =>
  pointOnSegment(line, segmentAt(line, atM), atM);

export function bearingAt(line: Line, atM: number): number {
  const segment = segmentAt(line, atM);
  return bearingBetween(line.points[segment], line.points[segment + 1] ?? line.points[segment]);
}

/** The stretch between two distances. Its point k lies at index `segmentAt(line, fromM) + k` of the line. */
export function sliceLine(line: Line, fromM: number, toM: number): Path {
  const first = segmentAt(line, fromM);
  let last = Math.max(first, segmentAt(line, toM));
  while (last > first && line.alongM[last] >= toM) last--;
  const points = line.points.slice(first, last + 2);
  points[0] = pointOnSegment(line, first, fromM);
  points[points.length - 1] = pointOnSegment(line, last, toM);
  return { points, gaps: line.gaps.filter((gap) => gap > first && gap <= last).map((gap) => gap - first) };
}

/** The unbroken stretches of a path. */
export const runsOf = <Point extends LatLngEle>({ points, gaps }: Path<Point>): Point[][] =>
  [0, ...gaps].map((start, run) => points.slice(start, gaps[run]));

/** The index of the first item beyond a distance, in a list that is in riding order. */
export function firstBeyond<Item>(
  items: readonly Item[],
  atM: number,
  placeOf: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (placeOf(items[middle]) > atM) high = middle;
    else low = middle + 1;
  }
  return low;
}
