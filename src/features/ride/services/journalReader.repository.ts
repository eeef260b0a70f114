import { lineOf } from '@core/geometry';
import { type Path, Problem, type Route, type TrackPoint } from '@core/model';
import { t } from '@shared/i18n';
import { keyValue } from '@shared/storage';

import { JOURNAL_PREFIX, pageKey, parsePage, parseTail, routeKeyPrefix, tailKey } from './journal.format';
import type { JournalMark } from './journalWriter.repository';
import { keptRoutes } from './keptRoutes.repository';
import type { RideNotes, RideRecord } from '../types';

const PAGES_PER_READ = 12;

export interface FoundRide extends RideRecord {
  mark: JournalMark;
}

const journalKeys = async (prefix = JOURNAL_PREFIX): Promise<string[]> =>
  (await keyValue.keys()).filter((key) => key.startsWith(prefix));

function appendPage(track: Path<TrackPoint>, page: Path<TrackPoint> | null): void {
  const offset = track.points.length;
  // What follows a damaged page follows a gap.
  for (const gap of page ? page.gaps : [0]) {
    if (offset + gap > (track.gaps.at(-1) ?? 0)) track.gaps.push(offset + gap);
  }
  page?.points.forEach((point) => track.points.push(point));
}

async function readPages(rideId: string, pageCount: number): Promise<Path<TrackPoint>> {
  const track: Path<TrackPoint> = { points: [], gaps: [] };
  const keys = Array.from({ length: pageCount }, (_, page) => pageKey(rideId, page));
  for (let from = 0; from < pageCount; from += PAGES_PER_READ) {
    const texts = await keyValue.getMany(keys.slice(from, from + PAGES_PER_READ));
    texts.forEach((text) => appendPage(track, parsePage(text)));
  }
  return track;
}

/** A route that is gone leaves a ride to save. One that cannot be read just now must not end the ride. */
const openRoute = (key: string): Promise<Route | null> =>
  keptRoutes.open(key).catch((error: unknown) => {
    if (error instanceof Problem && error.code === 'storage.readFailed') throw error;
    return null;
  });

/** For a ride whose tails are both damaged: its track alone. */
function notesFromTrack(id: string, track: Path<TrackPoint>): RideNotes {
  const [startedAtS, notedAtS] = [track.points[0].t, track.points[track.points.length - 1].t];
  const pausedS = track.gaps.reduce((sum, gap) => sum + track.points[gap].t - track.points[gap - 1].t, 0);
  return {
    id,
    name: t('ride.recoveredName'),
    isSimulated: false,
    isFinished: true,
    startedAtS,
    notedAtS,
    distanceM: lineOf(track).lengthM,
    movingTimeS: notedAtS - startedAtS - pausedS,
    medalPlaces: [],
  };
}

async function readRide(rideId: string, keys: string[]): Promise<FoundRide | null> {
  const texts = await keyValue.getMany([tailKey(rideId, 0), tailKey(rideId, 1)]);
  if (texts.every((text) => text === null)) return null;
  const [tail] = texts.flatMap((text) => parseTail(text) ?? []).sort((a, b) => b.serial - a.serial);
  const pageCount = tail?.pageCount ?? keys.filter((key) => key.includes(`${rideId}/page.`)).length;
  const track = await readPages(rideId, pageCount);
  const mark = { serial: tail?.serial ?? 0, pageCount, sealedPoints: track.points.length, route: null };
  if (tail) appendPage(track, tail.openPage);
  track.gaps = track.gaps.filter((gap) => gap < track.points.length);
  if (!tail) {
    return track.points.length ? { notes: notesFromTrack(rideId, track), track, guidance: null, mark } : null;
  }
  const route = tail.guidance && (await openRoute(tail.guidance.routeKey));
  if (!tail.guidance || !route) return { notes: tail.notes, track, guidance: null, mark };
  return {
    notes: tail.notes,
    track,
    guidance: { route, snapshot: tail.guidance.snapshot },
    mark: { ...mark, route: { key: tail.guidance.routeKey, value: route } },
  };
}

/** The tails go before the pages, so that what a failure leaves is a whole track or none. */
export async function eraseJournal(rideId: string): Promise<void> {
  const routes = (await keptRoutes.keys()).filter((key) => key.startsWith(routeKeyPrefix(rideId)));
  await Promise.all(routes.map(keptRoutes.remove));
  await keyValue.remove([tailKey(rideId, 0), tailKey(rideId, 1)]);
  await keyValue.remove(await journalKeys(`${JOURNAL_PREFIX}${rideId}/`));
}

/** The rides that were neither saved nor discarded, the latest first. Rejects if the store cannot be read. */
export async function readJournals(): Promise<FoundRide[]> {
  const keys = await journalKeys();
  const found: FoundRide[] = [];
  for (const rideId of new Set(keys.map((key) => key.slice(JOURNAL_PREFIX.length).split('/')[0]))) {
    const ride = await readRide(rideId, keys);
    if (ride) found.push(ride);
    else await eraseJournal(rideId).catch(() => {});
  }
  return found.sort((a, b) => b.notes.notedAtS - a.notes.notedAtS);
}
