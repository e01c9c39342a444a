import { createSyncedScenario } from './createSyncedScenario';
import type { ScenarioGroup } from './Scenario';

export const SYNC_SCENARIOS: ScenarioGroup = {
  'sync-root': createSyncedScenario({
    description: 'Root mode, with automatic time still on.',
    offsetMs: 41,
    settings: { mode: 'root' },
    arrangePhone(phone) {
      phone.systemSettings.autoTime = true;
    },
  }),
  'sync-root-never-synced': {
    description: 'Root mode, 3 s behind, before the first sync.',
    settings: { mode: 'root' },
    arrangePhone(phone) {
      phone.clock.stepWallClock(-3000);
      phone.suLauncher.access = 'granted';
      phone.systemSettings.batteryOptimization = true;
    },
  },
  'sync-root-revoked': createSyncedScenario({
    description: 'Root mode, and the last sync was denied.',
    offsetMs: 3000,
    settings: { mode: 'root' },
    arrangePhone(phone) {
      phone.suLauncher.access = 'denied';
    },
  }),
  'sync-root-set-failed': createSyncedScenario({
    description: 'Root is granted, but no command changes the clock.',
    offsetMs: 7000,
    settings: { mode: 'root' },
    arrangePhone({ suLauncher }) {
      suLauncher.programs.alarmBehavior = 'ignored';
      suLauncher.programs.dateBehavior = 'ignored';
    },
  }),
  'sync-rootless': createSyncedScenario({
    description: 'Rootless mode, 42 s ahead.',
    offsetMs: -42_013,
  }),
  'sync-rootless-restricted': createSyncedScenario({
    description: 'Notifications are blocked; automatic time and battery optimisation are on.',
    offsetMs: 12_400,
    arrangePhone(phone) {
      phone.notifier.permission = 'blocked';
      phone.systemSettings.autoTime = true;
      phone.systemSettings.batteryOptimization = true;
    },
  }),
};
