import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

import type { Route } from '@core/model';
import { selectOfferedRoute, useOffer } from '@features/routing';

/** The route on offer, taken up only while the Map is in front, so that a hidden map does not draw it too. */
export function useLoadedRoute(): Route | undefined {
  const offered = useOffer(selectOfferedRoute);
  const [shown, setShown] = useState(offered);
  if (useIsFocused() && shown !== offered) setShown(offered);
  return useDeferredValue(shown);
}
