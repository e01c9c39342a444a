import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { Settings } from '@/models/Settings';
import type { SyncEvent } from '@/models/SyncEvent';
import { createServices } from '@/services/createServices';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import { matchMeasuredMs } from '@tests/support/matchMeasuredMs';
import { startRootedPhone } from '@tests/support/startRootedPhone';

/** Opens the app once and closes it. After that, each task starts a new process with no UI. */
async function startHeadless(settings: Partial<Settings> = {}) {
  const app = await startRootedPhone(3000, settings);
  const stopMonitoring = app.scheduler.startMonitoring();
  await jest.advanceTimersByTimeAsync(0);
  stopMonitoring();
  app.phone.appLifecycle.setForeground(false);
  app.phone.backgroundScheduler.setTask((trigger) =>
    createServices(app.phone).runBackgroundTask(trigger),
  );
  return app;
}

function rebootPhone(phone: FakePlatform, wallClockMs?: number) {
  phone.clock.simulateReboot(wallClockMs);
  phone.backgroundScheduler.simulateBoot();
}

function getGapsInSeconds(events: SyncEvent[]) {
  return events
    .slice(1)
    .map((event, index) => Math.round((event.monotonicMs - events[index].monotonicMs) / SECOND_MS));
}

test('a cold start sets the clock with the stored settings', async () => {
  const { getEvents } = await startHeadless({ server: 'time.example.net' });

  await jest.advanceTimersByTimeAsync(61 * MINUTE_MS);

  expect(await getEvents()).toMatchObject([
    { kind: 'auto', server: 'time.example.net', applied: true },
  ]);
});

test('an interval run waits for the network', async () => {
  const { getEvents, phone } = await startHeadless();
  phone.networkMonitor.setConnected(false);
  await jest.advanceTimersByTimeAsync(5 * HOUR_MS);

  phone.networkMonitor.setConnected(true);
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(await getEvents()).toMatchObject([{ kind: 'auto', result: 'ok' }]);
});

describe('boot', () => {
  test('corrects a clock that starts in 1970', async () => {
    const { phone } = await startHeadless();

    rebootPhone(phone, 0);
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(phone.clock.getTrueOffsetMs()).toEqual(matchMeasuredMs(0));
  });

  test('syncs once, when the network arrives 90 s later', async () => {
    const { getEvents, phone } = await startHeadless();
    phone.networkMonitor.setConnected(false);
    rebootPhone(phone, Date.now() - 3 * DAY_MS);
    await jest.advanceTimersByTimeAsync(90 * SECOND_MS);

    phone.networkMonitor.setConnected(true);
    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);

    expect(await getEvents()).toMatchObject([
      { kind: 'boot', monotonicMs: 90_072, correctedMs: matchMeasuredMs(259_200_000) },
    ]);
  });

  test.each([
    { settings: { syncOnBoot: true, autoSync: true }, expectedKinds: ['boot', 'auto'] },
    { settings: { syncOnBoot: false, autoSync: true }, expectedKinds: ['auto'] },
    { settings: { syncOnBoot: true, autoSync: false }, expectedKinds: ['boot'] },
  ])('with $settings is followed by $expectedKinds', async ({ settings, expectedKinds }) => {
    const { getEvents, phone } = await startHeadless(settings);

    rebootPhone(phone);
    await jest.advanceTimersByTimeAsync(61 * MINUTE_MS);

    expect((await getEvents()).map((event) => event.kind)).toEqual(expectedKinds);
  });
});

describe('back-off', () => {
  test('retries four times with growing delays, and then waits for the interval', async () => {
    const { getEvents, phone } = await startHeadless();
    phone.dnsResolver.shouldFail = true;

    await jest.advanceTimersByTimeAsync(3.5 * HOUR_MS);

    expect(getGapsInSeconds(await getEvents())).toEqual([30, 120, 480, 1800, 1170, 3600]);
  });

  test('starts again after a success', async () => {
    const { getEvents, phone } = await startHeadless();
    phone.dnsResolver.shouldFail = true;
    await jest.advanceTimersByTimeAsync(1.9 * HOUR_MS);
    phone.dnsResolver.shouldFail = false;
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    phone.udpTransport.configureAllServers({ response: 'silent' });
    await jest.advanceTimersByTimeAsync(7 * MINUTE_MS);

    const results = (await getEvents()).map((event) => event.result);
    expect(results.slice(-3)).toEqual(['ok', 'timeout', 'timeout']);
  });

  test('starts again after a reboot, and keeps the boot trigger', async () => {
    const { getEvents, phone } = await startHeadless();
    phone.dnsResolver.shouldFail = true;
    await jest.advanceTimersByTimeAsync(1.9 * HOUR_MS);

    rebootPhone(phone, 0);
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    phone.dnsResolver.shouldFail = false;
    await jest.advanceTimersByTimeAsync(21 * SECOND_MS);

    expect((await getEvents()).at(-1)).toMatchObject({ kind: 'boot', applied: true });
  });

  test('does not follow a root denial', async () => {
    const { getEvents, phone } = await startHeadless();
    phone.suLauncher.access = 'denied';

    await jest.advanceTimersByTimeAsync(1.9 * HOUR_MS);

    expect(await getEvents()).toMatchObject([{ result: 'denied' }]);
  });
});

test('a failing scheduler does not fail the task', async () => {
  const { phone } = await startHeadless();
  phone.dnsResolver.shouldFail = true;
  jest.spyOn(phone.backgroundScheduler, 'scheduleRetry').mockRejectedValue(new Error('Simulated'));
  jest.spyOn(phone.backgroundScheduler, 'setSchedule').mockRejectedValue(new Error('Simulated'));

  await expect(phone.backgroundScheduler.runTaskNow()).resolves.toBeUndefined();
});
