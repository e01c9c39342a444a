import * as fc from 'fast-check';

import { createFakePlatform } from '@dev/fakes/createFakePlatform';

import { formatTarget, getAssistTarget, isAmbiguousLocalTime } from './assistTarget';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 5000 };

function createSystemZone(zoneId: string) {
  const { systemSettings } = createFakePlatform();
  systemSettings.setTimeZoneId(zoneId);
  return systemSettings;
}

function createReading(isoTime: string, offsetMs: number) {
  const referenceEpochMs = Date.parse(isoTime);
  return { referenceEpochMs, deviceEpochMs: referenceEpochMs - offsetMs };
}

const readingArbitrary = fc
  .record({
    referenceEpochMs: fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2040, 0) }),
    offsetMs: fc.oneof(
      fc.integer({ min: -200_000, max: 200_000 }),
      fc.integer({ min: -1.79e12, max: 1.79e12 }),
      fc.constantFrom(-90_000, -30_000, 0, 30_000, 90_000),
    ),
  })
  .map(({ referenceEpochMs, offsetMs }) => ({
    referenceEpochMs,
    deviceEpochMs: referenceEpochMs - offsetMs,
  }));

describe('on a device that resets its seconds', () => {
  test('the target is the next whole minute of reference time', () => {
    expect(getAssistTarget(createReading('2027-01-09T14:32:48Z', -42_000), true)).toEqual({
      epochMs: Date.parse('2027-01-09T14:33:00Z'),
      remainingMs: 12_000,
    });
  });

  test('the target rolls over exactly on the minute', () => {
    expect(getAssistTarget(createReading('2027-01-09T14:33:00Z', -42_000), true)).toEqual({
      epochMs: Date.parse('2027-01-09T14:34:00Z'),
      remainingMs: 60_000,
    });
  });

  test('confirming at the end of the countdown leaves no offset', () => {
    fc.assert(
      fc.property(readingArbitrary, (reading) => {
        const { epochMs, remainingMs } = getAssistTarget(reading, true);

        expect(epochMs - (epochMs % 60_000)).toBe(reading.referenceEpochMs + remainingMs);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('on a device that keeps its seconds', () => {
  test('the target lasts until the minute of the device ends', () => {
    // The device shows 14:33:30, so entering 14:32 leaves it 18 s behind.
    expect(getAssistTarget(createReading('2027-01-09T14:32:48Z', -42_000), false)).toEqual({
      epochMs: Date.parse('2027-01-09T14:32:00Z'),
      remainingMs: 30_000,
    });
  });

  test('confirming at any moment of the countdown leaves at most 30 s, for every offset', () => {
    const progressArbitrary = fc.integer({ min: 0, max: 999 });

    fc.assert(
      fc.property(readingArbitrary, progressArbitrary, (reading, progressPerMille) => {
        const { epochMs, remainingMs } = getAssistTarget(reading, false);
        const delayMs = Math.floor((remainingMs * progressPerMille) / 1000);
        const keptMs = (reading.deviceEpochMs + delayMs) % 60_000;
        const newDeviceEpochMs = epochMs - (epochMs % 60_000) + keptMs;

        const offsetMs = reading.referenceEpochMs + delayMs - newDeviceEpochMs;
        expect(Math.abs(offsetMs)).toBeLessThanOrEqual(30_000);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe.each([
  [
    'midnight',
    'Europe/Berlin',
    '2027-01-09T22:59:30Z',
    '00:00',
    '12:00 AM',
    'Sunday, 10 January 2027',
  ],
  [
    'noon',
    'Asia/Kathmandu',
    '2027-01-09T06:14:30Z',
    '12:00',
    '12:00 PM',
    'Saturday, 9 January 2027',
  ],
  [
    'new year',
    'America/New_York',
    '2028-01-01T04:59:30Z',
    '00:00',
    '12:00 AM',
    'Saturday, 1 January 2028',
  ],
  [
    'the start of DST',
    'America/New_York',
    '2027-03-14T06:59:30Z',
    '03:00',
    '3:00 AM',
    'Sunday, 14 March 2027',
  ],
  [
    'the end of DST',
    'America/New_York',
    '2027-11-07T05:59:30Z',
    '01:00',
    '1:00 AM',
    'Sunday, 7 November 2027',
  ],
])('the target across %s', (_boundary, zoneId, isoTime, text24, text12, dateText) => {
  const { epochMs } = getAssistTarget(createReading(isoTime, 7_200_000), true);

  test(`is ${text24} on a 24-hour clock`, () => {
    expect(formatTarget(epochMs, createSystemZone(zoneId), true)).toEqual({
      timeText: text24,
      dateText,
    });
  });

  test(`is ${text12} on a 12-hour clock`, () => {
    expect(formatTarget(epochMs, createSystemZone(zoneId), false)).toEqual({
      timeText: text12,
      dateText,
    });
  });
});

test('the target follows the rules of the phone even when they are out of date', () => {
  const systemZone = createSystemZone('Asia/Almaty');
  systemZone.zoneOffsetOverrides.set('Asia/Almaty', 360);

  expect(formatTarget(Date.parse('2027-01-09T12:00:00Z'), systemZone, true).timeText).toBe('18:00');
});

test.each([
  ['2027-11-07T04:59:00Z', false],
  ['2027-11-07T05:00:00Z', true],
  ['2027-11-07T06:59:00Z', true],
  ['2027-11-07T07:00:00Z', false],
  ['2027-03-14T07:00:00Z', false],
])('isAmbiguousLocalTime in New York at %s is %s', (isoTime, expected) => {
  expect(isAmbiguousLocalTime(Date.parse(isoTime), createSystemZone('America/New_York'))).toBe(
    expected,
  );
});
