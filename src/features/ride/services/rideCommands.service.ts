import { guideOf } from '@core/guidance';
import { Problem, type Route } from '@core/model';
import { showToast } from '@shared/components';
import { t, withCause } from '@shared/i18n';

import { runRideJob } from './appState.utils';
import { beginRide, continueInterrupted, currentSession, endInterrupted } from './currentRide.service';
import { keptRoutes } from './keptRoutes.repository';
import { recovered } from './recovery.service';
import { postNotice, summonRide, useRide } from '../store/rideStore';

const LAST_ROUTE = 'last';

/** Shows the ride that stands in the way of a new one. */
function isHeldByAnotherRide(): boolean {
  const { status } = useRide.getState();
  if (status === 'idle') return false;
  summonRide();
  if (status === 'riding') postNotice(t('ride.alreadyRiding'));
  if (status === 'summary') showToast(t('ride.saveFirst'));
  return true;
}

/** Never replaces a running or unsaved ride: it shows that one instead. */
export async function startRide(route: Route, { isSimulated = false } = {}): Promise<void> {
  // In slices, so that the runner finds a long route ready.
  await Promise.all([recovered(), runRideJob(guideOf(route))]);
  if (isHeldByAnotherRide()) return;
  const session = beginRide(route, isSimulated);
  if (isSimulated) return;
  await Promise.allSettled([session.listen(), keptRoutes.keep(LAST_ROUTE, route)]);
}

export async function startLastRoute(): Promise<void> {
  await recovered();
  if (isHeldByAnotherRide()) return;
  try {
    await startRide(await keptRoutes.open(LAST_ROUTE));
  } catch (error) {
    const isFirstRide = error instanceof Problem && error.code === 'storage.missing';
    showToast(isFirstRide ? t('ride.noLastRoute') : withCause(t('ride.lastRouteFailed'), error));
  }
}

export async function resumeRide(): Promise<void> {
  await continueInterrupted()?.listen();
}

/** Opens the ride, recentred. */
export async function followRide(): Promise<void> {
  await recovered();
  if (useRide.getState().status === 'idle') showToast(t('ride.noRide'));
  else summonRide();
}

/** Leads to the summary, where the ride waits until it is saved or discarded. */
export async function stopRide(): Promise<void> {
  await recovered();
  const session = currentSession();
  if (session) await session.runner.stop();
  else if (useRide.getState().status === 'interrupted') await endInterrupted();
  else await followRide();
}

/** What shortcuts, notification buttons and links can ask for. None of them discards a ride. */
export const rideActions = { start: startLastRoute, stop: stopRide, follow: followRide };
