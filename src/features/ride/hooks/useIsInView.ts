import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { isInBackground, onAppStateChange } from '../services/appState.utils';

/** False while the phone is locked, or another app or screen is in front. */
export function useIsInView(): boolean {
  const isHidden = useSyncExternalStore(onAppStateChange, isInBackground);
  return useIsFocused() && !isHidden;
}
