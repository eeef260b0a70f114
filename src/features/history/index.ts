export { RideFigures } from './components/RideFigures';
export { HistoryScreen } from './screens/HistoryScreen';
export { RideDetailScreen } from './screens/RideDetailScreen';
