import { boundsOf } from '@core/geometry';
import type { Bounds, LatLon, Route } from '@core/model';

const known = new WeakMap<LatLon[], Bounds>();

/** Goes through a route's points once, however many maps show it. */
export function boundsOfRoute({ points }: Pick<Route, 'points'>): Bounds {
  const bounds = known.get(points) ?? boundsOf(points);
  known.set(points, bounds);
  return bounds;
}
