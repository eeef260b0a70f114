export { rootNavigation } from './rootNavigation';
export type { RootStackParamList, TabParamList } from './screens.types';
export { serviceUrls, usesLocalServices } from './services.config';
