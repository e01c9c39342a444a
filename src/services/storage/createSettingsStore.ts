import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/models/Settings';
import type { Platform } from '@/platform/Platform';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export type SettingsStore = PersistedStore<Settings>;

export function createSettingsStore({
  keyValueStorage,
  systemSettings,
}: Pick<Platform, 'keyValueStorage' | 'systemSettings'>): SettingsStore {
  return createPersistedStore<Settings>({
    storage: keyValueStorage,
    key: 'settings',
    fieldSchemas: settingsSchema.shape,
    defaults: { ...DEFAULT_SETTINGS, clock24: systemSettings.is24HourFormat() },
  });
}
