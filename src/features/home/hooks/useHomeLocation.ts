import { useEffect } from 'react';

import type { Fix } from '@core/model';
import { askForLocation, useLiveFix, useWhereabouts } from '@features/location';
import { useIsInFront } from '@shared/hooks';

export function useHomeLocation(): { fix: Fix | null; isOff: boolean } {
  const fix = useLiveFix(useIsInFront());
  const isOff = useWhereabouts(({ access }) => access === 'denied' || access === 'off');
  useEffect(() => void askForLocation(), []);
  return { fix, isOff };
}
