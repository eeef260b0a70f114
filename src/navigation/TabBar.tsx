import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { RideBar } from '@features/ride';
import { Icon, type IconName, Text, Touchable } from '@shared/components';
import type { TabParamList } from '@shared/config';
import { themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

type TabName = keyof TabParamList;

const ICONS: Record<TabName, { idle: IconName; selected: IconName }> = {
  Map: { idle: 'map-outline', selected: 'map' },
  Library: { idle: 'bookmark-multiple-outline', selected: 'bookmark-multiple' },
  History: { idle: 'clock-outline', selected: 'clock' },
  Settings: { idle: 'cog-outline', selected: 'cog' },
};

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabName;
  isSelected: boolean;
}

const Tab = memo(function Tab({ name, isSelected, navigation }: TabProps): ReactElement {
  const styles = useStyles();
  const title = t(`home.tabs.${name}`);
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      // VoiceOver has no trait for a single tab, and would not say that it can be pressed.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      label={title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <Icon name={ICONS[name][isSelected ? 'selected' : 'idle']} color={color} />
      <Text variant="caption" color={color} maxScale={1.3} numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
});

/** The library's bar renders every tab, with two icons each, on each change. This renders the two that change. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <RideBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key, name }, index) => (
          <Tab key={key} name={name as TabName} isSelected={index === state.index} navigation={navigation} />
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: { flex: 1, height: 59, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
