export { RouteReadyScreen } from './screens/RouteReadyScreen';
