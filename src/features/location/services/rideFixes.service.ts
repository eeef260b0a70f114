import PQueue from 'p-queue';

import type { Fix } from '@core/model';
import { appInFront, isInFront } from '@shared/lifecycle';

import { askForLocation } from '../store/whereaboutsStore';
import type { FixReach } from '../types';
import {
  askForAlways,
  defineBackgroundTask,
  isWokenByTask,
  startBackgroundFixes,
  stopBackgroundFixes,
} from './background.service';
import { fixesAfter } from './fix.utils';
import { watchFixes } from './watch.service';

type FixHandler = (fixes: Fix[]) => Promise<void>;

let handleFixes: FixHandler = async () => {};
let newestT = -Infinity;
let stopWatching: (() => void) | null = null;
/** Changes with every begin and end, so that a begin still waiting on a prompt can tell it is outdated. */
let round = 0;
/** A stop must not overtake the start before it, or the task would outlive the ride. */
const switches = new PQueue({ concurrency: 1 });
const observers = new Set<() => void>();

const switchTask = (change: () => Promise<void>): Promise<boolean> =>
  switches.add(change).then(
    () => true,
    () => false,
  );

/** Android refuses to start the service from behind a prompt or its settings, where it asks for "always". */
async function startOnceInFront(ownRound: number): Promise<boolean> {
  await appInFront();
  if (ownRound !== round) return false;
  return (await switchTask(startBackgroundFixes)) || (!isInFront() && startOnceInFront(ownRound));
}

async function deliver(batch: Fix[]): Promise<void> {
  const fixes = fixesAfter(batch, newestT);
  if (fixes.length === 0) return;
  newestT = fixes[fixes.length - 1].t;
  observers.forEach((observer) => observer());
  await handleFixes(fixes);
}

/** A heartbeat that goes on while Android has frozen the timers. */
export function onEveryRideFix(observer: () => void): void {
  observers.add(observer);
}

/** Call at launch, outside React: the system unregisters a task that it finds undefined. */
export function defineFixTask(onFixes: FixHandler): void {
  handleFixes = onFixes;
  defineBackgroundTask(deliver);
}

export async function endRideFixes(): Promise<void> {
  round += 1;
  stopWatching?.();
  stopWatching = null;
  await switchTask(stopBackgroundFixes);
}

/** Asks for "always". Never rejects; after 'none', fixes still begin once the rider allows them. */
export async function beginRideFixes(): Promise<FixReach> {
  const own = ++round;
  newestT = -Infinity;
  if (await isWokenByTask().catch(() => false)) return 'background';
  const isGranted = (await askForLocation()) === 'granted';
  const isAlways = isGranted && own === round && (await askForAlways().catch(() => false));
  if (own !== round) return 'none';
  if (!isAlways) await switchTask(stopBackgroundFixes);
  const isStarted = isAlways && (await startOnceInFront(own));
  if (own !== round) return 'none';
  stopWatching?.();
  stopWatching = isStarted ? null : watchFixes((fix) => void deliver([fix]));
  return isStarted ? 'background' : isGranted ? 'foreground' : 'none';
}
