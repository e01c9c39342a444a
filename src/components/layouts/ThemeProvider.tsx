import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { useSetting } from '@/hooks/useSetting';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useSetting('scheme');
  const systemScheme = useColorScheme();
  const activeScheme = scheme === 'default' ? systemScheme : scheme;
  const theme = activeScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style="light" />
      {children}
    </PaperProvider>
  );
}
