import type { Ride } from '@core/model';
import { recordWorkout } from '@features/health';
import { savedRides } from '@shared/storage';

import { closeRide } from './currentRide.service';

/**
 * Rejects if the ride could not be stored, and then it stays on the summary and in the journal. The workout
 * follows the ride, so there is never one without it. Resolves to whether a workout was written.
 */
export async function saveRide(ride: Ride, isForHealth: boolean): Promise<boolean> {
  await savedRides.save(ride);
  const savedToHealth = isForHealth && (await recordWorkout(ride));
  if (savedToHealth) await savedRides.amend(ride.id, { savedToHealth }).catch(() => {});
  await closeRide(ride.id);
  return savedToHealth;
}
