import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@shared/components';
import { radius, space, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import { CueCard } from './CueCard';
import { Dashboard } from './Dashboard';
import { RideMap } from './RideMap';
import { RideNotice } from './RideNotice';
import { RidePanels } from './RidePanels';
import { RideTags } from './RideTags';
import { useFollowCamera } from '../hooks/useFollowCamera';
import { useHeight } from '../hooks/useHeight';
import { useRideNotice } from '../hooks/useRideNotice';
import type { RideView } from '../services/rideRunner.types';
import type { Panel } from '../types';

interface CockpitProps {
  view: RideView;
}

export function Cockpit({ view }: CockpitProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { camera, letGo, recentre } = useFollowCamera(view);
  const notice = useRideNotice(view);
  const [panel, setPanel] = useState<Panel | null>(null);
  const [cueHeight, onCueLayout] = useHeight();
  const [dashboardHeight, onDashboardLayout] = useHeight();
  const edges = { top: insets.top + space.sm, bottom: Math.max(insets.bottom, space.sm) };

  return (
    <View style={styles.screen}>
      <RideMap
        view={view}
        camera={camera}
        padding={{ top: edges.top + cueHeight, bottom: edges.bottom + dashboardHeight }}
        onUserMove={letGo}
      />
      <View style={[styles.overlay, edges]} aria-hidden={panel === 'stops'}>
        <View onLayout={onCueLayout}>
          <CueCard view={view} />
        </View>
        <View style={styles.between}>
          <View style={styles.facts}>
            {notice ? <RideNotice {...notice} /> : null}
            <RideTags view={view} />
          </View>
          <View style={styles.buttons}>
            {camera ? null : (
              <IconButton
                icon="navigation"
                label={t('ride.recentre')}
                color="accent"
                variant="floating"
                isLarge
                onPress={recentre}
                style={styles.round}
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
          <Dashboard view={view} />
        </View>
      </View>
      <RidePanels panel={panel} view={view} onChange={setPanel} />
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
  facts: { gap: space.sm, pointerEvents: 'box-none' },
  buttons: { position: 'absolute', right: 0, bottom: 0, gap: space.sm },
  round: { borderRadius: radius.pill, borderWidth: 1, borderColor: palette.outline },
}));
