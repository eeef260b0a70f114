import type { Service } from './service.types';

const HOUR_S = 3600;

/** Made-up weather that changes with every hour after the current one, so a wrong hour shows. */
const SERIES: Record<string, (hour: number) => number> = {
  temperature_2m: (hour) => 15 + (hour % 12),
  precipitation_probability: (hour) => (hour * 10) % 100,
  wind_speed_10m: (hour) => 12 + (hour % 12),
  wind_direction_10m: () => 360,
};

export const forecast: Service = ({ url: { searchParams } }) => {
  const listOf = (name: string): string[] => searchParams.get(name)?.split(',') ?? [];
  const [latitudes, longitudes, names] = ['latitude', 'longitude', 'hourly'].map(listOf);
  const isValid = latitudes.length > 0 && latitudes.length === longitudes.length;
  if (!isValid || !names.every((name) => name in SERIES)) {
    return { status: 400, body: JSON.stringify({ error: true, reason: 'Invalid parameters' }) };
  }

  const hours = Array.from({ length: Number(searchParams.get('forecast_hours') ?? 168) }, (_, hour) => hour);
  const firstS = Math.floor(Date.now() / 1000 / HOUR_S) * HOUR_S;
  const timeText = (seconds: number): number | string =>
    searchParams.get('timeformat') === 'unixtime'
      ? seconds
      : new Date(seconds * 1000).toISOString().slice(0, 16);
  const hourly = {
    time: hours.map((hour) => timeText(firstS + hour * HOUR_S)),
    ...Object.fromEntries(names.map((name) => [name, hours.map(SERIES[name])])),
  };
  const locations = latitudes.map((latitude, index) => ({
    latitude: Number(latitude),
    longitude: Number(longitudes[index]),
    utc_offset_seconds: 0,
    hourly,
  }));
  return { body: JSON.stringify(locations.length === 1 ? locations[0] : locations) };
};
