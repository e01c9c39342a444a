import { act, screen } from '@testing-library/react-native';

import { createRootedPhone } from '@tests/support/createRootedPhone';
import { advanceTime, openTab, pressButton, renderApp } from '@tests/support/renderApp';
import { createPhoneAt } from '@tests/support/startServices';
import { pressSyncNow } from '@tests/support/userActions';

describe('after root is denied, the Clock tab', () => {
  let phone;

  beforeEach(async () => {
    phone = createRootedPhone(42_000);
    phone.suLauncher.access = 'denied';
    await renderApp(phone, { mode: 'root' });
    await pressSyncNow();
  });

  test('reports the denial if the offer is declined', async () => {
    await pressButton('Not now');

    expect(screen.getByText('Root access was denied')).toBeOnTheScreen();
  });

  test('offers Set manually if the offer is declined', async () => {
    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Set manually' })).toBeOnTheScreen();
  });

  test('drops the denial after the switch to rootless', async () => {
    await pressButton('Switch');

    expect(screen.queryByText('Root access was denied')).toBeNull();
  });

  test('drops the denial once root is granted again', async () => {
    await pressButton('Not now');
    phone.suLauncher.access = 'granted';
    await openTab('Sync');
    await pressButton('Check root again');
    await advanceTime(500);

    await openTab('Clock');

    expect(screen.queryByText('Root access was denied')).toBeNull();
  });
});

test('the failure of a server is dropped once another server is chosen', async () => {
  const phone = createPhoneAt();
  phone.dnsResolver.shouldFail = true;
  const { settings } = await renderApp(phone, { server: 'old.example' });
  await pressSyncNow();
  expect(screen.getByText('Could not find old.example')).toBeOnTheScreen();

  await act(() => settings.saveValues({ server: 'new.example' }));

  expect(screen.queryByText('Could not find old.example')).toBeNull();
});

describe('after an offline reboot to 1970', () => {
  beforeEach(async () => {
    const phone = createRootedPhone(3000);
    await renderApp(phone, { mode: 'root' });
    await pressSyncNow();
    screen.unmount();
    phone.networkMonitor.setConnected(false);
    phone.clock.simulateReboot(0);
    await renderApp(phone);
  });

  test('the dial is labelled as device time', () => {
    expect(screen.getByText(/^Device time ·/)).toBeOnTheScreen();
  });

  test('the offset is not estimated', () => {
    expect(screen.getByText(/The clock may have changed at the restart/)).toBeOnTheScreen();
  });

  test('the offset is marked as unknown', () => {
    expect(screen.getByText('Unknown')).toBeOnTheScreen();
  });

  test('the Sync tab asks for a sync in place of a precision', async () => {
    await openTab('Sync');

    expect(screen.getByText('Sync to set your clock')).toBeOnTheScreen();
  });

  test('the last result has no exact age', async () => {
    await openTab('Sync');

    expect(screen.getByText('some time ago · pool.ntp.org')).toBeOnTheScreen();
  });
});
