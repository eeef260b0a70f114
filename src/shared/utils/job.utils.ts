import type { Job } from '@core/job';
import { Problem } from '@core/model';

const SLICE_MS = 16;
/** The first slice delays the answer to the tap that began the job. */
const FIRST_SLICE_MS = 2;

/** Resolves once the screen shows what was just set, such as a busy button. Only for what a tap sets off. */
export const afterNextFrame = (): Promise<void> =>
  new Promise((resume) => requestAnimationFrame(() => setTimeout(resume)));

export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

/**
 * Runs a job in slices, between which the screen can answer. Android stops timers while the app is in the
 * background, so work for a ride in progress uses `finish` instead.
 */
export async function runInSlices<Result>(
  job: Job<Result>,
  { signal, onProgress }: JobOptions = {},
): Promise<Result> {
  let share: number | undefined;
  for (let sliceMs = FIRST_SLICE_MS; ; sliceMs = SLICE_MS) {
    if (signal?.aborted) throw new Problem('problem.cancelled');
    const sliceEnd = performance.now() + sliceMs;
    do {
      const step = job.next();
      if (step.done) return step.value;
      share = step.value ?? share;
    } while (performance.now() < sliceEnd);
    if (share !== undefined) onProgress?.(share);
    await new Promise((resume) => setTimeout(resume));
  }
}
