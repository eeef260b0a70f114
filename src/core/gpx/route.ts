import type { Job } from '@core/job';
import type { Route, RouteStamp } from '@core/model';
import { assembleRoute } from '@core/route';

import { type GpxReport, readGpx } from './reader';

export interface GpxImport extends GpxReport {
  route: Route;
}

export interface GpxImportOptions {
  /** For a file that names nothing. */
  fallbackName: string;
  profile: string;
}

/** Reading takes about this share of the time from file to route. */
const READING_SHARE = 0.8;

function* scaled<Result>(job: Job<Result>, from: number, to: number): Job<Result> {
  for (let step = job.next(); ; step = job.next()) {
    if (step.done) return step.value;
    yield step.value === undefined ? undefined : from + (to - from) * step.value;
  }
}

/** A file as a route with all its stages, ready to ride with cues from its shape. */
export function* routeFromGpx(
  bytes: Uint8Array,
  stamp: RouteStamp,
  { fallbackName, profile }: GpxImportOptions,
): Job<GpxImport> {
  const { name, points, gaps, stages, waypoints, ...report } = yield* scaled(
    readGpx(bytes),
    0,
    READING_SHARE,
  );
  const assembly = assembleRoute({
    ...stamp,
    name: name || fallbackName,
    source: 'gpx',
    profile,
    // A line has two ends, even where they are the same point.
    points: points.length > 1 ? points : [points[0], points[0]],
    gaps,
    stages,
    waypoints,
  });
  return { ...report, route: yield* scaled(assembly, READING_SHARE, 1) };
}
