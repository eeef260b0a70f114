import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Fix } from '@core/model';
import { askForLocation, useLiveFix, useWhereabouts } from '@features/location';

export function useHomeLocation(): { fix: Fix | null; isOff: boolean } {
  const fix = useLiveFix(useIsFocused());
  const isOff = useWhereabouts(({ access }) => access === 'denied' || access === 'off');
  useEffect(() => void askForLocation(), []);
  return { fix, isOff };
}
