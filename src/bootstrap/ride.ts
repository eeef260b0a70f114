import { onSystemAction } from '@features/liveStatus';
import { defineFixTask } from '@features/location';
import { beginRecovery, rideActions, takeFixes } from '@features/ride';

export function launchRide(settingsLoaded: Promise<unknown>): void {
  beginRecovery(settingsLoaded);
  defineFixTask(takeFixes);
  onSystemAction((action) => void rideActions[action]());
}
