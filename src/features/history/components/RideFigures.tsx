import type { ReactElement } from 'react';

import type { RideSummary } from '@core/model';
import { useMeasures } from '@features/preferences';
import { FigureRow } from '@shared/components';
import { durationText, t } from '@shared/i18n';

interface RideFiguresProps {
  ride: Pick<RideSummary, 'distanceM' | 'movingTimeS' | 'gainM'>;
}

export function RideFigures({ ride }: RideFiguresProps): ReactElement {
  const { distance, height } = useMeasures();
  return (
    <FigureRow
      figures={[
        { icon: 'map-marker-distance', label: t('common.distance'), value: distance(ride.distanceM) },
        { icon: 'timer-outline', label: t('history.movingTime'), value: durationText(ride.movingTimeS) },
        { icon: 'trending-up', label: t('common.gain'), value: height(ride.gainM) },
      ]}
    />
  );
}
