export { keyValue } from './keyValue';
export type { KeyValueStore } from './keyValue.types';
export { decodeTrack, encodeTrack } from './packers';
export { rideFormat, routeFormat } from './recordFormats';
export type { Records } from './records.repository';
export {
  createRecords,
  savedRides,
  savedRoutes,
  type SavedState,
  useSavedRides,
  useSavedRoutes,
} from './savedStore';
