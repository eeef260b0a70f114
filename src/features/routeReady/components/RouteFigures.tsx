import type { ReactElement } from 'react';

import type { Route } from '@core/model';
import { useMeasures } from '@features/preferences';
import { useOffer } from '@features/routing';
import { Card, FigureRow } from '@shared/components';
import { durationText, t } from '@shared/i18n';

import { VariantCards } from './VariantCards';

interface RouteFiguresProps {
  route: Route;
}

export function RouteFigures({ route }: RouteFiguresProps): ReactElement {
  const measures = useMeasures();
  const isChoice = useOffer(
    ({ variants, isSearching, notice }) => variants.length > 1 || isSearching || notice !== null,
  );
  if (isChoice) return <VariantCards />;
  return (
    <Card>
      <FigureRow
        figures={[
          {
            icon: 'map-marker-distance',
            label: t('common.distance'),
            value: measures.distance(route.distanceM),
          },
          { icon: 'trending-up', label: t('common.gain'), value: measures.height(route.gainM) },
          { icon: 'clock-outline', label: t('routeReady.rideTime'), value: durationText(route.durationS) },
        ]}
      />
    </Card>
  );
}
