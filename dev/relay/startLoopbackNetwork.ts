import ipaddr from 'ipaddr.js';

import type { Datagram, IpFamily, UdpSocket, UdpTransport } from '@/platform/UdpTransport';
import { nodeClock } from '@dev/ntp/nodeClock';
import { type LoopbackNtpServer, startLoopbackNtpServer } from '@dev/ntp/startLoopbackNtpServer';

import type { RelayNetwork } from './relayProtocol';

/** Aliases of four ports on 127.0.0.1: macOS has no other loopback address, and port 123 needs root. */
const POOL_ADDRESSES = ['127.0.123.1', '127.0.123.2', '127.0.123.3', '127.0.123.4'];

export interface LoopbackNetwork extends RelayNetwork {
  close(): void;
}

async function startPoolServer(alias: string): Promise<[string, LoopbackNtpServer]> {
  const server = await startLoopbackNtpServer({
    // `nodeClock` can stop while the computer sleeps.
    getBehavior: () => ({ offsetMs: Date.now() - nodeClock.getWallClockMs() }),
  });
  return [alias, server];
}

/**
 * Every host but `localhost` resolves to a pool of embedded NTP servers. A datagram to another
 * loopback address is sent as addressed, and any other is dropped.
 */
export async function startLoopbackNetwork(transport: UdpTransport): Promise<LoopbackNetwork> {
  const serversByAlias = new Map(await Promise.all(POOL_ADDRESSES.map(startPoolServer)));

  async function resolveHost(host: string): Promise<string[]> {
    return host === 'localhost' ? ['127.0.0.1'] : POOL_ADDRESSES;
  }

  async function openSocket(
    family: IpFamily,
    onDatagram: (datagram: Datagram) => void,
  ): Promise<UdpSocket> {
    const aliasesByServerPort = new Map<number, { address: string; port: number }>();
    const socket = await transport.openSocket(family, (datagram) =>
      onDatagram({ ...datagram, ...aliasesByServerPort.get(datagram.port) }),
    );
    return {
      async sendDatagram(bytes, address, port) {
        const server = serversByAlias.get(address);
        if (server !== undefined) {
          aliasesByServerPort.set(server.port, { address, port });
          await socket.sendDatagram(bytes, server.address, server.port);
        } else if (ipaddr.parse(address).range() === 'loopback') {
          await socket.sendDatagram(bytes, address, port);
        }
      },
      close: () => socket.close(),
    };
  }

  return {
    dnsResolver: { resolveHost },
    udpTransport: { openSocket },
    close: () => serversByAlias.forEach((server) => server.close()),
  };
}
