import {
  describeOffset,
  formatAge,
  formatDuration,
  formatErrorBound,
  formatExactDuration,
  formatOffset,
} from './formatDuration';

describe('formatDuration', () => {
  test.each([
    [12, '12 ms'],
    [42_013, '42.0 s'],
    [185_000, '3 min 5 s'],
    [3_600_000, '1 h'],
    [259_200_000, '3 days'],
    [1_798_761_600_000, '57 years'],
  ])('scales %d ms to %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });

  test.each([
    [999.6, '1.0 s'],
    [59_960, '1 min'],
    [3_599_600, '1 h'],
    [31_535_000_000, '1 year'],
  ])('carries the rounding of %d ms into the next unit', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatOffset', () => {
  test.each([
    [12, '+12 ms'],
    [-42_013, '−42.013 s'],
  ])('signs %d ms', (offsetMs, expected) => {
    expect(formatOffset(offsetMs, 3)).toBe(expected);
  });

  test('gives no sign to an offset that rounds to zero', () => {
    expect(formatOffset(-0.4)).toBe('0 ms');
  });
});

test.each([
  [12, '12 ms behind'],
  [-12, '12 ms ahead'],
  [0.2, 'on time'],
])('describeOffset says that a phone with an offset of %d ms is %s', (offsetMs, expected) => {
  expect(describeOffset(offsetMs)).toBe(expected);
});

test.each([
  [0.1, '1 ms'],
  [9.1, '10 ms'],
  [1210, '1.3 s'],
  [60_400, '1 min 1 s'],
])('formatErrorBound rounds %d ms up to %s', (boundMs, expected) => {
  expect(formatErrorBound(boundMs)).toBe(expected);
});

test.each([
  [500, '500 ms'],
  [2250, '2.25 s'],
  [5000, '5 s'],
  [5_400_000, '1 h 30 min'],
  [86_400_000, '24 h'],
])('formatExactDuration keeps every digit of %d ms', (durationMs, expected) => {
  expect(formatExactDuration(durationMs)).toBe(expected);
});

test.each([
  [4000, 'just now'],
  [59_900, '59 s ago'],
  [779_000, '12 min ago'],
  [7_100_000, '1 h ago'],
])('formatAge truncates %d ms to its largest unit', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

test('formatAge accepts an event that is newer than a reading from the same minute', () => {
  expect(formatAge(-59_000)).toBe('just now');
});

test('formatAge claims no age when the clock was reset to before the event', () => {
  expect(formatAge(-86_400_000)).toBe('some time ago');
});
