import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';

import { FirstLaunchScreen } from '@/components/screens/firstLaunch/FirstLaunchScreen';
import { FullScreenClockScreen } from '@/components/screens/fullScreenClock/FullScreenClockScreen';
import { ManualAssistScreen } from '@/components/screens/manualAssist/ManualAssistScreen';
import { TimeZoneScreen } from '@/components/screens/timeZone/TimeZoneScreen';
import { ZonePickerScreen } from '@/components/screens/timeZone/ZonePickerScreen';
import { useServices } from '@/contexts/ServicesContext';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useSetting } from '@/hooks/useSetting';
import type { RootStackParamList } from '@/models/Navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { scheduler, timeZone } = useServices();
  const { colors, dark } = useAppTheme();
  const isFirstLaunchCompleted = useSetting('firstLaunchCompleted');
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  useEffect(() => scheduler.startMonitoring(), [scheduler]);
  useEffect(() => timeZone.startMonitoring(), [timeZone]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isFirstLaunchCompleted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ManualAssist" component={ManualAssistScreen} />
            <Stack.Screen name="FullScreenClock" component={FullScreenClockScreen} />
            <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
            <Stack.Screen name="ZonePicker" component={ZonePickerScreen} />
          </>
        ) : (
          <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
