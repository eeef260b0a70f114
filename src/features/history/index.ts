export { RideFacts } from './components/RideFacts';
export { RideFigures } from './components/RideFigures';
export { TrackMap } from './components/TrackMap';
export { HistoryScreen } from './screens/HistoryScreen';
export { RideDetailScreen } from './screens/RideDetailScreen';
