import ipaddr from 'ipaddr.js';

import { raceTimeout } from '@/utils/raceTimeout';

import { interleaveFamilies, normalizeIp } from './ipAddress';
import type { QueryContext } from './QueryContext';
import { createBackoffError, createTimeoutError, createUnresolvedHostError } from './queryErrors';

const MAX_ADDRESS_COUNT = 4;

interface ResolvedAddresses {
  /** The one to four addresses that the query uses. */
  ips: string[];
  /** The addresses left out because of an earlier kiss. */
  blockedIps: string[];
}

/** Throws a `TimeSourceError` if the server has no usable address. */
export async function resolveAddresses(context: QueryContext): Promise<ResolvedAddresses> {
  const { registry, server } = context;
  const ips = ipaddr.isValid(server.host) ? [server.host] : await lookUpHost(context);
  const backoffsMs = ips.map((ip) => registry.getRemainingBackoffMs(ip, server.port));
  const usableIps = ips.filter((_, index) => backoffsMs[index] === 0);
  if (usableIps.length === 0) {
    throw createBackoffError(Math.min(...backoffsMs));
  }
  return {
    ips: interleaveFamilies(usableIps).slice(0, MAX_ADDRESS_COUNT),
    blockedIps: ips.filter((ip) => !usableIps.includes(ip)),
  };
}

/** A wrong clock can make DNSSEC and private DNS fail or hang, hence the last good address. */
async function lookUpHost(context: QueryContext): Promise<string[]> {
  const { platform, registry, server, timeoutMs, deadlineMs } = context;
  const lastGoodIp = registry.getLastGoodIp(server);
  const remainingMs = deadlineMs - platform.clock.getMonotonicMs();
  const lookupTimeoutMs = lastGoodIp === null ? remainingMs : remainingMs / 2;
  const lookup = platform.dnsResolver.resolveHost(server.host).catch((): string[] => []);
  const ips = await raceTimeout(platform.timer, lookupTimeoutMs, lookup);

  if (ips !== null && ips.length > 0) {
    return [...new Set(ips.map(normalizeIp))];
  }
  if (lastGoodIp !== null) {
    return [lastGoodIp];
  }
  throw ips === null ? createTimeoutError(timeoutMs) : createUnresolvedHostError(server.host);
}
