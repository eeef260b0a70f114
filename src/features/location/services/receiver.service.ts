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

/** The last fix, if it still says where the rider is. */
export const stillStanding = (fix: Fix): Fix | null =>
  Math.abs(Date.now() / 1000 - fix.t) < STANDS_FOR_S ? fix : null;

/** Reads one run of the receiver. iOS opens each with a cached position, however old, which is left out. */
export function createFixReader(): (locations: Location.LocationObject[]) => Fix[] {
  let isOpening = Platform.OS === 'ios';
  return (locations) => {
    const fixes = locations.flatMap(({ coords, timestamp }) => fixFrom(coords, timestamp, Platform.OS) ?? []);
    // Only the first delivery is judged, so that a clock that is wrong or gets set cannot shut the rest out.
    const kept = isOpening ? fixes.filter(stillStanding) : fixes;
    isOpening &&= fixes.length === 0;
    return kept;
  };
}

/** The system suspends this while the app is not on screen. */
export function receiveFixes(onFix: (fix: Fix) => void, onLost: () => void): () => void {
  const read = createFixReader();
  const watch = Location.watchPositionAsync(
    EVERY_SECOND,
    (location) => read([location]).forEach((fix) => onFix(fix)),
    onLost,
  ).catch(onLost);
  return () => void watch.then((subscription) => subscription?.remove());
}
