import { registerRootComponent } from 'expo';
import { preventAutoHideAsync as holdSplashScreen } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { App } from '@/App';
import { createAndroidPlatform } from '@/platform/android/createAndroidPlatform';
import { defineBackgroundTask } from '@/platform/android/defineBackgroundTask';
import { createServices } from '@/services/createServices';

// App hides the splash screen once the fonts and the stored state are loaded.
void holdSplashScreen();

const services = createServices(createAndroidPlatform());

function AndroidApp(): ReactElement {
  return createElement(App, { services });
}

defineBackgroundTask(services.runBackgroundTask);
registerRootComponent(AndroidApp);
