import { measure, passesNear, pointOnSegment } from '@core/geometry';
import type { Job } from '@core/job';
import type { LatLngEle, Path } from '@core/model';

const SAME_PLACE_M = 14;
const LEAST_SAVING_M = 60;

/** The ridden track from its end to its start, without the spurs and circuits that came back to it. */
export function* retrace(track: Path): Job<Path> {
  const line = yield* measure(track);
  const afterGap = new Set(line.gaps);
  const back: Path = { points: [], gaps: [] };
  const add = ({ lat, lon, ele }: LatLngEle): number =>
    back.points.push(ele === undefined ? { lat, lon } : { lat, lon, ele });
  for (let index = line.points.length - 1; index >= 0; index--) {
    add(line.points[index]);
    const firstVisit = passesNear(line, line.points[index], SAME_PLACE_M).at(0);
    if (firstVisit && firstVisit.alongM < line.alongM[index] - LEAST_SAVING_M) {
      add(pointOnSegment(line, firstVisit.segment, firstVisit.alongM));
      index = firstVisit.segment + 1;
    } else if (afterGap.has(index)) back.gaps.push(back.points.length);
    yield;
  }
  return back;
}
