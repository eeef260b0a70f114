import {
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  type Metadata,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthStore } from '@shared/ports';

const allowsSessions = (granted: { accessType: string; recordType: string }[]): boolean =>
  granted.some(({ accessType, recordType }) => accessType === 'write' && recordType === 'ExerciseSession');

/** Health Connect keeps one record per client id, so a second write adds nothing. */
const keptOnce = (clientRecordId: string): Metadata => ({
  clientRecordId,
  clientRecordVersion: 1,
  recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
});

export const systemHealth: HealthStore = {
  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,

  async requestAccess() {
    await initialize();
    if (allowsSessions(await getGrantedPermissions())) return true;
    return allowsSessions(
      await requestPermission([
        { accessType: 'write', recordType: 'ExerciseSession' },
        { accessType: 'write', recordType: 'Distance' },
      ]),
    );
  },

  async writeWorkout({ id, name, startedAt: startTime, endedAt: endTime, distanceM }) {
    await initialize();
    // One call per type of record: a mixed list throws.
    await insertRecords([
      {
        recordType: 'ExerciseSession',
        exerciseType: ExerciseType.BIKING,
        title: name,
        startTime,
        endTime,
        metadata: keptOnce(id),
      },
    ]);
    // The workout stands even if the rider withheld distances.
    await insertRecords([
      {
        recordType: 'Distance',
        distance: { value: distanceM, unit: 'meters' },
        startTime,
        endTime,
        metadata: keptOnce(`${id}/distance`),
      },
    ]).catch(() => {});
  },
};
