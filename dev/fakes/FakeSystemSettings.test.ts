import { createFakePlatform } from './createFakePlatform';

function createBerlinPhoneAt(isoTime: string) {
  const phone = createFakePlatform(() => Date.parse(isoTime));
  phone.systemSettings.setTimeZoneId('Europe/Berlin');
  return phone;
}

test('the time picker uses the UTC offset of the chosen time on the day that clocks change', () => {
  const { clock, systemSettings } = createBerlinPhoneAt('2027-03-28T10:00:20Z');

  systemSettings.confirmTime('01:30');

  expect(new Date(clock.getWallClockMs()).toISOString()).toBe('2027-03-28T00:30:00.000Z');
});

test('the date picker keeps the local time of day', () => {
  const { clock, systemSettings } = createBerlinPhoneAt('2027-01-09T13:32:37.400Z');

  systemSettings.confirmDate('2027-07-01');

  expect(new Date(clock.getWallClockMs()).toISOString()).toBe('2027-07-01T12:32:37.400Z');
});
