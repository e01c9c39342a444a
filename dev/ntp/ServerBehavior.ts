import {
  FIELD_OFFSETS,
  type NtpPacket,
  PACKET_BYTE_COUNT,
  SERVER_MODE,
  TIMESTAMP_BYTE_COUNT,
} from '@/services/ntp/NtpPacket';

import { encodeReply } from './encodeReply';

type ServerResponse =
  'valid' | 'silent' | 'unsynchronized' | 'wrongOrigin' | 'RATE' | 'DENY' | 'RSTR';

/** How a simulated server, and the link to it, treat a request. */
export interface ServerBehavior {
  response: ServerResponse;
  /** The server's clock minus true time. */
  offsetMs: number;
  rttMs: number;
  /** Uplink delay minus downlink delay. */
  asymmetryMs: number;
  /** Replaces fields of the reply. */
  replyFields: Partial<NtpPacket>;
}

export const DEFAULT_SERVER_BEHAVIOR: ServerBehavior = {
  response: 'valid',
  offsetMs: 0,
  rttMs: 18,
  asymmetryMs: 0,
  replyFields: {},
};

const DEFAULT_HEADER = {
  leap: 0,
  version: 4,
  mode: SERVER_MODE,
  stratum: 2,
  pollLog2: 6,
  precisionLog2: -23,
  rootDelayMs: 3.2,
  rootDispersionMs: 0.9,
  refId: '198.51.100.7',
};

const RESPONSE_FIELDS: Partial<Record<ServerResponse, Partial<NtpPacket>>> = {
  unsynchronized: { leap: 3, stratum: 0, refId: '0.0.0.0' },
  wrongOrigin: { originTimestamp: new Uint8Array(TIMESTAMP_BYTE_COUNT) },
  RATE: { leap: 3, stratum: 0, refId: 'RATE' },
  DENY: { leap: 3, stratum: 0, refId: 'DENY' },
  RSTR: { leap: 3, stratum: 0, refId: 'RSTR' },
};

/**
 * Builds the reply to a request that the client sent at `requestedAtMs` and that is delivered at
 * `deliveredAtMs`, both in true time. t2 and t3 are derived from those instants, so a timer that
 * fires late appears as server processing time, which NTP cancels, and not as link delay.
 */
export function createReply(
  request: Uint8Array,
  { response, offsetMs, rttMs, asymmetryMs, replyFields }: ServerBehavior,
  requestedAtMs: number,
  deliveredAtMs: number,
): Uint8Array {
  const receiveEpochMs = requestedAtMs + (rttMs + asymmetryMs) / 2 + offsetMs;
  const transmitEpochMs = deliveredAtMs - (rttMs - asymmetryMs) / 2 + offsetMs;
  return encodeReply({
    ...DEFAULT_HEADER,
    originTimestamp: request.subarray(FIELD_OFFSETS.transmitTimestamp, PACKET_BYTE_COUNT),
    receiveEpochMs,
    transmitEpochMs: Math.max(receiveEpochMs, transmitEpochMs),
    ...RESPONSE_FIELDS[response],
    ...replyFields,
  });
}
