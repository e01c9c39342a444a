import type { Platform } from '@/platform/Platform';
import type { ReferenceClock } from '@/services/referenceTime/ReferenceClock';
import type { RootShell } from '@/services/root/RootShell';
import type { SettingsStore } from '@/services/storage/createSettingsStore';
import type { Repositories } from '@/services/storage/Repositories';

export interface TimeZoneDependencies {
  platform: Pick<
    Platform,
    'appLifecycle' | 'keyValueStorage' | 'locationProvider' | 'systemSettings' | 'timer'
  >;
  settings: SettingsStore;
  repositories: Pick<Repositories, 'tzResolution'>;
  referenceClock: ReferenceClock;
  rootShell: RootShell;
}
