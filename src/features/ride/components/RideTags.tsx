import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMeasures } from '@features/preferences';
import { Wrap } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { Tag } from './Tag';
import type { RideView } from '../services/rideRunner.types';
import { useRide } from '../store/rideStore';

interface RideTagsProps {
  view: RideView;
}

export function RideTags({ view }: RideTagsProps): ReactElement {
  const { distance } = useMeasures();
  const isSimulated = useRide((ride) => ride.simulationRate !== null);
  const { isWeakSignal, isAutoPaused, hasArrived, gapAhead, nextWaypoint, state, wayBack } = view;
  return (
    <Wrap style={styles.tags}>
      {isSimulated ? <Tag icon="play-speed" text={t('ride.simulated')} isCaution /> : null}
      {isWeakSignal ? <Tag icon="satellite-variant" text={t('ride.weakSignal')} isCaution /> : null}
      {isAutoPaused && !hasArrived ? <Tag icon="pause" text={t('ride.autoPaused')} /> : null}
      {state === 'rerouting' && !wayBack ? <Tag icon="sync" text={t('ride.rerouting')} /> : null}
      {gapAhead && !wayBack ? (
        <Tag
          icon="dots-horizontal"
          text={t('ride.gapAhead', { across: distance(gapAhead.acrossM) })}
          figure={t('ride.inDistance', { distance: distance(gapAhead.inM) })}
          isCaution
        />
      ) : null}
      {nextWaypoint && !hasArrived ? (
        <Tag
          icon="map-marker-star"
          text={nextWaypoint.waypoint.name || t('ride.waypoint')}
          figure={distance(nextWaypoint.inM)}
        />
      ) : null}
    </Wrap>
  );
}

const styles = StyleSheet.create({ tags: { gap: space.xs, pointerEvents: 'none' } });
