import { act, screen } from '@testing-library/react-native';

import { createRootedPhone } from '@tests/support/createRootedPhone';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';
import { advanceUntilSettled, createPhoneAt } from '@tests/support/startServices';
import { pressControl, typeText } from '@tests/support/userActions';

async function installApp(phone, settings = {}) {
  const services = await renderApp(phone, { firstLaunchCompleted: false, ...settings });
  await advanceTime(500);
  return services;
}

async function finishFirstLaunch() {
  await pressButton('Continue');
  await pressButton('Allow');
}

test('without root, a fresh install is rootless and not synced yet', async () => {
  const services = await installApp(createPhoneAt());

  await finishFirstLaunch();

  expect(services.settings.getState().mode).toBe('rootless');
  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
});

test('with root granted, a fresh install is in root mode', async () => {
  const services = await installApp(createRootedPhone());

  await finishFirstLaunch();

  expect(services.settings.getState().mode).toBe('root');
});

test.each([
  ['absent', /only rooted phones set the clock/],
  ['denied', /Root access was denied/],
])('with root %s, first launch explains why the mode is rootless', async (access, expected) => {
  const phone = createPhoneAt();
  phone.suLauncher.access = access;

  await installApp(phone);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Continue waits for the answer to the root prompt', async () => {
  const phone = createPhoneAt();
  phone.suLauncher.access = 'unanswered';

  await installApp(phone);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('Check root again finds a later grant', async () => {
  const phone = createPhoneAt();
  await installApp(phone);
  phone.suLauncher.access = 'granted';

  await pressButton('Check root again');
  await advanceTime(500);

  expect(screen.getByText('Root mode')).toBeOnTheScreen();
});

test('a restart during first launch does not repeat a denied root prompt', async () => {
  const phone = createPhoneAt();
  phone.suLauncher.access = 'denied';
  await installApp(phone);
  screen.unmount();

  await installApp(phone);

  expect(phone.suLauncher.launchCount).toBe(1);
});

test('a pasted server is saved in its clean form', async () => {
  const services = await installApp(createPhoneAt());
  await pressControl('radio', /Another server/);
  await typeText('Host name or IP address', ' NTP://Time.Example.org/ ');

  await finishFirstLaunch();

  expect(services.settings.getState().server).toBe('time.example.org');
});

test('an empty custom server gets a message', async () => {
  await installApp(createPhoneAt());
  await pressControl('radio', /Another server/);

  await pressButton('Continue');

  expect(screen.getByText('Enter a host name or IP address.')).toBeOnTheScreen();
});

test('declining notifications finishes first launch without the system prompt', async () => {
  const phone = createPhoneAt();
  await installApp(phone);

  await pressButton('Continue');
  await pressButton('Not now');

  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
  expect(phone.notifier.permission).toBe('undetermined');
});

test('first launch sends no packet', async () => {
  const phone = createPhoneAt();
  await installApp(phone);

  await finishFirstLaunch();
  await advanceTime(5000);

  expect(phone.udpTransport.sentDatagrams).toEqual([]);
});

test('after a fresh install, a background check notifies that the clock is 20 s off', async () => {
  const phone = createPhoneAt();
  const services = await installApp(phone, { thresholdMs: 5000 });
  await finishFirstLaunch();

  await act(async () => {
    phone.appLifecycle.setForeground(false);
    phone.clock.stepWallClock(20_000);
    await advanceUntilSettled(services.runBackgroundTask('interval'));
  });

  expect(phone.notifier.visibleNotifications.get('offsetAlert').title).toBe(
    'Clock is off by 20 s — tap to set',
  );
});
