import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RideSummary } from '@core/model';
import { useMeasures } from '@features/preferences';
import { Card, FigureRow, ListRow, Notice, Text, Wrap } from '@shared/components';
import { clockText, dateText, durationText, t } from '@shared/i18n';

interface RideFactsProps {
  ride: RideSummary;
}

export function RideFacts({ ride }: RideFactsProps): ReactElement {
  const { distance, height, speed } = useMeasures();
  const [startMs, endMs] = [Date.parse(ride.startedAt), Date.parse(ride.endedAt)];
  return (
    <>
      <Card>
        <Wrap style={styles.when}>
          <Text variant="label" color="textMuted">
            {dateText(startMs)}
          </Text>
          <Text variant="label" color="textMuted">
            {clockText(startMs)}–{clockText(endMs)}
          </Text>
        </Wrap>
        <FigureRow
          figures={[
            { icon: 'map-marker-distance', label: t('common.distance'), value: distance(ride.distanceM) },
            { icon: 'timer-outline', label: t('history.movingTime'), value: durationText(ride.movingTimeS) },
            { icon: 'trending-up', label: t('common.gain'), value: height(ride.gainM) },
          ]}
        />
        <FigureRow
          figures={[
            {
              label: t('history.averageSpeed'),
              value: speed(ride.movingTimeS > 0 ? ride.distanceM / ride.movingTimeS : 0),
            },
            {
              label: t('history.totalTime'),
              value: durationText((endMs - startMs) / 1000),
            },
          ]}
        />
        {ride.savedToHealth ? <ListRow icon="heart-pulse" title={t('history.inHealth')} /> : null}
      </Card>
      {ride.isSimulated ? <Notice text={t('history.simulatedHint')} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ when: { justifyContent: 'space-between', rowGap: 0 } });
