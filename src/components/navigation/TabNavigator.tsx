import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { RootlessOfferDialog } from '@/components/modals/RootlessOfferDialog';
import { ClockScreen } from '@/components/screens/clock/ClockScreen';
import { SettingsScreen } from '@/components/screens/settings/SettingsScreen';
import { StatsScreen } from '@/components/screens/stats/StatsScreen';
import { SyncScreen } from '@/components/screens/sync/SyncScreen';
import { useNotificationNavigation } from '@/hooks/useNotificationNavigation';
import type { TabParamList } from '@/models/Navigation';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useNotificationNavigation();

  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Clock" component={ClockScreen} />
        <Tab.Screen name="Sync" component={SyncScreen} />
        <Tab.Screen name="Stats" component={StatsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <RootlessOfferDialog />
    </>
  );
}
