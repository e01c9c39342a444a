import { z } from 'zod';

import type { Platform } from '@/platform/Platform';

/**
 * A browser has no UDP or DNS, so the relay provides both over WebSockets. Messages are JSON.
 *
 * - `/dns?host=HOST` sends one array of addresses and closes.
 * - `/udp?family=FAMILY` is one UDP socket. It sends "bound", then carries datagrams both ways.
 *
 * A failure closes the WebSocket with `FAILURE_CLOSE_CODE`.
 */
export type RelayNetwork = Pick<Platform, 'dnsResolver' | 'udpTransport'>;

export const FAILURE_CLOSE_CODE = 4000;

export const outgoingDatagramSchema = z.object({
  bytes: z.array(z.int().min(0).max(255)),
  address: z.union([z.ipv4(), z.ipv6()]),
  port: z.int().min(1).max(65_535),
});

export type OutgoingDatagram = z.infer<typeof outgoingDatagramSchema>;

export interface IncomingDatagram extends OutgoingDatagram {
  /** On the computer's clock, which the relay and the browser share. */
  receivedAtWallClockMs: number;
}
