export { HistoryScreen } from './screens/HistoryScreen';
export { RideDetailScreen } from './screens/RideDetailScreen';
