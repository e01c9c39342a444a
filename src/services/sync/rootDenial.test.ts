import type { FakeRootAccess } from '@dev/fakes/FakeSuLauncher';
import { matchMeasuredMs } from '@tests/support/matchMeasuredMs';
import { startRootedPhone, startSyncProcess } from '@tests/support/startRootedPhone';
import { advanceUntilSettled } from '@tests/support/startServices';

/** Runs one interval sync on a phone that is 42 s behind, and whose grant has been revoked. */
async function syncAfterRevocation(access: FakeRootAccess = 'denied', isForeground = false) {
  const app = await startRootedPhone(42_000);
  await advanceUntilSettled(app.rootShell.probe());
  app.phone.suLauncher.access = access;
  app.phone.suLauncher.launchCount = 0;
  app.phone.appLifecycle.setForeground(isForeground);
  await app.finishSync({ type: 'interval' });
  return app;
}

test.each(['denied', 'unanswered', 'absent', 'hidden'] as const)(
  'records one denied event, and then checks, when su is %s',
  async (access) => {
    const { finishSync, getEvents } = await syncAfterRevocation(access);

    await finishSync({ type: 'interval' });

    expect(await getEvents()).toMatchObject([
      { kind: 'auto', result: 'denied', applied: false, offsetMs: matchMeasuredMs(42_000) },
      { kind: 'check', result: 'ok', applied: false },
    ]);
  },
);

test.each(['syncNow', 'interval', 'boot'] as const)(
  '%s does not call su again after a restart',
  async (type) => {
    const { phone } = await syncAfterRevocation();

    await (await startSyncProcess(phone)).finishSync({ type });

    expect(phone.suLauncher.launchCount).toBe(1);
  },
);

test('does not call su again after a refusal that could not be stored', async () => {
  const { finishSync, phone } = await startRootedPhone();
  phone.suLauncher.access = 'denied';
  phone.keyValueStorage.shouldFailWrites = true;

  await finishSync();
  await finishSync();

  expect(phone.suLauncher.launchCount).toBe(1);
});

test('continues to alert above the threshold', async () => {
  const { finishSync, phone } = await syncAfterRevocation();
  phone.notifier.visibleNotifications.clear();

  await finishSync({ type: 'interval' });

  expect([...phone.notifier.visibleNotifications.keys()]).toEqual(['offsetAlert']);
});

describe('the offer to switch to rootless', () => {
  test('is a notification in the background', async () => {
    const { phone } = await syncAfterRevocation('denied', false);

    expect(phone.notifier.visibleNotifications.get('rootDenied')).toEqual({
      title: 'Sixpip has no root access',
      body: 'It can no longer set the clock. Tap to switch to rootless mode.',
    });
  });

  test('is not a notification in the foreground', async () => {
    const { phone } = await syncAfterRevocation('denied', true);

    expect(phone.notifier.visibleNotifications.has('rootDenied')).toBe(false);
  });

  test('stays pending across a restart', async () => {
    const { phone } = await syncAfterRevocation();

    const { rootShell } = await startSyncProcess(phone);

    expect(rootShell.getState().isRootlessOfferPending).toBe(true);
  });

  test('loses its notification once it is answered', async () => {
    const { phone, rootShell } = await syncAfterRevocation();

    await rootShell.dismissRootlessOffer();

    expect(phone.notifier.visibleNotifications.has('rootDenied')).toBe(false);
  });

  test('is not repeated by a later run or a second refusal', async () => {
    const firstProcess = await syncAfterRevocation();
    await firstProcess.rootShell.dismissRootlessOffer();
    const { finishSync, rootShell } = await startSyncProcess(firstProcess.phone);

    await finishSync();
    await advanceUntilSettled(rootShell.probe());

    expect(rootShell.getState().isRootlessOfferPending).toBe(false);
  });
});

describe('a new check that is granted', () => {
  test('withdraws the offer', async () => {
    const { phone, rootShell } = await syncAfterRevocation();
    phone.suLauncher.access = 'granted';

    await advanceUntilSettled(rootShell.probe());

    expect(rootShell.getState()).toEqual({ access: 'granted', isRootlessOfferPending: false });
  });

  test('lets the next run set the clock', async () => {
    const { finishSync, phone, rootShell } = await syncAfterRevocation();
    phone.suLauncher.access = 'granted';

    await advanceUntilSettled(rootShell.probe());
    await finishSync({ type: 'interval' });

    expect(phone.clock.getTrueOffsetMs()).toEqual(matchMeasuredMs(0));
  });

  test('is stored by the next run if storage failed at the time', async () => {
    const { finishSync, phone, rootShell } = await syncAfterRevocation();
    phone.suLauncher.access = 'granted';
    phone.keyValueStorage.shouldFailWrites = true;
    await advanceUntilSettled(rootShell.probe());

    phone.keyValueStorage.shouldFailWrites = false;
    await finishSync({ type: 'interval' });

    expect((await startSyncProcess(phone)).rootShell.getState().access).toBe('granted');
  });
});
