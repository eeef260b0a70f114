import { METRES_PER_FOOT, METRES_PER_MILE, PROFILES, type Units } from '@core/model';

import { locale, t } from './i18n';

/** A figure and its unit, apart so that a display can set them in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

// Building an Intl formatter is slow on phones, and the riding screen formats on every fix.
const formatters = new Map<string, Intl.NumberFormat | Intl.DateTimeFormat>();

function cached<Formatter extends Intl.NumberFormat | Intl.DateTimeFormat>(
  name: string,
  build: (tag: string) => Formatter,
): Formatter {
  const key = `${locale()} ${name}`;
  if (!formatters.has(key)) formatters.set(key, build(locale()));
  return formatters.get(key) as Formatter;
}

export const numberText = (value: number, digits = 0): string =>
  cached(
    String(digits),
    (tag) => new Intl.NumberFormat(tag, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
  ).format(Number(value.toFixed(digits)) + 0);

export const quantityText = ({ value, unit }: Quantity): string => `${value}\u00a0${unit}`;

/** Rounded to steps that a rider can take in at a glance. */
export function distanceQuantity(metres: number, units: Units): Quantity {
  const isMetric = units === 'metric';
  const short = isMetric ? metres : metres / METRES_PER_FOOT;
  const step = isMetric && short < 50 ? 5 : isMetric || short < 300 ? 10 : 50;
  const rounded = Math.round(short / step) * step;
  if (rounded < 1000) return { value: numberText(rounded), unit: isMetric ? 'm' : 'ft' };
  const long = metres / (isMetric ? 1000 : METRES_PER_MILE);
  return { value: numberText(long, long < 99.95 ? 1 : 0), unit: isMetric ? 'km' : 'mi' };
}

export const heightQuantity = (metres: number, units: Units): Quantity =>
  units === 'metric'
    ? { value: numberText(metres), unit: 'm' }
    : { value: numberText(metres / METRES_PER_FOOT), unit: 'ft' };

export const speedQuantity = (metresPerSecond: number, units: Units): Quantity =>
  units === 'metric'
    ? { value: numberText(metresPerSecond * 3.6), unit: 'km/h' }
    : { value: numberText((metresPerSecond * 3600) / METRES_PER_MILE), unit: 'mph' };

export const temperatureQuantity = (celsius: number, units: Units): Quantity =>
  units === 'metric'
    ? { value: numberText(celsius), unit: '°C' }
    : { value: numberText(celsius * 1.8 + 32), unit: '°F' };

export function durationText(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return t('common.minutes', { minutes });
  if (minutes >= 24 * 60) return t('common.hours', { hours: numberText(minutes / 60) });
  return t('common.hoursMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export const clockText = (epochMs: number): string =>
  cached('clock', (tag) => new Intl.DateTimeFormat(tag, { hour: 'numeric', minute: '2-digit' })).format(
    epochMs,
  );

export const dateText = (epochMs: number): string =>
  cached(
    'date',
    (tag) =>
      new Intl.DateTimeFormat(tag, { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' }),
  ).format(epochMs);

export const monthText = (epochMs: number): string =>
  cached('month', (tag) => new Intl.DateTimeFormat(tag, { month: 'long', year: 'numeric' })).format(epochMs);

export const megabytesText = (bytes: number): string =>
  quantityText({ value: numberText(bytes / 1e6, bytes > 0 && bytes < 1e7 ? 1 : 0), unit: 'MB' });

export function profileText(profile: string): string {
  const known = PROFILES.find((name) => name === profile);
  return known ? t(`common.profile.${known}`) : profile;
}
