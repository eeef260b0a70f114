import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Portal } from 'react-native-paper';

import { selectOfferedRoute, stopSearching, useOffer } from '@features/routing';

import { RouteDetails } from '../components/RouteDetails';

export function RouteReadyScreen(): ReactElement {
  const navigation = useNavigation();
  const route = useOffer(selectOfferedRoute);
  useEffect(() => navigation.addListener('beforeRemove', stopSearching), [navigation]);
  // The download's sheet lands in this host, so that it belongs to the screen and leaves with it.
  return (
    <Portal.Host>{route ? <RouteDetails route={route} onBack={navigation.goBack} /> : null}</Portal.Host>
  );
}
