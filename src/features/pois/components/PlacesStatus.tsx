import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLACES } from '@core/model';
import { PLACES_AHEAD_M } from '@core/places';
import { useMeasures } from '@features/preferences';
import { Busy, Notice, Text } from '@shared/components';
import { space } from '@shared/design';
import { t, withCause } from '@shared/i18n';
import { useIsOnline } from '@shared/network';

import type { PlacesAhead } from '../hooks/usePlacesAhead';
import { usePlaceChoice } from '../store/placeChoiceStore';

interface PlacesStatusProps {
  ahead: PlacesAhead;
}

/** Says "none" only where everything has been downloaded. */
function Headline({ ahead: { places, coverage, download } }: PlacesStatusProps): ReactElement {
  const { distance } = useMeasures();
  const isOnline = useIsOnline();
  const hasChosen = usePlaceChoice((choice) => choice.categories.length > 0);

  if (!hasChosen) return <Notice text={t('pois.choose')} />;
  if (!coverage) return <Busy />;
  if (download.status === 'failed') {
    const text = withCause(t('pois.failed'), download.error);
    return (
      <Notice tone="caution" text={text} action={{ label: t('common.retry'), onPress: download.reload }} />
    );
  }
  if (coverage !== 'all') {
    if (isOnline) return <Busy text={t('pois.loading')} />;
    const text = t(coverage === 'none' ? 'pois.notDownloaded' : 'pois.partlyDownloaded');
    return <Notice tone="caution" icon="cloud-off-outline" text={text} />;
  }
  if (places.length === 0) return <Notice text={t('pois.none', { distance: distance(PLACES.bufferM) })} />;
  return (
    <Text variant="label" color="textMuted" maxScale={1.2}>
      {t('pois.tapToAdd')}
    </Text>
  );
}

export function PlacesStatus({ ahead }: PlacesStatusProps): ReactElement {
  const { distance } = useMeasures();
  const isCut = ahead.corridor && ahead.corridor.toM < ahead.corridor.line.lengthM;
  return (
    <View style={styles.status}>
      <Headline ahead={ahead} />
      {isCut ? <Notice text={t('pois.stretch', { distance: distance(PLACES_AHEAD_M) })} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.sm, paddingBottom: space.sm },
});
