import type { Datagram, IpFamily, UdpSocket, UdpTransport } from '@/platform/UdpTransport';

import { getIpFamily } from './ipAddress';

/** One socket for each IP family of a query. Each query has new sockets, so new source ports. */
export interface SocketGroup {
  /** Resolves to those of `ips` whose family has a socket. Never rejects. */
  openSockets(ips: readonly string[]): Promise<string[]>;
  sendDatagram: UdpSocket['sendDatagram'];
  /** Also closes a socket that finishes opening later. */
  closeSockets(): void;
}

export function createSocketGroup(
  udpTransport: UdpTransport,
  onDatagram: (datagram: Datagram) => void,
): SocketGroup {
  const sockets = new Map<IpFamily, UdpSocket>();
  let isClosed = false;

  async function openSocket(family: IpFamily): Promise<void> {
    const socket = await udpTransport.openSocket(family, onDatagram);
    if (isClosed) {
      socket.close();
    } else {
      sockets.set(family, socket);
    }
  }

  async function openSockets(ips: readonly string[]): Promise<string[]> {
    await Promise.allSettled([...new Set(ips.map(getIpFamily))].map(openSocket));
    return ips.filter((ip) => sockets.has(getIpFamily(ip)));
  }

  async function sendDatagram(bytes: Uint8Array, ip: string, port: number): Promise<void> {
    const socket = sockets.get(getIpFamily(ip));
    if (socket === undefined) {
      throw new Error(`No socket is open for ip "${ip}"`);
    }
    await socket.sendDatagram(bytes, ip, port);
  }

  function closeSockets(): void {
    isClosed = true;
    sockets.forEach((socket) => socket.close());
  }

  return { openSockets, sendDatagram, closeSockets };
}
