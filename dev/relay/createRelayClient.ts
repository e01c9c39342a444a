import type { DeviceClock } from '@/platform/DeviceClock';
import type { Datagram, IpFamily, UdpSocket } from '@/platform/UdpTransport';

import type { IncomingDatagram, OutgoingDatagram, RelayNetwork } from './relayProtocol';

function readFirstMessage<Message>(webSocket: WebSocket): Promise<Message> {
  return new Promise((resolve, reject) => {
    webSocket.onmessage = ({ data }) => resolve(JSON.parse(data));
    webSocket.onclose = ({ code }) =>
      reject(new Error(`${webSocket.url} closed with code ${code}`));
  });
}

/** The browser's side of the relay. `clock` is the simulated phone's clock. */
export function createRelayClient(relayUrl: string, clock: DeviceClock): RelayNetwork {
  function resolveHost(host: string): Promise<string[]> {
    return readFirstMessage(new WebSocket(`${relayUrl}/dns?host=${encodeURIComponent(host)}`));
  }

  async function openSocket(
    family: IpFamily,
    onDatagram: (datagram: Datagram) => void,
  ): Promise<UdpSocket> {
    const webSocket = new WebSocket(`${relayUrl}/udp?family=${family}`);
    await readFirstMessage(webSocket);
    webSocket.onmessage = ({ data }) => {
      const datagram: IncomingDatagram = JSON.parse(data);
      // As on a phone, the arrival is timed outside the JavaScript thread, which can be busy.
      const ageMs = Date.now() - datagram.receivedAtWallClockMs;
      onDatagram({
        ...datagram,
        bytes: Uint8Array.from(datagram.bytes),
        receivedAtWallClockMs: clock.getWallClockMs() - ageMs,
      });
    };
    return {
      async sendDatagram(bytes, address, port) {
        const message: OutgoingDatagram = { bytes: [...bytes], address, port };
        webSocket.send(JSON.stringify(message));
      },
      close: () => webSocket.close(),
    };
  }

  return { dnsResolver: { resolveHost }, udpTransport: { openSocket } };
}
