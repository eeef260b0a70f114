import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { selectOfferedRoute, stopSearching, useOffer } from '@features/routing';

import { RouteDetails } from '../components/RouteDetails';

export function RouteReadyScreen(): ReactElement | null {
  const navigation = useNavigation();
  const route = useOffer(selectOfferedRoute);
  useEffect(() => navigation.addListener('beforeRemove', stopSearching), [navigation]);
  return route ? <RouteDetails route={route} onBack={navigation.goBack} /> : null;
}
