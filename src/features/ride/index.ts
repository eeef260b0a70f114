export { RideBar } from './components/RideBar';
export { RideRecovery } from './components/RideRecovery';
export { TurnIcon } from './components/TurnIcon';
export { NavigationScreen } from './screens/NavigationScreen';
export { RideSummaryScreen } from './screens/RideSummaryScreen';
export { beginRecovery, takeFixes } from './services/recovery.service';
export {
  followRide,
  rideActions,
  startLastRoute,
  startRide,
  stopRide,
} from './services/rideCommands.service';
export { routeVia } from './services/rideRunner.via';
export { instructionText } from './services/spokenText';
export { useRideStatus } from './store/rideStore';
