import { lineOf } from '@core/geometry';
import { type RoutePoint, ROUTING, type Variant, type VariantKey } from '@core/model';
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

type Report = (variant: Omit<Variant, 'key'>) => void;

async function findAlternatives(
  router: Router,
  { points, profile }: VariantRequest,
  report: Report,
  signal?: AbortSignal,
): Promise<string | null> {
  let notice: string | null = null;
  const [first] = await router.route(points, profile, ROUTING.alternatives, {
    signal,
    onRoute: (route) => report({ route }),
    onCutShort: (error) => (notice = withCause(t('routing.fewerAlternatives'), error)),
  });
  const number = firstMissed(lineOf(first), points, REACHED_M);
  return number < 0 ? notice : t(`routing.fallsShort.${kindAt(number, points.length)}`, { number });
}

async function findLoops(
  router: Router,
  { points: [start], profile, roundTrip }: Required<VariantRequest>,
  report: Report,
  signal?: AbortSignal,
): Promise<string | null> {
  let found = 0;
  const failure = await findRoundTrips({
    start,
    lengthM: roundTrip.distanceKm * 1000,
    firstBearingDeg: roundTrip.firstBearingDeg,
    async routeThrough(corners, skips, onRequest) {
      const options = { signal, isLoop: true, skips, onRequest };
      return (await router.route(loopPoints(start, corners), profile, 1, options))[0];
    },
    run: (job) => runInSlices(job, { signal }),
    onFound({ route, bearingDeg }) {
      found++;
      const loop = { ...route, ...newStamp(), name: loopName(route) };
      report({ route: loop, bearingDeg, roundTripDistanceKm: roundTrip.distanceKm });
    },
  });
  if (found === KEYS.length) return null;
  const cause = failure ? explain(failure) : t('routing.noRoadsThatWay');
  return t('common.withCause', { message: t('routing.fewerLoops', { found }), cause });
}

/** Reports each variant as it arrives. Resolves with what the rider should know about them, if anything. */
export function findVariants(
  router: Router,
  { roundTrip, ...request }: VariantRequest,
  onVariant: (variant: Variant) => void,
  signal?: AbortSignal,
): Promise<string | null> {
  let reported = 0;
  const report: Report = (variant) => onVariant({ key: KEYS[reported++], ...variant });
  return roundTrip
    ? findLoops(router, { ...request, roundTrip }, report, signal)
    : findAlternatives(router, request, report, signal);
}
