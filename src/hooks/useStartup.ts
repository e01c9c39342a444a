import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { FONT_FAMILY } from '@/constants/theme';
import type { Services } from '@/services/createServices';

const FONT_FILES = {
  [FONT_FAMILY.regular]: Nunito_400Regular,
  [FONT_FAMILY.semiBold]: Nunito_600SemiBold,
  [FONT_FAMILY.bold]: Nunito_700Bold,
  ...MaterialCommunityIcons.font,
};

type StartupStatus = 'loading' | 'ready' | 'failed';

/** Loads the fonts and the stored state, and then hides the splash screen. */
export function useStartup(services: Services): { status: StartupStatus; loadState(): void } {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [storageStatus, setStorageStatus] = useState<StartupStatus>('loading');
  const status = areFontsLoaded || fontError ? storageStatus : 'loading';

  const loadState = useCallback(() => {
    services.loadState().then(
      () => setStorageStatus('ready'),
      () => setStorageStatus('failed'),
    );
  }, [services]);

  useEffect(loadState, [loadState]);

  useEffect(() => {
    if (status !== 'loading') {
      void hideSplashScreen();
    }
  }, [status]);

  return { status, loadState };
}
