import * as fc from 'fast-check';

import { formatUtcOffset } from '@/utils/formatTime';

import { utcOffsetTextSchema } from './UtcOffset';

describe('utcOffsetTextSchema', () => {
  it.each([
    ['+05:45', 345],
    ['5:45', 345],
    ['+0545', 345],
    ['545', 345],
    ['5h45', 345],
    ['5 h 45 min', 345],
    ['5 45', 345],
    ['5.45', 345],
    ['5.75', 345],
    ['5,5', 330],
    ['5.50', 330],
    ['5.30', 330],
    ['5.5h', 330],
    [' utc + 5:30 ', 330],
    ['(GMT+05:30)', 330],
    ['＋５：３０', 330],
    ['-3', -180],
    ['−03:00', -180],
    ['–3 h', -180],
    ['-0:30', -30],
    ['-0', 0],
    ['±00:00', 0],
    ['UTC', 0],
    ['10', 600],
    ['100', 60],
    ['-12', -720],
    ['+1400', 840],
  ])('reads "%s" as %i minutes', (text, expectedMin) => {
    expect(utcOffsetTextSchema.parse(text)).toBe(expectedMin);
  });

  it.each(['-12:15', '+14:15', '5:20', '5.3', '99'])('rejects "%s" with the range', (text) => {
    expect(utcOffsetTextSchema.safeParse(text).error?.issues[0]?.message).toBe(
      '−12:00 to +14:00, in 15-minute steps',
    );
  });

  it.each(['', '+', 'Berlin', '5:75', '5:3', '+-5'])('rejects "%s" with an example', (text) => {
    expect(utcOffsetTextSchema.safeParse(text).error?.issues[0]?.message).toBe(
      'Enter an offset such as +05:30 or −3',
    );
  });

  it('reads back every offset as the app formats it', () => {
    const offsetsMin = fc.integer({ min: -48, max: 56 }).map((stepCount) => stepCount * 15);

    fc.assert(
      fc.property(offsetsMin, (offsetMin) => {
        expect(utcOffsetTextSchema.parse(formatUtcOffset(offsetMin))).toBe(offsetMin);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
