import { Problem } from '@core/model';

/** The 92 characters from "#" to "~": the lower half ends a number, the upper half says that more follows. */
const FIRST_CODE = 35;
const BASE = 46;

/**
 * Writes a column of numbers as text. Each is rounded to 1 / `scale` and kept as its difference from the one
 * before, lowest digit first. The difference d is coded as 2d + 1, or -2d if negative; 0 means no value.
 */
export function packNumbers(values: (number | undefined)[], scale: number): string {
  const codes: number[] = [];
  let previous = 0;
  for (let index = 0; index < values.length; index++) {
    const units = Math.round((values[index] ?? NaN) * scale);
    let rest = 0;
    if (Number.isSafeInteger(units)) {
      rest = units < previous ? 2 * (previous - units) : 2 * (units - previous) + 1;
      previous = units;
    }
    for (; rest >= BASE; rest = Math.floor(rest / BASE)) codes.push(FIRST_CODE + BASE + (rest % BASE));
    codes.push(FIRST_CODE + rest);
  }
  let text = '';
  for (let from = 0; from < codes.length; from += 4096) {
    text += String.fromCharCode(...codes.slice(from, from + 4096));
  }
  return text;
}

/** A missing value comes back as NaN. */
function unpackNumbers(text: string, scale: number): number[] {
  const values: number[] = [];
  let units = 0;
  let coded = 0;
  let weight = 1;
  for (let index = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - FIRST_CODE;
    if (digit < 0 || digit >= 2 * BASE) throw new Problem('storage.damaged');
    coded += (digit % BASE) * weight;
    weight *= BASE;
    if (digit >= BASE) continue;
    units += coded % 2 ? (coded - 1) / 2 : -coded / 2;
    values.push(coded ? units / scale : NaN);
    coded = 0;
    weight = 1;
  }
  if (weight !== 1) throw new Problem('storage.damaged');
  return values;
}

export const joinColumns = (columns: string[]): string => columns.join(' ');

export function unpackColumns(text: string, scales: number[]): number[][] {
  const columns = text.split(' ').map((column, index) => unpackNumbers(column, scales[index]));
  if (columns.length !== scales.length || columns.some(({ length }) => length !== columns[0].length)) {
    throw new Problem('storage.damaged');
  }
  return columns;
}
