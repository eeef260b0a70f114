import { healthApp } from '../healthApp';

const source = '../../../node_modules/react-native-health-connect/src';

export const { ExerciseType, SdkAvailabilityStatus } = require(`${source}/constants`);
export const { RecordingMethod } = require(`${source}/types/metadata.types`);

const KINDS = { ExerciseSession: 'workout', Distance: 'distance' };

let isInitialized = false;

export const getSdkStatus = async () => (healthApp.isInstalled ? 3 : 2);

export async function initialize() {
  if (!healthApp.isInstalled) throw new Error('SERVICE_UNAVAILABLE');
  return (isInitialized = true);
}

export async function getGrantedPermissions() {
  if (!isInitialized) throw new Error('CLIENT_NOT_INITIALIZED');
  return Object.keys(KINDS)
    .filter((recordType) => healthApp.granted.includes(KINDS[recordType]))
    .map((recordType) => ({ accessType: 'write', recordType }));
}

/** A refusal resolves with a shorter list. */
export function requestPermission(wanted) {
  healthApp.ask(wanted.map(({ recordType }) => KINDS[recordType]));
  return getGrantedPermissions();
}

export function insertRecords(records) {
  if (new Set(records.map(({ recordType }) => recordType)).size !== 1)
    throw new Error('All records must have the same type');
  return getGrantedPermissions().then(() =>
    records.forEach(({ recordType, exerciseType, distance, startTime, endTime, metadata }) =>
      healthApp.write({
        kind: KINDS[recordType],
        ...(distance
          ? { metres: distance.unit === 'meters' ? distance.value : NaN }
          : { isCycling: exerciseType === 8 }),
        start: Date.parse(startTime),
        end: Date.parse(endTime),
        key: metadata?.clientRecordId,
      }),
    ),
  );
}
