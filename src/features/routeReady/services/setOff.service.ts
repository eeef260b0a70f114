import type { Route } from '@core/model';
import { startRide } from '@features/ride';
import { stopSearching } from '@features/routing';
import { afterNextFrame } from '@shared/utils';

export async function setOff(route: Route, isSimulated: boolean): Promise<void> {
  stopSearching();
  await afterNextFrame();
  await startRide(route, { isSimulated });
}
