import type { Route } from '@core/model';
import { startRide } from '@features/ride';
import { stopSearching } from '@features/routing';

export function setOff(route: Route, isSimulated: boolean): Promise<void> {
  stopSearching();
  return startRide(route, { isSimulated });
}
