import type { RideSummary } from '@core/model';
import type { HealthStore } from '@shared/ports';

export interface LocalHealth extends HealthStore {
  /** By ride id. */
  workouts: Map<string, RideSummary>;
}

export function createLocalHealth({
  grantsAccess = true,
  log = (_line: string): void => {},
} = {}): LocalHealth {
  const workouts = new Map<string, RideSummary>();
  return {
    workouts,
    isAvailable: async () => true,
    requestAccess: async () => grantsAccess,
    async writeWorkout(ride) {
      if (!grantsAccess) throw new Error('No access to the health store');
      const { id, startedAt, endedAt, distanceM } = ride;
      if (!workouts.has(id)) log(`health cycling ${JSON.stringify({ id, startedAt, endedAt, distanceM })}`);
      workouts.set(id, ride);
    },
  };
}
