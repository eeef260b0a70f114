import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useSyncExternalStore } from 'react';

import { rootNavigation } from '@shared/config';
import { useIsDark } from '@shared/design';

const onNavigation = (listener: () => void): (() => void) => rootNavigation.addListener('state', listener);

const isOnMap = (): boolean => !rootNavigation.isReady() || rootNavigation.getCurrentRoute()?.name === 'Map';

/** Every screen but the Map has a dark header. */
export function ScreenStatusBar(): ReactElement {
  const isOverMap = useSyncExternalStore(onNavigation, isOnMap);
  return <StatusBar style={useIsDark() || !isOverMap ? 'light' : 'dark'} />;
}
