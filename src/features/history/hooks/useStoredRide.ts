import { useCallback, useEffect, useState } from 'react';

import type { Ride } from '@core/model';
import { savedRides } from '@shared/storage';

interface StoredRide {
  /** Neither it nor `error` is set while the track is read. */
  ride?: Ride;
  error?: unknown;
  retry: () => void;
}

export function useStoredRide(id: string): StoredRide {
  const [outcome, setOutcome] = useState<{ id?: string; ride?: Ride; error?: unknown }>({});
  const load = useCallback(() => {
    savedRides.open(id).then(
      (ride) => setOutcome({ id, ride }),
      (error: unknown) => setOutcome({ id, error }),
    );
  }, [id]);
  useEffect(load, [load]);
  return { ...(outcome.id === id ? outcome : {}), retry: load };
}
