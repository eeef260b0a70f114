import {
  bearingAt,
  distanceBetween,
  measure,
  METRES_PER_DEG,
  metresPerDegLon,
  pointAt,
  segmentAt,
} from '@core/geometry';
import type { Job } from '@core/job';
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
const DIRECTION_SHARES = [0.2, 0.42, 0.68];

export interface Direction extends LatLon {
  bearingDeg: number;
}

/** Each lies on the longest segment nearby, whose direction holds both close up and in an overview. */
export function* directionsAlong(path: Path): Job<Direction[]> {
  const line = yield* measure(path);
  const { alongM, lengthM } = line;
  const lengthOf = (segment: number): number => alongM[segment + 1] - alongM[segment];
  const segments = DIRECTION_SHARES.map((share) => {
    let longest = segmentAt(line, (share - 0.03) * lengthM);
    const last = Math.min(longest + 200, segmentAt(line, (share + 0.03) * lengthM));
    for (let segment = longest; segment <= last; segment++)
      if (lengthOf(segment) > lengthOf(longest)) longest = segment;
    return longest;
  });
  return (lengthM > 0 ? [...new Set(segments)] : []).map((segment) => {
    const atM = alongM[segment] + lengthOf(segment) / 2;
    return { ...pointAt(line, atM), bearingDeg: bearingAt(line, atM) };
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
