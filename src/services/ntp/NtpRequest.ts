import type { Datagram } from '@/platform/UdpTransport';

import type { ReplyOutcome } from './evaluateReply';
import { normalizeIp } from './ipAddress';
import { decodePacket, type NtpPacket } from './NtpPacket';
import type { Sample } from './Sample';

export interface NtpRequest {
  ip: string;
  port: number;
  nonce: Uint8Array;
  /** t1, on the monotonic clock. */
  sentAtMs: number;
  /** The wall clock's step count at t1. */
  stepCount: number;
  /** `lost`: the send failed, or the wall clock stepped during the exchange. */
  outcome: ReplyOutcome | { status: 'pending' | 'lost' };
}

type DatagramMatch =
  | { status: 'matched'; request: NtpRequest; packet: NtpPacket }
  | { status: 'unknownSource' | 'malformed' | 'originMismatch' };

/** Finds the pending request that `datagram` answers, by source and origin timestamp. */
export function matchDatagram(datagram: Datagram, requests: readonly NtpRequest[]): DatagramMatch {
  const sourceIp = normalizeIp(datagram.address);
  const sourceRequests = requests.filter(
    ({ ip, port }) => port === datagram.port && normalizeIp(ip) === sourceIp,
  );
  if (sourceRequests.length === 0) {
    return { status: 'unknownSource' };
  }
  const packet = decodePacket(datagram.bytes);
  if (packet === null) {
    return { status: 'malformed' };
  }
  const request = sourceRequests.find(
    ({ nonce, outcome }) =>
      outcome.status === 'pending' &&
      nonce.every((byte, index) => byte === packet.originTimestamp[index]),
  );
  return request ? { status: 'matched', request, packet } : { status: 'originMismatch' };
}

export function getSamples(requests: readonly NtpRequest[]): Sample[] {
  return requests.flatMap(({ outcome }) => (outcome.status === 'accepted' ? [outcome.sample] : []));
}
