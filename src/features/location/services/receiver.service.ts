import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { Fix } from '@core/model';

import type { Permit } from '../types';
import { fixFrom } from './fix.utils';

const STANDS_FOR_S = 5;

/** With any distance filter, a rider who stands would get no fixes, and so no auto-pause. */
export const EVERY_SECOND: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export async function readPermit(mayAsk: boolean): Promise<Permit> {
  if (!(await Location.hasServicesEnabledAsync())) return { access: 'off', isApproximate: false };
  let permission = await Location.getForegroundPermissionsAsync();
  if (mayAsk && !permission.granted && permission.canAskAgain)
    permission = await Location.requestForegroundPermissionsAsync();
  const { granted, status, ios, android } = permission;
  return {
    access: granted ? 'granted' : status === 'denied' ? 'denied' : 'unknown',
    isApproximate: granted && (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'),
  };
}

export const fixesFrom = (locations: Location.LocationObject[]): Fix[] =>
  locations.flatMap(({ coords, timestamp }) => fixFrom(coords, timestamp, Platform.OS) ?? []);

/** iOS opens with a cached position, however old. Android does not, and its fixes keep the satellites' time. */
export const cachedBeforeT = (): number =>
  Platform.OS === 'ios' ? Date.now() / 1000 - STANDS_FOR_S : -Infinity;

/** The system suspends this while the app is not on screen. */
export function receiveFixes(onFix: (fix: Fix) => void, onLost: () => void): () => void {
  const staleT = cachedBeforeT();
  const watch = Location.watchPositionAsync(
    EVERY_SECOND,
    (location) => fixesFrom([location]).forEach((fix) => fix.t > staleT && onFix(fix)),
    onLost,
  ).catch(onLost);
  return () => void watch.then((subscription) => subscription?.remove());
}

/** The last fix, if it still says where the rider is. */
export const stillStanding = (fix: Fix): Fix | null =>
  Date.now() / 1000 - fix.t < STANDS_FOR_S ? fix : null;
