import type { Haptics } from '@/platform/Haptics';
import type { Platform } from '@/platform/Platform';
import type { TimeSource } from '@/services/ntp/TimeSource';
import type { ReferenceClock } from '@/services/referenceTime/ReferenceClock';
import type { RootShell } from '@/services/root/RootShell';
import type { SettingsStore } from '@/services/storage/createSettingsStore';
import type { Repositories } from '@/services/storage/Repositories';

export interface SyncDependencies {
  platform: Platform;
  settings: SettingsStore;
  repositories: Repositories;
  haptics: Haptics;
  timeSource: TimeSource;
  referenceClock: ReferenceClock;
  rootShell: RootShell;
}
