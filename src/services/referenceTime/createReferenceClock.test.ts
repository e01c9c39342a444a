import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import { createPhoneAt } from '@tests/support/startServices';

import { createReferenceClock } from './createReferenceClock';

const NOON = '2027-01-01T12:00:00Z';
const NOON_MS = Date.parse(NOON);

async function startReferenceClock(phone: FakePlatform) {
  await jest.advanceTimersByTimeAsync(0);
  const referenceClock = createReferenceClock(phone);
  await referenceClock.loadState();
  return referenceClock;
}

/** Takes a snapshot at noon on a phone that is `offsetMs` behind. */
async function syncAtNoon(offsetMs: number, phone = createPhoneAt(NOON)) {
  phone.clock.stepWallClock(-offsetMs);
  const referenceClock = await startReferenceClock(phone);
  await referenceClock.takeSnapshot({ offsetMs, rttMs: 30, errorBoundMs: 15 });
  return { phone, referenceClock };
}

function createPhoneWithoutTimeBroadcasts() {
  const phone = createPhoneAt(NOON);
  jest.spyOn(phone.systemSettings, 'subscribeToTimeChanges').mockReturnValue(() => undefined);
  return phone;
}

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

describe('after a reboot', () => {
  test('discards the snapshot even when the uptime has passed it', async () => {
    const { phone } = await syncAtNoon(3000);
    jest.advanceTimersByTime(HOUR_MS);
    phone.clock.simulateReboot();
    jest.advanceTimersByTime(20_000);

    expect((await startReferenceClock(phone)).getReading()).toEqual({
      status: 'notCheckedSinceRestart',
      deviceEpochMs: Date.parse('2027-01-01T13:00:17Z'),
      referenceEpochMs: Date.parse('2027-01-01T13:00:20Z'),
      offsetMs: 3000,
      rttMs: 30,
    });
  });

  test('uses the offset that remained after the user set the clock', async () => {
    const { phone } = await syncAtNoon(42_000);
    phone.clock.stepWallClock(41_700);
    phone.clock.simulateReboot();

    expect((await startReferenceClock(phone)).getReading()).toMatchObject({ offsetMs: 300 });
  });

  test('includes an unreported step that a later start of the app found', async () => {
    const { phone } = await syncAtNoon(42_000, createPhoneWithoutTimeBroadcasts());
    phone.clock.stepWallClock(41_700);
    await startReferenceClock(phone);
    phone.clock.simulateReboot();

    expect((await startReferenceClock(phone)).getReading()).toMatchObject({ offsetMs: 300 });
  });

  test('follows a step that is made before the next sync', async () => {
    const { phone } = await syncAtNoon(42_000);
    jest.advanceTimersByTime(HOUR_MS);
    phone.clock.simulateReboot();
    const referenceClock = await startReferenceClock(phone);

    phone.clock.stepWallClock(41_700);

    expect(referenceClock.getReading()).toMatchObject({ offsetMs: 300 });
  });

  test('trusts whoever sets a clock that booted in 1970', async () => {
    const { phone } = await syncAtNoon(0);
    jest.advanceTimersByTime(DAY_MS);
    phone.clock.simulateReboot(0);
    const referenceClock = await startReferenceClock(phone);

    phone.clock.setWallClock(Date.parse('2027-01-02T12:00:00Z'));

    expect(referenceClock.getReading().referenceEpochMs).toBe(Date.parse('2027-01-02T12:00:00Z'));
  });
});
