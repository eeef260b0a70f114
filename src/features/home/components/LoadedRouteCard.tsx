import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Route } from '@core/model';
import { useMeasures } from '@features/preferences';
import { clearOffer } from '@features/routing';
import { Button } from '@shared/components';
import { durationText, t } from '@shared/i18n';

import { MapCard } from './MapCard';

interface LoadedRouteCardProps {
  route: Route;
}

export function LoadedRouteCard({ route }: LoadedRouteCardProps): ReactElement {
  const navigation = useNavigation();
  const measures = useMeasures();
  return (
    <MapCard
      title={route.name}
      description={`${measures.distance(route.distanceM)} · ${durationText(route.durationS)}`}
      close={{ label: t('home.clearRoute'), onPress: clearOffer }}
    >
      <Button label={t('home.openRoute')} onPress={() => navigation.navigate('RouteReady')} />
    </MapCard>
  );
}
