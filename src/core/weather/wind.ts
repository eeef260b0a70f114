import { type Line, turnBetween } from '@core/geometry';
import { type RelativeWind, WEATHER, type WeatherPoint } from '@core/model';

import { courseBetween, type Station } from './stations';

const MIN_STEP_M = 200;
const MAX_STEPS = 300;

export type StationWeather = Station & WeatherPoint;

export interface WindStretch {
  wind: 'head' | 'tail';
  fromM: number;
  toM: number;
}

/** `windDirDeg` is where the wind comes from, so it blows in the face of a rider heading there. */
export function relativeWindOf(windDirDeg: number | null, bearingDeg: number): RelativeWind | null {
  if (windDirDeg === null) return null;
  const angleDeg = Math.abs(turnBetween(bearingDeg, windDirDeg));
  if (angleDeg <= WEATHER.windConeDeg) return 'head';
  return angleDeg >= 180 - WEATHER.windConeDeg ? 'tail' : 'cross';
}

/** Each short step of the line, by its own direction and the wind of the nearest station. */
export function windStretches(line: Line, stations: readonly StationWeather[]): WindStretch[] {
  const startM = stations[0].alongM;
  const lengthM = stations[stations.length - 1].alongM - startM;
  const steps = Math.min(MAX_STEPS, Math.ceil(lengthM / MIN_STEP_M));
  const edgeM = (step: number): number => startM + (lengthM * step) / steps;
  const stretches: WindStretch[] = [];
  let nearest = 0;
  for (let step = 0; step < steps; step++) {
    const [fromM, toM] = [edgeM(step), edgeM(step + 1)];
    while (stations[nearest + 1] && stations[nearest].alongM + stations[nearest + 1].alongM < fromM + toM) {
      nearest++;
    }
    const wind = relativeWindOf(stations[nearest].windDirDeg, courseBetween(line, fromM, toM));
    if (wind !== 'head' && wind !== 'tail') continue;
    const latest = stretches.at(-1);
    if (latest?.wind === wind && latest.toM === fromM) latest.toM = toM;
    else stretches.push({ wind, fromM, toM });
  }
  return stretches;
}
