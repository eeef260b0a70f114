import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './screens.types';

/** For changing screens from outside a component. */
export const rootNavigation = createNavigationContainerRef<RootStackParamList>();
