import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Platform } from '@/platform/Platform';

import { createAppLifecycle } from './createAppLifecycle';
import { createBackgroundScheduler } from './createBackgroundScheduler';
import { createCountdownOverlay } from './createCountdownOverlay';
import { createDatabaseAdapter } from './createDatabaseAdapter';
import { createDeviceClock } from './createDeviceClock';
import { createDnsResolver } from './createDnsResolver';
import { createFileSharer } from './createFileSharer';
import { createHaptics } from './createHaptics';
import { createLocationProvider } from './createLocationProvider';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotifier } from './createNotifier';
import { createPipPlayer } from './createPipPlayer';
import { createPowerManager } from './createPowerManager';
import { createRandomSource } from './createRandomSource';
import { createSuLauncher } from './createSuLauncher';
import { createSystemSettings } from './createSystemSettings';
import { createTimer } from './createTimer';
import { createUdpTransport } from './createUdpTransport';

/** Call once per JavaScript runtime: the timer and the power manager number their own native IDs. */
export function createAndroidPlatform(): Platform {
  return {
    appLifecycle: createAppLifecycle(),
    backgroundScheduler: createBackgroundScheduler(),
    clock: createDeviceClock(),
    countdownOverlay: createCountdownOverlay(),
    createDatabaseAdapter,
    dnsResolver: createDnsResolver(),
    fileSharer: createFileSharer(),
    haptics: createHaptics(),
    keyValueStorage: AsyncStorage,
    locationProvider: createLocationProvider(),
    networkMonitor: createNetworkMonitor(),
    notifier: createNotifier(),
    pipPlayer: createPipPlayer(),
    powerManager: createPowerManager(),
    randomSource: createRandomSource(),
    suLauncher: createSuLauncher(),
    systemSettings: createSystemSettings(),
    timer: createTimer(),
    udpTransport: createUdpTransport(),
  };
}
