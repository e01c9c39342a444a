import type { BackgroundTrigger } from '@/platform/BackgroundScheduler';
import type { Haptics } from '@/platform/Haptics';
import type { Platform } from '@/platform/Platform';

import { createHapticFeedback } from './feedback/createHapticFeedback';
import { createManualAssist, type ManualAssist } from './manualAssist/createManualAssist';
import { createNtpTimeSource } from './ntp/createNtpTimeSource';
import type { TimeSource } from './ntp/TimeSource';
import { createPipSignal, type PipSignal } from './pips/createPipSignal';
import { createReferenceClock } from './referenceTime/createReferenceClock';
import type { ReferenceClock } from './referenceTime/ReferenceClock';
import { createRootShell } from './root/createRootShell';
import type { RootShell } from './root/RootShell';
import { createSyncHistory, type SyncHistory } from './statistics/createSyncHistory';
import { createRepositories } from './storage/createRepositories';
import { createSettingsStore, type SettingsStore } from './storage/createSettingsStore';
import type { Repositories } from './storage/Repositories';
import { createSyncScheduler } from './sync/createSyncScheduler';
import { createSyncService } from './sync/createSyncService';
import { monitorOffsetAlert } from './sync/offsetAlert';
import type { SyncScheduler } from './sync/SyncScheduler';
import type { SyncService } from './sync/SyncService';
import { createTimeZoneService } from './timeZone/createTimeZoneService';
import type { TimeZoneService } from './timeZone/TimeZoneService';

export interface Services {
  platform: Platform;
  settings: SettingsStore;
  repositories: Repositories;
  haptics: Haptics;
  timeSource: TimeSource;
  referenceClock: ReferenceClock;
  rootShell: RootShell;
  sync: SyncService;
  scheduler: SyncScheduler;
  history: SyncHistory;
  timeZone: TimeZoneService;
  pipSignal: PipSignal;
  manualAssist: ManualAssist;
  /** Must resolve before any other use. Reads storage once; a call after a failure reads again. */
  loadState(): Promise<void>;
  runBackgroundTask(trigger: BackgroundTrigger): Promise<void>;
}

/** Creates the one service graph that the UI and the background task share. */
export function createServices(platform: Platform): Services {
  const settings = createSettingsStore(platform);
  const repositories = createRepositories(platform.createDatabaseAdapter);
  const haptics = createHapticFeedback(platform.haptics, settings);
  const timeSource = createNtpTimeSource(platform);
  const referenceClock = createReferenceClock(platform);
  const rootShell = createRootShell({ platform, settings });
  const sync = createSyncService({
    platform,
    settings,
    repositories,
    haptics,
    timeSource,
    referenceClock,
    rootShell,
  });
  const scheduler = createSyncScheduler({ platform, settings, referenceClock, sync });
  const history = createSyncHistory({ platform, repositories, referenceClock });
  const timeZone = createTimeZoneService({
    platform,
    settings,
    repositories,
    referenceClock,
    rootShell,
  });
  const pipSignal = createPipSignal({ platform, referenceClock });
  const manualAssist = createManualAssist({ platform, settings, referenceClock, sync, pipSignal });

  let loadPromise: Promise<void> | null = null;

  async function readStoredState(): Promise<void> {
    await settings.loadValues();
    await Promise.all([
      referenceClock.loadState(),
      rootShell.loadState(),
      sync.loadState(),
      scheduler.loadState(),
      timeZone.loadState(),
    ]);
    monitorOffsetAlert({ platform, referenceClock, settings });
  }

  function loadState(): Promise<void> {
    loadPromise ??= readStoredState().catch((error: unknown) => {
      loadPromise = null;
      throw error;
    });
    return loadPromise;
  }

  async function runBackgroundTask(trigger: BackgroundTrigger): Promise<void> {
    await loadState();
    await scheduler.runScheduledSync(trigger);
  }

  return {
    platform,
    settings,
    repositories,
    haptics,
    timeSource,
    referenceClock,
    rootShell,
    sync,
    scheduler,
    history,
    timeZone,
    pipSignal,
    manualAssist,
    loadState,
    runBackgroundTask,
  };
}
