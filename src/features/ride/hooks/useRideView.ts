import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { isInBackground, onAppStateChange } from '../services/appState.utils';
import type { RideView } from '../services/rideRunner.types';
import { useRide } from '../store/rideStore';

/** False while the phone is locked, or another app or screen is in front. */
export function useIsInView(): boolean {
  const isHidden = useSyncExternalStore(onAppStateChange, isInBackground);
  return useIsFocused() && !isHidden;
}

/** The ride as last seen. Out of view it stands still, so nothing is drawn and the map does no work. */
export function useRideView(): RideView | null {
  const isInView = useIsInView();
  const [view, setView] = useState(useRide.getState().view);
  useEffect(() => {
    if (!isInView) return undefined;
    const catchUp = (): void => setView((seen) => useRide.getState().view ?? seen);
    catchUp();
    return useRide.subscribe(catchUp);
  }, [isInView]);
  return view;
}
