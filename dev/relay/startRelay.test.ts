import { once } from 'node:events';

import { WebSocket } from 'ws';

import type { Datagram } from '@/platform/UdpTransport';
import { createFakePlatform, type FakePlatform } from '@dev/fakes/createFakePlatform';

import { createRelayClient } from './createRelayClient';
import { type Relay, startRelay } from './startRelay';

const PREVIEW_ORIGIN = 'http://localhost:8081';
const REQUEST = new Uint8Array(48);

let computer: FakePlatform;
let phone: FakePlatform;
let relay: Relay;

class PreviewWebSocket extends WebSocket {
  constructor(url: string) {
    super(url, { origin: PREVIEW_ORIGIN });
  }
}

async function openUdpConnection() {
  const webSocket = new PreviewWebSocket(`${relay.url}/udp?family=ipv4`);
  await once(webSocket, 'message');
  return webSocket;
}

function exchangeDatagram() {
  const { udpTransport } = createRelayClient(relay.url, phone.clock);
  return new Promise<Datagram>((resolve, reject) => {
    udpTransport
      .openSocket('ipv4', resolve)
      .then((socket) => socket.sendDatagram(REQUEST, '127.0.0.9', 123))
      .catch(reject);
  });
}

beforeAll(() => void Object.assign(globalThis, { WebSocket: PreviewWebSocket }));

beforeEach(async () => {
  computer = createFakePlatform();
  phone = createFakePlatform();
  relay = await startRelay(computer, [PREVIEW_ORIGIN]);
});

afterEach(() => relay.close());

test.each(['http://localhost:8082', 'https://example.test', 'null', undefined])(
  'refuses the origin %s',
  async (origin) => {
    const webSocket = new WebSocket(`${relay.url}/dns?host=time.test`, { origin });

    await expect(once(webSocket, 'open')).rejects.toThrow('401');
  },
);

test('resolves a host', async () => {
  computer.dnsResolver.addresses = ['127.0.0.9', '::1'];
  const { dnsResolver } = createRelayClient(relay.url, phone.clock);

  expect(await dnsResolver.resolveHost('time.test')).toEqual(['127.0.0.9', '::1']);
});

test('rejects when the lookup fails', async () => {
  computer.dnsResolver.shouldFail = true;
  const { dnsResolver } = createRelayClient(relay.url, phone.clock);

  await expect(dnsResolver.resolveHost('time.test')).rejects.toThrow('closed with code 4000');
});

test('rejects when the socket cannot be bound', async () => {
  computer.udpTransport.unsupportedFamilies.add('ipv4');

  await expect(exchangeDatagram()).rejects.toThrow('closed with code 4000');
});

test('delivers a reply with its source', async () => {
  const { bytes, address, port } = await exchangeDatagram();

  expect([bytes.length, address, port]).toEqual([48, '127.0.0.9', 123]);
});

test('times the arrival on the clock of the simulated phone', async () => {
  phone.clock.setWallClock(0);

  const { receivedAtWallClockMs } = await exchangeDatagram();

  expect(new Date(receivedAtWallClockMs).toISOString()).toMatch(/^1970-01-01T00:00/);
});

test('closes the UDP socket when the page disconnects', async () => {
  const socketClosure = new Promise<void>((resolve) => {
    computer.udpTransport.openSocket = async () => ({ sendDatagram: jest.fn(), close: resolve });
  });
  const webSocket = await openUdpConnection();

  webSocket.terminate();

  await expect(socketClosure).resolves.toBeUndefined();
});

test.each([
  ['is not JSON', 'hello'],
  ['has a host name as its address', '{"bytes":[35],"address":"time.test","port":123}'],
  ['has port 0', '{"bytes":[35],"address":"127.0.0.1","port":0}'],
])('closes the connection when a message %s', async (_, message) => {
  const webSocket = await openUdpConnection();

  webSocket.send(message);

  const [closeCode] = await once(webSocket, 'close');
  expect(closeCode).toBe(4000);
  expect(computer.udpTransport.sentDatagrams).toEqual([]);
});
