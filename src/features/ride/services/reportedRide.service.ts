import { randomUUID } from 'expo-crypto';

import type { MedalPlace, Route } from '@core/model';
import type { LiveStatus, RideGlance } from '@shared/ports';

import type { JournalWriter } from './journalWriter.repository';
import { createRideRunner } from './rideRunner';
import type { RideChange, RideRunner, RideRunnerDeps, RideStart, RideView } from './rideRunner.types';
import { glanceOf } from './sign.utils';
import { postNotice, useRide } from '../store/rideStore';
import type { RideNotes, RideRecord } from '../types';

/** A kill loses at most this, or twice this if it also tears the last record. */
const JOURNAL_EVERY_S = 5;

export interface ReportedStart extends Omit<RideStart, 'isSimulated'> {
  notes: RideNotes;
  writeJournal: JournalWriter;
}

export interface ReportedDeps extends Omit<RideRunnerDeps, 'onChange'> {
  liveStatus: LiveStatus;
  /** Hears of every change but the last, and gives the medals that it earned. */
  follow: (change: RideChange) => Promise<MedalPlace[]>;
  /** Called once, with the ride as it ended. */
  onEnd: (record: RideRecord) => Promise<unknown>;
}

export interface ReportedRide {
  runner: RideRunner;
  /** Writes the journal now, though it may not be due. */
  journal(): Promise<void>;
}

export const nowS = (): number => Date.now() / 1000;

export function newNotes({ id: routeId, name }: Route, isSimulated: boolean): RideNotes {
  const startedAtS = nowS();
  const totals = { distanceM: 0, movingTimeS: 0, medalPlaces: [] };
  return {
    id: randomUUID(),
    name,
    routeId,
    isSimulated,
    isFinished: false,
    startedAtS,
    notedAtS: startedAtS,
    ...totals,
  };
}

/** A runner whose changes reach the store, the journal and the lock screen. It needs no phone. */
export function createReportedRide(
  { liveStatus, follow, onEnd, ...deps }: ReportedDeps,
  { notes, writeJournal, ...start }: ReportedStart,
): ReportedRide {
  const { isSimulated } = notes;
  const runner = createRideRunner({ ...deps, onChange }, { ...start, isSimulated });
  const glance = (view: RideView): RideGlance => glanceOf(view, deps.settings().units, isSimulated);
  let { medalPlaces } = notes;
  let journaled = runner.view();
  let hasEnded = false;

  function recordOf({ state, route, distanceM, movingTimeS }: RideView): RideRecord {
    const isFinished = state === 'finished';
    return {
      notes: { ...notes, isFinished, notedAtS: nowS(), distanceM, movingTimeS, medalPlaces },
      track: runner.track(),
      guidance: isFinished ? null : { route, snapshot: runner.snapshot() },
    };
  }

  async function journal(view = runner.view()): Promise<void> {
    if (hasEnded) return;
    journaled = view;
    const isJournalFailing = !(await writeJournal(recordOf(view)));
    if (!hasEnded && isJournalFailing !== useRide.getState().isJournalFailing)
      useRide.setState({ isJournalFailing });
  }

  async function keepMedals(earned: MedalPlace[]): Promise<void> {
    if (earned.length === 0) return;
    medalPlaces = [...medalPlaces, ...earned];
    await journal();
  }

  async function onChange(view: RideView, change: RideChange): Promise<void> {
    if (hasEnded) return;
    if (view.state === 'finished') {
      hasEnded = true;
      await Promise.allSettled([onEnd(recordOf(view)), liveStatus.end()]);
      return;
    }
    useRide.setState({ view });
    for (const event of change.events) if (event.type === 'notice') postNotice(event.text);
    const isJournalDue =
      change.events.length > 0 ||
      view.route !== journaled.route ||
      view.state !== journaled.state ||
      (view.t !== null && view.t - (journaled.t ?? -Infinity) >= JOURNAL_EVERY_S);
    await Promise.allSettled([
      isJournalDue && journal(view),
      follow(change).then(keepMedals),
      liveStatus.update(glance(view)),
    ]);
  }

  useRide.setState({ view: journaled, notice: null, isJournalFailing: false });
  void Promise.allSettled([journal(), liveStatus.begin(glance(journaled))]);
  return { runner, journal: () => journal() };
}
