import Flatbush from 'flatbush';

import {
  boundsOf,
  type Line,
  measure,
  nearestOnLine,
  padBounds,
  pointOnSegment,
  type Projection,
} from '@core/geometry';
import type { Job } from '@core/job';
import type { LatLngEle, Path } from '@core/model';

const SAME_PLACE_M = 14;
const LEAST_SAVING_M = 60;
const POINTS_PER_YIELD = 128;

function* indexOf({ points }: Line): Job<Flatbush> {
  const segments = new Flatbush(points.length - 1);
  for (let segment = 0; segment < points.length - 1; segment++) {
    segments.add(...boundsOf([points[segment], points[segment + 1]]));
    if (segment % POINTS_PER_YIELD === 0) yield;
  }
  segments.finish();
  return segments;
}

/** Where the track first came by one of its points, if that was well before. */
function earlierVisit(line: Line, segments: Flatbush, index: number): Projection | undefined {
  const { points, alongM } = line;
  const untilM = alongM[index] - LEAST_SAVING_M;
  const visits = segments
    .search(...padBounds(boundsOf([points[index]]), SAME_PLACE_M))
    .filter((segment) => alongM[segment] < untilM && alongM[segment] < alongM[segment + 1])
    .sort((a, b) => a - b)
    .map((segment) =>
      nearestOnLine(line, points[index], alongM[segment], Math.min(untilM, alongM[segment + 1])),
    );
  const first = visits.find(({ offM }) => offM <= SAME_PLACE_M);
  return (
    first && nearestOnLine(line, points[index], first.alongM, Math.min(untilM, first.alongM + LEAST_SAVING_M))
  );
}

/** The ridden track from its end to its start, without the spurs and circuits that came back to it. */
export function* retrace(track: Path): Job<Path> {
  // The track still grows, and measurements are cached by the identity of its points.
  const line = yield* measure({ points: track.points.slice(), gaps: track.gaps.slice() });
  const segments = yield* indexOf(line);
  const afterGap = new Set(line.gaps);
  const back: Path = { points: [], gaps: [] };
  const add = ({ lat, lon, ele }: LatLngEle): number =>
    back.points.push(ele === undefined ? { lat, lon } : { lat, lon, ele });
  for (let index = line.points.length - 1; index >= 0; index--) {
    add(line.points[index]);
    const visit = earlierVisit(line, segments, index);
    if (visit) {
      add(pointOnSegment(line, visit.segment, visit.alongM));
      index = visit.segment + 1;
    } else if (afterGap.has(index)) back.gaps.push(back.points.length);
    if (back.points.length % POINTS_PER_YIELD < 2) yield;
  }
  return back;
}
