import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { NOON, startReferenceClock, syncAtNoon } from '@tests/support/startReferenceClock';
import { createPhoneAt } from '@tests/support/startServices';

const NOON_MS = Date.parse(NOON);

test('reports device time before the first sync', async () => {
  const referenceClock = await startReferenceClock(createPhoneAt(NOON));

  expect(referenceClock.getReading()).toEqual({
    status: 'neverSynced',
    deviceEpochMs: NOON_MS,
    referenceEpochMs: NOON_MS,
  });
});

test('reports device time plus the measured offset', async () => {
  const { referenceClock } = await syncAtNoon(3000);

  expect(referenceClock.getReading()).toEqual({
    status: 'synced',
    deviceEpochMs: NOON_MS - 3000,
    referenceEpochMs: NOON_MS,
    offsetMs: 3000,
    rttMs: 30,
    ageMs: 0,
    errorBoundMs: 16,
  });
});

test('keeps reference time when someone else sets the clock', async () => {
  const { phone, referenceClock } = await syncAtNoon(0);

  phone.clock.stepWallClock(10 * MINUTE_MS);
  jest.advanceTimersByTime(5000);

  expect(referenceClock.getReading()).toMatchObject({
    referenceEpochMs: Date.parse('2027-01-01T12:00:05Z'),
    offsetMs: -600_000,
  });
});

test('widens the error bound by 180 ms an hour', async () => {
  const { referenceClock } = await syncAtNoon(0);

  jest.advanceTimersByTime(HOUR_MS);

  expect(referenceClock.getReading()).toMatchObject({ ageMs: 3_600_000, errorBoundMs: 196 });
});

test('holds the offset steady although the wall clock is truncated', async () => {
  const { phone, referenceClock } = await syncAtNoon(12.5);
  phone.clock.setDriftPpm(37);

  const offsetsMs = Array.from({ length: 200 }, () => {
    jest.advanceTimersByTime(1000);
    const reading = referenceClock.getReading();
    return reading.status === 'synced' && reading.offsetMs;
  });

  expect(new Set(offsetsMs)).toEqual(new Set([12.5]));
});

test('does not mistake a pause between the two clock readings for a step', async () => {
  const { phone, referenceClock } = await syncAtNoon(0);
  jest.spyOn(phone.clock, 'getWallClockMs').mockImplementationOnce(() => {
    jest.advanceTimersByTime(40);
    return NOON_MS + 40;
  });

  expect(referenceClock.getReading()).toMatchObject({ offsetMs: 0 });
});

test('keeps the snapshot when the app restarts', async () => {
  const { phone } = await syncAtNoon(3000);
  jest.advanceTimersByTime(MINUTE_MS);

  const reading = (await startReferenceClock(phone)).getReading();

  expect(reading).toMatchObject({ status: 'synced', offsetMs: 3000, ageMs: 60_000 });
});

test('uses a snapshot that could not be stored', async () => {
  const { phone, referenceClock } = await syncAtNoon(0);
  phone.keyValueStorage.shouldFailWrites = true;

  await Promise.allSettled([
    referenceClock.takeSnapshot({ offsetMs: 7, rttMs: 2, errorBoundMs: 1 }),
  ]);

  expect(referenceClock.getReading()).toMatchObject({ offsetMs: 7 });
});

test('notifies subscribers of a snapshot and not of a clock step', async () => {
  const { phone, referenceClock } = await syncAtNoon(0);
  const listener = jest.fn();
  referenceClock.subscribeToSnapshots(listener);

  phone.clock.stepWallClock(5000);
  await referenceClock.takeSnapshot({ offsetMs: -5000, rttMs: 30, errorBoundMs: 15 });

  expect(listener).toHaveBeenCalledTimes(1);
});
