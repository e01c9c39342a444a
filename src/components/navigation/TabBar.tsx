import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BottomNavigation } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { useServices } from '@/contexts/ServicesContext';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { TabName } from '@/models/Navigation';

const TAB_ICONS: Record<TabName, IconName> = {
  Clock: 'clock-outline',
  Sync: 'sync',
  Stats: 'chart-line',
  Settings: 'cog-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const { haptics } = useServices();
  const routes = state.routes.map(({ key, name }) => ({
    key,
    title: name,
    accessibilityLabel: name,
    focusedIcon: TAB_ICONS[name as TabName],
  }));

  return (
    <BottomNavigation.Bar
      navigationState={{ index: state.index, routes }}
      safeAreaInsets={insets}
      keyboardHidesNavigationBar={false}
      labelMaxFontSizeMultiplier={1.4}
      onTabPress={({ route }) => {
        haptics.playEffect('tap');
        navigation.navigate(route.title);
      }}
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderTopColor: colors.outlineVariant },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
});
