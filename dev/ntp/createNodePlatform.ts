import { randomBytes } from 'node:crypto';
import { lookup } from 'node:dns';
import { promisify } from 'node:util';

import type { DeviceClock } from '@/platform/DeviceClock';
import type { NtpPlatform } from '@/services/ntp/QueryContext';
import { FakeKeyValueStorage } from '@dev/fakes/FakeKeyValueStorage';
import { FakeNetworkMonitor } from '@dev/fakes/FakeNetworkMonitor';
import { FakeTimer } from '@dev/fakes/FakeTimer';

import { createNodeUdpTransport } from './createNodeUdpTransport';
import { nodeClock } from './nodeClock';

/** Runs the NTP client under Node with real DNS and UDP. Its storage lasts for one process. */
export function createNodePlatform(clock: DeviceClock = nodeClock): NtpPlatform {
  return {
    clock,
    dnsResolver: { resolveHost },
    keyValueStorage: new FakeKeyValueStorage(),
    networkMonitor: new FakeNetworkMonitor(),
    randomSource: { getRandomBytes: (byteCount) => randomBytes(byteCount) },
    timer: new FakeTimer(),
    udpTransport: createNodeUdpTransport(clock),
  };
}

async function resolveHost(host: string): Promise<string[]> {
  const results = await promisify(lookup)(host, { all: true });
  return results.map((result) => result.address);
}
