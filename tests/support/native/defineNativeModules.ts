import { randomFillSync } from 'node:crypto';

import type { DatabaseAdapterFactory } from '@/platform/DatabaseAdapterFactory';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { defineExpoModule } from './defineExpoModule';
import { defineLocalModules } from './defineLocalModules';
import { defineNotificationModules } from './defineNotificationModules';
import { FakeUdpSocketsModule } from './FakeUdpSocketsModule';

function defineReactNativeModules(phone: FakePlatform) {
  const { AppState, NativeModules } = jest.requireActual('react-native');

  AppState.currentState = phone.appLifecycle.isForeground() ? 'active' : 'background';
  NativeModules.UdpSockets = new FakeUdpSocketsModule();
  NativeModules.UdpSockets.resetState(phone.udpTransport);

  const netInfo = {
    getCurrentState: jest.fn(async (): Promise<object> => {
      const { isConnected } = phone.networkMonitor;
      return { type: isConnected ? 'wifi' : 'none', isConnected, isInternetReachable: isConnected };
    }),
    addListener() {},
    removeListeners() {},
  };
  Object.assign(NativeModules.RNCNetInfo, netInfo);
  return { netInfo };
}

function mockLibraries(phone: FakePlatform) {
  // jest-expo mocks the modules of Expo Go, where expo-notifications logs a warning on import.
  jest.doMock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
  jest.doMock('expo-crypto', () => ({ getRandomValues: randomFillSync }));
  jest.doMock('@react-native-async-storage/async-storage', () => phone.keyValueStorage);
  jest.doMock('@nozbe/watermelondb/adapters/sqlite', () =>
    jest.fn((options: Parameters<DatabaseAdapterFactory>[0]) =>
      phone.createDatabaseAdapter(options),
    ),
  );
}

/**
 * Defines the native modules over `phone`. Libraries read them on import, so call
 * `jest.resetModules` first and require the code under test afterwards. Each library's own
 * JavaScript runs, except where `mockLibraries` replaces it.
 */
export function defineNativeModules(phone: FakePlatform) {
  mockLibraries(phone);
  defineExpoModule('ExpoAudio', { AudioPlayer: class {}, AudioRecorder: class {} });
  const createAsyncMock = () => jest.fn().mockResolvedValue(null);
  return {
    ...defineLocalModules(phone),
    ...defineReactNativeModules(phone),
    haptics: defineExpoModule('ExpoHaptics', {
      impactAsync: createAsyncMock(),
      notificationAsync: createAsyncMock(),
    }),
    keepAwake: defineExpoModule('ExpoKeepAwake', {
      activate: createAsyncMock(),
      deactivate: createAsyncMock(),
    }),
    notifications: defineNotificationModules(phone),
    sharing: defineExpoModule('ExpoSharing', { shareAsync: createAsyncMock() }),
    splashScreen: defineExpoModule('ExpoSplashScreen', {
      preventAutoHideAsync: createAsyncMock(),
      hide: jest.fn(),
    }),
  };
}
