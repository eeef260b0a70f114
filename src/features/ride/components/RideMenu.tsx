import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { changePreferences, usePreferences } from '@features/preferences';
import { Button, Notice, Sheet, Wrap } from '@shared/components';
import { t } from '@shared/i18n';
import { port } from '@shared/ports';

import { MenuTile } from './MenuTile';
import { useIsForegroundOnly } from '../hooks/useRideNotice';
import { useSeen } from '../hooks/useSeen';
import type { RideRunner } from '../services/rideRunner.types';
import { isPausedByHand } from '../services/sign.utils';
import type { Panel } from '../types';

/** On a small phone it takes the cue's place too, so that nothing must be scrolled to with gloves. */
const TALLEST_PCT = 100;

interface RideMenuProps {
  runner: RideRunner;
  onChoose: (panel: Panel | null) => void;
}

export function RideMenu({ runner, onChoose }: RideMenuProps): ReactElement {
  const navigation = useNavigation();
  const hasVoice = usePreferences((settings) => settings.voice);
  const isForegroundOnly = useIsForegroundOnly();
  const isPaused = useSeen(isPausedByHand);
  const hasStop = useSeen((view) => view.pointsAhead.some(({ kind }) => kind === 'stop'));

  const closeAfter = (action: () => unknown) => (): void => {
    onChoose(null);
    action();
  };
  const toggleVoice = (): void => {
    if (hasVoice) port('voice').silence();
    // It holds for this ride even if it cannot be stored.
    changePreferences({ voice: !hasVoice }).catch(() => {});
  };
  const openSettings = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Settings' }));

  return (
    <Sheet title={t('ride.menu')} heightPct={TALLEST_PCT} onClose={() => onChoose(null)}>
      <Wrap>
        <Button
          label={t(isPaused ? 'ride.resume' : 'ride.pause')}
          icon={isPaused ? 'play' : 'pause'}
          variant="riding"
          isLarge
          onPress={closeAfter(() => (isPaused ? runner.resume() : runner.pause()))}
          style={styles.main}
        />
        <Button
          label={t('ride.stop')}
          icon="stop"
          variant="danger"
          isLarge
          onPress={() => onChoose('stop')}
          style={styles.main}
        />
      </Wrap>
      <Wrap style={styles.tiles}>
        <MenuTile
          icon="weather-partly-cloudy"
          label={t('ride.weather')}
          onPress={() => onChoose('weather')}
        />
        <MenuTile icon="map-marker-radius" label={t('ride.places')} onPress={() => onChoose('places')} />
        <MenuTile icon="map-marker-path" label={t('ride.changeStops')} onPress={() => onChoose('stops')} />
        <MenuTile icon="home-import-outline" label={t('ride.backToStart')} onPress={() => onChoose('home')} />
        <MenuTile
          icon={hasVoice ? 'volume-high' : 'volume-off'}
          label={t(hasVoice ? 'ride.mute' : 'ride.unmute')}
          onPress={toggleVoice}
        />
        <MenuTile icon="cog-outline" label={t('ride.settings')} onPress={closeAfter(openSettings)} />
        {hasStop ? (
          <MenuTile
            icon="debug-step-over"
            label={t('ride.skipStop')}
            onPress={closeAfter(() => runner.skipStop())}
          />
        ) : null}
      </Wrap>
      {isForegroundOnly ? <Notice text={t('ride.foregroundOnly')} /> : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1, minWidth: '48%' },
  tiles: { alignItems: 'stretch' },
});
