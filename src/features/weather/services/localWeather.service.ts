import { relativeWindOf } from '@core/weather';
import type { Weather } from '@shared/ports';

const MILD_NORTHERLY = { tempC: 18, precipProbPct: 20, windSpeedKmh: 14, windDirDeg: 0 };

export const localWeather: Weather = {
  at: async (points) =>
    points.map(({ lat, lon, etaISO, bearingDeg }) => ({
      lat,
      lon,
      etaISO,
      ...MILD_NORTHERLY,
      relativeWind: relativeWindOf(MILD_NORTHERLY.windDirDeg, bearingDeg),
    })),
};
