import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';

import type { HealthStore } from '@shared/ports';

const WORKOUT = 'HKWorkoutTypeIdentifier';
const DISTANCE = 'HKQuantityTypeIdentifierDistanceCycling';

const mayWrite = (type: typeof WORKOUT | typeof DISTANCE): boolean =>
  authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;

/** HealthKit keeps one object per identifier, so a second write adds nothing. */
const keptOnce = (id: string): { HKSyncIdentifier: string; HKSyncVersion: number } => ({
  HKSyncIdentifier: id,
  HKSyncVersion: 1,
});

export const systemHealth: HealthStore = {
  isAvailable: async () => isHealthDataAvailable(),

  async requestAccess() {
    // Its result says only that the question was put, not what the rider answered.
    await requestAuthorization({ toShare: [WORKOUT, DISTANCE] });
    return mayWrite(WORKOUT);
  },

  async writeWorkout({ id, startedAt, endedAt, distanceM }) {
    const [start, end] = [new Date(startedAt), new Date(endedAt)];
    // Samples passed here would share the workout's identifier, and could fail after it is stored.
    await saveWorkoutSample(
      WorkoutActivityType.cycling,
      [],
      start,
      end,
      { distance: distanceM },
      keptOnce(id),
    );
    if (mayWrite(DISTANCE))
      await saveQuantitySample(DISTANCE, 'm', distanceM, start, end, keptOnce(`${id}/distance`)).catch(
        () => {},
      );
  },
};
