import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';

import { DiscoverScreen } from '@features/discover';
import { RideDetailScreen } from '@features/history';
import { ImportProgress } from '@features/library';
import { PlannerScreen } from '@features/planner';
import { NavigationScreen, RideRecovery, RideSummaryScreen } from '@features/ride';
import { RouteReadyScreen } from '@features/routeReady';
import { AboutScreen } from '@features/settings';
import { rootNavigation, type RootStackParamList } from '@shared/config';
import { useIsDark, usePalette } from '@shared/design';

import { listenToOutside } from './incoming';
import { MainTabs } from './MainTabs';
import { STACK_OPTIONS } from './Page';
import { screenLayout } from './screenLayout';
import { ScreenStatusBar } from './ScreenStatusBar';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { primary, page, surface, text, border } = usePalette();
  const colors = { ...DefaultTheme.colors, primary, background: page, card: surface, text, border };
  const isDark = useIsDark();
  const [isReady, setReady] = useState(false);
  useEffect(() => (isReady ? listenToOutside() : undefined), [isReady]);
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={{ ...DefaultTheme, dark: isDark, colors }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <ScreenStatusBar />
      <Stack.Navigator screenOptions={{ ...STACK_OPTIONS, headerShown: false }} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="Planner" component={PlannerScreen} />
        <Stack.Screen name="RouteReady" component={RouteReadyScreen} />
        <Stack.Screen name="Discover" component={DiscoverScreen} />
        <Stack.Screen name="Navigation" component={NavigationScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="RideSummary" component={RideSummaryScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="RideDetail" component={RideDetailScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      {isReady ? <RideRecovery /> : null}
      <ImportProgress />
    </NavigationContainer>
  );
}
