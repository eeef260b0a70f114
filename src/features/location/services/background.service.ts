import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import type { Fix } from '@core/model';
import { lightPalette } from '@shared/design/palette';
import { t } from '@shared/i18n';

import { createFixReader, EVERY_SECOND } from './receiver.service';

const TASK = 'ride-fixes';

let read = createFixReader();

export function defineBackgroundTask(onFixes: (fixes: Fix[]) => Promise<void>): void {
  // iOS also calls with passing errors, which carry no data and need no answer.
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    onFixes(read(data?.locations ?? [])),
  );
}

/** The system has started the app for its fixes, with no screen on which to ask anything. */
export const isWokenByTask = async (): Promise<boolean> =>
  AppState.currentState === 'background' && Location.hasStartedLocationUpdatesAsync(TASK);

export async function isAlwaysAllowed(mayAsk: boolean): Promise<boolean> {
  const { granted, canAskAgain } = await Location.getBackgroundPermissionsAsync();
  return granted || (mayAsk && canAskAgain && (await Location.requestBackgroundPermissionsAsync()).granted);
}

export async function stopBackgroundFixes(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

export async function startBackgroundFixes(): Promise<void> {
  // A registration left by a killed app can look alive and deliver nothing.
  await stopBackgroundFixes();
  read = createFixReader();
  await Location.startLocationUpdatesAsync(TASK, {
    ...EVERY_SECOND,
    activityType: Location.ActivityType.Fitness,
    // True unless it is passed, whatever the typings say, and nothing restarts updates after a pause.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('location.serviceTitle'),
      notificationBody: t('location.serviceBody'),
      notificationColor: lightPalette.cue,
      killServiceOnDestroy: true,
    },
  });
}
