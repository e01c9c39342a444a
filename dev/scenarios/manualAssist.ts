import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { createSyncedScenario } from './createSyncedScenario';
import { LONG_HOST } from './longHost';
import type { ScenarioGroup } from './Scenario';

function moveClockAhead(phone: FakePlatform): void {
  phone.clock.stepWallClock(42_000);
}

export const MANUAL_ASSIST_SCENARIOS: ScenarioGroup = {
  'manual-assist': {
    description: 'A phone without root that is 42 s ahead.',
    arrangePhone: moveClockAhead,
  },
  'manual-assist-permissions': {
    description: 'Automatic time is on, and neither the overlay nor notifications are allowed.',
    arrangePhone(phone) {
      moveClockAhead(phone);
      phone.systemSettings.autoTime = true;
      phone.countdownOverlay.isOverlayPermitted = false;
      phone.notifier.permission = 'blocked';
    },
  },
  'manual-assist-keeps-seconds': {
    description: '“Device resets seconds” is off, on a phone that is 12 s behind.',
    arrangePhone: (phone) => phone.clock.stepWallClock(-12_000),
    settings: { resetsSeconds: false },
  },
  'manual-assist-wrong-year': {
    description: 'A phone with a 12-hour clock that started in 1970.',
    arrangePhone: (phone) => phone.clock.setWallClock(90_000),
    settings: { clock24: false },
  },
  'manual-assist-clocks-go-back': {
    description: 'The hour that is repeated at the end of summer time.',
    startTime: '2027-10-31T00:30:10Z',
    arrangePhone: moveClockAhead,
  },
  'manual-assist-offline': createSyncedScenario({
    description: 'Offline, twelve minutes after a sync.',
    offsetMs: -42_000,
    arrangeApp: ({ phone }) => phone.networkMonitor.setConnected(false),
  }),
  'manual-assist-never-synced': {
    description: 'Offline, with no reference time.',
    arrangePhone: (phone) => phone.networkMonitor.setConnected(false),
  },
  'manual-assist-silent-server': {
    description: 'A server with a long name that does not answer.',
    arrangePhone: (phone) => phone.udpTransport.configureAllServers({ response: 'silent' }),
    settings: {
      server: LONG_HOST,
      timeoutMs: 30_000,
    },
  },
  'full-screen-clock': createSyncedScenario({
    description: 'Synced twelve minutes ago, for setting a watch.',
    startTime: '2027-01-09T08:56:30Z',
    offsetMs: 0,
  }),
};
