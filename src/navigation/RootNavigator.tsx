import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DiscoverScreen } from '@features/discover';
import { RideDetailScreen } from '@features/history';
import { PlannerScreen } from '@features/planner';
import { NavigationScreen, RideSummaryScreen } from '@features/ride';
import { RouteReadyScreen } from '@features/routeReady';
import { AboutScreen } from '@features/settings';
import { rootNavigation, type RootStackParamList } from '@shared/config';
import { useIsDark, usePalette } from '@shared/design';
import { t } from '@shared/i18n';

import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { primary, page, surface, text, border } = usePalette();
  const colors = { ...DefaultTheme.colors, primary, background: page, card: surface, text, border };
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={{ ...DefaultTheme, dark: useIsDark(), colors }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="Planner" component={PlannerScreen} />
        <Stack.Screen name="RouteReady" component={RouteReadyScreen} />
        <Stack.Screen name="Discover" component={DiscoverScreen} />
        <Stack.Screen name="Navigation" component={NavigationScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="RideSummary" component={RideSummaryScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="RideDetail" component={RideDetailScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
