import { AppState } from 'react-native';

import { finish, type Job } from '@core/job';
import { isInFront } from '@shared/lifecycle';
import { runInSlices } from '@shared/utils';

export const isInBackground = (): boolean => AppState.currentState === 'background';

export function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Slices need timers, which Android freezes once the app has left the screen. */
function* whileInFront<Result>(job: Job<Result>): Job<Result> {
  while (isInFront()) {
    const step = job.next();
    if (step.done) return step.value;
    yield step.value;
  }
  return finish(job);
}

export const runRideJob = <Result>(job: Job<Result>): Promise<Result> => runInSlices(whileInFront(job));
