import type { Fix } from '@core/model';
import { endRideFixes } from '@features/location';
import { showToast } from '@shared/components';
import { t, withCause } from '@shared/i18n';
import { appInFront } from '@shared/lifecycle';

import { isInBackground } from './appState.utils';
import { continueInterrupted, currentSession, recoverRide, silentForS } from './currentRide.service';
import { useRide } from '../store/rideStore';

/** Within this time of a kill the rider is still under way. Later, a voice from the pocket would startle. */
const UNASKED_WITHIN_S = 15 * 60;
const READS_IN_BACKGROUND = 10;

let recovery: Promise<boolean> = Promise.resolve(true);
let failedReads = 0;

function readJournal(): Promise<boolean> {
  return recoverRide().then(
    () => true,
    (error: unknown) => {
      failedReads += 1;
      const action = { label: t('common.retry'), onPress: () => void (recovery = readJournal()) };
      showToast(withCause(t('ride.journalUnreadable'), error), { isError: true, action });
      return false;
    },
  );
}

/** Resolves once the app knows whether it was killed with a ride in hand. */
export const recovered = (): Promise<unknown> => recovery;

/** Call at launch. `settingsLoaded` holds a restored ride back until it can speak in the rider's units. */
export function beginRecovery(settingsLoaded: Promise<unknown>): void {
  recovery = settingsLoaded.then(readJournal);
  // The system keeps the location task of a killed app. With a screen, the rider decides what becomes of it.
  void Promise.all([recovery, appInFront()]).then(() => (currentSession() ? undefined : endRideFixes()));
}

function continueUnasked(): void {
  const { offer } = useRide.getState();
  if (!offer?.canResume || offer.notes.isSimulated || silentForS(offer.notes) > UNASKED_WITHIN_S) return;
  const session = continueInterrupted();
  // Android restarts the location service only for an app in front.
  void appInFront().then(() => (session === currentSession() ? session?.listen() : undefined));
}

/** The location task. The system may call it in a fresh process that has no screen. */
export async function takeFixes(fixes: Fix[]): Promise<void> {
  if (!(await recovery) && !currentSession() && failedReads < READS_IN_BACKGROUND) {
    recovery = recovery.then((isRead) => isRead || readJournal());
    if (!(await recovery)) return;
  }
  if (isInBackground()) continueUnasked();
  const session = currentSession();
  await (session && !session.simulation ? session.feed(fixes) : endRideFixes());
}
