import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

import type { LatLon } from '@core/model';

export const RADIANS_PER_DEG = Math.PI / 180;
export const METRES_PER_DEG = 6_371_008.8 * RADIANS_PER_DEG;

const IN_METRES = { units: 'meters' } as const;

export const toPosition = ({ lon, lat }: LatLon): [lon: number, lat: number] => [lon, lat];

/** An angle or a longitude, brought into -180 to 180. */
export const wrapDeg = (deg: number): number => deg - 360 * Math.round(deg / 360);

export const distanceBetween = (from: LatLon, to: LatLon): number =>
  distance([from.lon, from.lat], [to.lon, to.lat], IN_METRES);

/** Clockwise from north, 0 to 360. */
export const bearingBetween = (from: LatLon, to: LatLon): number =>
  (bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;

/** The change of direction, -180 to 180. Negative is left. */
export const turnBetween = (fromDeg: number, toDeg: number): number => wrapDeg(toDeg - fromDeg);

export function moveBy(from: LatLon, distanceM: number, bearingDeg: number): LatLon {
  const [lon, lat] = destination(toPosition(from), distanceM, bearingDeg, IN_METRES).geometry.coordinates;
  return { lat, lon: wrapDeg(lon) };
}

export const metresPerDegLon = (lat: number): number => METRES_PER_DEG * Math.cos(lat * RADIANS_PER_DEG);

export const isOnEarth = ({ lat, lon }: LatLon): boolean => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
