import type { Coordinates, LocationSource } from '@/platform/LocationProvider';
import type { PermissionStatus } from '@/platform/PermissionStatus';
import { SAMPLE_POSITIONS } from '@dev/fakes/FakeLocationProvider';
import type { FakeRootAccess } from '@dev/fakes/FakeSuLauncher';

import type { SelectControl } from './PhoneControl';

const POSITIONS: Record<string, Coordinates | null> = { ...SAMPLE_POSITIONS, 'No fix': null };

/** The zones of `SAMPLE_POSITIONS`, and the one across the border from Badajoz. */
const ZONE_IDS = [
  'UTC',
  'America/Toronto',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Europe/Berlin',
  'Europe/Kyiv',
  'Europe/Lisbon',
  'Europe/Madrid',
];

const ENABLED_SOURCES: Record<LocationSource | 'off', LocationSource[]> = {
  gps: ['gps', 'network'],
  network: ['network'],
  off: [],
};

function createOptionLabels(values: string[]): Record<string, string> {
  return Object.fromEntries(values.map((value) => [value, value]));
}

function createPermissionControl(
  label: string,
  capability: 'notifier' | 'locationProvider',
): SelectControl<PermissionStatus> {
  return {
    label,
    optionLabels: {
      undetermined: 'Allow when asked',
      granted: 'Allowed',
      denied: 'Deny when asked',
      blocked: 'Blocked',
    },
    getValue: (phone) => phone[capability].permission,
    setValue(phone, status) {
      phone[capability].permission = status;
      phone[capability].promptResponse = status === 'denied' ? 'denied' : 'granted';
    },
  };
}

const root: SelectControl<FakeRootAccess> = {
  label: 'Root',
  optionLabels: {
    absent: 'Not rooted',
    granted: 'Granted',
    denied: 'Denied',
    unanswered: 'Prompt unanswered',
    hidden: 'Hidden (KernelSU)',
  },
  getValue: ({ suLauncher }) => suLauncher.access,
  setValue: ({ suLauncher }, access) => (suLauncher.access = access),
};

const timeZone: SelectControl = {
  label: 'Time zone',
  optionLabels: createOptionLabels(ZONE_IDS),
  getValue: ({ systemSettings }) => systemSettings.getTimeZoneId(),
  setValue: ({ systemSettings }, zoneId) => systemSettings.setTimeZoneId(zoneId),
};

const locationSources: SelectControl<keyof typeof ENABLED_SOURCES> = {
  label: 'Use location',
  optionLabels: { gps: 'GPS and network', network: 'Network only', off: 'Off' },
  getValue: ({ locationProvider }) => locationProvider.enabledSources[0] ?? 'off',
  setValue: ({ locationProvider }, key) => (locationProvider.enabledSources = ENABLED_SOURCES[key]),
};

const position: SelectControl = {
  label: 'Position',
  optionLabels: createOptionLabels(Object.keys(POSITIONS)),
  getValue: ({ locationProvider }) =>
    Object.keys(POSITIONS).find(
      (name) => POSITIONS[name]?.lat === locationProvider.position?.lat,
    ) ?? 'Other',
  setValue: ({ locationProvider }, name) => (locationProvider.position = POSITIONS[name] ?? null),
};

export const SELECT_CONTROLS = {
  root,
  timeZone,
  locationSources,
  position,
  notificationPermission: createPermissionControl('Notification access', 'notifier'),
  locationPermission: createPermissionControl('Location access', 'locationProvider'),
};
