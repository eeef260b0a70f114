import { type RoutePoint, ROUTING, type Variant, type VariantKey } from '@core/model';
import { findRoundTrips, loopPoints } from '@core/planning';
import { explain, t, withCause } from '@shared/i18n';
import type { Router } from '@shared/ports';
import { runInSlices } from '@shared/utils';

const KEYS: VariantKey[] = ['A', 'B', 'C'];

export interface VariantRequest {
  /** A round trip uses only the first. */
  points: RoutePoint[];
  profile: string;
  roundTrip?: { distanceKm: number; firstBearingDeg: number };
}

export const planningFailure = (error: unknown): string => withCause(t('routing.unavailable'), error);

/** Reports each variant as it arrives. Resolves with the reason why some are missing, if riders need one. */
export async function findVariants(
  router: Router,
  { points, profile, roundTrip }: VariantRequest,
  onVariant: (variant: Variant) => void,
  signal?: AbortSignal,
): Promise<string | null> {
  let found = 0;
  const report = (variant: Omit<Variant, 'key'>): void => onVariant({ key: KEYS[found++], ...variant });
  if (!roundTrip) {
    await router.route(points, profile, ROUTING.alternatives, {
      signal,
      onRoute: (route) => report({ route }),
    });
    return null;
  }

  const [start] = points;
  const failure = await findRoundTrips({
    start,
    lengthM: roundTrip.distanceKm * 1000,
    firstBearingDeg: roundTrip.firstBearingDeg,
    routeThrough: async (corners, onRequest) => {
      const [route] = await router.route(loopPoints(start, corners), profile, 1, {
        signal,
        isLoop: true,
        onRequest,
      });
      return route;
    },
    run: (job) => runInSlices(job, { signal }),
    onFound: (trip) => report({ ...trip, roundTripDistanceKm: roundTrip.distanceKm }),
  });
  if (found === KEYS.length) return null;
  const cause = failure ? explain(failure) : t('routing.noRoadsThatWay');
  return t('common.withCause', { message: t('routing.fewerLoops', { found }), cause });
}
