export { DiscoverScreen } from './screens/DiscoverScreen';
export { localCycleRoutes } from './services/localCycleRoutes.service';
export { createOverpassCycleRoutes } from './services/overpassCycleRoutes.service';
