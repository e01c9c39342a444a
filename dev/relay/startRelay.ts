import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type RawData, type WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';

import type { IpFamily, UdpSocket, UdpTransport } from '@/platform/UdpTransport';

import {
  FAILURE_CLOSE_CODE,
  type IncomingDatagram,
  outgoingDatagramSchema,
  type RelayNetwork,
} from './relayProtocol';

const RELAY_ADDRESS = '127.0.0.1';
const MAX_MESSAGE_BYTE_COUNT = 4096;

export interface Relay {
  url: string;
  close(): void;
}

function forwardDatagram(message: RawData, webSocket: WebSocket, udpSocket: UdpSocket): void {
  try {
    const { bytes, address, port } = outgoingDatagramSchema.parse(JSON.parse(String(message)));
    // The NTP client treats a failed send as a lost packet, so the failure needs no report.
    udpSocket.sendDatagram(Uint8Array.from(bytes), address, port).catch(() => undefined);
  } catch {
    webSocket.close(FAILURE_CLOSE_CODE);
  }
}

async function relayUdp(
  webSocket: WebSocket,
  udpTransport: UdpTransport,
  family: IpFamily,
): Promise<void> {
  const closed = new Promise((resolve) => webSocket.once('close', resolve));
  const udpSocket = await udpTransport.openSocket(family, (datagram) => {
    const message: IncomingDatagram = { ...datagram, bytes: [...datagram.bytes] };
    webSocket.send(JSON.stringify(message));
  });
  webSocket.on('message', (message) => forwardDatagram(message, webSocket, udpSocket));
  webSocket.send(JSON.stringify('bound'));
  await closed;
  udpSocket.close();
}

async function serveRequest(
  webSocket: WebSocket,
  path: string,
  network: RelayNetwork,
): Promise<void> {
  const { pathname, searchParams } = new URL(path, `ws://${RELAY_ADDRESS}`);
  if (pathname === '/dns') {
    const host = z.string().min(1).parse(searchParams.get('host'));
    webSocket.send(JSON.stringify(await network.dnsResolver.resolveHost(host)));
    webSocket.close();
  } else if (pathname === '/udp') {
    const family = z.enum(['ipv4', 'ipv6']).parse(searchParams.get('family'));
    await relayUdp(webSocket, network.udpTransport, family);
  } else {
    throw new Error(`Unknown relay path "${pathname}"`);
  }
}

/** Any web page can connect to loopback, so the relay refuses all but `allowedOrigins`. */
export async function startRelay(network: RelayNetwork, allowedOrigins: string[]): Promise<Relay> {
  const server = new WebSocketServer({
    host: RELAY_ADDRESS,
    port: 0,
    maxPayload: MAX_MESSAGE_BYTE_COUNT,
    verifyClient: ({ origin }: { origin: string }) => allowedOrigins.includes(origin),
  });
  server.on('connection', (webSocket, { url = '' }) => {
    webSocket.on('error', () => webSocket.terminate());
    serveRequest(webSocket, url, network).catch(() => webSocket.close(FAILURE_CLOSE_CODE));
  });
  await once(server, 'listening');

  return {
    url: `ws://${RELAY_ADDRESS}:${(server.address() as AddressInfo).port}`,
    close() {
      server.clients.forEach((webSocket) => webSocket.terminate());
      server.close();
    },
  };
}
