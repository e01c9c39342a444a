import { DAY_MS, HOUR_MS } from '@/constants/time';
import { NOON, startReferenceClock, syncAtNoon } from '@tests/support/startReferenceClock';
import { createPhoneAt } from '@tests/support/startServices';

function createPhoneWithoutTimeBroadcasts() {
  const phone = createPhoneAt(NOON);
  jest.spyOn(phone.systemSettings, 'subscribeToTimeChanges').mockReturnValue(() => undefined);
  return phone;
}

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

  test('reports device time and no offset if the clock was reset to 1970', async () => {
    const { phone } = await syncAtNoon(-42_000);
    phone.clock.simulateReboot(20_000);

    expect((await startReferenceClock(phone)).getReading()).toMatchObject({
      referenceEpochMs: 20_000,
      offsetMs: null,
    });
  });

  test('does not add 57 years to a clock that was corrected while no process ran', async () => {
    const offsetMs = Date.parse(NOON);
    const { phone } = await syncAtNoon(offsetMs, createPhoneWithoutTimeBroadcasts());
    phone.clock.stepWallClock(offsetMs);
    jest.advanceTimersByTime(HOUR_MS);
    phone.clock.simulateReboot();

    expect((await startReferenceClock(phone)).getReading()).toMatchObject({
      referenceEpochMs: Date.parse('2027-01-01T13:00:00Z'),
      offsetMs: null,
    });
  });
});

describe('after a reboot that leaves the boot count unchanged', () => {
  /** The snapshot is from an uptime of 10 s. */
  async function rebootAfterSync() {
    const { phone } = await syncAtNoon(3000);
    jest.spyOn(phone.clock, 'getBootCount').mockReturnValue(1);
    jest.advanceTimersByTime(HOUR_MS);
    phone.clock.simulateReboot();
    return phone;
  }

  test('discards a snapshot from a higher uptime', async () => {
    const referenceClock = await startReferenceClock(await rebootAfterSync());

    expect(referenceClock.getReading().status).toBe('notCheckedSinceRestart');
  });

  test('does not use that snapshot again once the uptime has passed it', async () => {
    const phone = await rebootAfterSync();
    await startReferenceClock(phone);
    jest.advanceTimersByTime(20_000);

    expect((await startReferenceClock(phone)).getReading().status).toBe('notCheckedSinceRestart');
  });
});
