import type { BackgroundTrigger } from '@/platform/BackgroundScheduler';
import type { SuSession } from '@/platform/SuLauncher';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { defineExpoModule } from './defineExpoModule';

function defineDeviceClock({ clock, powerManager, timer }: FakePlatform) {
  const timeoutsById = new Map<number, () => void>();
  const locksById = new Map<number, () => void>();

  function startTimeout(timeoutId: number, delayMs: number): void {
    const emitTimeout = () => nativeModule.emitEvent('onTimeout', { timeoutId });
    timeoutsById.set(timeoutId, timer.startTimeout(delayMs, emitTimeout));
  }

  const nativeModule = defineExpoModule('DeviceClock', {
    getMonotonicMs: () => clock.getMonotonicMs(),
    getBootCount: () => clock.getBootCount(),
    startTimeout,
    cancelTimeout: (timeoutId: number) => timeoutsById.get(timeoutId)?.(),
    acquireWakeLock: (lockId: number) => locksById.set(lockId, powerManager.acquireWakeLock()),
    releaseWakeLock: (lockId: number) => locksById.get(lockId)?.(),
  });
  return nativeModule;
}

function defineSystemSettings({ systemSettings }: FakePlatform) {
  const nativeModule = defineExpoModule('SystemSettings', {
    getApiLevel: jest.fn(() => 36),
    getPackageName: () => 'app.sixpip',
    getTimeZoneId: () => systemSettings.getTimeZoneId(),
    getSystemOffsetMs: (epochMs: number) => systemSettings.getSystemOffsetMin(epochMs) * 60_000,
    getZoneDataVersion: () => systemSettings.getZoneDataVersion(),
    is24HourFormat: () => systemSettings.uses24HourFormat,
    isAutoTimeEnabled: () => systemSettings.autoTime,
    isAutoTimeZoneEnabled: () => systemSettings.autoTimeZone,
    isIgnoringBatteryOptimizations: () => !systemSettings.batteryOptimization,
    isHibernationEnabled: () => systemSettings.hibernation,
  });
  systemSettings.subscribeToTimeChanges(() => nativeModule.emitEvent('onTimeChange', {}));
  return nativeModule;
}

function defineRootShell({ suLauncher }: FakePlatform) {
  const sessionsById = new Map<number, SuSession>();

  defineExpoModule('RootShell', {
    openShell: async () => {
      const session = await suLauncher.openSession();
      if (session === null) {
        return null;
      }
      const shellId = sessionsById.size + 1;
      sessionsById.set(shellId, session);
      return shellId;
    },
    runCommand: (shellId: number, command: string, timeoutMs: number) =>
      sessionsById.get(shellId)!.runCommand(command, timeoutMs),
    closeShell: async (shellId: number) => sessionsById.get(shellId)?.close(),
  });
}

/** Also defines expo-task-manager's native module, through which each job reaches the task. */
function defineSyncScheduler({ backgroundScheduler }: FakePlatform) {
  const jobCallbacksByEventId = new Map<string, () => void>();
  const taskManager = defineExpoModule('ExpoTaskManager', {
    EVENT_NAME: 'TaskManager.executeTask',
    notifyTaskFinishedAsync: async (_taskName: string, { eventId }: { eventId: string }) =>
      jobCallbacksByEventId.get(eventId)?.(),
  });

  /** Resolves when the job would be finished. */
  function executeTask(taskName: string, trigger: BackgroundTrigger) {
    return new Promise<void>((resolve) => {
      const eventId = `event-${jobCallbacksByEventId.size}`;
      jobCallbacksByEventId.set(eventId, resolve);
      const body = { data: { trigger }, error: null, executionInfo: { eventId, taskName } };
      taskManager.emitEvent(taskManager.EVENT_NAME, body);
    });
  }

  defineExpoModule('SyncScheduler', {
    setSchedule: (taskName: string, intervalMs: number | null, syncOnBoot: boolean) => {
      backgroundScheduler.setTask((trigger) => executeTask(taskName, trigger));
      return backgroundScheduler.setSchedule({ intervalMs, syncOnBoot });
    },
    restartInterval: () => backgroundScheduler.restartInterval(),
    scheduleRetry: (trigger: BackgroundTrigger, delayMs: number) =>
      backgroundScheduler.scheduleRetry(trigger, delayMs),
    cancelRetry: () => backgroundScheduler.cancelRetry(),
    getNextRunMonotonicMs: () => backgroundScheduler.getNextRunMonotonicMs(),
  });
  return { executeTask };
}

/** Defines the native side of each module in `modules/`, backed by `phone`. */
export function defineLocalModules(phone: FakePlatform) {
  defineExpoModule('CountdownOverlay', { hasOverlayPermission: () => false, stopCountdown() {} });
  defineExpoModule('DnsResolver', {
    resolveHost: (host: string) => phone.dnsResolver.resolveHost(host),
  });
  defineRootShell(phone);
  return {
    deviceClock: defineDeviceClock(phone),
    syncScheduler: defineSyncScheduler(phone),
    systemSettings: defineSystemSettings(phone),
  };
}
