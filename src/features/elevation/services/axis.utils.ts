import { METRES_PER_FOOT, METRES_PER_MILE, type Units } from '@core/model';
import { numberText, quantityText } from '@shared/i18n';

export interface Tick {
  atM: number;
  text: string;
}

/** The multiples of 1, 2 or 5 times a power of ten that lie in a range, as many as `most` allows. */
function roundTicks(fromM: number, toM: number, unitM: number, unit: string, most: number): Tick[] {
  const [from, to] = [fromM / unitM, toM / unitM];
  if (!(to > from)) return [];
  const power = 10 ** Math.floor(Math.log10((to - from) / most));
  const countAt = (size: number): number => Math.floor(to / size) - Math.ceil(from / size) + 1;
  const step = power * ([1, 2, 5, 10].find((factor) => countAt(factor * power) <= most) ?? 20);
  const digits = Math.max(0, Math.ceil(-Math.log10(step) - 1e-9));
  return Array.from({ length: countAt(step) }, (_, index) => {
    const value = (Math.ceil(from / step) + index) * step;
    return { atM: value * unitM, text: quantityText({ value: numberText(value, digits), unit }) };
  });
}

export const heightTicks = (lowM: number, highM: number, units: Units): Tick[] =>
  units === 'metric' ? roundTicks(lowM, highM, 1, 'm', 4) : roundTicks(lowM, highM, METRES_PER_FOOT, 'ft', 4);

/** Without the start, which needs no label. */
export const distanceTicks = (distanceM: number, units: Units, most: number): Tick[] =>
  (units === 'metric'
    ? roundTicks(0, distanceM, 1000, 'km', most + 1)
    : roundTicks(0, distanceM, METRES_PER_MILE, 'mi', most + 1)
  ).slice(1);
