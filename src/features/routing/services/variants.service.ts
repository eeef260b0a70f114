import { lineOf } from '@core/geometry';
import { type Route, type RoutePoint, ROUTING, type Variant, type VariantKey } from '@core/model';
import { findRoundTrips, kindAt, loopPoints } from '@core/planning';
import { explain, t, withCause } from '@shared/i18n';
import type { Router } from '@shared/ports';
import { newStamp, runInSlices } from '@shared/utils';

import { firstMissed, loopName } from './plannedRoute.utils';

/** BRouter's own range for a point beside a way. */
const REACHED_M = 250;
const KEYS: VariantKey[] = ['A', 'B', 'C'];

export interface VariantRequest {
  /** A round trip uses only the first. */
  points: RoutePoint[];
  profile: string;
  roundTrip?: { distanceKm: number; firstBearingDeg: number };
}

export const planningFailure = (error: unknown): string => withCause(t('routing.unavailable'), error);

/** Reports each variant as it arrives. Resolves with what the rider should know about them, if anything. */
export async function findVariants(
  router: Router,
  { points, profile, roundTrip }: VariantRequest,
  onVariant: (variant: Variant) => void,
  signal?: AbortSignal,
): Promise<string | null> {
  let found = 0;
  const report = (variant: Omit<Variant, 'key'>): void => onVariant({ key: KEYS[found++], ...variant });
  if (!roundTrip) {
    const onRoute = (route: Route): void => report({ route });
    const [first] = await router.route(points, profile, ROUTING.alternatives, { signal, onRoute });
    const number = firstMissed(lineOf(first), points, REACHED_M);
    return number < 0 ? null : t(`routing.fallsShort.${kindAt(number, points.length)}`, { number });
  }

  const [start] = points;
  const failure = await findRoundTrips({
    start,
    lengthM: roundTrip.distanceKm * 1000,
    firstBearingDeg: roundTrip.firstBearingDeg,
    routeThrough: async (corners, skips, onRequest) => {
      const [route] = await router.route(loopPoints(start, corners), profile, 1, {
        signal,
        isLoop: true,
        skips,
        onRequest,
      });
      return route;
    },
    run: (job) => runInSlices(job, { signal }),
    onFound: ({ route, bearingDeg }) =>
      report({
        route: { ...route, ...newStamp(), name: loopName(route) },
        bearingDeg,
        roundTripDistanceKm: roundTrip.distanceKm,
      }),
  });
  if (found === KEYS.length) return null;
  const cause = failure ? explain(failure) : t('routing.noRoadsThatWay');
  return t('common.withCause', { message: t('routing.fewerLoops', { found }), cause });
}
