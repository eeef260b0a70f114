import { create } from 'zustand';

import {
  type Address,
  type Profile,
  PROFILES,
  ROUND_TRIP,
  type Route,
  type RoutePoint,
  type Waypoint,
} from '@core/model';

import { HERE, OPEN, placePoint, withStop } from '../services/points.utils';
import type { DraftPoint } from '../types';

export interface Draft {
  /** Start, stops and destination; never fewer than two. */
  points: DraftPoint[];
  /** Without one, the rider's default applies. */
  profile: Profile | undefined;
  isRoundTrip: boolean;
  roundTripKm: number;
  /** Of the route or link that the plan came from. */
  waypoints: Waypoint[];
  /** Routes were found for it, and it has not changed since. */
  isCalculated: boolean;
}

const BLANK: Draft = {
  points: [HERE, OPEN],
  profile: undefined,
  isRoundTrip: false,
  roundTripKm: 30,
  waypoints: [],
  isCalculated: false,
};

export const useDraft = create<Draft>(() => BLANK);

export const changeDraft = (change: Partial<Draft>): void =>
  useDraft.setState({ isCalculated: false, ...change });

export const beginDraft = (draft: Partial<Draft> = {}): void => useDraft.setState({ ...BLANK, ...draft });

export function planWith(kind: RoutePoint['kind'], place: Address): void {
  // A new destination after a finished plan is a new trip: yesterday's start and stops must not come along.
  if (kind === 'destination' && useDraft.getState().isCalculated) beginDraft();
  const { points } = useDraft.getState();
  const point = placePoint(place);
  if (kind === 'start') changeDraft({ points: [point, ...points.slice(1)] });
  else if (kind === 'stop') changeDraft({ points: withStop(points, point), isRoundTrip: false });
  else changeDraft({ points: [...points.slice(0, -1), point], isRoundTrip: false });
}

export function editRoute(route: Route): void {
  const { vias, points, waypoints, distanceM } = route;
  const places = (vias.length > 1 ? vias : [points[0], points[points.length - 1]]).map(placePoint);
  const profile = PROFILES.find((name) => name === (route.missingProfile ?? route.profile));
  const missKm = (km: number): number => Math.abs(distanceM / 1000 / km - 1);
  const [roundTripKm] = [...ROUND_TRIP.distancesKm].sort((one, other) => missKm(one) - missKm(other));
  const shape =
    route.source === 'roundtrip'
      ? { points: [places[0], OPEN], isRoundTrip: true, roundTripKm }
      : { points: places };
  beginDraft({ ...shape, profile, waypoints });
}
