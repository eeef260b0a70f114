import { startTransition, useCallback, useEffect, useState } from 'react';

export type Load<Value> = (signal: AbortSignal) => Promise<Value>;

export interface Loading<Value> {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  /** What this `load` last gave. It stays while the same one runs again. */
  value?: Value;
  error?: unknown;
  reload: () => void;
}

interface Outcome<Value> {
  load: Load<Value>;
  run: string;
  status: 'ready' | 'failed';
  value?: Value;
  error?: unknown;
}

/** Runs a memoised `load`, and again when `revision` changes. A run that is overtaken is cancelled. */
export function useLoad<Value>(load: Load<Value> | null, revision: string | number = 0): Loading<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value>>();
  const [attempt, setAttempt] = useState(0);
  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  const run = `${revision} ${attempt}`;

  useEffect(() => {
    if (!load) return undefined;
    const controller = new AbortController();
    const settle = (result: Omit<Outcome<Value>, 'load' | 'run'>): void => {
      // What has arrived is rendered in slices, so that a tap meanwhile does not wait for it.
      if (!controller.signal.aborted) startTransition(() => setOutcome({ load, run, ...result }));
    };
    load(controller.signal).then(
      (value) => settle({ status: 'ready', value }),
      (error: unknown) => settle({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [load, run]);

  if (outcome?.load !== load) return { status: load ? 'loading' : 'idle', reload };
  const { status, value, error } = outcome;
  return outcome.run === run ? { status, value, error, reload } : { status: 'loading', value, reload };
}
