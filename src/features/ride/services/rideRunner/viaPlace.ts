import { finish, type Job } from '@core/job';
import type { Address, Route, RoutePoint, RouteStamp } from '@core/model';
import {
  keepsItsLine,
  passAt,
  planSideTrip,
  pointsWith,
  startOf,
  type Stretch,
  withSideTrip,
} from '@core/reroute';

/** Asks the router for one route through some points. */
export type Plan = (points: RoutePoint[]) => Promise<Route>;

export type RunJob = <Result>(job: Job<Result>) => Promise<Result>;

export const runAtOnce: RunJob = async (job) => finish(job);

/** A router's line in place of a route's own, under that route's name and with its waypoints. */
export const inPlaceOf = ({ id, createdAt, name, waypoints }: Route, planned: Route): Route => ({
  ...planned,
  id,
  createdAt,
  name,
  waypoints,
});

export async function takeSideTrip(
  route: Route,
  place: Address,
  stretch: Stretch,
  fromM: number,
  plan: Plan,
  run: RunJob,
): Promise<Route> {
  const trip = planSideTrip(route, place, stretch, fromM);
  return run(withSideTrip(route, trip, trip.points && (await plan(trip.points))));
}

/** Before a ride: a planned route is planned again through the place at `alongM`, and any other gets a side trip to it. */
export async function routeVia(
  route: Route,
  place: Address,
  alongM: number,
  plan: Plan,
  stamp: RouteStamp,
  run = runAtOnce,
): Promise<Route> {
  const pass = passAt(alongM);
  if (keepsItsLine(route)) return { ...(await takeSideTrip(route, place, pass, 0, plan, run)), ...stamp };

  return {
    ...inPlaceOf(route, await plan([startOf(route), ...pointsWith(route, place, pass, 0)])),
    ...stamp,
  };
}
