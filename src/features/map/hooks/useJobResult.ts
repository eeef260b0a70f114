import { useEffect, useState } from 'react';

import type { Job } from '@core/job';
import { runInSlices } from '@shared/utils';

import { NOTHING } from '../utils/geoJson.utils';

/** Runs a job in slices whenever `begin` changes. The old result stays until the new one is ready. */
export function useJobResult<Result>(begin: (() => Job<Result>) | null): Result | null {
  const [result, setResult] = useState<Result | null>(null);
  useEffect(() => {
    if (!begin) return undefined;
    const replaced = new AbortController();
    runInSlices(begin(), replaced).then(setResult, (error: unknown) => {
      if (!replaced.signal.aborted) throw error;
    });
    return () => replaced.abort();
  }, [begin]);
  return begin && result;
}

export const useGeoJson = (write: (() => Job<string>) | null): string => useJobResult(write) ?? NOTHING;
