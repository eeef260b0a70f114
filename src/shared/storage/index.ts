export { keyValue } from './keyValue';
export type { KeyValueStore } from './keyValue.types';
export { decodeTrack, encodeTrack } from './packers';
export { rideFormat, routeFormat } from './recordFormats';
export { createRecords, type Records } from './records.repository';
export { savedRides, savedRoutes, type SavedState, useSavedRides, useSavedRoutes } from './savedStore';
