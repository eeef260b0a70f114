import { getLocales } from 'expo-localization';

import { loadPreferences } from '@features/preferences';
import { chooseLanguage } from '@shared/i18n';
import { watchConnection } from '@shared/network';

import { launchMaps } from './maps';
import { launchPhone } from './phone';
import { launchPlaces } from './places';
import { launchPlanning } from './planning';
import { launchRide } from './ride';

export function launch(): void {
  chooseLanguage(getLocales().map(({ languageTag }) => languageTag));
  const settled = Promise.allSettled([loadPreferences(), watchConnection()]);
  launchPlanning();
  launchPlaces();
  launchPhone();
  launchMaps();
  launchRide(settled);
}
