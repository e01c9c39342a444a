import { SECOND_MS } from '@/constants/time';

export const PACKET_BYTE_COUNT = 48;
export const TIMESTAMP_BYTE_COUNT = 8;
export const CLIENT_MODE = 3;
export const SERVER_MODE = 4;

/** Byte offsets in the header (RFC 5905, figure 8). */
export const FIELD_OFFSETS = {
  flags: 0,
  stratum: 1,
  poll: 2,
  precision: 3,
  rootDelay: 4,
  rootDispersion: 8,
  referenceId: 12,
  referenceTimestamp: 16,
  originTimestamp: 24,
  receiveTimestamp: 32,
  transmitTimestamp: 40,
} as const;

/** Seconds from the NTP epoch, 1900, to the Unix epoch. */
export const UNIX_EPOCH_NTP_SECONDS = 2_208_988_800;

const NTP_VERSION = 4;

export interface NtpPacket {
  leap: number;
  version: number;
  mode: number;
  stratum: number;
  pollLog2: number;
  precisionLog2: number;
  rootDelayMs: number;
  rootDispersionMs: number;
  /** A kiss code at stratum 0, a clock name at stratum 1, otherwise a dotted quad. */
  refId: string;
  /** The server's copy of the request's transmit timestamp. */
  originTimestamp: Uint8Array;
  /** t2, or null if the field is zero, which means unknown. */
  receiveEpochMs: number | null;
  /** t3, or null if the field is zero. */
  transmitEpochMs: number | null;
}

/**
 * The transmit timestamp is a random `nonce` and t1 stays on the device, so the request reveals
 * nothing about the clock and an off-path sender cannot predict the origin timestamp.
 */
export function encodeRequest(nonce: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(PACKET_BYTE_COUNT);
  bytes[FIELD_OFFSETS.flags] = (NTP_VERSION << 3) | CLIENT_MODE;
  bytes.set(nonce, FIELD_OFFSETS.transmitTimestamp);
  return bytes;
}

/** Returns null if `bytes` is shorter than a header. Extension fields are ignored. */
export function decodePacket(bytes: Uint8Array): NtpPacket | null {
  if (bytes.length < PACKET_BYTE_COUNT) {
    return null;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, PACKET_BYTE_COUNT);
  const flags = view.getUint8(FIELD_OFFSETS.flags);
  const stratum = view.getUint8(FIELD_OFFSETS.stratum);
  return {
    leap: flags >> 6,
    version: (flags >> 3) & 0b111,
    mode: flags & 0b111,
    stratum,
    pollLog2: view.getInt8(FIELD_OFFSETS.poll),
    precisionLog2: view.getInt8(FIELD_OFFSETS.precision),
    rootDelayMs: readDurationMs(view, FIELD_OFFSETS.rootDelay),
    rootDispersionMs: readDurationMs(view, FIELD_OFFSETS.rootDispersion),
    refId: formatReferenceId(readBytes(view, FIELD_OFFSETS.referenceId, 4), stratum),
    originTimestamp: readBytes(view, FIELD_OFFSETS.originTimestamp, TIMESTAMP_BYTE_COUNT),
    receiveEpochMs: readEpochMs(view, FIELD_OFFSETS.receiveTimestamp),
    transmitEpochMs: readEpochMs(view, FIELD_OFFSETS.transmitTimestamp),
  };
}

function readBytes(view: DataView, byteOffset: number, byteCount: number): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset + byteOffset, byteCount);
}

function readDurationMs(view: DataView, byteOffset: number): number {
  return (view.getUint32(byteOffset) / 2 ** 16) * SECOND_MS;
}

function readEpochMs(view: DataView, byteOffset: number): number | null {
  const seconds = view.getUint32(byteOffset);
  const fraction = view.getUint32(byteOffset + 4);
  if (seconds === 0 && fraction === 0) {
    return null;
  }
  // A clear top bit means 2036 to 2104 (RFC 4330, section 3). The device clock cannot choose the
  // era, because it may be wrong by decades.
  const eraStartSeconds = seconds < 2 ** 31 ? 2 ** 32 : 0;
  const unixSeconds = eraStartSeconds + seconds - UNIX_EPOCH_NTP_SECONDS;
  return unixSeconds * SECOND_MS + (fraction / 2 ** 32) * SECOND_MS;
}

function formatReferenceId(bytes: Uint8Array, stratum: number): string {
  const text = String.fromCharCode(...bytes).replace(/\0+$/, '');
  const isPrintableAscii = /^[ -~]+$/.test(text);
  return stratum <= 1 && isPrintableAscii ? text : bytes.join('.');
}
