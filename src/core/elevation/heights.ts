import { firstBeyond, type Line, measure } from '@core/geometry';
import { type Job, STEPS_PER_YIELD } from '@core/job';
import { GAIN, type Path } from '@core/model';

import { readHeights, type Readings } from './readings';

/** Smoothed heights at even steps along an unbroken stretch. */
export interface HeightRun {
  startM: number;
  stepM: number;
  eleM: Float64Array;
  /** Since the start of the whole path. */
  gainM: Float64Array;
}

export interface Heights {
  /** Empty where the path has no heights. */
  runs: HeightRun[];
  gainM: number;
}

const STEPS_PER_SIDE = 2;
const STEP_M = GAIN.smoothingM / (2 * STEPS_PER_SIDE);

/** Steps grow beyond 12,500 km, so that stray points on other continents cannot exhaust the memory. */
const MAX_STEPS = 500_000;

/** The area under the readings up to each step. Means taken from it do not depend on the points' spacing. */
function* areasUnder({ atM, eleM }: Readings, steps: number, stepM: number): Job<Float64Array> {
  const areas = new Float64Array(steps + 1);
  const last = atM.length - 1;
  let step = 1;
  let stepAtM = atM[0] + stepM;
  let area = 0;
  for (let index = 0; index < last; index++) {
    const fromM = atM[index];
    const toM = atM[index + 1];
    const fromEleM = eleM[index];
    const halfRiseM = (eleM[index + 1] - fromEleM) / 2;
    while (stepAtM < toM && step < steps) {
      const intoM = stepAtM - fromM;
      areas[step++] = area + intoM * (fromEleM + (halfRiseM * intoM) / (toM - fromM));
      stepAtM += stepM;
      if (step % STEPS_PER_YIELD === 0) yield;
    }
    area += (toM - fromM) * (fromEleM + halfRiseM);
    if (index % STEPS_PER_YIELD === 0) yield;
  }
  areas[steps] = area;
  return areas;
}

function* smooth(readings: Readings, steps: number, stepM: number): Job<Float64Array> {
  const areas = yield* areasUnder(readings, steps, stepM);
  const eleM = new Float64Array(steps + 1);
  for (let step = 1; step < steps; step++) {
    // The window narrows towards the ends, so that a slope there keeps its height.
    const side = step === 1 || step === steps - 1 ? 1 : STEPS_PER_SIDE;
    eleM[step] = (areas[step + side] - areas[step - side]) / (2 * side * stepM);
    if (step % STEPS_PER_YIELD === 0) yield;
  }
  const endOf = (end: number, inner: number): number => {
    const stepMeanM = (areas[inner] - areas[end]) / ((inner - end) * stepM);
    return steps === 1 ? stepMeanM : 2 * stepMeanM - eleM[inner];
  };
  eleM[0] = endOf(0, 1);
  eleM[steps] = endOf(steps, steps - 1);
  return eleM;
}

/** A rise counts in full once it exceeds the threshold, and ends with a drop of that size. */
function* addUpGain(eleM: Float64Array, earlierM: number): Job<Float64Array> {
  const { ignoreUnderM } = GAIN;
  const gainM = new Float64Array(eleM.length);
  let totalM = earlierM;
  let extremeM = eleM[0];
  let isRising = false;
  for (let step = 0; step < eleM.length; step++) {
    const riseM = eleM[step] - extremeM;
    if (isRising ? riseM <= -ignoreUnderM : riseM >= ignoreUnderM) isRising = !isRising;
    if (isRising === riseM > 0) {
      extremeM = eleM[step];
      if (isRising) totalM += riseM;
    }
    gainM[step] = totalM;
    if (step % STEPS_PER_YIELD === 0) yield;
  }
  return gainM;
}

/** The heights between two points of a line, as if it began and ended there. */
export function* heightsBetween(line: Line, first: number, last: number): Job<Heights> {
  const widestStepM = Math.max(STEP_M, line.lengthM / MAX_STEPS);
  const heights: Heights = { runs: [], gainM: 0 };
  for (const readings of yield* readHeights(line, first, last)) {
    const startM = readings.atM[0];
    const lengthM = readings.atM[readings.atM.length - 1] - startM;
    const steps = Math.max(1, Math.round(lengthM / widestStepM));
    const stepM = lengthM / steps;
    const eleM = yield* smooth(readings, steps, stepM);
    const gainM = yield* addUpGain(eleM, heights.gainM);
    heights.runs.push({ startM, stepM, eleM, gainM });
    heights.gainM = gainM[steps];
  }
  return heights;
}

const known = new WeakMap<Line, Heights>();

/** Worked out once for a path; later calls cost nothing. */
export function* heightsOf(path: Path): Job<Heights> {
  const line = yield* measure(path);
  const heights = known.get(line) ?? (yield* heightsBetween(line, 0, line.points.length - 1));
  known.set(line, heights);
  return heights;
}

export function* gainOf(path: Path): Job<number> {
  return (yield* heightsOf(path)).gainM;
}

/** Reads between a run's steps; beyond its ends the nearest step holds. */
export function readRun(run: HeightRun, series: 'eleM' | 'gainM', atM: number): number {
  const values = run[series];
  const position = Math.max(0, Math.min(values.length - 1, (atM - run.startM) / run.stepM));
  const step = Math.min(values.length - 2, Math.floor(position));
  return values[step] + (values[step + 1] - values[step]) * (position - step);
}

function read({ runs }: Heights, series: 'eleM' | 'gainM', atM: number): number {
  const run = runs.at(Math.max(0, firstBeyond(runs, atM, ({ startM }) => startM) - 1));
  return run ? readRun(run, series, atM) : 0;
}

export const gainUpTo = (heights: Heights, atM: number): number => read(heights, 'gainM', atM);

export const heightAt = (heights: Heights, atM: number): number => read(heights, 'eleM', atM);

export const gradePctBetween = (heights: Heights, fromM: number, toM: number): number =>
  toM > fromM ? (100 * (heightAt(heights, toM) - heightAt(heights, fromM))) / (toM - fromM) : 0;
