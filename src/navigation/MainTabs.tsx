import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HistoryScreen } from '@features/history';
import { HomeScreen } from '@features/home';
import { LibraryScreen } from '@features/library';
import { RideBar } from '@features/ride';
import { SettingsScreen } from '@features/settings';
import { Icon, type IconName, Text } from '@shared/components';
import type { TabParamList } from '@shared/config';
import { t } from '@shared/i18n';

import { Page } from './Page';
import { ScreenGuard } from './ScreenGuard';

const BAR_HEIGHT = 60;

const ICONS: Record<keyof TabParamList, { idle: IconName; focused: IconName }> = {
  Map: { idle: 'map-outline', focused: 'map' },
  Library: { idle: 'bookmark-multiple-outline', focused: 'bookmark-multiple' },
  History: { idle: 'clock-outline', focused: 'clock' },
  Settings: { idle: 'cog-outline', focused: 'cog' },
};

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      tabBar={(bar) => (
        <>
          <RideBar />
          <BottomTabBar {...bar} />
        </>
      )}
      screenLayout={({ children }) => (
        <Page>
          <ScreenGuard>{children}</ScreenGuard>
        </Page>
      )}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`home.tabs.${name}`),
        tabBarAccessibilityLabel: t(`home.tabs.${name}`),
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarLabelPosition: 'below-icon',
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[name][focused ? 'focused' : 'idle']} color={focused ? 'primary' : 'textMuted'} />
        ),
        tabBarLabel: ({ focused, children }) => (
          <Text variant="caption" color={focused ? 'primary' : 'textMuted'} maxScale={1.3} numberOfLines={1}>
            {children}
          </Text>
        ),
      })}
    >
      <Tabs.Screen name="Map" component={HomeScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
