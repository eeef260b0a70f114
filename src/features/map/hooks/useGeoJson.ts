import { useEffect, useState } from 'react';

import type { Job } from '@core/job';
import { runInSlices } from '@shared/utils';

import { NOTHING } from '../utils/geoJson.utils';

/** Writes a source's data in slices whenever `write` changes. The old data stays until the new is ready. */
export function useGeoJson(write: (() => Job<string>) | null): string {
  const [geoJson, setGeoJson] = useState(NOTHING);
  useEffect(() => {
    if (!write) return undefined;
    const replaced = new AbortController();
    runInSlices(write(), replaced).then(setGeoJson, (error: unknown) => {
      if (!replaced.signal.aborted) throw error;
    });
    return () => replaced.abort();
  }, [write]);
  return write ? geoJson : NOTHING;
}
