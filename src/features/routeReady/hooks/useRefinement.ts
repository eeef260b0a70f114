import { useEffect, useEffectEvent } from 'react';

import type { Route } from '@core/model';
import { useIsInFront } from '@shared/hooks';
import { useIsOnline } from '@shared/network';
import { canRefineUnasked } from '@shared/streets';

import { refineQuietly } from '../services/refine.service';

/** Refines the route while the rider looks at it: once for each route and each return of the connection. */
export function useRefinement(route: Route): void {
  const isFocused = useIsInFront();
  const isOnline = useIsOnline();
  const refine = useEffectEvent(() => (canRefineUnasked(route) ? refineQuietly(route) : undefined));
  useEffect(() => (isFocused ? refine() : undefined), [route.id, isFocused, isOnline]);
}
