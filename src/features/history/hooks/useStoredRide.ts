import { useCallback } from 'react';

import type { Ride } from '@core/model';
import { useLoad } from '@shared/hooks';
import { savedRides } from '@shared/storage';

interface StoredRide {
  /** Neither it nor `error` is set while the track is read. */
  ride?: Ride;
  error?: unknown;
  retry: () => void;
}

export function useStoredRide(id: string): StoredRide {
  const { value, error, reload } = useLoad(useCallback(() => savedRides.open(id), [id]));
  return { ride: value, error, retry: reload };
}
