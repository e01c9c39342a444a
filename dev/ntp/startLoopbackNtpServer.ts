import type { RemoteInfo } from 'node:dgram';

import { CLIENT_MODE, decodePacket } from '@/services/ntp/NtpPacket';

import { bindUdpSocket } from './bindUdpSocket';
import { nodeClock } from './nodeClock';
import { createReply, DEFAULT_SERVER_BEHAVIOR, type ServerBehavior } from './ServerBehavior';

export interface LoopbackNtpServer {
  address: string;
  port: number;
  close(): void;
}

interface LoopbackNtpServerOptions {
  /** A loopback address. */
  address?: string;
  /** The default, 0, selects a free port. */
  port?: number;
  /** Called once for each request. */
  getBehavior?: () => Partial<ServerBehavior>;
}

/** Node's timers count whole milliseconds, so they can fire this much early. */
const TIMER_RESOLUTION_MS = 1;

/** Starts an NTP server on a real UDP socket. It serves the computer's clock. */
export async function startLoopbackNtpServer({
  address = '127.0.0.1',
  port = 0,
  getBehavior,
}: LoopbackNtpServerOptions = {}): Promise<LoopbackNtpServer> {
  const socket = await bindUdpSocket(address, port);
  const replyTimeouts = new Set<ReturnType<typeof setTimeout>>();

  function handleRequest(request: Uint8Array, client: RemoteInfo): void {
    const requestedAtMs = nodeClock.getWallClockMs();
    if (decodePacket(request)?.mode !== CLIENT_MODE) {
      return;
    }
    const behavior = { ...DEFAULT_SERVER_BEHAVIOR, ...getBehavior?.() };
    if (behavior.response === 'silent') {
      return;
    }
    const delayMs = Math.ceil(behavior.rttMs) + TIMER_RESOLUTION_MS;
    const handle = setTimeout(() => {
      replyTimeouts.delete(handle);
      const reply = createReply(request, behavior, requestedAtMs, nodeClock.getWallClockMs());
      socket.send(reply, client.port, client.address);
    }, delayMs);
    replyTimeouts.add(handle);
  }

  function close(): void {
    replyTimeouts.forEach((handle) => clearTimeout(handle));
    socket.close();
  }

  socket.on('message', handleRequest);
  return { address, port: socket.address().port, close };
}
