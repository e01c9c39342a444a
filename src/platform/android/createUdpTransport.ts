import dgram from 'react-native-udp';

import type { Datagram, IpFamily, UdpSocket, UdpTransport } from '@/platform/UdpTransport';

type NativeSocket = ReturnType<typeof dgram.createSocket>;

interface RemoteInfo {
  /** From `InetAddress.getHostAddress()`: IPv6 is uncompressed and can have a zone. */
  address: string;
  port: number;
  /** `System.currentTimeMillis()` on the receiving thread, so a busy JS thread cannot delay it. */
  ts: number;
}

/** The native module reports a failure as a plain object, not as an `Error`. */
interface NativeError {
  message: string | null;
}

/** The native module ignores `type`, and binds to 0.0.0.0 unless it is given an address. */
const SOCKET_OPTIONS: Record<IpFamily, { type: string; wildcardAddress: string }> = {
  ipv4: { type: 'udp4', wildcardAddress: '0.0.0.0' },
  ipv6: { type: 'udp6', wildcardAddress: '::' },
};

/** Lets the kernel choose a random source port (RFC 9109). */
const EPHEMERAL_PORT = 0;

export function createUdpTransport(): UdpTransport {
  return { openSocket };
}

async function openSocket(
  family: IpFamily,
  onDatagram: (datagram: Datagram) => void,
): Promise<UdpSocket> {
  const { type, wildcardAddress } = SOCKET_OPTIONS[family];
  const socket = dgram.createSocket({ type });
  socket.on('message', (bytes: Uint8Array, { address, port, ts }: RemoteInfo) => {
    onDatagram({ bytes, address, port, receivedAtWallClockMs: ts });
  });
  try {
    await bindSocket(socket, wildcardAddress);
  } catch (error) {
    socket.close();
    throw error;
  }
  return {
    sendDatagram: (bytes, address, port) => sendDatagram(socket, bytes, address, port),
    close: () => socket.close(),
  };
}

function bindSocket(socket: NativeSocket, address: string): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.once('listening', resolve);
    // Stays attached: a failed close also emits 'error', which throws if it has no listener.
    socket.on('error', ({ message }: NativeError) => {
      reject(new Error(`UDP bind to address "${address}" failed: ${message}`));
    });
    socket.bind(EPHEMERAL_PORT, address);
  });
}

/** Calls the native module before it returns, so that no other JS runs between t1 and the send. */
function sendDatagram(
  socket: NativeSocket,
  bytes: Uint8Array,
  address: string,
  port: number,
): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.send(bytes, 0, bytes.length, port, address, (error?: NativeError) => {
      if (error) {
        reject(new Error(`UDP send to address "${address}" failed: ${error.message}`));
      } else {
        resolve();
      }
    });
  });
}
