import { createReferenceClock } from '@/services/referenceTime/createReferenceClock';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import { createPhoneAt } from '@tests/support/startServices';

import { createPipSignal } from './createPipSignal';

const MINUTE_START_MS = Date.parse('2027-01-01T00:00:00Z');
const EXPECTED_ONSETS_MS = [55_000, 56_000, 57_000, 58_000, 59_000, 60_000];

/** The phone is 42 s ahead. */
function createUnsyncedSignal(isoTime = '2027-01-01T00:00:30Z') {
  const phone = createPhoneAt(isoTime);
  phone.clock.stepWallClock(42_000);
  const referenceClock = createReferenceClock(phone);
  const pipSignal = createPipSignal({ platform: phone, referenceClock });
  const takeSnapshot = (offsetMs = -42_000) =>
    referenceClock.takeSnapshot({ offsetMs, rttMs: 20, errorBoundMs: 10 });
  return { phone, pipSignal, takeSnapshot };
}

async function createSyncedSignal(isoTime?: string) {
  const fixture = createUnsyncedSignal(isoTime);
  await fixture.takeSnapshot();
  return fixture;
}

function getOnsetsMs(phone: FakePlatform) {
  return phone.pipPlayer.getSoundedPips().map((pip) => pip.onsetTrueTimeMs - MINUTE_START_MS);
}

test.each([0, 40, 250, 900])(
  'sounds each pip on reference time with a player latency of %i ms',
  async (latencyMs) => {
    const { phone, pipSignal } = await createSyncedSignal();
    phone.pipPlayer.latencyMs = latencyMs;

    pipSignal.requestPips();
    await jest.advanceTimersByTimeAsync(31_000);

    expect(getOnsetsMs(phone)).toEqual(EXPECTED_ONSETS_MS);
  },
);

test('aligns a player that loads more slowly than it seeks', async () => {
  const { phone, pipSignal } = await createSyncedSignal();
  phone.pipPlayer.latencyMs = 600;
  pipSignal.requestPips();

  phone.pipPlayer.latencyMs = 80;
  await jest.advanceTimersByTimeAsync(31_000);

  expect(getOnsetsMs(phone)).toEqual(EXPECTED_ONSETS_MS);
});

test('omits the pips that would sound late after a start during the signal', async () => {
  const { phone, pipSignal } = await createSyncedSignal('2027-01-01T00:00:54.500Z');
  phone.pipPlayer.latencyMs = 300;

  pipSignal.requestPips();
  await jest.advanceTimersByTimeAsync(7000);

  expect(getOnsetsMs(phone)).toEqual([57_000, 58_000, 59_000, 60_000]);
});

test('does not interrupt the signal to correct a small error', async () => {
  const { phone, pipSignal, takeSnapshot } = await createSyncedSignal();
  pipSignal.requestPips();
  await jest.advanceTimersByTimeAsync(25_500);

  await takeSnapshot(-42_040);
  await jest.advanceTimersByTimeAsync(5000);

  expect(getOnsetsMs(phone)).toEqual(EXPECTED_ONSETS_MS);
});

test('follows a sync that moves the reference time', async () => {
  const { phone, pipSignal, takeSnapshot } = createUnsyncedSignal();
  await takeSnapshot(-45_000);
  pipSignal.requestPips();
  await jest.advanceTimersByTimeAsync(10_000);

  await takeSnapshot(-42_000);
  await jest.advanceTimersByTimeAsync(25_000);

  expect(getOnsetsMs(phone)).toEqual(EXPECTED_ONSETS_MS);
});

test('sounds the pips on time after the timer stops firing', async () => {
  const { phone, pipSignal } = await createSyncedSignal();
  pipSignal.requestPips();
  await jest.advanceTimersByTimeAsync(1000);

  jest.clearAllTimers();
  jest.setSystemTime(MINUTE_START_MS + 61_000);

  expect(getOnsetsMs(phone)).toEqual(EXPECTED_ONSETS_MS);
});

test('stays silent before the first sync', () => {
  const { phone, pipSignal } = createUnsyncedSignal();

  pipSignal.requestPips();

  expect(phone.pipPlayer.isPlaying).toBe(false);
});

test('stays silent with a sync from an earlier boot', async () => {
  const { phone, pipSignal } = await createSyncedSignal();
  phone.clock.simulateReboot();

  pipSignal.requestPips();

  expect(phone.pipPlayer.isPlaying).toBe(false);
});

test('starts a pending request at the first sync', async () => {
  const { phone, pipSignal, takeSnapshot } = createUnsyncedSignal();
  pipSignal.requestPips();

  await takeSnapshot();

  expect(phone.pipPlayer.isPlaying).toBe(true);
});

test('loses no pip when one request follows another', async () => {
  const { phone, pipSignal } = await createSyncedSignal();
  const releasePips = pipSignal.requestPips();
  await jest.advanceTimersByTimeAsync(26_900);

  releasePips();
  pipSignal.requestPips();
  await jest.advanceTimersByTimeAsync(5000);

  expect(getOnsetsMs(phone)).toEqual(EXPECTED_ONSETS_MS);
});

test('reports a player that fails to start', async () => {
  const { phone, pipSignal } = await createSyncedSignal();
  jest.spyOn(phone.pipPlayer, 'startLoop').mockRejectedValue(new Error('No audio output'));

  pipSignal.requestPips();
  await jest.advanceTimersByTimeAsync(0);

  expect(pipSignal.getState().hasPlaybackFailed).toBe(true);
});
