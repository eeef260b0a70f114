import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StationWeather } from '@core/weather';
import { useMeasures } from '@features/preferences';
import { Icon, Text } from '@shared/components';
import { radius, space, themedStyles } from '@shared/design';

import { WindArrow } from './WindArrow';
import { stationTexts } from '../utils/stationTexts.utils';

const MAX_SCALE = 1.5;

interface StationTileProps {
  station: StationWeather;
  place: string;
}

export function StationTile({ station, place }: StationTileProps): ReactElement {
  const styles = useStyles();
  const { time, temperature, rainRisk, windSpeed, rainAndWind } = stationTexts(station, useMeasures());
  return (
    <View
      accessible
      role="group"
      aria-label={[place, time, temperature, rainAndWind].join(', ')}
      style={styles.tile}
    >
      <Text variant="label" maxScale={MAX_SCALE}>
        {place}
      </Text>
      <Text variant="caption" color="textMuted" maxScale={MAX_SCALE}>
        {time}
      </Text>
      <Text variant="heading" maxScale={MAX_SCALE}>
        {temperature}
      </Text>
      <View style={styles.figure}>
        <Icon name="water-outline" size={18} color="accent" />
        <Text variant="label" maxScale={MAX_SCALE}>
          {rainRisk}
        </Text>
      </View>
      <View style={styles.figure}>
        <WindArrow fromDeg={station.windDirDeg} size={18} />
        <Text variant="label" maxScale={MAX_SCALE}>
          {windSpeed}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 88,
    gap: 2,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.fill,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
