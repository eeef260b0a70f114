import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Measures, useMeasures } from '@features/preferences';
import { Wrap } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';
import { useIsOnline } from '@shared/network';

import { Tag, type TagProps } from './Tag';
import { useIsCompact } from '../hooks/useIsCompact';
import { useSeen } from '../hooks/useSeen';
import type { RideView } from '../services/rideRunner.types';
import { isPausedByHand } from '../services/sign.utils';
import { useRide } from '../store/rideStore';

const GAP_CAUTION_M = 500;

/** The most pressing first. Off the line, distances along it would mislead. */
function tagsOf(view: RideView, isOnline: boolean, { distance }: Measures): TagProps[] {
  const { isWeakSignal, isAutoPaused, hasArrived, gapAhead, nextWaypoint, state, wayBack } = view;
  if (!view.rider || isPausedByHand(view) || (hasArrived && state !== 'rerouting')) return [];
  const tags: TagProps[] = [];
  if (state === 'rerouting' && !wayBack) tags.push({ icon: 'sync', text: t('ride.rerouting') });
  if (isWeakSignal) tags.push({ icon: 'satellite-variant', text: t('ride.weakSignal'), isCaution: true });
  if (wayBack && !isOnline) tags.push({ icon: 'cloud-off-outline', text: t('ride.offline') });
  if (isAutoPaused) tags.push({ icon: 'pause', text: t('ride.autoPaused') });
  if (gapAhead && !wayBack) {
    const text = t('ride.gapAhead', { across: distance(gapAhead.acrossM) });
    const figure = t('ride.inDistance', { distance: distance(gapAhead.inM) });
    tags.push({ icon: 'transit-skip', text, figure, isCaution: gapAhead.inM <= GAP_CAUTION_M });
  }
  if (nextWaypoint && !wayBack) {
    const text = nextWaypoint.waypoint.name || t('ride.waypoint');
    const isBeforeGap = gapAhead !== null && gapAhead.inM > Math.max(GAP_CAUTION_M, nextWaypoint.inM);
    const tag: TagProps = { icon: 'flag-variant', text, figure: distance(nextWaypoint.inM) };
    tags.splice(tags.length - Number(isBeforeGap), 0, tag);
  }
  return tags;
}

interface RankedTagProps {
  rank: number;
}

function RankedTag({ rank }: RankedTagProps): ReactElement | null {
  const measures = useMeasures();
  const isOnline = useIsOnline();
  const tag = useSeen((view) => tagsOf(view, isOnline, measures).at(rank));
  return tag ? <Tag {...tag} /> : null;
}

/** They float over the road ahead, so there are two at most, and one on a small phone. */
export const RideTags = memo(function RideTags(): ReactElement {
  const isSimulated = useRide((ride) => ride.simulationRate !== null);
  const isCompact = useIsCompact();
  return (
    <Wrap style={styles.tags}>
      {isSimulated ? <Tag icon="play-speed" text={t('ride.simulated')} isCaution /> : null}
      <RankedTag rank={0} />
      {isCompact ? null : <RankedTag rank={1} />}
    </Wrap>
  );
});

const styles = StyleSheet.create({ tags: { gap: space.xs, pointerEvents: 'none' } });
