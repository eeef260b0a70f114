import { lineOf, runsOf, sliceLine } from '@core/geometry';
import type { Route } from '@core/model';
import type { MapLine } from '@features/map';

import type { ForecastState } from '../hooks/useRouteWeather';

export const WIND_COLORS = { head: 'headwind', tail: 'tailwind' } as const;

/** The head and tail shading, as lines for the map. */
export function windLines(route: Route | null | undefined, { value }: ForecastState): MapLine[] {
  if (!route || !value) return [];
  return value.winds.flatMap(({ wind, fromM, toM }) =>
    runsOf(sliceLine(lineOf(route), fromM, toM)).map((points, run) => ({
      id: `wind-${fromM}-${run}`,
      path: { points, gaps: [] },
      color: WIND_COLORS[wind],
    })),
  );
}
