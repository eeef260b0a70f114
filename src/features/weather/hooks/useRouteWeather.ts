import { useEffect, useMemo, useRef } from 'react';

import type { Route } from '@core/model';
import { useIsInFront } from '@shared/hooks';
import { type Loading, useLoad } from '@shared/hooks';
import { useIsOnline } from '@shared/network';

import { forecastAlong, type RouteForecast } from '../services/routeForecast.service';

/** Arrival times move on while the rider waits. */
const REFRESH_MS = 5 * 60_000;

export type ForecastState = Loading<RouteForecast> & { isOffline: boolean };

/** The weather for setting off now, or for riding on from `progressM`. It asks only while its screen is in front. */
export function useRouteWeather(
  route: Route | null | undefined,
  progressM = 0,
  leftS?: number,
): ForecastState {
  const isOnline = useIsOnline();
  const isWanted = useIsInFront() && isOnline;
  const { points, gaps, profile } = route ?? {};

  // These change with every fix, which is no reason to ask again.
  const ride = useRef({ progressM, leftS });
  useEffect(() => {
    ride.current = { progressM, leftS };
  });

  const load = useMemo(() => {
    if (!isWanted || !points || !gaps || !profile) return null;
    return (signal: AbortSignal) =>
      forecastAlong({ points, gaps, profile }, { ...ride.current, nowMs: Date.now() }, signal);
  }, [isWanted, points, gaps, profile]);
  const { status, value, error, reload } = useLoad(load);

  useEffect(() => {
    if (!load) return undefined;
    const timer = setInterval(reload, REFRESH_MS);
    return () => clearInterval(timer);
  }, [load, reload]);

  return useMemo(
    () => ({ status, value, error, reload, isOffline: !isOnline }),
    [status, value, error, reload, isOnline],
  );
}
