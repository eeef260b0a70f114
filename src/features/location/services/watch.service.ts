import { AppState, Platform } from 'react-native';

import { type Fix, Problem } from '@core/model';

import { receiveFixes, stillStanding } from './receiver.service';
import { askForLocation, checkAccess, useWhereabouts } from '../store/whereaboutsStore';

const FIRST_FIX_WITHIN_MS = 20_000;

type Listener = (fix: Fix) => void;

const listeners = new Set<Listener>();
let stopReceiving: (() => void) | null = null;
let stopFollowingAccess: (() => void) | null = null;
let latest: Fix | null = null;

function publish(fix: Fix): void {
  latest = fix;
  useWhereabouts.setState({ fix });
  listeners.forEach((listener) => listener(fix));
}

function switchOff(): void {
  stopReceiving?.();
  stopReceiving = latest = null;
}

function matchDemand(): void {
  if (listeners.size === 0 || useWhereabouts.getState().access !== 'granted') return switchOff();
  // A lost watch is over for good. The next is opened when access changes or the rider comes back.
  stopReceiving ??= receiveFixes(publish, () => {
    switchOff();
    void checkAccess();
  });
}

/** Access changes outside the app. Android's quick settings cover it without making it inactive. */
export function followAccess(onChecked: () => void): () => void {
  const recheck = (): void => void checkAccess().then(onChecked);
  const subscriptions = [AppState.addEventListener('change', (state) => state === 'active' && recheck())];
  if (Platform.OS === 'android') subscriptions.push(AppState.addEventListener('focus', recheck));
  const unsubscribe = useWhereabouts.subscribe((now, before) => now.access !== before.access && onChecked());
  recheck();
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    unsubscribe();
  };
}

/** One watch serves every listener, and runs only while there is one. */
export function watchFixes(onFix: Listener = () => {}): () => void {
  listeners.add(onFix);
  stopFollowingAccess ??= followAccess(matchDemand);
  matchDemand();
  const standing = latest && stillStanding(latest);
  if (standing) queueMicrotask(() => listeners.has(onFix) && onFix(standing));
  return () => {
    listeners.delete(onFix);
    if (listeners.size > 0) return;
    stopFollowingAccess?.();
    stopFollowingAccess = null;
    switchOff();
  };
}

/** Where the rider is now. Asks for access if need be, and rejects with a `Problem` that names the cause. */
export async function currentFix(): Promise<Fix> {
  const access = await askForLocation();
  if (access !== 'granted') throw new Problem(access === 'off' ? 'location.off' : 'location.denied');
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(() => {
      stop();
      reject(new Problem('location.noFix'));
    }, FIRST_FIX_WITHIN_MS);
    const stop = watchFixes((fix) => {
      clearTimeout(deadline);
      stop();
      resolve(fix);
    });
  });
}
