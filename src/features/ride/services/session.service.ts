import type { Fix, MedalPlace, Route } from '@core/model';
import { beginRideFixes, endRideFixes, type FixReach } from '@features/location';
import { createMedalWatch, medalText } from '@features/pois';
import { usePreferences } from '@features/preferences';
import { useConnection } from '@shared/network';
import { port } from '@shared/ports';
import { canRefineUnasked, refineRoute } from '@shared/streets';
import { newStamp } from '@shared/utils';

import { isInBackground, onAppStateChange, runRideJob } from './appState.utils';
import { createReportedRide, nowS, type ReportedStart } from './reportedRide.service';
import type { RideChange, RideRunner } from './rideRunner.types';
import { type Simulation, startSimulation } from './simulation.service';
import { postNotice, useRide } from '../store/rideStore';
import type { RideRecord } from '../types';

const TICK_MS = 1000;
/** While fixes come, they move the time on, and a tick would only draw the screen again. */
const QUIET_AFTER_S = 1.5;

export interface Session {
  runner: RideRunner;
  simulation: Simulation | null;
  /** Resolves when all that the fixes caused is done, so that a background task stays awake for it. */
  feed(fixes: Fix[]): Promise<void>;
  /** Asks for "always" and starts the receiver. */
  listen(): Promise<void>;
}

interface SessionStart extends ReportedStart {
  /** Called once, when nothing runs any more. */
  onEnd: (record: RideRecord) => Promise<void>;
}

const isOnline = (): boolean => useConnection.getState().isOnline;

const refine = async (route: Route, signal: AbortSignal): Promise<Route> =>
  !route.isRefined && isOnline() && canRefineUnasked(route)
    ? refineRoute(route, port('tiles'), { signal, isInBackground: isInBackground() })
    : route;

/** One running ride, tied to the phone. It needs no screen. */
export function openSession({ onEnd, ...start }: SessionStart): Session {
  const { isSimulated, medalPlaces } = start.notes;
  const watchMedals = createMedalWatch(medalPlaces.map(({ id }) => id));
  const ending = new AbortController();
  let fedAtS = -Infinity;

  useRide.setState({ simulationRate: isSimulated ? 1 : null, reach: null });
  const { runner, journal } = createReportedRide(
    {
      router: port('router'),
      voice: port('voice'),
      haptics: port('haptics'),
      liveStatus: port('liveStatus'),
      settings: usePreferences.getState,
      isOnline,
      stamp: newStamp,
      refine,
      runJob: runRideJob,
      follow,
      onEnd: end,
    },
    start,
  );
  const simulation = isSimulated ? startSimulation(runner) : null;
  const ticker = isSimulated ? undefined : setInterval(tick, TICK_MS);
  const subscriptions = [
    useConnection.subscribe(() => void runner.connectionChanged()),
    // The system kills apps that have left the screen.
    onAppStateChange(() => void journal()),
  ];
  // The cues work without street names, so a failure here is not the rider's concern.
  refine(start.route, ending.signal).then(runner.takeRefined, () => {});

  function tick(): void {
    if (Math.abs(nowS() - fedAtS) > QUIET_AFTER_S) void runner.tick(nowS());
  }

  async function follow({ events, fixes }: RideChange): Promise<MedalPlace[]> {
    if (events.some(({ type }) => type === 'rerouted')) simulation?.changeLine();
    if (isSimulated || !usePreferences.getState().medals) return [];
    const earned = (await Promise.all(fixes.map((fix) => watchMedals(fix)))).flat();
    if (earned.length > 0) postNotice(medalText(earned[0]));
    return earned;
  }

  function end(record: RideRecord): Promise<unknown> {
    ending.abort();
    clearInterval(ticker);
    simulation?.end();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    return Promise.allSettled([onEnd(record), endRideFixes()]);
  }

  return {
    runner,
    simulation,
    feed(fixes) {
      fedAtS = nowS();
      return runner.feed(fixes, fedAtS);
    },
    async listen() {
      if (isSimulated) return;
      const note = (reach: FixReach): void => void (ending.signal.aborted || useRide.setState({ reach }));
      note(await beginRideFixes(() => note('background')));
    },
  };
}
