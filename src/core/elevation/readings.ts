import type { Line } from '@core/geometry';
import { type Job, STEPS_PER_YIELD } from '@core/job';

/** The believable heights along an unbroken stretch of a line. */
export interface Readings {
  atM: number[];
  eleM: number[];
}

/** No road rises and falls like this, so the height in between is a false reading. */
const SPIKE = { minM: 15, minSlope: 0.3, withinPoints: 5, withinM: 250 };

/** An altimeter that is set anew, or a lift: the heights on both sides are true, but nobody rode up. */
const CLIFF = { minM: 50, minSlope: 2 };

/** The last point of the spike that begins at `index`, or -1 if there is none. */
function spikeEnd(
  { points, alongM }: Line,
  index: number,
  last: number,
  baseM: number,
  jumpM: number,
): number {
  const limit = Math.min(last, index + SPIKE.withinPoints);
  for (let next = index + 1; next <= limit && alongM[next] - alongM[index] <= SPIKE.withinM; next++) {
    const isBack = Math.abs((points[next].ele ?? Infinity) - baseM) < jumpM / 3;
    if (isBack) return jumpM > SPIKE.minSlope * (alongM[next] - alongM[next - 1]) ? next - 1 : -1;
  }
  return -1;
}

/**
 * Many programs write 0 where they have no height. Gives the last point of the zeros that begin at `index` if
 * the line drops into them or leaps out of them as no road does, else -1.
 */
function falseZerosEnd({ points, alongM, gaps }: Line, index: number, last: number): number {
  const leaps = (zero: number, other: number): boolean => {
    const jumpM = Math.abs(points[other]?.ele ?? 0);
    return (
      jumpM >= SPIKE.minM &&
      jumpM > SPIKE.minSlope * Math.abs(alongM[other] - alongM[zero]) &&
      !gaps.includes(Math.max(zero, other))
    );
  };
  let end = index;
  while (end < last && points[end + 1].ele === 0) end++;
  return leaps(index, index - 1) || leaps(end, end + 1) ? end : -1;
}

/** Missing heights, false zeros and spikes are left out. A gap or a cliff begins a new stretch. */
export function* readHeights(line: Line, first: number, last: number): Job<Readings[]> {
  const { points, alongM } = line;
  const gaps = line.gaps.filter((gap) => gap > first && gap <= last);
  const stretches: Readings[] = [];
  let [atM, eleM]: number[][] = [[], []];
  let [previousAtM, previousEleM] = [0, NaN];
  let nextGap = 0;
  let skipUpTo = -1;
  for (let index = first; index <= last; index++) {
    if (index % STEPS_PER_YIELD === 0) yield;
    if (gaps[nextGap] === index) {
      nextGap++;
      previousEleM = NaN;
    }
    const ele = points[index].ele;
    if (ele === 0 && index > skipUpTo && (index === first || points[index - 1].ele !== 0)) {
      skipUpTo = falseZerosEnd(line, index, last);
    }
    if (ele === undefined || index <= skipUpTo) continue;
    const jumpM = ele > previousEleM ? ele - previousEleM : previousEleM - ele;
    if (!(jumpM < SPIKE.minM)) {
      const slope = jumpM / (alongM[index] - previousAtM);
      if (slope > SPIKE.minSlope) {
        skipUpTo = spikeEnd(line, index, (gaps[nextGap] ?? last + 1) - 1, previousEleM, jumpM);
        if (skipUpTo >= index) continue;
      }
      if (Number.isNaN(jumpM) || (jumpM > CLIFF.minM && slope > CLIFF.minSlope)) {
        [atM, eleM] = [[], []];
        stretches.push({ atM, eleM });
      }
    }
    atM.push((previousAtM = alongM[index]));
    eleM.push((previousEleM = ele));
  }
  return stretches.filter((stretch) => stretch.atM[stretch.atM.length - 1] > stretch.atM[0]);
}
