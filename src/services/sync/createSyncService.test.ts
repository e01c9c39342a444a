import { FakeTimeSource } from '@dev/fakeTimeSource';
import { matchMeasuredMs } from '@tests/support/matchMeasuredMs';
import { startRootedPhone, startSyncProcess } from '@tests/support/startRootedPhone';
import { advanceUntilSettled } from '@tests/support/startServices';

import { createSyncService } from './createSyncService';

describe('state', () => {
  test('reports the trigger and the samples of the run in progress', async () => {
    const { sync } = await startRootedPhone();

    void sync.runSync({ type: 'checkOnly' });
    await jest.advanceTimersByTimeAsync(40);

    expect(sync.getState()).toMatchObject({
      activeTrigger: { type: 'checkOnly' },
      progress: { sampleCount: 2, plannedSampleCount: 4 },
    });
  });

  test('is idle, with the outcome, once a run resolves', async () => {
    const { finishSync, sync } = await startRootedPhone();

    const lastOutcome = await finishSync();

    expect(sync.getState()).toEqual({ activeTrigger: null, progress: null, lastOutcome });
  });

  test('keeps the last outcome after the history is cleared and the app restarts', async () => {
    const { finishSync, phone, repositories } = await startRootedPhone();
    const outcome = await finishSync();
    await repositories.syncEvents.deleteAllEvents();

    const { sync } = await startSyncProcess(phone);

    expect(sync.getState().lastOutcome).toEqual(outcome);
  });
});

describe('simultaneous triggers', () => {
  test('share one run if they are identical', async () => {
    const { finishSync, getEvents, sync } = await startRootedPhone();

    void sync.runSync({ type: 'syncNow' });
    await finishSync({ type: 'syncNow' });

    expect(await getEvents()).toHaveLength(1);
  });

  test('apply one correction if they differ', async () => {
    const { finishSync, getEvents, phone, sync } = await startRootedPhone(3000);

    void sync.runSync({ type: 'boot' });
    void sync.runSync({ type: 'interval' });
    await finishSync({ type: 'syncNow' });

    const correctionsMs = (await getEvents()).map((event) => event.correctedMs);
    expect(correctionsMs).toEqual([3000, 0, 0].map(matchMeasuredMs));
    expect(phone.clock.getTrueOffsetMs()).toEqual(matchMeasuredMs(0));
  });

  test('run separately if the server changed between them', async () => {
    const { finishSync, getEvents, settings, sync } = await startRootedPhone();

    void sync.runSync({ type: 'syncNow' });
    await settings.saveValues({ server: 'time.example.net' });
    await finishSync({ type: 'syncNow' });

    const servers = (await getEvents()).map((event) => event.server);
    expect(servers).toEqual(['pool.ntp.org', 'time.example.net']);
  });
});

describe('wake lock', () => {
  test('is held until the event is stored', async () => {
    const { phone, sync } = await startRootedPhone();
    phone.clock.stepListeners.addListener(() => phone.database.stallOperations('write'));

    const run = sync.runSync({ type: 'interval' });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.powerManager.wakeLocks.size).toBe(1);

    phone.database.resumeOperations();
    await advanceUntilSettled(run);
    expect(phone.powerManager.wakeLocks.size).toBe(0);
  });

  test('is released after an unexpected error', async () => {
    const { finishSync, phone, timeSource } = await startRootedPhone();
    jest.spyOn(timeSource, 'query').mockRejectedValueOnce(new TypeError('Simulated defect'));

    await expect(finishSync()).rejects.toThrow('Simulated defect');

    expect(phone.powerManager.wakeLocks.size).toBe(0);
  });
});

test('finishes a sync after the user leaves the app', async () => {
  const { getEvents, phone, scheduler, sync } = await startRootedPhone();
  const stopMonitoring = scheduler.startMonitoring();
  void sync.runSync({ type: 'syncNow' });
  await jest.advanceTimersByTimeAsync(10);

  phone.appLifecycle.setForeground(false);
  stopMonitoring();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await getEvents()).toMatchObject([{ result: 'ok', applied: true }]);
});

describe('a failing dependency', () => {
  test('the database does not prevent the correction', async () => {
    const { finishSync, phone } = await startRootedPhone();
    phone.database.shouldFailWrites = true;

    expect(await finishSync()).toMatchObject({ event: { applied: true }, isStored: false });
  });

  test('the database does not prevent the alert', async () => {
    const { finishSync, phone } = await startRootedPhone(42_000, { mode: 'rootless' });
    phone.database.shouldFailWrites = true;

    await finishSync({ type: 'interval' });

    expect([...phone.notifier.visibleNotifications.keys()]).toEqual(['offsetAlert']);
  });

  test('key-value storage prevents neither the correction nor its event', async () => {
    const { finishSync, phone } = await startRootedPhone();
    phone.keyValueStorage.shouldFailWrites = true;

    expect(await finishSync()).toMatchObject({ event: { applied: true }, isStored: true });
  });

  test('the notifier prevents neither the correction nor its event', async () => {
    const { finishSync, phone } = await startRootedPhone(3000, { syncNotify: true });
    jest.spyOn(phone.notifier, 'showNotification').mockRejectedValue(new Error('Simulated'));
    jest.spyOn(phone.notifier, 'dismissNotification').mockRejectedValue(new Error('Simulated'));

    expect(await finishSync()).toMatchObject({ event: { applied: true }, isStored: true });
  });
});

test.each([
  { type: 'interval', protocol: 'burst', server: 'pool.ntp.org', expected: 'ntp' },
  { type: 'boot', protocol: 'burst', server: '2.europe.pool.ntp.org', expected: 'ntp' },
  { type: 'interval', protocol: 'burst', server: 'time.example.net', expected: 'burst' },
  { type: 'syncNow', protocol: 'burst', server: 'pool.ntp.org', expected: 'burst' },
  { type: 'interval', protocol: 'sntp', server: 'pool.ntp.org', expected: 'sntp' },
] as const)(
  '$type with $protocol queries $server with $expected',
  async ({ type, protocol, server, expected }) => {
    const services = await startRootedPhone(0, { protocol, server, timeoutMs: 2000 });
    const timeSource = new FakeTimeSource();

    await advanceUntilSettled(createSyncService({ ...services, timeSource }).runSync({ type }));

    expect(timeSource.queries).toEqual([{ host: server, protocol: expected, timeoutMs: 2000 }]);
  },
);
