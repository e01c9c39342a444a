import type { Settings } from '@/models/Settings';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import { startRootedPhone } from '@tests/support/startRootedPhone';

function startRootless(offsetMs: number, settings: Partial<Settings> = {}) {
  return startRootedPhone(offsetMs, { mode: 'rootless', ...settings });
}

function getNotificationTitles(phone: FakePlatform) {
  return [...phone.notifier.visibleNotifications.values()].map(({ title }) => title);
}

describe('offset alert', () => {
  test('states an offset that exceeds the threshold', async () => {
    const { finishSync, phone } = await startRootless(-20_000, { thresholdMs: 5000 });

    await finishSync({ type: 'interval' });

    expect(phone.notifier.visibleNotifications.get('offsetAlert')).toEqual({
      title: 'Clock is off by 20 s — tap to set',
      body: 'Your phone is 20 s ahead.',
    });
  });

  test('is not posted within the threshold', async () => {
    const { finishSync, phone } = await startRootless(29_900, { thresholdMs: 30_000 });

    await finishSync({ type: 'interval' });

    expect(getNotificationTitles(phone)).toEqual([]);
  });

  test('is replaced by a later check', async () => {
    const { finishSync, phone } = await startRootless(42_000);
    await finishSync({ type: 'interval' });

    phone.clock.stepWallClock(-3000);
    await finishSync({ type: 'interval' });

    expect(getNotificationTitles(phone)).toEqual(['Clock is off by 45 s — tap to set']);
  });

  test('stays after a check that fails', async () => {
    const { finishSync, phone } = await startRootless(42_000);
    await finishSync({ type: 'interval' });

    phone.networkMonitor.setConnected(false);
    await finishSync({ type: 'interval' });

    expect(getNotificationTitles(phone)).toEqual(['Clock is off by 42 s — tap to set']);
  });

  test('states the new offset after the user sets the wrong minute', async () => {
    const { finishSync, phone } = await startRootless(42_000);
    await finishSync({ type: 'interval' });

    phone.clock.stepWallClock(102_000);
    await finishSync({ type: 'manualAssistReturn', clockStepMs: 102_000 });

    expect(getNotificationTitles(phone)).toEqual(['Clock is off by 1 min — tap to set']);
  });

  test.each(['online', 'offline'])('is removed once the clock is set right %s', async (network) => {
    const { finishSync, phone } = await startRootless(42_000);
    await finishSync({ type: 'interval' });

    phone.networkMonitor.setConnected(network === 'online');
    phone.clock.stepWallClock(42_000);
    await finishSync({ type: 'manualAssistReturn', clockStepMs: 42_000 });

    expect(getNotificationTitles(phone)).toEqual([]);
  });

  test.each(['interval', 'checkOnly'] as const)('is not posted by %s with root', async (type) => {
    const { finishSync, phone } = await startRootedPhone(42_000);

    await finishSync({ type });

    expect(getNotificationTitles(phone)).toEqual([]);
  });

  test('is posted when root fails to set the clock', async () => {
    const { finishSync, phone } = await startRootedPhone(42_000);
    phone.suLauncher.isShellHung = true;

    await finishSync({ type: 'interval' });

    expect(getNotificationTitles(phone)).toEqual(['Clock is off by 42 s — tap to set']);
  });
});

describe('sync notification', () => {
  test.each([
    { mode: 'root', title: 'Clock synced', body: 'Your phone was 3.0 s behind.' },
    { mode: 'rootless', title: 'Clock checked', body: 'Your phone is 3.0 s behind.' },
  ] as const)('says "$title" in $mode mode', async ({ mode, title, body }) => {
    const { finishSync, phone } = await startRootedPhone(3000, { mode, syncNotify: true });

    await finishSync({ type: 'interval' });

    expect(phone.notifier.visibleNotifications.get('syncResult')).toEqual({ title, body });
  });

  test('names the cause of a failure', async () => {
    const { finishSync, phone } = await startRootless(0, { syncNotify: true });
    phone.udpTransport.configureAllServers({ response: 'silent' });

    await finishSync({ type: 'interval' });

    expect(getNotificationTitles(phone)).toEqual(['Server did not answer in 5 s']);
  });
});

describe('haptics', () => {
  test.each([
    { isConnected: true, expected: 'success' },
    { isConnected: false, expected: 'error' },
  ])('signal $expected in the foreground', async ({ isConnected, expected }) => {
    const { finishSync, phone } = await startRootless(0);
    phone.networkMonitor.setConnected(isConnected);

    await finishSync();

    expect(phone.haptics.playedEffects).toEqual([expected]);
  });

  test('do not play in the background', async () => {
    const { finishSync, phone } = await startRootless(0);
    phone.appLifecycle.setForeground(false);

    await finishSync({ type: 'interval' });

    expect(phone.haptics.playedEffects).toEqual([]);
  });

  test('do not play when they are turned off', async () => {
    const { finishSync, phone } = await startRootless(0, { haptics: false });

    await finishSync();

    expect(phone.haptics.playedEffects).toEqual([]);
  });
});

test('opening Manual assist neither vibrates nor notifies', async () => {
  const { finishSync, phone } = await startRootless(42_000, { syncNotify: true });

  await finishSync({ type: 'manualAssistOpen' });

  expect(phone.haptics.playedEffects).toEqual([]);
  expect(getNotificationTitles(phone)).toEqual([]);
});
