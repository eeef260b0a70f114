import type { RideSummary } from '@core/model';
import { port } from '@shared/ports';

/** Asks for write access. False after a refusal or a failure. */
export async function enableHealth(): Promise<boolean> {
  const health = port('health');
  try {
    return (await health.isAvailable()) && (await health.requestAccess());
  } catch {
    return false;
  }
}

/** For a rider who has opted in. Resolves to the ride's new `savedToHealth`, and never rejects. */
export async function recordWorkout(ride: RideSummary): Promise<boolean> {
  if (ride.savedToHealth) return true;
  if (ride.isSimulated || !(Date.parse(ride.endedAt) > Date.parse(ride.startedAt))) return false;
  // Access can lapse after the rider opted in: Android withdraws it from apps that lie unused.
  if (!(await enableHealth())) return false;
  return port('health')
    .writeWorkout(ride)
    .then(
      () => true,
      () => false,
    );
}
