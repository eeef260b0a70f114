import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HistoryScreen } from '@features/history';
import { HomeScreen } from '@features/home';
import { LibraryScreen } from '@features/library';
import { SettingsScreen } from '@features/settings';
import type { TabParamList } from '@shared/config';

import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(bar) => <TabBar {...bar} />}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Map" component={HomeScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
