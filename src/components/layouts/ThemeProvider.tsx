import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { useSetting } from '@/hooks/useSetting';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useSetting('scheme');
  const systemScheme = useColorScheme();
  const activeScheme = scheme === 'default' ? systemScheme : scheme;
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({
      ...(activeScheme === 'dark' ? DARK_THEME : LIGHT_THEME),
      animation: { scale: isMotionReduced ? 0 : 1 },
    }),
    [activeScheme, isMotionReduced],
  );

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style="light" />
      <NavigationBar style={theme.dark ? 'light' : 'dark'} />
      {/* `PaperProvider` resets the animation scale of a custom theme to 1. */}
      <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>
    </PaperProvider>
  );
}
