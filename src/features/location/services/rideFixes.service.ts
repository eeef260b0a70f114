import PQueue from 'p-queue';

import type { Fix } from '@core/model';
import { appInFront, isInFront } from '@shared/lifecycle';

import { askForLocation, useWhereabouts } from '../store/whereaboutsStore';
import type { FixReach } from '../types';
import {
  defineBackgroundTask,
  isAlwaysAllowed,
  isWokenByTask,
  startBackgroundFixes,
  stopBackgroundFixes,
} from './background.service';
import { followAccess, watchFixes } from './watch.service';

type FixHandler = (fixes: Fix[]) => Promise<void>;

let handleFixes: FixHandler = async () => {};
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

/** As they come: late, out of order or twice. Only the ride can tell which stamps to trust. */
async function deliver(fixes: Fix[]): Promise<void> {
  if (fixes.length === 0) return;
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

function endWatch(): void {
  stopWatching?.();
  stopWatching = null;
}

const isGranted = (): boolean => useWhereabouts.getState().access === 'granted';

const startIfAllowed = async (ownRound: number, mayAsk: boolean): Promise<boolean> =>
  isGranted() &&
  ownRound === round &&
  (await isAlwaysAllowed(mayAsk).catch(() => false)) &&
  startOnceInFront(ownRound);

/** Until the rider allows more, which they may do in the system's settings at any time. */
function watchOnScreen(ownRound: number, onUpgrade: () => void): () => void {
  let isTrying = false;
  async function tryBackground(): Promise<void> {
    if (isTrying) return;
    isTrying = true;
    const isStarted = await startIfAllowed(ownRound, false);
    isTrying = isStarted;
    if (!isStarted || ownRound !== round) return;
    endWatch();
    onUpgrade();
  }
  const stops = [watchFixes((fix) => void deliver([fix])), followAccess(() => void tryBackground())];
  return () => stops.forEach((stop) => stop());
}

export async function endRideFixes(): Promise<void> {
  round += 1;
  endWatch();
  await switchTask(stopBackgroundFixes);
}

/** Asks for "always", and never rejects. `onUpgrade` tells when a lesser reach has become 'background'. */
export async function beginRideFixes(onUpgrade: () => void = () => {}): Promise<FixReach> {
  const own = ++round;
  endWatch();
  if (await isWokenByTask().catch(() => false)) return 'background';
  await askForLocation();
  const isStarted = await startIfAllowed(own, true);
  if (own !== round) return 'none';
  if (isStarted) return 'background';
  void switchTask(stopBackgroundFixes);
  stopWatching = watchOnScreen(own, onUpgrade);
  return isGranted() ? 'foreground' : 'none';
}
