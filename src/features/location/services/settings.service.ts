import { Linking, Platform } from 'react-native';

import { useWhereabouts } from '../store/whereaboutsStore';

/** On Android the phone's location switch is not among the app's own settings. */
export const openLocationSettings = (): Promise<void> =>
  Platform.OS === 'android' && useWhereabouts.getState().access === 'off'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
