import type { Platform } from '@/platform/Platform';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBackgroundScheduler } from './FakeBackgroundScheduler';
import { FakeCountdownOverlay } from './FakeCountdownOverlay';
import { FakeDatabase } from './FakeDatabase';
import { FakeDeviceClock } from './FakeDeviceClock';
import { FakeDnsResolver } from './FakeDnsResolver';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotifier } from './FakeNotifier';
import { FakePipPlayer } from './FakePipPlayer';
import { FakePowerManager } from './FakePowerManager';
import { FakeRandomSource } from './FakeRandomSource';
import { FakeSuLauncher } from './FakeSuLauncher';
import { FakeSystemSettings } from './FakeSystemSettings';
import { FakeTimer } from './FakeTimer';
import { FakeUdpTransport } from './FakeUdpTransport';

/** A simulated phone: each capability also has the controls that tests and the preview use. */
export interface FakePlatform extends Platform {
  appLifecycle: FakeAppLifecycle;
  backgroundScheduler: FakeBackgroundScheduler;
  clock: FakeDeviceClock;
  countdownOverlay: FakeCountdownOverlay;
  database: FakeDatabase;
  dnsResolver: FakeDnsResolver;
  fileSharer: FakeFileSharer;
  haptics: FakeHaptics;
  keyValueStorage: FakeKeyValueStorage;
  locationProvider: FakeLocationProvider;
  networkMonitor: FakeNetworkMonitor;
  notifier: FakeNotifier;
  pipPlayer: FakePipPlayer;
  powerManager: FakePowerManager;
  suLauncher: FakeSuLauncher;
  systemSettings: FakeSystemSettings;
  timer: FakeTimer;
  udpTransport: FakeUdpTransport;
}

/** Starts as a new, online phone in UTC, without root, whose clock is exact. It opens no socket. */
export function createFakePlatform(getTrueTimeMs: () => number = () => Date.now()): FakePlatform {
  const appLifecycle = new FakeAppLifecycle();
  const clock = new FakeDeviceClock(getTrueTimeMs);
  const database = new FakeDatabase();
  const networkMonitor = new FakeNetworkMonitor();
  const systemSettings = new FakeSystemSettings(clock, appLifecycle);

  return {
    appLifecycle,
    backgroundScheduler: new FakeBackgroundScheduler(clock, networkMonitor),
    clock,
    countdownOverlay: new FakeCountdownOverlay(clock, appLifecycle),
    createDatabaseAdapter: (options) => database.createAdapter(options),
    database,
    dnsResolver: new FakeDnsResolver(),
    fileSharer: new FakeFileSharer(),
    haptics: new FakeHaptics(),
    keyValueStorage: new FakeKeyValueStorage(),
    locationProvider: new FakeLocationProvider(),
    networkMonitor,
    notifier: new FakeNotifier(),
    pipPlayer: new FakePipPlayer(clock),
    powerManager: new FakePowerManager(),
    randomSource: new FakeRandomSource(),
    suLauncher: new FakeSuLauncher(clock, systemSettings),
    systemSettings,
    timer: new FakeTimer(),
    udpTransport: new FakeUdpTransport(clock),
  };
}
