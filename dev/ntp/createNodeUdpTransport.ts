import type { DeviceClock } from '@/platform/DeviceClock';
import type { UdpTransport } from '@/platform/UdpTransport';

import { bindUdpSocket } from './bindUdpSocket';

/** Real UDP. `clock` supplies the arrival timestamps. */
export function createNodeUdpTransport(clock: Pick<DeviceClock, 'getWallClockMs'>): UdpTransport {
  return {
    async openSocket(family, onDatagram) {
      const socket = await bindUdpSocket(family === 'ipv6' ? '::' : '0.0.0.0', 0);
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
