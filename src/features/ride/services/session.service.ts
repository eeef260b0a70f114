import type { Fix, Route } from '@core/model';
import { beginRideFixes, endRideFixes, type FixReach } from '@features/location';
import { createMedalWatch, medalText } from '@features/pois';
import { usePreferences } from '@features/preferences';
import { useConnection } from '@shared/network';
import { port } from '@shared/ports';
import { canRefineUnasked, refineRoute } from '@shared/streets';
import { newStamp } from '@shared/utils';

import { isInBackground, onAppStateChange, runRideJob } from './appState.utils';
import type { JournalWriter } from './journalWriter.repository';
import { createRideRunner } from './rideRunner';
import type { RideChange, RideRunner, RideStart, RideView } from './rideRunner.types';
import { glanceOf } from './sign.utils';
import { type Simulation, startSimulation } from './simulation.service';
import { postNotice, useRide } from '../store/rideStore';
import type { RideNotes, RideRecord } from '../types';

/** A kill loses at most this, or twice this if it also tears the last record. */
const JOURNAL_EVERY_S = 5;
const TICK_MS = 1000;

export interface Session {
  runner: RideRunner;
  simulation: Simulation | null;
  /** Resolves when all that the fixes caused is done, so that a background task stays awake for it. */
  feed(fixes: Fix[]): Promise<void>;
  /** Asks for "always" and starts the receiver. */
  listen(): Promise<void>;
}

interface SessionStart extends Omit<RideStart, 'isSimulated'> {
  notes: RideNotes;
  writeJournal: JournalWriter;
  /** Called once, when nothing runs any more. */
  onEnd: (record: RideRecord) => Promise<void>;
}

const nowS = (): number => Date.now() / 1000;

const isOnline = (): boolean => useConnection.getState().isOnline;

const refine = async (route: Route, signal: AbortSignal): Promise<Route> =>
  !route.isRefined && isOnline() && canRefineUnasked(route)
    ? refineRoute(route, port('tiles'), { signal, isInBackground: isInBackground() })
    : route;

/** One running ride: the runner, tied to the phone, the journal and the store. It needs no screen. */
export function openSession({ notes, writeJournal, onEnd, ...start }: SessionStart): Session {
  const { isSimulated } = notes;
  const watchMedals = createMedalWatch(notes.medalPlaces.map(({ id }) => id));
  const ending = new AbortController();
  let { medalPlaces } = notes;
  let journaled: Pick<RideView, 'state' | 't'> | undefined;

  const runner = createRideRunner(
    {
      router: port('router'),
      voice: port('voice'),
      haptics: port('haptics'),
      settings: usePreferences.getState,
      isOnline,
      stamp: newStamp,
      refine,
      runJob: runRideJob,
      onChange,
    },
    { ...start, isSimulated },
  );
  const simulation = isSimulated ? startSimulation(runner) : null;
  const ticker = isSimulated ? undefined : setInterval(() => void runner.tick(nowS()), TICK_MS);
  const subscriptions = [
    useConnection.subscribe(() => void runner.connectionChanged()),
    // The system kills apps that have left the screen.
    onAppStateChange(() => void journal()),
  ];

  function record(): RideRecord {
    const { state, route, distanceM, movingTimeS } = runner.view();
    const isFinished = state === 'finished';
    return {
      notes: { ...notes, isFinished, notedAtS: nowS(), distanceM, movingTimeS, medalPlaces },
      track: runner.track(),
      guidance: isFinished ? null : { route, snapshot: runner.snapshot() },
    };
  }

  async function journal(): Promise<void> {
    if (ending.signal.aborted) return;
    journaled = runner.view();
    const isStored = await writeJournal(record());
    if (!ending.signal.aborted) useRide.setState({ isJournalFailing: !isStored });
  }

  async function end(): Promise<void> {
    ending.abort();
    clearInterval(ticker);
    simulation?.end();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await Promise.allSettled([onEnd(record()), endRideFixes(), port('liveStatus').end()]);
  }

  async function onChange(view: RideView, { events, isRouteNew, fixes }: RideChange): Promise<void> {
    if (ending.signal.aborted) return;
    if (view.state === 'finished') return end();
    useRide.setState({ view });
    for (const event of events) {
      if (event.type === 'notice') postNotice(event.text);
      if (event.type === 'rerouted') simulation?.changeLine();
    }
    const isJournalDue =
      isRouteNew ||
      view.state !== journaled?.state ||
      events.length > 0 ||
      Math.abs((view.t ?? 0) - (journaled.t ?? 0)) >= JOURNAL_EVERY_S;
    await Promise.allSettled([
      isJournalDue && journal(),
      !isSimulated && usePreferences.getState().medals && awardMedals(fixes),
      port('liveStatus').update(glanceOf(view, usePreferences.getState().units, isSimulated)),
    ]);
  }

  async function awardMedals(fixes: Fix[]): Promise<void> {
    const earned = (await Promise.all(fixes.map((fix) => watchMedals(fix)))).flat();
    if (earned.length === 0) return;
    medalPlaces = [...medalPlaces, ...earned];
    postNotice(medalText(earned[0]));
    await journal();
  }

  useRide.setState({
    view: runner.view(),
    simulationRate: isSimulated ? 1 : null,
    reach: null,
    notice: null,
    isJournalFailing: false,
  });
  void Promise.allSettled([
    journal(),
    port('liveStatus').begin(glanceOf(runner.view(), usePreferences.getState().units, isSimulated)),
    refine(start.route, ending.signal).then((refined) => runner.takeRefined(refined)),
  ]);

  return {
    runner,
    simulation,
    feed: (fixes) => runner.feed(fixes, nowS()),
    async listen() {
      if (isSimulated) return;
      const note = (reach: FixReach): void => void (ending.signal.aborted || useRide.setState({ reach }));
      note(await beginRideFixes(() => note('background')));
    },
  };
}
