import type { Bounds, LatLon } from '@core/model';

import { METRES_PER_DEG, metresPerDegLon } from './sphere';

export function boundsOf(points: readonly LatLon[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < points.length; index++) {
    const { lat, lon } = points[index];
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}

/** Grows a box by at least `marginM` on every side, as far as the earth goes. */
export function padBounds([west, south, east, north]: Bounds, marginM: number): Bounds {
  const low = Math.max(-90, south - marginM / METRES_PER_DEG);
  const high = Math.min(90, north + marginM / METRES_PER_DEG);
  const lonMargin = marginM / metresPerDegLon(Math.max(Math.abs(low), Math.abs(high)));
  return [Math.max(-180, west - lonMargin), low, Math.min(180, east + lonMargin), high];
}
