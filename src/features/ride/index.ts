export { NavigationScreen } from './screens/NavigationScreen';
export { RideSummaryScreen } from './screens/RideSummaryScreen';
