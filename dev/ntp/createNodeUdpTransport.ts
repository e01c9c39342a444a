import type { DeviceClock } from '@/platform/DeviceClock';
import type { IpFamily, UdpTransport } from '@/platform/UdpTransport';

import { bindUdpSocket } from './bindUdpSocket';

export const LOOPBACK_ADDRESSES = { ipv4: '127.0.0.1', ipv6: '::1' };
const WILDCARD_ADDRESSES = { ipv4: '0.0.0.0', ipv6: '::' };

/** Real UDP. `clock` supplies the arrival timestamps. */
export function createNodeUdpTransport(
  clock: Pick<DeviceClock, 'getWallClockMs'>,
  bindAddresses: Record<IpFamily, string> = WILDCARD_ADDRESSES,
): UdpTransport {
  return {
    async openSocket(family, onDatagram) {
      const socket = await bindUdpSocket(bindAddresses[family], 0);
      socket.on('message', (bytes, { address, port }) => {
        onDatagram({ bytes, address, port, receivedAtWallClockMs: clock.getWallClockMs() });
      });
      return {
        sendDatagram: (bytes, address, port) =>
          new Promise((resolve, reject) => {
            socket.send(bytes, port, address, (error) => (error ? reject(error) : resolve()));
          }),
        close: () => socket.close(),
      };
    },
  };
}
