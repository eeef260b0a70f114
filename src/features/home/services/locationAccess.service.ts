import { Platform } from 'react-native';

import { askForLocation, openLocationSettings } from '@features/location';
import { showToast } from '@shared/components';
import { t } from '@shared/i18n';

/** Once the rider has refused, only the system's or the browser's settings can change it. */
export async function turnLocationOn(): Promise<void> {
  if ((await askForLocation()) === 'granted') return;
  if (Platform.OS === 'web') showToast(t('home.allowInBrowser'));
  else await openLocationSettings();
}
