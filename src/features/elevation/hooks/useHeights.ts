import { useEffect, useMemo, useState } from 'react';

import { type Heights, heightsOf } from '@core/elevation';
import type { Path } from '@core/model';
import { runInSlices } from '@shared/utils';

/** At once where they are known; null while those of a stored tour are being worked out. */
export function useHeights({ points, gaps }: Path): Heights | null {
  const firstStep = useMemo(() => heightsOf({ points, gaps }).next(), [points, gaps]);
  const [late, setLate] = useState<{ points: Path['points']; heights: Heights } | null>(null);

  useEffect(() => {
    if (firstStep.done) return undefined;
    const stop = new AbortController();
    runInSlices(heightsOf({ points, gaps }), { signal: stop.signal }).then(
      (heights) => setLate({ points, heights }),
      (error: unknown) => {
        if (!stop.signal.aborted) throw error;
      },
    );
    return () => stop.abort();
  }, [firstStep, points, gaps]);

  if (firstStep.done) return firstStep.value;
  return late?.points === points ? late.heights : null;
}
