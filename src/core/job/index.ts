/**
 * Long work that can be interrupted. It yields every few milliseconds, with the share done where it knows
 * it, so that the same code serves a screen that must stay alive and a caller that just wants the result.
 */
export type Job<Result> = Generator<number | undefined, Result, void>;

/** How many cheap steps, such as one point each, a job takes between two yields. */
export const STEPS_PER_YIELD = 1024;

export function finish<Result>(job: Job<Result>): Result {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}
