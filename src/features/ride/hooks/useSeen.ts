import { createContext, useContext, useEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RideView } from '../services/rideRunner.types';
import { useRide } from '../store/rideStore';

type Sight = StoreApi<RideView | null>;

export const SightContext = createContext<Sight>(createStore<RideView | null>(() => null));

/** The ride as last seen. Out of view it stands still, so nothing is drawn and the map does no work. */
export function useSight(isInView: boolean): Sight | null {
  const [sight] = useState(() => createStore(() => useRide.getState().view));
  useEffect(() => {
    if (!isInView) return undefined;
    const catchUp = (): void => sight.setState((seen) => useRide.getState().view ?? seen, true);
    catchUp();
    return useRide.subscribe(catchUp);
  }, [sight, isInView]);
  return useStore(sight, Boolean) ? sight : null;
}

/** For the parts of the riding screen. A fix draws a part again only if a field that it picked has changed. */
export const useSeen = <Picked>(pick: (view: RideView) => Picked): Picked =>
  useStore(
    useContext(SightContext),
    useShallow((view) => pick(view as RideView)),
  );
