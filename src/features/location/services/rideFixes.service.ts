import type { Fix } from '@core/model';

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
let lastSwitch: Promise<unknown> = Promise.resolve();

/** A stop must not overtake the start before it, or the task would outlive the ride. */
function switchTask(change: () => Promise<void>): Promise<boolean> {
  const succeeded = lastSwitch.then(change).then(
    () => true,
    () => false,
  );
  lastSwitch = succeeded;
  return succeeded;
}

async function deliver(batch: Fix[]): Promise<void> {
  const fixes = fixesAfter(batch, newestT);
  if (fixes.length === 0) return;
  newestT = fixes[fixes.length - 1].t;
  await handleFixes(fixes);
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
  const isStarted = (await switchTask(isAlways ? startBackgroundFixes : stopBackgroundFixes)) && isAlways;
  if (own !== round) return 'none';
  stopWatching?.();
  stopWatching = isStarted ? null : watchFixes((fix) => void deliver([fix]));
  return isStarted ? 'background' : isGranted ? 'foreground' : 'none';
}
