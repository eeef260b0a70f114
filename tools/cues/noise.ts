import { type Line, METRES_PER_DEG, metresPerDegLon, pointAt } from '@core/geometry';
import type { LatLon } from '@core/model';

/** Repeatable draws from the standard normal distribution. */
export function gaussian(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7_654_321) % modulus;
  const uniform = (): number => (state = (state * 48_271) % modulus) / modulus;
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

const STEP_M = 5;

/**
 * A line as a receiver would record it: a point every 5 m, off by `errorM` per axis. The error forgets itself
 * over `memoryM`. Point k truly lies `k * stepM` along the line.
 */
export function drifting(
  line: Line,
  seed: number,
  errorM: number,
  memoryM: number,
): { points: LatLon[]; stepM: number } {
  const draw = gaussian(seed);
  const kept = Math.exp(-STEP_M / memoryM);
  const next = (offM: number): number => kept * offM + Math.sqrt(1 - kept ** 2) * errorM * draw();
  let [eastM, northM] = [errorM * draw(), errorM * draw()];
  const points = Array.from({ length: Math.floor(line.lengthM / STEP_M) + 1 }, (_, step) => {
    const { lat, lon } = pointAt(line, step * STEP_M);
    [eastM, northM] = [next(eastM), next(northM)];
    return { lat: lat + northM / METRES_PER_DEG, lon: lon + eastM / metresPerDegLon(lat) };
  });
  return { points, stepM: STEP_M };
}
