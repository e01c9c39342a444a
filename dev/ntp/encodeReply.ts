import ipaddr from 'ipaddr.js';

import { SECOND_MS } from '@/constants/time';
import {
  FIELD_OFFSETS,
  type NtpPacket,
  PACKET_BYTE_COUNT,
  UNIX_EPOCH_NTP_SECONDS,
} from '@/services/ntp/NtpPacket';

/** How long before a request the simulated server last synchronised its own clock. */
const REFERENCE_AGE_MS = 30 * SECOND_MS;

/** The inverse of `decodePacket`. */
export function encodeReply(packet: NtpPacket): Uint8Array {
  const bytes = new Uint8Array(PACKET_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  view.setUint8(FIELD_OFFSETS.flags, (packet.leap << 6) | (packet.version << 3) | packet.mode);
  view.setUint8(FIELD_OFFSETS.stratum, packet.stratum);
  view.setInt8(FIELD_OFFSETS.poll, packet.pollLog2);
  view.setInt8(FIELD_OFFSETS.precision, packet.precisionLog2);
  writeDuration(view, FIELD_OFFSETS.rootDelay, packet.rootDelayMs);
  writeDuration(view, FIELD_OFFSETS.rootDispersion, packet.rootDispersionMs);
  bytes.set(encodeReferenceId(packet.refId), FIELD_OFFSETS.referenceId);
  bytes.set(packet.originTimestamp, FIELD_OFFSETS.originTimestamp);
  if (packet.receiveEpochMs !== null) {
    const referenceEpochMs = packet.receiveEpochMs - REFERENCE_AGE_MS;
    writeTimestamp(view, FIELD_OFFSETS.referenceTimestamp, referenceEpochMs);
    writeTimestamp(view, FIELD_OFFSETS.receiveTimestamp, packet.receiveEpochMs);
  }
  if (packet.transmitEpochMs !== null) {
    writeTimestamp(view, FIELD_OFFSETS.transmitTimestamp, packet.transmitEpochMs);
  }
  return bytes;
}

function encodeReferenceId(refId: string): number[] {
  return ipaddr.IPv4.isValidFourPartDecimal(refId)
    ? ipaddr.IPv4.parse(refId).toByteArray()
    : Array.from(refId, (character) => character.charCodeAt(0));
}

function writeDuration(view: DataView, byteOffset: number, durationMs: number): void {
  view.setUint32(byteOffset, Math.round((durationMs / SECOND_MS) * 2 ** 16));
}

function writeTimestamp(view: DataView, byteOffset: number, epochMs: number): void {
  const unixSeconds = Math.floor(epochMs / SECOND_MS);
  const fraction = (epochMs - unixSeconds * SECOND_MS) / SECOND_MS;
  view.setUint32(byteOffset, (unixSeconds + UNIX_EPOCH_NTP_SECONDS) % 2 ** 32);
  view.setUint32(byteOffset + 4, Math.floor(fraction * 2 ** 32));
}
