export { keyValue } from './keyValue';
export { decodeTrack, encodeTrack } from './packers';
export { rideFormat, routeFormat } from './recordFormats';
export {
  createRecords,
  savedRides,
  savedRoutes,
  type SavedState,
  useSavedRides,
  useSavedRoutes,
} from './savedStore';
