import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Route } from '@core/model';
import { useMeasures } from '@features/preferences';
import { clearOffer } from '@features/routing';
import { Button } from '@shared/components';
import { durationText, t } from '@shared/i18n';

import { ClosableCard } from './ClosableCard';

interface LoadedRouteCardProps {
  route: Route;
}

export function LoadedRouteCard({ route }: LoadedRouteCardProps): ReactElement {
  const navigation = useNavigation();
  const measures = useMeasures();
  return (
    <ClosableCard
      icon="map-marker-path"
      title={route.name}
      description={`${measures.distance(route.distanceM)} · ${durationText(route.durationS)}`}
      closeLabel={t('home.clearRoute')}
      onClose={clearOffer}
    >
      <Button label={t('home.openRoute')} onPress={() => navigation.navigate('RouteReady')} />
    </ClosableCard>
  );
}
