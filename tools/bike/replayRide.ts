import { DEFAULT_SETTINGS, type Fix, type NavState, Problem, type Route } from '@core/model';
import { createRideRunner } from '@features/ride/services/rideRunner';
import type { RideEvent, RideRunner, RideRunnerDeps } from '@features/ride/services/rideRunner.types';
import type { Router } from '@shared/ports';
import { newStamp } from '@shared/utils';

export interface ReplayLine {
  t: number;
  state: NavState;
  progressM: number;
  leftM: number;
  leftS: number;
  distanceM: number;
  movingTimeS: number;
  /** While off route. */
  wayBackM?: number;
  routingError?: string;
  /** Words for the rider that are no event of guidance, such as how far it is to rejoin. */
  notices?: string[];
  events: RideEvent[];
}

const NO_ROUTER: Router = { route: () => Promise.reject(new Problem('guidance.needsConnection')) };

/** Default settings and no voice. Without a router the ride is offline. */
export const silentDeps = (router: Router | null): Omit<RideRunnerDeps, 'onChange'> => ({
  router: router ?? NO_ROUTER,
  voice: { say: () => undefined, silence: () => undefined },
  haptics: { buzz: () => undefined },
  settings: () => DEFAULT_SETTINGS,
  isOnline: () => router !== null,
  stamp: newStamp,
});

export const silentRunner = (
  route: Route,
  router: Router | null,
  onChange: RideRunnerDeps['onChange'],
): RideRunner => createRideRunner({ ...silentDeps(router), onChange }, { route });

const toTenth = (value: number): number => Math.round(value * 10) / 10;

/** One line for each fix. A reply comes between two fixes, so its events are on the later one's line. */
export async function replayRide(route: Route, fixes: Fix[], router: Router | null): Promise<ReplayLine[]> {
  const heard: RideEvent[] = [];
  const runner = silentRunner(route, router, (_, { events }) => void heard.push(...events));
  const lines: ReplayLine[] = [];
  for (const [order, fix] of fixes.entries()) {
    const answered = runner.feed([fix]);
    if (order === fixes.length - 1) await answered;
    const view = runner.view();
    const events = heard.splice(0);
    const notices = events.flatMap((event) => (event.type === 'notice' ? [event.text] : []));
    lines.push({
      t: fix.t,
      state: view.state,
      progressM: toTenth(view.progressM),
      leftM: toTenth(view.leftM),
      leftS: Math.round(view.leftS),
      distanceM: toTenth(view.distanceM),
      movingTimeS: Math.round(view.movingTimeS),
      wayBackM: view.wayBack ? toTenth(view.wayBack.distanceM) : undefined,
      routingError: view.routingError ?? undefined,
      notices: notices.length > 0 ? notices : undefined,
      events: events.filter(({ type }) => type !== 'notice' && type !== 'finished'),
    });
    await answered;
  }
  return lines;
}
