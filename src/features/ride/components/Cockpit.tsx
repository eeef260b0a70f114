import { type ReactElement, useDeferredValue, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PLACES_SHEET_PCT } from '@features/pois';
import { IconButton } from '@shared/components';
import { radius, space, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import { CueCard } from './CueCard';
import { Dashboard } from './Dashboard';
import { RideMap } from './RideMap';
import { RidePanels } from './RidePanels';
import { RideTags } from './RideTags';
import { useFollowing } from '../hooks/useFollowing';
import { useHeight } from '../hooks/useHeight';
import type { Panel } from '../types';

/** Lays out the riding screen. Each part follows the ride by itself, so a fix does not draw this again. */
export function Cockpit(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isFollowing, letGo, recentre } = useFollowing();
  const [panel, setPanel] = useState<Panel | null>(null);
  const [cueHeight, onCueLayout] = useHeight();
  const [dashboardHeight, onDashboardLayout] = useHeight();
  const edges = { top: insets.top + space.sm, bottom: Math.max(insets.bottom, space.sm) };
  const placesHeight = ((useWindowDimensions().height - edges.top) * PLACES_SHEET_PCT) / 100;
  // The map makes room for the places after their sheet has answered the tap.
  const coveredBelow = useDeferredValue(panel === 'places' ? placesHeight : edges.bottom + dashboardHeight);

  return (
    <View style={styles.screen}>
      <View style={styles.screen} aria-hidden={panel === 'stops'}>
        <RideMap
          isFollowing={isFollowing}
          top={edges.top + cueHeight}
          bottom={coveredBelow}
          onUserMove={letGo}
        />
        <View style={[styles.overlay, edges]}>
          <View onLayout={onCueLayout}>
            <CueCard />
          </View>
          <View style={styles.between}>
            <RideTags />
            <View style={styles.buttons}>
              {isFollowing ? null : (
                <IconButton
                  icon="crosshairs-gps"
                  label={t('ride.recentre')}
                  color="onAccent"
                  variant="floating"
                  isLarge
                  onPress={recentre}
                  style={[styles.round, styles.recentre]}
                />
              )}
              <IconButton
                icon="dots-horizontal"
                label={t('ride.menu')}
                variant="floating"
                isLarge
                onPress={() => setPanel('menu')}
                style={styles.round}
              />
            </View>
          </View>
          <View onLayout={onDashboardLayout}>
            <Dashboard />
          </View>
        </View>
      </View>
      <RidePanels panel={panel} onChange={setPanel} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  overlay: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  between: { flex: 1, pointerEvents: 'box-none' },
  buttons: { position: 'absolute', right: 0, bottom: 0, gap: space.sm },
  round: { borderRadius: radius.pill, borderWidth: 1, borderColor: palette.outline },
  recentre: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
