import { type Line, pointAt } from '@core/geometry';
import type { LatLon } from '@core/model';
import { driftingReceiver, seededRandom } from '@tools/measure/noise';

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
  // At one metre a second, metres serve as the receiver's clock.
  const receive = driftingReceiver(errorM, memoryM, seededRandom(seed));
  const points = Array.from({ length: Math.floor(line.lengthM / STEP_M) + 1 }, (_, step) =>
    receive({ ...pointAt(line, step * STEP_M), t: step * STEP_M }),
  );
  return { points: points.map(({ lat, lon }) => ({ lat, lon })), stepM: STEP_M };
}
