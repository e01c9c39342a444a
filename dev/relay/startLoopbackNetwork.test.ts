import type { IpFamily } from '@/platform/UdpTransport';
import { createNtpTimeSource } from '@/services/ntp/createNtpTimeSource';
import { createFakePlatform } from '@dev/fakes/createFakePlatform';
import { createNodeUdpTransport, LOOPBACK_ADDRESSES } from '@dev/ntp/createNodeUdpTransport';

import { type LoopbackNetwork, startLoopbackNetwork } from './startLoopbackNetwork';

let network: LoopbackNetwork;

/** Returns where the datagram went. The transport is in-process, so no packet is sent. */
async function getDestinations(family: IpFamily, address: string, port: number) {
  const { udpTransport } = createFakePlatform();
  network = await startLoopbackNetwork(udpTransport);
  const socket = await network.udpTransport.openSocket(family, () => {});
  await socket.sendDatagram(new Uint8Array(48), address, port);
  socket.close();
  return udpTransport.sentDatagrams.map((datagram) => [datagram.address, datagram.port]);
}

afterEach(() => network.close());

test('the NTP client reaches the embedded pool over real UDP under any host name', async () => {
  const phone = createFakePlatform();
  phone.clock.stepWallClock(-3000);
  network = await startLoopbackNetwork(createNodeUdpTransport(phone.clock, LOOPBACK_ADDRESSES));
  const timeSource = createNtpTimeSource({ ...phone, ...network });

  const { ip, offsetMs, errorBoundMs } = await timeSource.query('time.test', 'ntp', 30_000);

  expect(ip).toMatch(/^127\.0\.123\.[1-4]$/);
  expect(Math.abs(offsetMs - 3000)).toBeLessThanOrEqual(errorBoundMs);
});

test('localhost resolves to the computer itself', async () => {
  network = await startLoopbackNetwork(createFakePlatform().udpTransport);

  expect(await network.dnsResolver.resolveHost('localhost')).toEqual(['127.0.0.1']);
});

test('a datagram for the pool goes to 127.0.0.1', async () => {
  expect(await getDestinations('ipv4', '127.0.123.4', 123)).toEqual([
    ['127.0.0.1', expect.any(Number)],
  ]);
});

test.each<[IpFamily, string]>([
  ['ipv4', '127.0.0.1'],
  ['ipv6', '::1'],
])('a datagram for the %s loopback address is sent as addressed', async (family, address) => {
  expect(await getDestinations(family, address, 11_123)).toEqual([[address, 11_123]]);
});

test.each<[IpFamily, string]>([
  ['ipv4', '192.0.2.1'],
  ['ipv6', '2001:db8::1'],
  ['ipv6', '::ffff:192.0.2.1'],
])('a datagram for the %s address %s is dropped', async (family, address) => {
  expect(await getDestinations(family, address, 123)).toEqual([]);
});
