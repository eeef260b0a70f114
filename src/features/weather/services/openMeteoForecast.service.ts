import { z } from 'zod';

import { Problem, type WeatherPoint } from '@core/model';
import { relativeWindOf } from '@core/weather';
import { requestJson, withQuery } from '@shared/api';
import type { Weather, WeatherQuery } from '@shared/ports';

const TIMEOUT_S = 15;
const HOUR_S = 3600;
const MAX_HOURS = 16 * 24;

const series = z.array(z.number().nullable());

const seriesSchemas = {
  temperature_2m: series,
  precipitation_probability: series,
  wind_speed_10m: series,
  wind_direction_10m: series,
};

const locationSchema = z.object({ hourly: z.object({ time: z.array(z.number()), ...seriesSchemas }) });

// One location comes as an object, several as an array.
const replySchema = z.union([z.array(locationSchema), locationSchema.transform((only) => [only])]);

type Hourly = z.infer<typeof locationSchema>['hourly'];

function readAt(hourly: Hourly, { lat, lon, etaISO, bearingDeg }: WeatherQuery): WeatherPoint {
  const hours = (Date.parse(etaISO) / 1000 - hourly.time[0]) / HOUR_S;
  const nearest = Math.round(hours);
  const windDirDeg = hourly.wind_direction_10m[nearest] ?? null;
  return {
    lat,
    lon,
    etaISO,
    tempC: hourly.temperature_2m[nearest] ?? null,
    // A probability is for the hour before its time.
    precipProbPct: hourly.precipitation_probability[Math.floor(hours) + 1] ?? null,
    windSpeedKmh: hourly.wind_speed_10m[nearest] ?? null,
    windDirDeg,
    relativeWind: relativeWindOf(windDirDeg, bearingDeg),
  };
}

export const createOpenMeteo = (url: string): Weather => ({
  async at(points, signal) {
    const lastMs = points.reduce((latest, { etaISO }) => Math.max(latest, Date.parse(etaISO)), Date.now());
    const hours = Math.ceil((lastMs - Date.now()) / 1000 / HOUR_S) + 2;
    const query = {
      // To about 100 m: a forecast needs no front door.
      latitude: points.map(({ lat }) => lat.toFixed(3)).join(','),
      longitude: points.map(({ lon }) => lon.toFixed(3)).join(','),
      hourly: Object.keys(seriesSchemas).join(','),
      timeformat: 'unixtime',
      forecast_hours: String(Math.min(hours, MAX_HOURS)),
    };
    const locations = await requestJson(
      { url: withQuery(url, query), timeoutS: TIMEOUT_S, signal },
      replySchema,
    );
    if (locations.length !== points.length) throw new Problem('problem.badReply');
    return points.map((point, index) => readAt(locations[index].hourly, point));
  },
});
