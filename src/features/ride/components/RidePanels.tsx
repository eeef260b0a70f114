import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlacesSheet } from '@features/pois';
import { Dialog } from '@shared/components';
import { useAndroidBack } from '@shared/hooks';
import { t } from '@shared/i18n';
import { useIsOnline } from '@shared/network';
import { afterNextFrame } from '@shared/utils';

import { RideMenu } from './RideMenu';
import { StopsPanel } from './StopsPanel';
import { WeatherPanel } from './WeatherPanel';
import { useSeen } from '../hooks/useSeen';
import { currentSession } from '../services/currentRide.service';
import { stopRide } from '../services/rideCommands.service';
import { useRide } from '../store/rideStore';
import type { Panel } from '../types';

const getProgressM = (): number => useRide.getState().view?.progressM ?? 0;

interface RidePanelsProps {
  panel: Panel | null;
  onChange: (panel: Panel | null) => void;
}

/** The menu and all that it opens. Android's back button opens and closes them, and never leaves the ride. */
export function RidePanels({ panel, onChange }: RidePanelsProps): ReactElement | null {
  const isOnline = useIsOnline();
  const route = useSeen((view) => view.route);
  const close = useCallback(() => onChange(null), [onChange]);

  useAndroidBack(useCallback(() => onChange(panel ? null : 'menu'), [panel, onChange]));

  const runner = currentSession()?.runner;
  if (!runner || !panel) return null;
  // A command takes effect at once; its outcome shows on the riding screen.
  const closeFor = (_command: Promise<void>): void => close();

  switch (panel) {
    case 'menu':
      return <RideMenu runner={runner} onChoose={onChange} />;
    case 'weather':
      return <WeatherPanel onClose={close} />;
    case 'places':
      return (
        <PlacesSheet
          route={route}
          getProgressM={getProgressM}
          isRiding
          onAddVia={(place, alongM) => closeFor(runner.addVia(place, alongM))}
          onClose={close}
        />
      );
    case 'stops':
      return (
        <View style={StyleSheet.absoluteFill}>
          <StopsPanel onApply={(points) => closeFor(runner.changeStops(points))} onClose={close} />
        </View>
      );
    case 'home':
      return (
        <Dialog
          title={t('ride.backToStartQuestion')}
          message={t(isOnline ? 'ride.backToStartOnline' : 'ride.backToStartOffline')}
          actions={[
            { label: t('ride.routeBack'), variant: 'riding', onPress: () => closeFor(runner.backToStart()) },
          ]}
          onDismiss={close}
        />
      );
    case 'stop':
      return (
        <Dialog
          title={t('ride.stopQuestion')}
          message={t('ride.stopHint')}
          dismissLabel={t('ride.keepRiding')}
          actions={[
            {
              label: t('ride.end'),
              variant: 'danger',
              onPress: () => closeFor(afterNextFrame().then(stopRide)),
            },
          ]}
          onDismiss={close}
        />
      );
  }
}
