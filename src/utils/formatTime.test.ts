import { formatAtOffset, formatUtcOffset, getTimePattern } from './formatTime';

const NEW_YEAR_EPOCH_MS = Date.parse('2027-01-01T00:00:00Z');

test('a negative offset can fall on the previous day', () => {
  expect(formatAtOffset(NEW_YEAR_EPOCH_MS, -210, 'yyyy-MM-dd HH:mm')).toBe('2026-12-31 20:30');
});

test('a fraction of a millisecond never rounds up to the next second', () => {
  expect(formatAtOffset(NEW_YEAR_EPOCH_MS - 0.2, 0, 'HH:mm:ss')).toBe('23:59:59');
});

test('12-hour time has a plain space before AM, because Nunito lacks U+202F', () => {
  expect(formatAtOffset(NEW_YEAR_EPOCH_MS, 0, getTimePattern(false))).toBe('12:00\u0020AM');
});

test.each([
  [0, 'UTC+00:00'],
  [345, 'UTC+05:45'],
  [-570, 'UTC−09:30'],
])('an offset of %d minutes is written %s', (offsetMin, expected) => {
  expect(formatUtcOffset(offsetMin)).toBe(expected);
});
