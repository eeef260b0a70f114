import { useEffect } from 'react';

import type { OfflinePack } from '@core/offline';

import { checkPack } from '../services/packKeeper.service';
import { usePacks } from '../store/packsStore';

/** A route's pack, which is checked against the device whenever it comes into view. */
export function useCheckedPack(routeId: string): OfflinePack | undefined {
  const pack = usePacks(({ packs }) => packs[routeId]);
  const isKnown = pack !== undefined;
  useEffect(() => {
    // If the device cannot be asked, the last known state stands.
    if (isKnown) checkPack(routeId).catch(() => {});
  }, [routeId, isKnown]);
  return pack;
}
