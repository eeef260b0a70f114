import { healthApp } from '../healthApp';

const KINDS = { HKWorkoutTypeIdentifier: 'workout', HKQuantityTypeIdentifierDistanceCycling: 'distance' };

export const AuthorizationStatus = { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 };
export const WorkoutActivityType = { cycling: 13 };

export const isHealthDataAvailable = () => healthApp.isInstalled;
export const authorizationStatusFor = (type) => (healthApp.granted.includes(KINDS[type]) ? 2 : 1);

/** True whatever the rider answers. */
export async function requestAuthorization({ toShare }) {
  healthApp.ask(toShare.map((type) => KINDS[type]));
  return true;
}

const common = (start, end, metadata) => ({
  start: start.getTime(),
  end: end.getTime(),
  key: metadata?.HKSyncVersion && metadata.HKSyncIdentifier,
});

export async function saveQuantitySample(type, unit, value, start, end, metadata) {
  healthApp.write({ kind: KINDS[type], metres: unit === 'm' ? value : NaN, ...common(start, end, metadata) });
}

/** In two steps, so a refused sample rejects after the workout is stored. */
export async function saveWorkoutSample(activity, samples, start, end, totals, metadata) {
  healthApp.write({ kind: 'workout', isCycling: activity === 13, ...common(start, end, metadata) });
  for (const { quantityType, unit, quantity } of samples)
    await saveQuantitySample(quantityType, unit, quantity, start, end, metadata);
}
