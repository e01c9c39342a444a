import { SECOND_MS } from '@/constants/time';

import { type NtpPacket, SERVER_MODE } from './NtpPacket';
import type { Sample } from './Sample';

export type RejectionReason =
  | 'malformed'
  | 'originMismatch'
  | 'rateLimited'
  | 'accessDenied'
  | 'unsynchronized'
  | 'invalidTimestamps';

export type ReplyOutcome =
  { status: 'accepted'; sample: Sample } | { status: 'rejected'; reason: RejectionReason };

/** A reply whose source and origin timestamp match a request. */
export interface Exchange {
  ip: string;
  packet: NtpPacket;
  /** t1, on the monotonic clock. */
  sentAtMs: number;
  /** t4, on the monotonic clock. */
  receivedAtMs: number;
  clockResolutionMs: number;
}

const KISS_STRATUM = 0;
const MAX_STRATUM = 15;
const LEAP_UNSYNCHRONIZED = 3;
/** MAXDISP in RFC 5905. */
const MAX_ROOT_DISTANCE_MS = 16 * SECOND_MS;
/** Some servers read a millisecond clock and declare a finer precision. */
const SERVER_ROUNDING_MS = 1;

const KISS_REASONS = new Map<string, RejectionReason>([
  ['RATE', 'rateLimited'],
  ['DENY', 'accessDenied'],
  ['RSTR', 'accessDenied'],
]);

/** Applies the reply checks of RFC 4330 and RFC 5905, and turns a valid reply into a sample. */
export function evaluateReply(exchange: Exchange): ReplyOutcome {
  const { ip, packet, sentAtMs, receivedAtMs, clockResolutionMs } = exchange;
  const headerError = findHeaderError(packet);
  if (headerError !== null) {
    return { status: 'rejected', reason: headerError };
  }
  if (packet.receiveEpochMs === null || packet.transmitEpochMs === null) {
    return { status: 'rejected', reason: 'invalidTimestamps' };
  }

  // The server cannot have held the request for a negative time, or for longer than the exchange.
  const processingMs = packet.transmitEpochMs - packet.receiveEpochMs;
  const toleranceMs = getPrecisionMs(packet) + SERVER_ROUNDING_MS;
  if (processingMs < -toleranceMs || processingMs > receivedAtMs - sentAtMs + toleranceMs) {
    return { status: 'rejected', reason: 'invalidTimestamps' };
  }

  // Within that tolerance, a very short round trip can put the bounds in reverse order.
  const boundsMs = [packet.transmitEpochMs - receivedAtMs, packet.receiveEpochMs - sentAtMs];
  const sample = {
    ip,
    packet,
    lowerMs: Math.min(...boundsMs),
    upperMs: Math.max(...boundsMs),
    uncertaintyMs: getRootDistanceMs(packet) + clockResolutionMs,
  };
  return { status: 'accepted', sample };
}

function findHeaderError(packet: NtpPacket): RejectionReason | null {
  if (packet.mode !== SERVER_MODE || packet.version === 0) {
    return 'malformed';
  }
  if (packet.stratum === KISS_STRATUM) {
    return KISS_REASONS.get(packet.refId) ?? 'unsynchronized';
  }
  const isSynchronized =
    packet.leap !== LEAP_UNSYNCHRONIZED &&
    packet.stratum <= MAX_STRATUM &&
    getRootDistanceMs(packet) < MAX_ROOT_DISTANCE_MS;
  return isSynchronized ? null : 'unsynchronized';
}

function getPrecisionMs(packet: NtpPacket): number {
  return 2 ** packet.precisionLog2 * SECOND_MS;
}

/** The largest error that the server declares for its own timestamps. */
function getRootDistanceMs(packet: NtpPacket): number {
  return packet.rootDelayMs / 2 + packet.rootDispersionMs + getPrecisionMs(packet);
}
