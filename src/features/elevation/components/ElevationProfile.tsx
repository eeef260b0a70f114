import { memo, type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { lineOf, pointAt } from '@core/geometry';
import type { LatLon, Route } from '@core/model';
import { Card, Notice, Text } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { ClimbList } from './ClimbList';
import { GradeLegend } from './GradeLegend';
import { CHART_HEIGHT, ProfileChart } from './ProfileChart';
import { useHeights } from '../hooks/useHeights';

interface ElevationProfileProps {
  route: Route;
  /** The place that the rider has marked on the profile. It stays until the route changes. */
  onScrub: (point: LatLon | null) => void;
}

function MarkableProfile({ route, onScrub }: ElevationProfileProps): ReactElement {
  const { points, gaps, climbs } = route;
  const heights = useHeights(route);
  const [markedM, setMarkedM] = useState<number | null>(null);
  const listener = useRef(onScrub);
  useEffect(() => {
    listener.current = onScrub;
  });
  useEffect(() => () => listener.current(null), []);

  const mark = useCallback(
    (atM: number) => {
      setMarkedM(atM);
      listener.current(pointAt(lineOf({ points, gaps }), atM));
    },
    [points, gaps],
  );

  if (!heights) return <View style={styles.waiting} />;
  return (
    <View style={styles.profile}>
      <ProfileChart route={route} heights={heights} markedM={markedM} onMark={mark} />
      {climbs.length > 0 ? (
        <>
          <GradeLegend />
          <ClimbList climbs={climbs} onMark={mark} />
        </>
      ) : (
        <Text variant="note" color="textMuted">
          {t('elevation.noClimbs')}
        </Text>
      )}
    </View>
  );
}

export const ElevationProfile = memo(function ElevationProfile({
  route,
  onScrub,
}: ElevationProfileProps): ReactElement {
  if (!route.hasElevation) return <Notice text={t('elevation.none')} />;
  return (
    <Card title={t('elevation.profile')} style={styles.card}>
      <MarkableProfile key={`${route.id} ${route.distanceM}`} route={route} onScrub={onScrub} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0 },
  profile: { gap: space.sm },
  waiting: { height: CHART_HEIGHT },
});
