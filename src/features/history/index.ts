export { RideFacts } from './components/RideFacts';
export { TrackMap } from './components/TrackMap';
export { HistoryScreen } from './screens/HistoryScreen';
export { RideDetailScreen } from './screens/RideDetailScreen';
