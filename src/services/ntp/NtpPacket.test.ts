import { randomInt, randomLcg } from 'd3-random';
import * as fc from 'fast-check';

import { encodeReply } from '@dev/ntp/encodeReply';

import { evaluateReply } from './evaluateReply';
import { decodePacket, encodeRequest } from './NtpPacket';
import { getMidpointMs, getWidthMs } from './OffsetInterval';
import type { Sample } from './Sample';

const MUTATION_COUNT = Number(process.env.NTP_MUTATION_COUNT ?? 20_000);

const REPLY_HEX = [
  '640206e9', // Leap 1, version 4, mode 4; stratum 2; poll 6; precision −23.
  '00000800', // Root delay.
  '00018000', // Root dispersion.
  'c6336407', // Reference ID.
  'eee16b0000000000', // Reference timestamp.
  '0102030405060708', // Origin timestamp.
  'eee16b0040000000', // Receive timestamp.
  'eee16b0080000000', // Transmit timestamp.
].join('');
const REPLY_BYTES = Uint8Array.from(Buffer.from(REPLY_HEX, 'hex'));
const REPLY = {
  leap: 1,
  version: 4,
  mode: 4,
  stratum: 2,
  pollLog2: 6,
  precisionLog2: -23,
  rootDelayMs: 31.25,
  rootDispersionMs: 1500,
  refId: '198.51.100.7',
  originTimestamp: Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8),
  receiveEpochMs: Date.parse('2027-01-01T00:00:00.250Z'),
  transmitEpochMs: Date.parse('2027-01-01T00:00:00.500Z'),
};

function parseSample(bytes: Uint8Array, sentAtMs = 0, receivedAtMs = 300) {
  const packet = decodePacket(bytes);
  const exchange = { ip: '192.0.2.1', sentAtMs, receivedAtMs, clockResolutionMs: 1 };
  const outcome = packet && evaluateReply({ ...exchange, packet });
  return outcome?.status === 'accepted' ? outcome.sample : null;
}

function isValidSample({ packet, lowerMs, upperMs, uncertaintyMs }: Sample) {
  const { mode, leap, stratum } = packet;
  const hasValidHeader = mode === 4 && leap !== 3 && stratum >= 1 && stratum <= 15;
  const rttMs = upperMs - lowerMs;
  return hasValidHeader && rttMs >= 0 && rttMs <= 300 + uncertaintyMs && uncertaintyMs < 16_001;
}

describe('encodeRequest', () => {
  it('sends only the version, the client mode and the nonce', () => {
    const bytes = encodeRequest(Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8));

    expect(Buffer.from(bytes).toString('hex')).toBe(`23${'00'.repeat(39)}0102030405060708`);
  });
});

describe('decodePacket', () => {
  it('reads every header field', () => {
    expect(decodePacket(REPLY_BYTES)).toEqual(REPLY);
  });

  it('ignores extension fields', () => {
    expect(decodePacket(Uint8Array.of(...REPLY_BYTES, 9, 9, 9, 9))).toEqual(REPLY);
  });

  it('reads a packet that starts inside a larger buffer', () => {
    const bytes = Uint8Array.of(9, 9, 9, ...REPLY_BYTES).subarray(3);

    expect(decodePacket(bytes)).toEqual(REPLY);
  });

  it.each([
    ['80000000', '1968-01-20T03:14:08.500Z'],
    ['ffffffff', '2036-02-07T06:28:15.500Z'],
    ['00000000', '2036-02-07T06:28:16.500Z'],
    ['7fffffff', '2104-02-26T09:42:23.500Z'],
  ])('reads the seconds field %s as %s', (secondsHex, expected) => {
    const bytes = REPLY_BYTES.slice();
    bytes.set(Buffer.from(secondsHex, 'hex'), 40);

    expect(decodePacket(bytes)?.transmitEpochMs).toBe(Date.parse(expected));
  });

  it.each([
    [1, '71.80.83.0', 'GPS'],
    [1, '127.127.1.1', '127.127.1.1'],
    [2, '71.80.83.0', '71.80.83.0'],
  ])('at stratum %d shows the reference ID %s as %s', (stratum, refId, expected) => {
    expect(decodePacket(encodeReply({ ...REPLY, stratum, refId }))?.refId).toBe(expected);
  });
});

describe('parsing a reply', () => {
  it('follows the offset and round-trip formulas from 1970 to 2100', () => {
    const epochMs = fc.integer({ min: 0, max: Date.parse('2100-12-31T00:00:00Z') });
    const durationMs = fc.double({ min: 0, max: 5000, noNaN: true });
    const property = fc.property(
      epochMs,
      epochMs,
      durationMs,
      durationMs,
      (t1, t2, processingMs, networkMs) => {
        const t3 = t2 + processingMs;
        const t4 = t1 + processingMs + networkMs;
        const bytes = encodeReply({ ...REPLY, receiveEpochMs: t2, transmitEpochMs: t3 });

        const sample = parseSample(bytes, t1, t4)!;

        expect(getMidpointMs(sample)).toBeCloseTo((t2 - t1 + (t3 - t4)) / 2, 2);
        expect(getWidthMs(sample)).toBeCloseTo(t4 - t1 - (t3 - t2), 2);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('rejects arbitrary bytes or yields a valid sample, and never throws', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 120, size: 'max' }), (bytes) => {
      const sample = parseSample(bytes);
      return sample === null || isValidSample(sample);
    });

    fc.assert(property, { seed: 1, numRuns: 3000 });
  });

  it(`yields no invalid sample from ${MUTATION_COUNT} mutated replies`, () => {
    const createGenerator = randomInt.source(randomLcg(1));
    const drawIndex = createGenerator(REPLY_BYTES.length);
    const drawByte = createGenerator(256);
    const outcomes = new Set<string>();

    for (let iteration = 0; iteration < MUTATION_COUNT; iteration += 1) {
      const bytes = REPLY_BYTES.slice();
      for (let changeCount = 0; changeCount <= iteration % 6; changeCount += 1) {
        bytes[drawIndex()] = drawByte();
      }
      const sample = parseSample(bytes);
      if (sample === null) {
        outcomes.add('rejected');
      } else {
        outcomes.add(isValidSample(sample) ? 'valid' : Buffer.from(bytes).toString('hex'));
      }
    }

    expect(outcomes).toEqual(new Set(['rejected', 'valid']));
  });
});
