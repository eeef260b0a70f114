import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { RideSummary } from '@core/model';
import { useMeasures } from '@features/preferences';
import { Card, Icon, type IconName, Text, Touchable, Wrap } from '@shared/components';
import { radius, space, themedStyles } from '@shared/design';
import { clockText, dateText, durationText, t } from '@shared/i18n';

interface RideItemProps {
  ride: RideSummary;
}

export const RideItem = memo(function RideItem({ ride }: RideItemProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { distance, height } = useMeasures();
  const startMs = Date.parse(ride.startedAt);
  const name = ride.name || t('history.ride');
  const when = `${dateText(startMs)} · ${clockText(startMs)}`;
  const figures: [IconName, string][] = [
    ['map-marker-distance', distance(ride.distanceM)],
    ['timer-outline', durationText(ride.movingTimeS)],
    ['trending-up', height(ride.gainM)],
  ];
  const marks = [
    ride.isSimulated ? t('history.simulated') : '',
    ride.medals.length > 0 ? t('history.medals', { count: ride.medals.length }) : '',
  ].filter(Boolean);

  return (
    <Touchable
      label={[name, when, ...figures.map(([, value]) => value), ...marks].join(', ')}
      onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
      style={styles.item}
    >
      <Card style={styles.card}>
        <Text variant="strong" numberOfLines={3}>
          {name}
        </Text>
        <Wrap style={styles.tight}>
          <Text variant="label" color="textMuted">
            {when}
          </Text>
          {marks.map((mark) => (
            <Text key={mark} variant="caption" color="accent" style={styles.mark}>
              {mark}
            </Text>
          ))}
        </Wrap>
        <Wrap style={styles.figures}>
          {figures.map(([icon, value]) => (
            <View key={icon} style={styles.figure}>
              <Icon name={icon} size={18} color="primary" />
              <Text>{value}</Text>
            </View>
          ))}
        </Wrap>
      </Card>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  item: { marginBottom: space.md },
  card: { gap: 2 },
  tight: { rowGap: space.xs },
  mark: { paddingHorizontal: space.sm, borderRadius: radius.sm, backgroundColor: palette.accentTint },
  figures: { columnGap: space.md, rowGap: 0, marginTop: space.xs },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
