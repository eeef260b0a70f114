import type { LocationObjectCoords } from 'expo-location';

import type { Fix } from '@core/model';

const measured = (value: number | null): number | undefined =>
  value !== null && value >= 0 ? value : undefined;

/** Each system has its own mark for "unknown": -1 on iOS, 0 on Android, null or NaN in a browser. */
export function fixFrom(coords: LocationObjectCoords, epochMs: number, system: string): Fix | null {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy, heading, speed } = coords;
  if (!Number.isFinite(latitude + longitude) || (accuracy ?? 0) < 0) return null;
  const isAndroid = system === 'android';
  const speedMps = isAndroid && speed === 0 && heading === 0 ? undefined : measured(speed);
  const hasCourse = speedMps !== 0 && !(isAndroid && heading === 0);
  const hasAltitude = (altitudeAccuracy ?? 0) >= 0 && !(isAndroid && altitude === 0);
  return {
    t: epochMs / 1000,
    lat: latitude,
    lon: longitude,
    speedMps,
    courseDeg: hasCourse ? measured(heading) : undefined,
    accuracyM: accuracy || undefined,
    altitudeM: hasAltitude ? (altitude ?? undefined) : undefined,
  };
}
