import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useMeasures } from '@features/preferences';
import { Card } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { ForecastFooter } from './ForecastFooter';
import { ForecastNotice } from './ForecastNotice';
import { StationTile } from './StationTile';
import { WindLegend } from './WindLegend';
import type { ForecastState } from '../hooks/useRouteWeather';

interface WeatherStripProps {
  forecast: ForecastState;
}

/** A card. Its arrows match the north-up map above it. */
export const WeatherStrip = memo(function WeatherStrip({ forecast }: WeatherStripProps): ReactElement {
  const { distance } = useMeasures();
  if (!forecast.value) return <ForecastNotice forecast={forecast} />;
  const { stations, winds, reachesEnd } = forecast.value;

  function placeOf(index: number): string {
    if (index === 0) return t('weather.start');
    return reachesEnd && index === stations.length - 1 ? t('weather.end') : distance(stations[index].alongM);
  }

  return (
    <Card title={t('weather.title')} style={styles.card}>
      <ScrollView horizontal tabIndex={0} style={styles.strip} contentContainerStyle={styles.tiles}>
        {stations.map((station, index) => (
          <StationTile key={station.alongM} station={station} place={placeOf(index)} />
        ))}
      </ScrollView>
      <View>
        <WindLegend winds={winds} />
        <ForecastFooter reachesEnd={reachesEnd} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  // Out to the card's edges, so that a cut tile shows that more follow.
  strip: { marginHorizontal: -space.lg },
  tiles: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
});
