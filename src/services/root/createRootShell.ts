import type { Platform } from '@/platform/Platform';
import type { SuSession } from '@/platform/SuLauncher';
import type { SettingsStore } from '@/services/storage/createSettingsStore';
import { createTaskQueue } from '@/utils/createTaskQueue';

import { changeSystemSetting, type SettingChange } from './changeSystemSetting';
import { createRootAccessStore } from './createRootAccessStore';
import { isRootRefused } from './isRootRefused';
import { requestRootAccess } from './requestRootAccess';
import type { RootAccess, RootCommandOutcome, RootShell } from './RootShell';
import { setSystemClock } from './setSystemClock';

/** Matches every IANA ID, and nothing that a shell expands or that `cmd` reads as an option. */
const ZONE_ID_PATTERN = /^[A-Za-z][\w+-]*(\/[\w+-]+)*$/;

/** Runs in a granted shell, and resolves to whether its change was read back. */
type RootTask = (session: SuSession) => Promise<boolean>;

interface RootShellDependencies {
  platform: Platform;
  settings: SettingsStore;
}

export function createRootShell({ platform, settings }: RootShellDependencies): RootShell {
  const { clock, suLauncher, systemSettings, timer } = platform;
  const { recordAccess, ...accessStore } = createRootAccessStore(platform, settings);
  const enqueueTask = createTaskQueue();
  let pendingProbe: Promise<RootAccess> | null = null;

  async function runInNewSession(task: RootTask): Promise<RootCommandOutcome> {
    let session: SuSession | null = null;
    try {
      session = await suLauncher.openSession();
      if (session === null) {
        await recordAccess('absent');
        return 'absent';
      }
      const access = await requestRootAccess(session);
      await recordAccess(access);
      if (access !== 'granted') {
        return access;
      }
      return (await task(session)) ? 'applied' : 'failed';
    } catch {
      // An I/O error is not a refusal, so the next run may call `su` again.
      return 'failed';
    } finally {
      session?.close();
    }
  }

  function runUnlessRefused(task: RootTask): Promise<RootCommandOutcome> {
    return enqueueTask(async () => {
      const { access } = accessStore.getState();
      return isRootRefused(access) ? access : runInNewSession(task);
    });
  }

  function probe(): Promise<RootAccess> {
    pendingProbe ??= enqueueTask(async () => {
      await runInNewSession(async () => true);
      // An I/O error records no answer, and first launch cannot continue without one.
      const access = accessStore.getState().access ?? 'absent';
      await recordAccess(access);
      pendingProbe = null;
      return access;
    });
    return pendingProbe;
  }

  function setTime(epochMs: number): Promise<RootCommandOutcome> {
    const callMonotonicMs = clock.getMonotonicMs();
    const getTargetEpochMs = (): number => epochMs + (clock.getMonotonicMs() - callMonotonicMs);
    return runUnlessRefused((session) =>
      setSystemClock({ session, clock, timer, getTargetEpochMs }),
    );
  }

  function changeSetting(change: SettingChange): Promise<RootCommandOutcome> {
    return runUnlessRefused((session) => changeSystemSetting(session, timer, change));
  }

  async function setTimeZone(zoneId: string): Promise<RootCommandOutcome> {
    if (!ZONE_ID_PATTERN.test(zoneId)) {
      return 'failed';
    }
    return changeSetting({
      command: `cmd alarm set-timezone ${zoneId}`,
      isApplied: () => systemSettings.getTimeZoneId() === zoneId,
    });
  }

  function disableAutoTime(): Promise<RootCommandOutcome> {
    return changeSetting({
      command: 'settings put global auto_time 0',
      isApplied: () => !systemSettings.isAutoTimeEnabled(),
    });
  }

  function disableAutoTimeZone(): Promise<RootCommandOutcome> {
    return changeSetting({
      command: 'settings put global auto_time_zone 0',
      isApplied: () => !systemSettings.isAutoTimeZoneEnabled(),
    });
  }

  return { ...accessStore, probe, setTime, setTimeZone, disableAutoTime, disableAutoTimeZone };
}
