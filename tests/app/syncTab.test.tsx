import { act, screen } from '@testing-library/react-native';

import { createRootedPhone } from '@tests/support/createRootedPhone';
import { advanceTime, openTab, pressButton, renderApp } from '@tests/support/renderApp';
import { createPhoneAt } from '@tests/support/startServices';
import { pressControl, pressSyncNow } from '@tests/support/userActions';

let phone;

async function openSyncTab(settings = {}) {
  const services = await renderApp(phone, settings);
  await openTab('Sync');
  return services;
}

describe('in root mode, 3 s behind', () => {
  beforeEach(() => {
    phone = createRootedPhone(3000);
  });

  test('Sync now applies a correction that a re-check confirms', async () => {
    const { repositories } = await openSyncTab({ mode: 'root' });

    await pressSyncNow();
    await pressButton('Check only');
    await advanceTime(1000);

    const [checkEvent, syncEvent] = await repositories.syncEvents.getEventPage(10);
    expect(syncEvent).toMatchObject({ kind: 'manual', applied: true });
    expect(checkEvent).toMatchObject({ kind: 'check', result: 'ok' });
    expect(Math.abs(checkEvent.offsetMs)).toBeLessThan(50);
  });

  test('the last result states the correction', async () => {
    await openSyncTab({ mode: 'root' });

    await pressSyncNow();

    expect(screen.getByText('Corrected by +3.0 s')).toBeOnTheScreen();
  });

  test('the precision is half the round trip', async () => {
    await openSyncTab({ mode: 'root' });

    await pressSyncNow();

    expect(screen.getByText('Precision ±9 ms')).toBeOnTheScreen();
  });

  test('a clock that is still 900 ms off is not called set', async () => {
    phone.clock.stepWallClock(2100);
    await openSyncTab({ mode: 'root' });

    await pressButton('Check only');
    await advanceTime(1000);

    expect(screen.getByText('900 ms behind')).toBeOnTheScreen();
  });

  test('a shell that changes nothing shows an error', async () => {
    phone.suLauncher.programs.alarmBehavior = 'ignored';
    phone.suLauncher.programs.dateBehavior = 'ignored';
    await openSyncTab({ mode: 'root' });

    await pressSyncNow();

    expect(screen.getByText('The clock could not be set')).toBeOnTheScreen();
  });

  test('automatic time is turned off only after consent', async () => {
    phone.systemSettings.autoTime = true;
    await openSyncTab({ mode: 'root' });

    await pressButton('Turn it off');
    await advanceTime(500);
    expect(phone.systemSettings.autoTime).toBe(true);
    await pressButton('Turn off');
    await advanceTime(500);

    expect(phone.systemSettings.autoTime).toBe(false);
    expect(screen.queryByText('Automatic time is on')).toBeNull();
  });
});

describe('after root is denied', () => {
  beforeEach(async () => {
    phone = createPhoneAt();
    phone.suLauncher.access = 'denied';
    await openSyncTab({ mode: 'root' });
    await pressSyncNow();
  });

  test('accepting the offer switches to rootless', async () => {
    await pressButton('Switch');

    expect(screen.getByText('Rootless mode')).toBeOnTheScreen();
  });

  test('a declined offer is not repeated', async () => {
    await pressButton('Not now');

    await pressSyncNow();

    expect(screen.queryByText('Switch to rootless?')).toBeNull();
  });

  test('Check root again restores root access', async () => {
    await pressButton('Not now');
    phone.suLauncher.access = 'granted';

    await pressButton('Check root again');
    await advanceTime(500);

    expect(screen.getByText('Root access is back.')).toBeOnTheScreen();
  });
});

describe('in rootless mode', () => {
  beforeEach(() => {
    phone = createPhoneAt('2027-01-01T14:20:00Z');
  });

  test.each([
    [12_000, 'Within threshold'],
    [42_000, 'Over threshold'],
  ])('a phone that is %d ms ahead is rated "%s"', async (stepMs, expected) => {
    phone.clock.stepWallClock(stepMs);
    await openSyncTab();

    await pressSyncNow();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    [true, 'Precision when set by hand: ±1 s'],
    [false, 'Precision when set by hand: up to 30 s'],
  ])('resetsSeconds=%s shows "%s"', async (resetsSeconds, expected) => {
    await openSyncTab({ resetsSeconds });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    [60, 'About 15:20'],
    [1440, 'About 14:20 tomorrow'],
  ])('an interval of %d minutes puts the next check at "%s"', async (intervalMin, expected) => {
    await openSyncTab({ intervalMin });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('turning automatic checks off cancels the next check', async () => {
    await openSyncTab();

    await pressControl('switch', 'Check automatically');

    expect(screen.getByText('Not scheduled')).toBeOnTheScreen();
  });

  test('the notification banner requests the permission', async () => {
    phone.notifier.permission = 'denied';
    await openSyncTab();

    await pressButton('Allow notifications');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('a blocked notification permission leads to the system settings', async () => {
    phone.notifier.permission = 'blocked';
    await openSyncTab();

    await pressButton('Open notification settings');

    expect(phone.systemSettings.visiblePage).toBe('notifications');
  });

  test('the battery banner is removed once the user returns with the exemption', async () => {
    phone.systemSettings.batteryOptimization = true;
    await openSyncTab();
    await pressButton('Open battery settings');

    phone.systemSettings.batteryOptimization = false;
    await act(async () => phone.systemSettings.closePage());

    expect(screen.queryByText('Background runs may be late')).toBeNull();
  });
});
