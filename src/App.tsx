import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/layouts/ErrorBoundary';
import { SnackbarProvider } from '@/components/layouts/SnackbarProvider';
import { ThemeProvider } from '@/components/layouts/ThemeProvider';
import { DialogHost } from '@/components/modals/DialogHost';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { ErrorScreen } from '@/components/screens/ErrorScreen';
import { ServicesContext } from '@/contexts/ServicesContext';
import { useStartup } from '@/hooks/useStartup';
import type { Services } from '@/services/createServices';

export function App({ services }: { services: Services }): ReactElement | null {
  const { status, loadState } = useStartup(services);

  // The splash screen covers this state, so the wrong colour scheme never shows.
  if (status === 'loading') {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemeProvider>
            <ErrorBoundary>
              {status === 'ready' ? (
                <SnackbarProvider>
                  <DialogHost>
                    <RootNavigator />
                  </DialogHost>
                </SnackbarProvider>
              ) : (
                <ErrorScreen
                  title="Could not read your settings"
                  body="Nothing was changed. Free some storage, then try again."
                  onRetry={loadState}
                />
              )}
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
