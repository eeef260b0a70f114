import { useCallback, useState } from 'react';

import { useRide } from '../store/rideStore';

interface Following {
  /** False once the rider has panned the map. */
  isFollowing: boolean;
  letGo: () => void;
  recentre: () => void;
}

export function useFollowing(): Following {
  // Follow, from the system, is a new summons and so recentres.
  const summons = useRide((ride) => ride.summons);
  const [pannedAt, setPannedAt] = useState<number | null>(null);
  return {
    isFollowing: pannedAt !== summons,
    letGo: useCallback(() => setPannedAt(summons), [summons]),
    recentre: () => setPannedAt(null),
  };
}
