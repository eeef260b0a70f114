import { bearingBetween, distanceBetween, METRES_PER_DEG, metresPerDegLon, moveBy } from '@core/geometry';
import type { LatLon, Path, Route } from '@core/model';
import { t } from '@shared/i18n';

import type { MapPin, MapPose } from '../types';

/** A loop's ends are closer than this, and share one pin. */
const SAME_PLACE_M = 50;
const MAX_BADGES = 24;

export function routePinsOf({ points, vias }: Route): MapPin[] {
  const pinAt = ({ lat, lon }: LatLon, look: Omit<MapPin, 'lat' | 'lon'>): MapPin => ({ ...look, lat, lon });
  const [start, end] = [points[0], points[points.length - 1]];
  const stops = vias
    .filter(({ kind }) => kind === 'stop')
    .map((stop, at) =>
      pinAt(stop, {
        id: `stop-${at}`,
        color: 'pinStop',
        number: at + 1,
        label: t('map.stop', { number: at + 1, name: stop.label }),
      }),
    );
  const startPin = pinAt(start, { id: 'start', color: 'pinStart', icon: 'bike', label: t('map.start') });
  const endPin = pinAt(end, { id: 'end', color: 'pinEnd', icon: 'flag-checkered', label: t('map.end') });
  if (distanceBetween(start, end) < SAME_PLACE_M)
    return [...stops, { ...startPin, label: t('map.startAndEnd') }];
  return [...stops, startPin, endPin];
}

/** Unevenly spread, so that those of an out-and-back do not fall on each other. */
const DIRECTION_SHARES = [0.12, 0.37, 0.7];

export interface Direction extends LatLon {
  bearingDeg: number;
}

/** Each lies on the longest segment nearby, whose direction holds both close up and in an overview. */
export function directionsAlong({ points, gaps }: Path): Direction[] {
  const reach = Math.min(40, Math.floor(points.length / 25));
  const lengthOf = (segment: number): number =>
    gaps.includes(segment + 1) ? 0 : distanceBetween(points[segment], points[segment + 1]);
  const segments = DIRECTION_SHARES.map((share) => {
    const first = Math.floor(share * (points.length - 1)) - reach;
    const nearby = Array.from({ length: 2 * reach + 1 }, (_, at) => first + at);
    return nearby.reduce((longest, segment) => (lengthOf(segment) > lengthOf(longest) ? segment : longest));
  });
  return [...new Set(segments)]
    .filter((segment) => points[segment + 1] && lengthOf(segment) > 0)
    .map((segment) => {
      const bearingDeg = bearingBetween(points[segment], points[segment + 1]);
      return { ...moveBy(points[segment], lengthOf(segment) / 2, bearingDeg), bearingDeg };
    });
}

export const metresPerDp = ({ center, zoom }: MapPose): number =>
  (360 * metresPerDegLon(center.lat)) / (512 * 2 ** zoom);

/** The pins in and near the view that get a badge: nearest its centre first, and none upon another. */
export function pinsWithRoom<Pin extends LatLon>(pins: readonly Pin[], pose: MapPose, roomDp: number): Pin[] {
  const { center, bounds } = pose;
  const lonScale = metresPerDegLon(center.lat);
  const apartM = (one: LatLon, other: LatLon): number =>
    Math.hypot((one.lon - other.lon) * lonScale, (one.lat - other.lat) * METRES_PER_DEG);
  const reachM = 1.3 * apartM(center, { lon: bounds[0], lat: bounds[1] });
  const roomM = roomDp * metresPerDp(pose);
  const near = pins.filter((pin) => apartM(pin, center) < reachM);
  const chosen: Pin[] = [];
  if (near.length > 8 * MAX_BADGES) return chosen;
  for (const pin of near.sort((one, other) => apartM(one, center) - apartM(other, center))) {
    if (chosen.length < MAX_BADGES && chosen.every((other) => apartM(pin, other) > roomM)) chosen.push(pin);
  }
  return chosen;
}
