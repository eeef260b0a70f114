import { startTransition, useEffect, useMemo, useState } from 'react';

import type { Units } from '@core/model';
import {
  distanceQuantity,
  heightQuantity,
  quantityText,
  speedQuantity,
  temperatureQuantity,
} from '@shared/i18n';

import { usePreferences } from '../store/preferencesStore';

export interface Measures {
  units: Units;
  distance: (metres: number) => string;
  height: (metres: number) => string;
  speed: (metresPerSecond: number) => string;
  temperature: (celsius: number) => string;
}

export const measuresIn = (units: Units): Measures => ({
  units,
  distance: (metres) => quantityText(distanceQuantity(metres, units)),
  height: (metres) => quantityText(heightQuantity(metres, units)),
  speed: (metresPerSecond) => quantityText(speedQuantity(metresPerSecond, units)),
  temperature: (celsius) => quantityText(temperatureQuantity(celsius, units)),
});

/** Writes figures in the rider's units. */
export function useMeasures(): Measures {
  const [units, setUnits] = useState(usePreferences.getState().units);
  useEffect(() => {
    // Every row of every open list follows a change, which the control that made it should not wait for.
    const follow = (): void => startTransition(() => setUnits(usePreferences.getState().units));
    follow();
    return usePreferences.subscribe(follow);
  }, []);
  return useMemo(() => measuresIn(units), [units]);
}
