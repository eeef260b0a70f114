import { boundsOf } from '@core/geometry';
import type { Job } from '@core/job';
import type { Bounds, Path } from '@core/model';

/** A map stalls while it takes in a line with more points. */
export const MAX_DRAWN_POINTS = 20_000;

const POINTS = { inView: 8000, elsewhere: 4000 };
const POINTS_PER_STRETCH = 256;

export const isLong = ({ points }: Path): boolean => points.length > MAX_DRAWN_POINTS;

/** Reaches a view's width beyond it on each side, so that a short pan finds the line ready. */
function isNear([west, south, east, north]: Bounds, view: Bounds): boolean {
  const [width, height] = [view[2] - view[0], view[3] - view[1]];
  // A map's longitudes run on past 180°.
  const shift = 360 * Math.round((view[0] + view[2] - west - east) / 720);
  const meetsAcross = east + shift >= view[0] - width && west + shift <= view[2] + width;
  return meetsAcross && north >= view[1] - height && south <= view[3] + height;
}

/** A long path with few points out of view, and every point in view once that is close enough to show them. */
export function* overviewOf(path: Path, view: Bounds | null): Job<Path> {
  if (!isLong(path)) return path;
  const { points, gaps } = path;
  const isInView: boolean[] = [];
  for (let from = 0; from < points.length; from += POINTS_PER_STRETCH) {
    isInView.push(view !== null && isNear(boundsOf(points.slice(from, from + POINTS_PER_STRETCH + 1)), view));
    yield;
  }
  const nearStep = Math.ceil((isInView.filter(Boolean).length * POINTS_PER_STRETCH) / POINTS.inView);
  const farStep = Math.ceil(points.length / POINTS.elsewhere);

  const overview: Path = { points: [], gaps: [] };
  for (let index = 0; index < points.length;) {
    if (index === gaps[overview.gaps.length]) overview.gaps.push(overview.points.length);
    if (overview.points.push(points[index]) % POINTS_PER_STRETCH === 0) yield;
    const stretch = Math.floor(index / POINTS_PER_STRETCH);
    const endOfRun = (gaps[overview.gaps.length] ?? points.length) - 1;
    const stepped = index + (isInView[stretch] ? nearStep : farStep);
    index = Math.max(index + 1, Math.min(stepped, endOfRun, (stretch + 1) * POINTS_PER_STRETCH));
  }
  return overview;
}
