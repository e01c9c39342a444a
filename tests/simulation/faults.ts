import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { ServerBehavior } from '@dev/ntp/ServerBehavior';

import { FALSETICKER_OFFSET_MS } from './InvariantMonitor';
import type { Simulation } from './Simulation';

export const ZONE_IDS = ['Europe/Moscow', 'America/Toronto', 'Asia/Kathmandu', 'Pacific/Auckland'];

/** Each of these servers is also an hour wrong, so that the clock shows a reply that was accepted. */
const REJECTED_BEHAVIORS: Partial<ServerBehavior>[] = [
  { response: 'unsynchronized' },
  { response: 'wrongOrigin' },
  { replyFields: { leap: 3 } },
  { replyFields: { stratum: 16 } },
  { replyFields: { mode: 3 } },
  { replyFields: { version: 0 } },
  { replyFields: { rootDispersionMs: 20 * SECOND_MS } },
];

function configureSomeServers(simulation: Simulation, behavior: Partial<ServerBehavior>) {
  const { dnsResolver, udpTransport } = simulation.phone;
  for (const address of dnsResolver.addresses) {
    if (simulation.getRandomFraction() < 0.7) {
      udpTransport.configureServer(address, behavior);
    }
  }
}

/** Each function starts one fault. A fault that is a state lasts until `clearFaults`. */
export const FAULTS: Record<string, (simulation: Simulation) => void> = {
  drift: (simulation) => simulation.phone.clock.setDriftPpm(simulation.getRandomInteger(-50, 51)),
  reboot: (simulation) => simulation.rebootPhone(),
  'reboot to 1970': (simulation) => simulation.rebootPhone(0),
  'process death': (simulation) => simulation.killProcess(),
  doze: ({ phone }) => phone.backgroundScheduler.setDozing(true),

  'network outage': ({ phone }) => {
    phone.networkMonitor.setConnected(false);
    phone.udpTransport.unroutableFamilies.add('ipv4');
  },
  'DNS outage': ({ phone }) => (phone.dnsResolver.shouldFail = true),
  'server outage': (simulation) => configureSomeServers(simulation, { response: 'silent' }),
  'packet loss': ({ phone, getRandomFraction }) => {
    const lossRate = getRandomFraction();
    phone.udpTransport.interceptReply = (reply) => (getRandomFraction() < lossRate ? [] : [reply]);
  },
  'invalid replies': (simulation) => {
    const behavior = simulation.getRandomItem(REJECTED_BEHAVIORS);
    configureSomeServers(simulation, { ...behavior, offsetMs: HOUR_MS });
  },
  'rate limiting': (simulation) =>
    configureSomeServers(simulation, { response: 'RATE', offsetMs: HOUR_MS }),
  falseticker: ({ phone, falsetickerAddress }) =>
    phone.udpTransport.configureServer(falsetickerAddress, { offsetMs: FALSETICKER_OFFSET_MS }),

  'external clock change': (simulation) => {
    const limitMs = simulation.getRandomItem([SECOND_MS, 10 * MINUTE_MS, 400 * DAY_MS]);
    const stepMs = simulation.getRandomInteger(-limitMs, limitMs);
    const { clock } = simulation.phone;
    clock.setWallClock(Math.max(0, clock.getWallClockMs() + stepMs));
  },
  'external zone change': (simulation) =>
    simulation.phone.systemSettings.setTimeZoneId(simulation.getRandomItem(ZONE_IDS)),

  'revoked root': (simulation) => {
    const { suLauncher } = simulation.phone;
    suLauncher.access = simulation.getRandomItem(['denied', 'unanswered', 'hidden', 'absent']);
  },
  'hung shell': ({ phone }) => (phone.suLauncher.isShellHung = true),
  'broken clock commands': (simulation) => {
    const { programs } = simulation.phone.suLauncher;
    programs.alarmBehavior = simulation.getRandomItem(['failing', 'ignored']);
    programs.dateBehavior = simulation.getRandomItem(['working', 'failing', 'ignored']);
  },
  'revoked permissions': ({ phone }) => {
    phone.notifier.permission = 'blocked';
    phone.locationProvider.permission = 'blocked';
  },

  'key-value read errors': ({ phone }) => (phone.keyValueStorage.shouldFailReads = true),
  'key-value write errors': ({ phone }) => (phone.keyValueStorage.shouldFailWrites = true),
  'database read errors': ({ phone }) => (phone.database.shouldFailReads = true),
  'database write errors': ({ phone }) => (phone.database.shouldFailWrites = true),
};

/** Leaves a healthy phone that grants root and every permission. The clock stays as it is. */
export function clearFaults({ phone }: Simulation) {
  phone.backgroundScheduler.setDozing(false);
  phone.networkMonitor.setConnected(true);
  phone.dnsResolver.shouldFail = false;
  phone.udpTransport.unroutableFamilies.clear();
  phone.udpTransport.interceptReply = (reply) => [reply];
  phone.udpTransport.resetServers();
  phone.suLauncher.access = 'granted';
  phone.suLauncher.isShellHung = false;
  phone.suLauncher.programs.alarmBehavior = 'working';
  phone.suLauncher.programs.dateBehavior = 'working';
  phone.notifier.permission = 'granted';
  phone.locationProvider.permission = 'granted';
  for (const storage of [phone.keyValueStorage, phone.database]) {
    storage.shouldFailReads = false;
    storage.shouldFailWrites = false;
  }
}
