import { AppState } from 'react-native';

import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Unsubscribe } from '@/platform/Unsubscribe';

function isForeground(): boolean {
  return AppState.currentState === 'active';
}

function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  let previousState = AppState.currentState;
  const subscription = AppState.addEventListener('change', (state) => {
    // React Native repeats the current state when its module starts in a resumed activity.
    if (state !== previousState) {
      previousState = state;
      listener(state === 'active');
    }
  });
  return () => subscription.remove();
}

export function createAppLifecycle(): AppLifecycle {
  return { isForeground, subscribeToForeground };
}
