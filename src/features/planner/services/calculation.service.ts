import { type Address, Problem, type Route, type RoutePoint } from '@core/model';
import { asRoutePoints, coordinatesText, cutSpurs, loopPoints, pointsAround } from '@core/planning';
import { currentFix } from '@features/location';
import { findVariants, offerSearch } from '@features/routing';
import { port } from '@shared/ports';
import { runInSlices } from '@shared/utils';

import type { Draft } from '../store/draftStore';
import type { DraftPoint } from '../types';

/** The golden section of the 120° between loops, so that no later search repeats an earlier one. */
const NEXT_DIRECTIONS_DEG = 46;

let firstBearingDeg = Math.floor(Math.random() * 360);

export const pointsInUse = ({ points, isRoundTrip }: Draft): DraftPoint[] =>
  isRoundTrip ? points.slice(0, 1) : points;

async function placeOf(point: DraftPoint): Promise<Address> {
  if (point.type === 'open') throw new Problem('routing.tooFewPoints');
  if (point.type === 'place') return point.place;
  const fix = await currentFix();
  // The route may be saved, and "current location" would not stay true.
  return { ...fix, label: coordinatesText(fix) };
}

/** Resolves when the first route is on offer. */
export const offerDraft = (draft: Draft, profile: string): Promise<void> =>
  offerSearch(async (onVariant, signal) => {
    const points = asRoutePoints(await Promise.all(pointsInUse(draft).map(placeOf)));
    firstBearingDeg = (firstBearingDeg + NEXT_DIRECTIONS_DEG) % 360;
    const roundTrip = draft.isRoundTrip ? { distanceKm: draft.roundTripKm, firstBearingDeg } : undefined;
    return findVariants(
      port('router'),
      { points, profile, roundTrip },
      (variant) => onVariant({ ...variant, route: { ...variant.route, waypoints: draft.waypoints } }),
      signal,
    );
  });

/** A new route through other points, with the profile and the waypoints of the old one. */
const recalculate = (route: Route, vias: RoutePoint[], isLoop = false): Promise<Route> =>
  new Promise((resolve, reject) => {
    const onRoute = (found: Route): void => resolve({ ...found, waypoints: route.waypoints });
    port('router')
      .route(vias, route.missingProfile ?? route.profile, 1, { isLoop, onRoute })
      .catch(reject);
  });

/** A planned route or round trip the other way round, which one-way streets may change. */
export async function recalculateReversed(route: Route): Promise<Route> {
  if (route.source !== 'roundtrip') return recalculate(route, asRoutePoints([...route.vias].reverse()));
  const loop = await recalculate(route, loopPoints(route.vias[0], pointsAround(route).reverse()), true);
  return runInSlices(cutSpurs(loop));
}
