import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import { type FakeLocationProvider, SAMPLE_POSITIONS } from '@dev/fakes/FakeLocationProvider';

import type { Scenario, ScenarioGroup } from './Scenario';

const LOCATED_IN_BERLIN = { tzMode: 'location', tzZone: 'Europe/Berlin' } as const;

/** The phone was last located in Berlin and is now in Tokyo, unless `location` says otherwise. */
function createTravelScenario(
  description: string,
  location: Partial<FakeLocationProvider> = {},
): Scenario {
  return {
    description,
    settings: LOCATED_IN_BERLIN,
    arrangePhone(phone) {
      Object.assign(phone.locationProvider, { permission: 'granted' }, location);
    },
  };
}

function createRootTravelScenario(
  description: string,
  arrangePhone: (phone: FakePlatform) => void,
): Scenario {
  return {
    description,
    settings: { ...LOCATED_IN_BERLIN, mode: 'root' },
    arrangePhone(phone) {
      phone.locationProvider.permission = 'granted';
      phone.suLauncher.access = 'granted';
      arrangePhone(phone);
    },
  };
}

export const TIME_ZONE_SCENARIOS: ScenarioGroup = {
  'time-zone-system': { description: 'The app follows the system zone.' },
  'time-zone-chosen': {
    description: 'A zone with a long name is chosen, in the 12-hour format.',
    settings: { tzMode: 'zone', tzZone: 'America/Argentina/Buenos_Aires', clock24: false },
  },
  'time-zone-offset': {
    description: 'A custom offset that root can apply.',
    arrangePhone: (phone) => void (phone.suLauncher.access = 'granted'),
    settings: { mode: 'root', tzMode: 'offset', tzOffsetMin: 345 },
  },
  'time-zone-offset-unsupported': {
    description: 'A custom offset that no zone has.',
    settings: { tzMode: 'offset', tzOffsetMin: 315 },
  },
  'time-zone-outdated': {
    description: 'The phone is in Almaty, with rules from before its 2024 change.',
    arrangePhone({ systemSettings }) {
      systemSettings.setTimeZoneId('Asia/Almaty');
      systemSettings.zoneOffsetOverrides.set('Asia/Almaty', 360);
    },
  },
  'time-zone-travel': createTravelScenario('A phone without root has flown from Berlin to Tokyo.'),
  'time-zone-border': createTravelScenario('The phone is near the border of Spain and Portugal.', {
    position: SAMPLE_POSITIONS.Badajoz,
  }),
  'time-zone-denied': createTravelScenario('The location permission was revoked.', {
    permission: 'denied',
  }),
  'time-zone-blocked': createTravelScenario('Android no longer asks for the location permission.', {
    permission: 'blocked',
  }),
  'time-zone-locating': createTravelScenario('No location source answers.', {
    unresponsiveSources: ['gps', 'network'],
  }),
  'time-zone-location-off': createTravelScenario('Location is off.', { enabledSources: [] }),
  'time-zone-no-fix': createTravelScenario('There is no location fix.', { position: null }),
  'time-zone-no-play-services': createTravelScenario('The phone lacks Google Play services.', {
    hasPlayServices: false,
  }),
  'time-zone-root': createRootTravelScenario(
    'A rooted phone with the automatic time zone on has flown from Berlin to Tokyo.',
    (phone) => (phone.systemSettings.autoTimeZone = true),
  ),
  'time-zone-root-prompt': createRootTravelScenario(
    'The superuser prompt for a zone change is unanswered.',
    (phone) => (phone.suLauncher.access = 'unanswered'),
  ),
  'time-zone-root-failed': createRootTravelScenario(
    'The root command does not change the zone.',
    (phone) => (phone.suLauncher.programs.alarmBehavior = 'failing'),
  ),
  'time-zone-root-alias': createRootTravelScenario(
    'An old rooted phone in Kyiv knows the zone only as Europe/Kiev.',
    (phone) => {
      phone.locationProvider.position = SAMPLE_POSITIONS.Kyiv;
      phone.systemSettings.zoneOffsetOverrides.set('Europe/Kyiv', null);
    },
  ),
};
