import { YEAR_MS } from '@/constants/time';

import { createSyncedScenario } from './createSyncedScenario';
import { LONG_HOST } from './longHost';
import type { ScenarioGroup } from './Scenario';

export const CLOCK_SCENARIOS: ScenarioGroup = {
  'clock-never-synced': { description: 'First launch is finished, and no sync has run.' },
  'clock-synced': createSyncedScenario({ description: 'The phone is 12 ms behind.', offsetMs: 12 }),
  'clock-12-hour': createSyncedScenario({
    description: '12-hour format, with the time since the last sync.',
    offsetMs: -42_013,
    settings: { clock24: false, statusShows: 'sinceSync', tzMode: 'offset', tzOffsetMin: 525 },
  }),
  'clock-extreme-values': createSyncedScenario({
    description: 'A 60-character host, and a phone that is 57 years behind.',
    offsetMs: 57 * YEAR_MS,
    settings: { server: LONG_HOST },
    arrangePhone(phone) {
      phone.dnsResolver.addresses = [1, 2, 3, 4].map(
        (index) => `2001:db8:85a3:8d3:1319:8a2e:370:${index}`,
      );
    },
  }),
  'clock-after-restart': createSyncedScenario({
    description: 'The phone has restarted since the last sync.',
    offsetMs: 340,
    arrangeApp: ({ phone }) => phone.clock.simulateReboot(),
  }),
  'clock-reset-to-1970': createSyncedScenario({
    description: 'A restart has reset the clock to 1970, and the phone is offline.',
    offsetMs: 340,
    arrangeApp(session) {
      session.phone.networkMonitor.setConnected(false);
      return session.rebootPhone(0);
    },
  }),
  'clock-server-silent': {
    description: 'The server never answers.',
    settings: { timeoutMs: 2000 },
    arrangePhone: (phone) => phone.udpTransport.configureAllServers({ response: 'silent' }),
  },
  'clock-storage-unreadable': {
    description: 'The stored settings cannot be read at start.',
    arrangeApp(session) {
      session.phone.keyValueStorage.shouldFailReads = true;
      session.restartApp();
    },
  },
};
