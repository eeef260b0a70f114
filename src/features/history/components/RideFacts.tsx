import type { ReactElement } from 'react';

import type { RideSummary } from '@core/model';
import { useMeasures } from '@features/preferences';
import { Card, FigureRow, ListRow, Notice, Text } from '@shared/components';
import { clockText, dateText, durationText, t } from '@shared/i18n';

import { RideFigures } from './RideFigures';

interface RideFactsProps {
  ride: RideSummary;
}

export function RideFacts({ ride }: RideFactsProps): ReactElement {
  const { speed } = useMeasures();
  const [startMs, endMs] = [Date.parse(ride.startedAt), Date.parse(ride.endedAt)];
  return (
    <>
      {ride.isSimulated ? <Notice text={t('history.simulatedHint')} /> : null}
      <Card>
        <Text variant="label" color="textMuted">
          {dateText(startMs)} · {clockText(startMs)}–{clockText(endMs)}
        </Text>
        <RideFigures ride={ride} />
      </Card>
      <Card>
        <FigureRow
          figures={[
            {
              icon: 'speedometer',
              label: t('history.averageSpeed'),
              value: speed(ride.movingTimeS > 0 ? ride.distanceM / ride.movingTimeS : 0),
            },
            {
              icon: 'clock-outline',
              label: t('history.totalTime'),
              value: durationText((endMs - startMs) / 1000),
            },
          ]}
        />
        {ride.savedToHealth ? <ListRow icon="heart-pulse" title={t('history.inHealth')} /> : null}
      </Card>
    </>
  );
}
