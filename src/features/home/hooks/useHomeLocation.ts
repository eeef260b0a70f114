import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import type { Fix } from '@core/model';
import { askForLocation, openLocationSettings, useLiveFix, useWhereabouts } from '@features/location';
import { showToast } from '@shared/components';
import { t } from '@shared/i18n';

interface HomeLocation {
  fix: Fix | null;
  isOff: boolean;
  turnOn: () => void;
}

/** Once the rider has refused, only the system's or the browser's settings can change it. */
async function turnOn(): Promise<void> {
  if ((await askForLocation()) === 'granted') return;
  if (Platform.OS === 'web') showToast(t('home.allowInBrowser'));
  else await openLocationSettings();
}

export function useHomeLocation(): HomeLocation {
  const fix = useLiveFix(useIsFocused());
  const access = useWhereabouts((whereabouts) => whereabouts.access);
  useEffect(() => void askForLocation(), []);
  return { fix, isOff: access === 'denied' || access === 'off', turnOn: () => void turnOn() };
}
