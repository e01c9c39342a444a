import { createTimeAxis } from './timeAxis';

function createAxis(startIso: string, endIso: string, options = {}) {
  return createTimeAxis({
    startEpochMs: Date.parse(startIso),
    endEpochMs: Date.parse(endIso),
    maxTickCount: 4,
    zone: { getOffsetMin: () => 0 },
    clock24: true,
    ...options,
  });
}

function getLabels(startIso: string, options = {}) {
  return createAxis(startIso, '2027-01-09T14:20Z', options).ticks.map((tick) => tick.label);
}

test.each([
  ['one instant', '2027-01-09T14:20Z', ['14:18', '14:20', '14:22']],
  ['a day', '2027-01-08T14:20Z', ['18:00', '00:00', '06:00', '12:00']],
  ['two days', '2027-01-07T14:20Z', ['8 Jan', '12:00', '9 Jan', '12:00']],
  ['a week', '2027-01-02T14:20Z', ['4 Jan', '6 Jan', '8 Jan']],
  ['a year', '2026-01-09T14:20Z', ['Apr 2026', 'Jul 2026', 'Oct 2026', 'Jan 2027']],
  ['eight years', '2019-01-09T14:20Z', ['2020', '2022', '2024', '2026']],
])('labels %s', (_, startIso, expectedLabels) => {
  expect(getLabels(startIso)).toEqual(expectedLabels);
});

test('follows the 12-hour format', () => {
  expect(getLabels('2027-01-08T14:20Z', { clock24: false })).toEqual([
    '6:00 PM',
    '12:00 AM',
    '6:00 AM',
    '12:00 PM',
  ]);
});

test('centres a single instant', () => {
  const axis = createAxis('2027-01-09T14:20Z', '2027-01-09T14:20Z');

  expect(axis.getPosition(Date.parse('2027-01-09T14:20Z'))).toBe(0.5);
});

test('puts each tick at its local time on both sides of a DST change', () => {
  const changeEpochMs = Date.parse('2027-03-28T01:00Z');
  const zone = { getOffsetMin: (epochMs: number) => (epochMs < changeEpochMs ? 60 : 120) };

  expect(createAxis('2027-03-27T21:00Z', '2027-03-28T17:00Z', { zone }).ticks).toEqual([
    { label: '00:00', position: 0.1 },
    { label: '06:00', position: 0.35 },
    { label: '12:00', position: 0.65 },
    { label: '18:00', position: 0.95 },
  ]);
});
