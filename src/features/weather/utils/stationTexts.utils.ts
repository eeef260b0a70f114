import type { StationWeather } from '@core/weather';
import type { Measures } from '@features/preferences';
import { clockText, numberText, t } from '@shared/i18n';

interface StationTexts {
  time: string;
  temperature: string;
  rainRisk: string;
  windSpeed: string;
  /** "Rain 20 % · Headwind 14 km/h". */
  rainAndWind: string;
}

const orUnknown = (value: number | null, write: (known: number) => string): string =>
  value === null ? t('weather.unknown') : write(value);

export function stationTexts(station: StationWeather, { temperature, speed }: Measures): StationTexts {
  const rainRisk = orUnknown(station.precipProbPct, (pct) =>
    t('weather.percent', { percent: numberText(pct) }),
  );
  const windSpeed = orUnknown(station.windSpeedKmh, (kmh) => speed(kmh / 3.6));
  const wind = t(`weather.wind.${station.relativeWind ?? 'unknown'}`);
  return {
    time: clockText(Date.parse(station.etaISO)),
    temperature: orUnknown(station.tempC, temperature),
    rainRisk,
    windSpeed,
    rainAndWind: `${t('weather.rain', { risk: rainRisk })} · ${wind} ${windSpeed}`,
  };
}
