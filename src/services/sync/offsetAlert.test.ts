import { startRootedPhone, startSyncProcess } from '@tests/support/startRootedPhone';

/** Returns with the alert visible on a rootless phone that is 42 s behind. */
async function postOffsetAlert() {
  const app = await startRootedPhone(42_000, { mode: 'rootless' });
  await app.finishSync({ type: 'interval' });
  return {
    ...app,
    isAlertVisible: () => app.phone.notifier.visibleNotifications.has('offsetAlert'),
  };
}

test('is removed when the threshold is raised above the offset', async () => {
  const { isAlertVisible, settings } = await postOffsetAlert();

  await settings.saveValues({ thresholdMs: 60_000 });

  expect(isAlertVisible()).toBe(false);
});

test('stays when the new threshold is still below the offset', async () => {
  const { isAlertVisible, settings } = await postOffsetAlert();

  await settings.saveValues({ thresholdMs: 40_000 });

  expect(isAlertVisible()).toBe(true);
});

test('is removed when the clock is set right outside the app', async () => {
  const { isAlertVisible, phone } = await postOffsetAlert();

  phone.clock.stepWallClock(42_000);

  expect(isAlertVisible()).toBe(false);
});

test('is removed by the next process if the clock was set right while none ran', async () => {
  const { isAlertVisible, phone } = await postOffsetAlert();
  jest.spyOn(phone.clock.stepListeners, 'notifyListeners').mockReturnValue();
  phone.clock.stepWallClock(42_000);

  await startSyncProcess(phone);

  expect(isAlertVisible()).toBe(false);
});
