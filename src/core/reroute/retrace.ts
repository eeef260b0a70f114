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
/** Several segments share a box, since sorting the boxes cannot be interrupted. */
const SEGMENTS_PER_BOX = 8;

function* boxesAlong({ points }: Line): Job<Flatbush> {
  const boxes = new Flatbush(Math.ceil(points.length / SEGMENTS_PER_BOX));
  for (let first = 0; first < points.length; first += SEGMENTS_PER_BOX) {
    boxes.add(...padBounds(boundsOf(points.slice(first, first + SEGMENTS_PER_BOX + 1)), SAME_PLACE_M));
    yield;
  }
  boxes.finish();
  return boxes;
}

/** Where the track first came by one of its points, if that was well before. */
function earlierVisit(line: Line, boxes: Flatbush, index: number): Projection | undefined {
  const { points, alongM } = line;
  const { lat, lon } = points[index];
  const untilM = alongM[index] - LEAST_SAVING_M;
  for (const box of boxes.search(lon, lat, lon, lat).sort((a, b) => a - b)) {
    const first = box * SEGMENTS_PER_BOX;
    if (alongM[first] > untilM) break;
    const toM = Math.min(untilM, alongM[first + SEGMENTS_PER_BOX] ?? untilM);
    const visit = nearestOnLine(line, points[index], alongM[first], toM);
    if (visit.offM <= SAME_PLACE_M) return visit;
  }
  return undefined;
}

/** The ridden track from its end to its start, without the spurs and circuits that came back to it. */
export function* retrace(track: Path): Job<Path> {
  const line = yield* measure(track);
  const boxes = yield* boxesAlong(line);
  const afterGap = new Set(line.gaps);
  const back: Path = { points: [], gaps: [] };
  const add = ({ lat, lon, ele }: LatLngEle): number =>
    back.points.push(ele === undefined ? { lat, lon } : { lat, lon, ele });
  for (let index = line.points.length - 1; index >= 0; index--) {
    add(line.points[index]);
    const visit = earlierVisit(line, boxes, index);
    if (visit) {
      add(pointOnSegment(line, visit.segment, visit.alongM));
      index = visit.segment + 1;
    } else if (afterGap.has(index)) back.gaps.push(back.points.length);
    yield;
  }
  return back;
}
