import type { LatLon } from '@core/model';

import { type Line, segmentAt } from './line';
import { METRES_PER_DEG, metresPerDegLon, wrapDeg } from './sphere';

const SAMPLES = 16;

/** Sees a segment's nearest point to a position, and the segment's extent east and north in metres. */
export type SegmentVisitor = (
  segment: number,
  alongM: number,
  offM: number,
  eastM: number,
  northM: number,
) => void;

/**
 * Projects a position on each segment between two distances, on a plane that touches the earth there.
 * Segments that cannot come within `reachM` are skipped without being read.
 */
export function projectOnSegments(
  line: Line,
  position: LatLon,
  fromM: number,
  toM: number,
  reachM: () => number,
  visit: SegmentVisitor,
): void {
  const { points, alongM, gaps } = line;
  const lonScale = metresPerDegLon(position.lat);
  const last = points.length < 2 ? -1 : segmentAt(line, toM);
  let nextGap = 0;
  for (let segment = segmentAt(line, fromM); segment <= last; segment++) {
    const startM = alongM[segment];
    const lengthM = alongM[segment + 1] - startM;
    if (lengthM === 0) continue;
    const from = points[segment];
    const to = points[segment + 1];
    const x = wrapDeg(from.lon - position.lon) * lonScale;
    const y = (from.lat - position.lat) * METRES_PER_DEG;
    const eastM = wrapDeg(to.lon - from.lon) * lonScale;
    const northM = (to.lat - from.lat) * METRES_PER_DEG;
    const foot = -(x * eastM + y * northM) / (eastM * eastM + northM * northM || 1);
    const share = Math.max(0, (fromM - startM) / lengthM, Math.min(1, (toM - startM) / lengthM, foot));
    const clamped = Math.min(1, share);
    const offM = Math.sqrt((x + eastM * clamped) ** 2 + (y + northM * clamped) ** 2);
    const footM = startM + lengthM * clamped;
    if (offM <= reachM()) visit(segment, footM, offM, eastM, northM);

    // The line needs at least this far to come within reach; half allows for the plane's distortion.
    const clearM = footM + (offM - reachM()) / 2;
    if (segment + 2 < alongM.length && clearM > alongM[segment + 2]) {
      while (gaps[nextGap] <= segment) nextGap++;
      segment = Math.max(segment, Math.min(segmentAt(line, clearM), gaps[nextGap] ?? Infinity) - 1);
    }
  }
}

export interface Projection {
  segment: number;
  alongM: number;
  offM: number;
}

/**
 * A distance within which a long stretch surely comes, from ever finer samples of it. Without one, a search
 * would read every segment of a line that keeps getting nearer.
 */
function surelyWithinM(line: Line, position: LatLon, fromM: number, toM: number): number {
  const lonScale = metresPerDegLon(position.lat);
  let [first, last, leastM] = [segmentAt(line, fromM) + 1, segmentAt(line, toM), Infinity];
  while (last - first > 2 * SAMPLES) {
    const stride = Math.floor((last - first) / SAMPLES);
    let [best, bestM] = [first, Infinity];
    for (let index = first; index <= last; index += stride) {
      // A point between two gaps lies on no segment.
      if (line.alongM[index + 1] === line.alongM[index]) continue;
      const { lat, lon } = line.points[index];
      const offM = Math.hypot(wrapDeg(lon - position.lon) * lonScale, (lat - position.lat) * METRES_PER_DEG);
      if (offM < bestM) [best, bestM] = [index, offM];
    }
    leastM = Math.min(leastM, bestM);
    [first, last] = [Math.max(first, best - stride), Math.min(last, best + stride)];
  }
  return leastM + 1;
}

/** The nearest place on a stretch of the line; the earliest where several are equally near. */
export function nearestOnLine(line: Line, position: LatLon, fromM = 0, toM = line.lengthM): Projection {
  let nearest = { segment: 0, alongM: 0, offM: Infinity };
  const withinM = surelyWithinM(line, position, fromM, toM);
  projectOnSegments(
    line,
    position,
    fromM,
    toM,
    () => Math.min(withinM, nearest.offM),
    (segment, alongM, offM) => {
      if (offM < nearest.offM - 0.001) nearest = { segment, alongM, offM };
    },
  );
  return nearest;
}

/** The nearest place of each separate pass within `reachM`, such as the way out and the way home. */
export function passesNear(line: Line, position: LatLon, reachM: number): Projection[] {
  const passes: Projection[] = [];
  projectOnSegments(
    line,
    position,
    0,
    line.lengthM,
    () => reachM,
    (segment, alongM, offM) => {
      const latest = passes.at(-1);
      const isNewPass = !latest || alongM - latest.alongM > 2 * reachM;
      if (isNewPass) passes.push({ segment, alongM, offM });
      else if (offM < latest.offM) passes[passes.length - 1] = { segment, alongM, offM };
    },
  );
  return passes;
}
