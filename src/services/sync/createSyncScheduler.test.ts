import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Settings } from '@/models/Settings';
import { matchMeasuredMs } from '@tests/support/matchMeasuredMs';
import { startRootedPhone, startSyncProcess } from '@tests/support/startRootedPhone';
import { advanceUntilSettled } from '@tests/support/startServices';

async function openApp(settings: Partial<Settings> = {}) {
  const app = await startRootedPhone(3000, settings);
  const stopMonitoring = app.scheduler.startMonitoring();
  await jest.advanceTimersByTimeAsync(0);
  return { ...app, stopMonitoring };
}

describe('first launch', () => {
  test('sends no packet before it is finished, even from a background task', async () => {
    const { phone } = await openApp({ firstLaunchCompleted: false });

    await advanceUntilSettled(phone.backgroundScheduler.runTaskNow('boot'));
    await advanceUntilSettled(phone.backgroundScheduler.runTaskNow('interval'));
    await jest.advanceTimersByTimeAsync(3 * HOUR_MS);

    expect(phone.udpTransport.sentDatagrams).toEqual([]);
  });

  test('is followed by the first packet one interval later', async () => {
    const { phone, settings } = await openApp({ firstLaunchCompleted: false });

    await settings.saveValues({ firstLaunchCompleted: true });
    await jest.advanceTimersByTimeAsync(61 * MINUTE_MS);

    expect(phone.udpTransport.sentDatagrams[0].trueTimeMs).toBe(Date.parse('2027-01-01T01:00:00Z'));
  });
});

describe('schedule', () => {
  test.each([
    { changes: { intervalMin: 15 }, expected: { intervalMs: 900_000, syncOnBoot: true } },
    { changes: { autoSync: false }, expected: { intervalMs: null, syncOnBoot: true } },
    { changes: { syncOnBoot: false }, expected: { intervalMs: 3_600_000, syncOnBoot: false } },
  ])('follows $changes at once', async ({ changes, expected }) => {
    const { phone, settings } = await openApp();

    await settings.saveValues(changes);

    expect(phone.backgroundScheduler.schedule).toEqual(expected);
  });

  test('runs on every interval while the app is open', async () => {
    const { getEvents } = await openApp({ intervalMin: 15 });

    await jest.advanceTimersByTimeAsync(46 * MINUTE_MS);

    expect((await getEvents()).map((event) => event.kind)).toEqual(['auto', 'auto', 'auto']);
  });

  test('is sent again on the next opening after a failed call', async () => {
    const { phone, settings } = await openApp();
    jest
      .spyOn(phone.backgroundScheduler, 'setSchedule')
      .mockRejectedValueOnce(new Error('Simulated'));
    await settings.saveValues({ intervalMin: 15 });

    phone.appLifecycle.setForeground(false);
    phone.appLifecycle.setForeground(true);

    expect(phone.backgroundScheduler.schedule.intervalMs).toBe(900_000);
  });
});

describe('next run', () => {
  test.each([
    { type: 'syncNow', expected: '2027-01-01T01:20:00.218Z' },
    { type: 'checkOnly', expected: '2027-01-01T01:00:00Z' },
  ] as const)(
    'is at $expected in reference time after $type at 00:20',
    async ({ type, expected }) => {
      const { finishSync, scheduler } = await openApp();
      await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);

      await finishSync({ type });

      expect(scheduler.getState().nextRunEpochMs).toEqual(matchMeasuredMs(Date.parse(expected)));
    },
  );

  test('is absent while auto-sync is off', async () => {
    const { scheduler, settings } = await openApp();

    await advanceUntilSettled(settings.saveValues({ autoSync: false }));

    expect(scheduler.getState().nextRunEpochMs).toBeNull();
  });
});

describe('opening the app', () => {
  test.each([
    { condition: 'no run is due', dozeMin: 59, autoSync: true, isConnected: true, expected: 0 },
    { condition: 'a run is overdue', dozeMin: 61, autoSync: true, isConnected: true, expected: 1 },
    { condition: 'auto-sync is off', dozeMin: 61, autoSync: false, isConnected: true, expected: 0 },
    { condition: 'it is offline', dozeMin: 61, autoSync: true, isConnected: false, expected: 0 },
  ])(
    'starts $expected runs if $condition',
    async ({ dozeMin, autoSync, isConnected, expected }) => {
      const { getEvents, phone } = await openApp({ autoSync });
      phone.networkMonitor.setConnected(isConnected);
      phone.appLifecycle.setForeground(false);
      phone.backgroundScheduler.setDozing(true);
      await jest.advanceTimersByTimeAsync(dozeMin * MINUTE_MS);

      phone.appLifecycle.setForeground(true);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);

      expect(await getEvents()).toHaveLength(expected);
    },
  );

  test.each([0, 5000])(
    'does not repeat a deferred job that starts %d ms later',
    async (delayMs) => {
      const { getEvents, phone } = await openApp();
      phone.appLifecycle.setForeground(false);
      phone.backgroundScheduler.setDozing(true);
      await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

      phone.appLifecycle.setForeground(true);
      setTimeout(() => phone.backgroundScheduler.setDozing(false), delayMs);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);

      expect(await getEvents()).toHaveLength(1);
    },
  );

  test('corrects a clock that booted in 1970 with sync on boot off', async () => {
    const { finishSync, phone, stopMonitoring } = await openApp({ syncOnBoot: false });
    await finishSync();
    stopMonitoring();
    phone.clock.simulateReboot(0);
    phone.backgroundScheduler.simulateBoot();

    (await startSyncProcess(phone)).scheduler.startMonitoring();
    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.clock.getTrueOffsetMs()).toEqual(matchMeasuredMs(0));
  });
});
