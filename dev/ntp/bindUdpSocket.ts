import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { isIP } from 'node:net';

/** Resolves to a bound socket that sends to IP address literals only. Port 0 is ephemeral. */
export async function bindUdpSocket(address: string, port: number): Promise<Socket> {
  const socket = createSocket({
    type: isIP(address) === 6 ? 'udp6' : 'udp4',
    // The default lookup defers even a literal to the next tick, after the packet's timestamp.
    lookup: (ip, _options, callback) => callback(null, ip, isIP(ip)),
  });
  const listening = once(socket, 'listening');
  socket.bind(port, address);
  try {
    await listening;
  } catch (error) {
    socket.close();
    throw error;
  }
  return socket;
}
