import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

import type { Route } from '@core/model';
import { selectOfferedRoute, useOffer } from '@features/routing';
import { useIsInFront } from '@shared/hooks';

/** The route on offer, taken up only while the Map is in front, so that a hidden map does not draw it too. */
export function useLoadedRoute(): Route | undefined {
  const [shown, setShown] = useState(() => selectOfferedRoute(useOffer.getState()));
  const navigation = useNavigation();
  const isInFront = useIsInFront();
  // The hook lags, and an import offers its route in the moment that it leaves the Map.
  const offered = useOffer((offer) =>
    isInFront && navigation.isFocused() ? selectOfferedRoute(offer) : shown,
  );
  if (shown !== offered) setShown(offered);
  return useDeferredValue(shown);
}
