import { randomUUID } from 'expo-crypto';

import type { Route } from '@core/model';
import { keyValue } from '@shared/storage';

import {
  packPage,
  pageKey,
  POINTS_PER_PAGE,
  routeKeyPrefix,
  type StoredTail,
  tailKey,
} from './journal.format';
import { keptRoutes } from './keptRoutes.repository';
import type { RideRecord } from '../types';

/** A long route is costly to pack, so after a failure it waits for this many tails. */
const ROUTE_RETRY_TAILS = 12;

/** How much of a ride is on the disk. */
export interface JournalMark {
  serial: number;
  pageCount: number;
  /** How many points of the track lie in full pages. */
  sealedPoints: number;
  route: { key: string; value: Route } | null;
}

/** Resolves to whether all of the ride is now stored. It never rejects, and catches up after a failure. */
export type JournalWriter = (record: RideRecord) => Promise<boolean>;

export function createJournalWriter(
  from: JournalMark = { serial: 0, pageCount: 0, sealedPoints: 0, route: null },
): JournalWriter {
  let { serial, pageCount, sealedPoints, route: kept } = from;
  /** The routes that the two tails name, and any kept since. */
  let routeKeys = kept ? [kept.key] : [];
  let keyInLastTail = kept?.key;
  let tailsUntilRouteRetry = 0;
  let waiting: { record: RideRecord; pointCount: number } | null = null;
  let latest = Promise.resolve(true);

  async function keepRoute(rideId: string, route: Route): Promise<string | undefined> {
    if (kept?.value === route) return kept.key;
    if (tailsUntilRouteRetry-- > 0) return undefined;
    const key = routeKeyPrefix(rideId) + randomUUID().slice(0, 8);
    try {
      await keptRoutes.keep(key, route);
    } catch {
      tailsUntilRouteRetry = ROUTE_RETRY_TAILS;
      return undefined;
    }
    kept = { key, value: route };
    routeKeys.push(key);
    return key;
  }

  async function dropRoutesBut(wanted: (string | undefined)[]): Promise<void> {
    const unwanted = routeKeys.filter((key) => !wanted.includes(key));
    routeKeys = routeKeys.filter((key) => wanted.includes(key));
    await Promise.allSettled(unwanted.map(keptRoutes.remove));
  }

  async function write({ notes, track, guidance }: RideRecord, pointCount: number): Promise<boolean> {
    const key = guidance ? await keepRoute(notes.id, guidance.route) : undefined;
    while (pointCount - sealedPoints >= POINTS_PER_PAGE) {
      const page = packPage(track, sealedPoints, sealedPoints + POINTS_PER_PAGE);
      await keyValue.set(pageKey(notes.id, pageCount), JSON.stringify(page));
      pageCount += 1;
      sealedPoints += POINTS_PER_PAGE;
    }
    const tail: StoredTail = {
      serial: serial + 1,
      pageCount,
      openPage: packPage(track, sealedPoints, pointCount),
      notes,
      guidance: guidance && key ? { routeKey: key, snapshot: guidance.snapshot } : null,
    };
    await keyValue.set(tailKey(notes.id, tail.serial), JSON.stringify(tail));
    serial = tail.serial;
    await dropRoutesBut([keyInLastTail, kept?.key]);
    keyInLastTail = key;
    return !guidance || key !== undefined;
  }

  function writeWaiting(): Promise<boolean> | boolean {
    const next = waiting;
    waiting = null;
    return next ? write(next.record, next.pointCount).catch(() => false) : true;
  }

  return (record) => {
    // While the disk is busy, only the newest record waits. The track grows on, so its length is noted now.
    if (!waiting) latest = latest.then(writeWaiting);
    waiting = { record, pointCount: record.track.points.length };
    return latest;
  };
}
