import { act, screen } from '@testing-library/react-native';

import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import { createPhoneAhead } from '@tests/support/createPhoneAhead';
import { advanceTimeTo, openAssistScreen } from '@tests/support/openAssistScreen';
import { advanceTime, pressButton } from '@tests/support/renderApp';

async function returnToApp(phone: FakePlatform) {
  act(() => phone.systemSettings.closePage());
  await advanceTime(3000);
}

/** Enters 14:33 in Settings, presses OK at `utcTime`, and returns to the app. */
async function confirmTargetAt(phone: FakePlatform, utcTime: string) {
  await pressButton('Open date settings');
  await advanceTimeTo(utcTime);
  act(() => phone.clock.setWallClock(Date.parse('2027-01-09T14:33:00Z')));
  await returnToApp(phone);
}

describe('Open date settings', () => {
  test('opens Settings under the overlay', async () => {
    const phone = createPhoneAhead();
    await openAssistScreen(phone);

    await pressButton('Open date settings');

    expect(phone.systemSettings.visiblePage).toBe('dateAndTime');
    expect(phone.countdownOverlay.getFrame()).toMatchObject({
      title: 'Enter 14:33',
      isOverlayVisible: true,
    });
  });

  test('asks for the permission that the countdown notification needs', async () => {
    const phone = createPhoneAhead();
    await openAssistScreen(phone);
    expect(phone.notifier.permission).toBe('undetermined');

    await pressButton('Open date settings');

    expect(phone.notifier.permission).toBe('granted');
  });

  test('works with neither the notification nor the overlay permission', async () => {
    const phone = createPhoneAhead();
    phone.notifier.promptResponse = 'denied';
    phone.countdownOverlay.isOverlayPermitted = false;
    await openAssistScreen(phone);

    await confirmTargetAt(phone, '14:33:00.300');

    expect(screen.getByText('Your clock is set')).toBeOnTheScreen();
  });

  test('says what to do when Settings does not open', async () => {
    const phone = createPhoneAhead();
    jest.spyOn(phone.systemSettings, 'openPage').mockRejectedValue(new Error('No activity'));
    await openAssistScreen(phone);

    await pressButton('Open date settings');

    expect(screen.getByText('Could not open the date settings')).toBeOnTheScreen();
  });
});

describe('the offer of the overlay permission', () => {
  test('disappears when the user returns with the permission', async () => {
    const phone = createPhoneAhead();
    phone.countdownOverlay.isOverlayPermitted = false;
    jest
      .spyOn(phone.countdownOverlay, 'openOverlayPermissionPage')
      .mockImplementation(async () => phone.appLifecycle.setForeground(false));
    await openAssistScreen(phone);

    await pressButton(/Countdown overlay/);
    phone.countdownOverlay.isOverlayPermitted = true;
    await returnToApp(phone);

    expect(screen.getByText('Enter this time')).toBeOnTheScreen();
    expect(screen.queryByText('Countdown overlay')).toBeNull();
  });

  test('names the setting when its page does not open', async () => {
    const phone = createPhoneAhead();
    phone.countdownOverlay.isOverlayPermitted = false;
    jest
      .spyOn(phone.countdownOverlay, 'openOverlayPermissionPage')
      .mockRejectedValue(new Error('No activity'));
    await openAssistScreen(phone);

    await pressButton(/Countdown overlay/);

    expect(screen.getByText(/Display over other apps/)).toBeOnTheScreen();
  });
});

test('blocked notifications can be allowed from the countdown', async () => {
  const phone = createPhoneAhead();
  phone.notifier.permission = 'blocked';
  await openAssistScreen(phone);

  await pressButton(/Countdown notification/);

  expect(phone.systemSettings.visiblePage).toBe('notifications');
});

describe('the return from Settings', () => {
  test('shows the new offset after OK on the long pip', async () => {
    const phone = createPhoneAhead();
    await openAssistScreen(phone);

    await confirmTargetAt(phone, '14:33:00.300');

    expect(screen.getByText('Your clock is set')).toBeOnTheScreen();
    expect(screen.getByText('+300 ms')).toBeOnTheScreen();
  });

  test('stores one manual event', async () => {
    const phone = createPhoneAhead();
    const { repositories } = await openAssistScreen(phone);

    await confirmTargetAt(phone, '14:33:00.300');

    expect(await repositories.syncEvents.getEventPage(10)).toMatchObject([
      { kind: 'manual', result: 'ok', applied: false, correctedMs: -42_300 },
      { kind: 'check' },
    ]);
  });

  test('says how far off the clock is after a late OK', async () => {
    const phone = createPhoneAhead();
    await openAssistScreen(phone);

    await confirmTargetAt(phone, '14:33:03.400');

    expect(screen.getByText('Still 3.4 s behind')).toBeOnTheScreen();
  });

  test('counts down to a new target after Try again', async () => {
    const phone = createPhoneAhead();
    await openAssistScreen(phone);
    await confirmTargetAt(phone, '14:33:03.400');

    await pressButton('Try again');

    expect(screen.getByText('Enter 14:34 and wait')).toBeOnTheScreen();
  });

  test('says so when the clock was not changed', async () => {
    const phone = createPhoneAhead();
    await openAssistScreen(phone);

    await pressButton('Open date settings');
    await returnToApp(phone);

    expect(screen.getByText(/^The clock was not changed\./)).toBeOnTheScreen();
  });

  test('offers to check again when the re-check fails', async () => {
    const phone = createPhoneAhead();
    await openAssistScreen(phone);
    phone.networkMonitor.setConnected(false);
    await confirmTargetAt(phone, '14:33:00.300');
    expect(screen.getByText('No network connection')).toBeOnTheScreen();

    phone.networkMonitor.setConnected(true);
    await pressButton('Check again');
    await advanceTime(3000);

    expect(screen.getByText('Your clock is set')).toBeOnTheScreen();
    expect(screen.queryByText('No network connection')).toBeNull();
  });
});
