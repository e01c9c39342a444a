import { createSampleEvent } from '@dev/sampleHistory';

import { groupEventsByDay } from './groupEventsByDay';

function groupTimes(isoTimes: string[], offsetMin = 0) {
  const events = isoTimes.map((isoTime, id) => ({
    ...createSampleEvent({ at: Date.parse(isoTime) }),
    id,
  }));
  return groupEventsByDay(
    events,
    { getOffsetMin: () => offsetMin },
    Date.parse('2027-01-09T12:00Z'),
  );
}

function getOutline(isoTimes: string[], offsetMin = 0) {
  return groupTimes(isoTimes, offsetMin).map((item) =>
    item.type === 'day' ? item.title : item.event.id,
  );
}

test('puts one heading above the events of each day', () => {
  expect(
    getOutline([
      '2027-01-09T10:00Z',
      '2027-01-09T00:00Z',
      '2027-01-08T23:59Z',
      '2027-01-07T08:00Z',
    ]),
  ).toEqual(['Today', 0, 1, 'Yesterday', 2, 'Thursday, 7 January 2027', 3]);
});

test('starts a day at midnight in the display zone', () => {
  expect(getOutline(['2027-01-08T18:15Z', '2027-01-08T18:14Z'], 345)).toEqual([
    'Today',
    0,
    'Yesterday',
    1,
  ]);
});

test('gives an event in the future its date', () => {
  expect(getOutline(['2027-01-10T08:00Z'])).toEqual(['Sunday, 10 January 2027', 0]);
});

test('keeps keys unique when a day repeats after a clock reset', () => {
  const items = groupTimes(['2027-01-09T10:00Z', '1970-01-01T00:01Z', '2027-01-09T08:00Z']);

  expect(new Set(items.map((item) => item.key)).size).toBe(6);
});
