import { useEffect } from 'react';

import type { Fix } from '@core/model';

import { watchFixes } from '../services/watch.service';
import { useWhereabouts } from '../store/whereaboutsStore';

/** The position for a map's dot. It never asks for access; `askForLocation` does. */
export function useLiveFix(isActive: boolean): Fix | null {
  useEffect(() => (isActive ? watchFixes() : undefined), [isActive]);
  // A map that is covered does not draw again for fixes that others asked for.
  return useWhereabouts((whereabouts) => (isActive ? whereabouts.fix : null));
}
