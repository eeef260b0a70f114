import { guideOf } from '@core/guidance';
import type { Route } from '@core/model';
import { savedRides } from '@shared/storage';

import { runRideJob } from './appState.utils';
import { rideOf } from './endedRide.utils';
import { eraseJournal, type FoundRide, readJournals } from './journalReader.repository';
import { createJournalWriter, type JournalWriter } from './journalWriter.repository';
import { newNotes, nowS } from './reportedRide.service';
import { openSession, type Session } from './session.service';
import { summonRide, useRide } from '../store/rideStore';
import type { RideNotes, RideRecord } from '../types';

/** After this long, the rider is on another ride, and the old one can only be saved. */
const RESUMABLE_FOR_S = 6 * 3600;

// The app holds one ride at a time. These functions are the only ways from one status to the next.
let session: Session | null = null;
let interrupted: FoundRide | null = null;
let lastWrite: Promise<unknown> = Promise.resolve();
/** Saved or discarded, even if their journals could not be erased. */
const closedIds = new Set<string>();

export const currentSession = (): Session | null => session;

export const silentForS = ({ notedAtS }: RideNotes): number => nowS() - notedAtS;

async function showSummary(record: RideRecord, writeJournal: JournalWriter): Promise<void> {
  session = null;
  interrupted = null;
  lastWrite = writeJournal({ ...record, notes: { ...record.notes, isFinished: true }, guidance: null });
  summonRide({ status: 'summary', offer: null, ended: await runRideJob(rideOf(record)) });
  await lastWrite;
}

function run(start: Omit<Parameters<typeof openSession>[0], 'onEnd'>): Session {
  session = openSession({ ...start, onEnd: (record) => showSummary(record, start.writeJournal) });
  interrupted = null;
  summonRide({ status: 'riding', offer: null });
  return session;
}

/** Only while idle. */
export function beginRide(route: Route, isSimulated: boolean): Session {
  return run({ route, notes: newNotes(route, isSimulated), writeJournal: createJournalWriter() });
}

/** Null if there is nothing to go on with, and then the offer says so. */
export function continueInterrupted(): Session | null {
  if (!interrupted?.guidance) return null;
  const { notes, track, guidance, mark } = interrupted;
  try {
    const resume = { snapshot: guidance.snapshot, track };
    return run({ route: guidance.route, resume, notes, writeJournal: createJournalWriter(mark) });
  } catch {
    // A snapshot that the runner refuses still leaves the track to save.
    summonRide({ offer: { notes, canResume: false } });
    return null;
  }
}

export async function endInterrupted(): Promise<void> {
  if (interrupted) await showSummary(interrupted, createJournalWriter(interrupted.mark));
}

async function wasSaved(rideId: string): Promise<boolean> {
  const listing = await savedRides.list().catch(() => null);
  return listing?.summaries.some(({ id }) => id === rideId) ?? false;
}

/** Takes up the latest ride that a killed app left behind. Rejects if the journal cannot be read. */
export async function recoverRide(): Promise<void> {
  for (const found of await readJournals()) {
    const { notes, guidance } = found;
    if (guidance) await runRideJob(guideOf(guidance.route));
    if (closedIds.has(notes.id) || (await wasSaved(notes.id))) {
      await eraseJournal(notes.id).catch(() => {});
    } else if (useRide.getState().status === 'idle') {
      if (notes.isFinished) return showSummary(found, createJournalWriter(found.mark));
      interrupted = found;
      const canResume = guidance !== null && silentForS(notes) < RESUMABLE_FOR_S;
      summonRide({ status: 'interrupted', offer: { notes, canResume } });
    }
  }
}

/** Lets go of the ride on the summary, once it is saved or discarded. */
export async function closeRide(rideId: string): Promise<void> {
  closedIds.add(rideId);
  await lastWrite;
  await eraseJournal(rideId).catch(() => {});
  useRide.setState({ status: 'idle', view: null, ended: null });
}
