import * as fc from 'fast-check';

import { DAY_MS, YEAR_MS } from '@/constants/time';

import { createOffsetAxis } from './offsetAxis';

function getLabels(offsetsMs: number[]) {
  return createOffsetAxis(offsetsMs).ticks.map((tick) => tick.label);
}

test.each([
  ['milliseconds', [31, 52], ['0', '20 ms', '40 ms', '60 ms']],
  ['both signs', [-12, 18], ['−20 ms', '−10 ms', '0', '10 ms', '20 ms']],
  ['seconds', [-42_000, -12_000], ['−60 s', '−40 s', '−20 s', '0']],
  ['one offset of days', [3 * DAY_MS], ['0', '1 d', '2 d', '3 d']],
  ['identical offsets', [30, 30, 30], ['0', '10 ms', '20 ms', '30 ms']],
  ['only zeros', [0, 0], ['−1 ms', '−0.5 ms', '0', '0.5 ms', '1 ms']],
  ['years among milliseconds', [40, 38, 57 * YEAR_MS], ['0', '100 ms', '1 min', '1 d', '10 yr']],
])('labels %s', (_, offsetsMs, expectedLabels) => {
  expect(getLabels(offsetsMs)).toEqual(expectedLabels);
});

test('keeps milliseconds clear of the zero line beside an offset of years', () => {
  expect(createOffsetAxis([40, 57 * YEAR_MS]).getPosition(40)).toBeCloseTo(0.2, 1);
});

const anyOffsetsMs = fc.array(
  fc
    .tuple(fc.integer({ min: -999, max: 999 }), fc.integer({ min: -3, max: 10 }))
    .map(([digits, exponent]) => digits * 10 ** exponent),
  { minLength: 1 },
);

test('fits any offsets on the axis', () => {
  fc.assert(
    fc.property(anyOffsetsMs, (offsetsMs) => {
      const positions = offsetsMs.map((offsetMs) =>
        createOffsetAxis(offsetsMs).getPosition(offsetMs),
      );
      expect(Math.min(...positions)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...positions)).toBeLessThanOrEqual(1);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('gives any offsets a zero tick', () => {
  fc.assert(
    fc.property(anyOffsetsMs, (offsetsMs) => {
      expect(getLabels(offsetsMs)).toContain('0');
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('gives any offsets two to six short labels', () => {
  fc.assert(
    fc.property(anyOffsetsMs, (offsetsMs) => {
      expect(getLabels(offsetsMs).join('|')).toMatch(/^[^|]{1,8}(\|[^|]{1,8}){1,5}$/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
