import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Ride } from '@core/model';
import { enableHealth, useHealthAvailable } from '@features/health';
import { changePreferences, usePreferences } from '@features/preferences';
import { showToast } from '@shared/components';
import { t, withCause } from '@shared/i18n';

import { closeRide } from '../services/currentRide.service';
import { saveRide } from '../services/saveRide.service';

interface RideSaving {
  /** Null where no workout can be written. */
  health: { isOn: boolean; isRefused: boolean; change: (isOn: boolean) => void } | null;
  isBusy: boolean;
  failure: string | null;
  save: () => void;
  discard: () => void;
}

export function useRideSaving(ride: Ride): RideSaving {
  const navigation = useNavigation();
  const hasHealth = useHealthAvailable() && !ride.isSimulated;
  const isOptedIn = usePreferences((settings) => settings.health);
  const [isRefused, setRefused] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function change(isWanted: boolean): Promise<void> {
    const isOn = isWanted && (await enableHealth());
    setRefused(isWanted && !isOn);
    // It holds for this ride even if it cannot be stored.
    await changePreferences({ health: isOn }).catch(() => {});
  }

  async function save(): Promise<void> {
    setBusy(true);
    try {
      const isForHealth = hasHealth && isOptedIn;
      const isInHealth = await saveRide(ride, isForHealth);
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'History' }));
      showToast(
        t(isInHealth ? 'ride.savedWithHealth' : isForHealth ? 'ride.savedWithoutHealth' : 'ride.saved'),
      );
    } catch (error) {
      setFailure(withCause(t('ride.saveFailed'), error));
      setBusy(false);
    }
  }

  async function discard(): Promise<void> {
    setBusy(true);
    await closeRide(ride.id);
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    health: hasHealth ? { isOn: isOptedIn, isRefused, change } : null,
    isBusy,
    failure,
    save,
    discard,
  };
}
