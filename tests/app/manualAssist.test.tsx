import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createServices } from '@/services/createServices';
import { createPhoneAhead } from '@tests/support/createPhoneAhead';
import { matchMeasuredMs } from '@tests/support/matchMeasuredMs';
import { advanceTimeTo, openAssistScreen } from '@tests/support/openAssistScreen';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';
import { advanceUntilSettled, startServices } from '@tests/support/startServices';
import { pressControl } from '@tests/support/userActions';

const TARGET_LABEL = 'Enter 14:33, Saturday, 9 January 2027';

function matchUtcTime(utcTime: string) {
  return matchMeasuredMs(Date.parse(`2027-01-09T${utcTime}Z`));
}

describe('the countdown', () => {
  test('shows the next whole minute', async () => {
    await openAssistScreen(createPhoneAhead());

    expect(screen.getByLabelText(TARGET_LABEL)).toBeOnTheScreen();
  });

  test('sounds the pips at :55 to :00', async () => {
    const phone = createPhoneAhead();
    phone.pipPlayer.latencyMs = 120;
    await openAssistScreen(phone);

    await advanceTimeTo('14:33:01');

    expect(phone.pipPlayer.getSoundedPips()).toEqual([
      { onsetTrueTimeMs: matchUtcTime('14:32:55'), durationMs: 100 },
      { onsetTrueTimeMs: matchUtcTime('14:32:56'), durationMs: 100 },
      { onsetTrueTimeMs: matchUtcTime('14:32:57'), durationMs: 100 },
      { onsetTrueTimeMs: matchUtcTime('14:32:58'), durationMs: 100 },
      { onsetTrueTimeMs: matchUtcTime('14:32:59'), durationMs: 100 },
      { onsetTrueTimeMs: matchUtcTime('14:33:00'), durationMs: 500 },
    ]);
  });

  test('adds the following minute once under 15 s are left', async () => {
    await openAssistScreen(createPhoneAhead());
    await advanceTimeTo('14:32:45');
    expect(screen.queryByText('Then 14:34')).toBeNull();

    await advanceTimeTo('14:32:46');

    expect(screen.getByRole('timer')).toHaveTextContent(/^14seconds to go$/);
    expect(screen.getByText('Then 14:34')).toBeOnTheScreen();
  });

  test('rolls over when the minute passes', async () => {
    await openAssistScreen(createPhoneAhead(), { clock24: false });

    await advanceTimeTo('14:33:00');

    expect(screen.getByLabelText('Enter 2:34 PM, Saturday, 9 January 2027')).toBeOnTheScreen();
  });

  test('uses the zone of the phone, not the zone that the app displays', async () => {
    await openAssistScreen(createPhoneAhead(), { tzMode: 'zone', tzZone: 'Asia/Tokyo' });

    expect(screen.getByLabelText(TARGET_LABEL)).toBeOnTheScreen();
  });

  test('keeps the screen on until it closes', async () => {
    const phone = createPhoneAhead();
    await openAssistScreen(phone);
    expect(phone.powerManager.screenLocks.size).toBe(1);

    await pressButton('Back');

    expect(phone.powerManager.screenLocks.size).toBe(0);
  });
});

describe('the steps', () => {
  test('account for the kept seconds once the switch is off', async () => {
    await openAssistScreen(createPhoneAhead());

    await pressControl('switch', 'Device resets seconds');

    expect(screen.getByText('Enter 14:32')).toBeOnTheScreen();
    expect(screen.getByText('Press OK before the countdown ends')).toBeOnTheScreen();
  });

  test('include the date when the phone has the wrong one', async () => {
    const phone = createPhoneAhead();
    phone.clock.setWallClock(0);

    await openAssistScreen(phone);

    expect(screen.getByText('Set the date to Saturday, 9 January 2027')).toBeOnTheScreen();
  });

  test('put the date before the time when the phone is in 1970', async () => {
    const phone = createPhoneAhead();
    phone.clock.setWallClock(0);

    await openAssistScreen(phone);

    const [firstStep] = screen.getAllByText(/^Set the date|and wait$/);
    expect(firstStep).toHaveTextContent(/^Set the date/);
  });

  test('say that automatic time is on', async () => {
    const phone = createPhoneAhead();
    phone.systemSettings.autoTime = true;

    await openAssistScreen(phone);

    expect(screen.getByText('Still on')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('the target comes from the last sync, with its age', async () => {
    const phone = createPhoneAhead('14:20:00');
    const { sync } = await startServices(phone);
    await advanceUntilSettled(sync.runSync({ type: 'syncNow' }));
    await jest.advanceTimersByTimeAsync(740_000);
    phone.networkMonitor.setConnected(false);

    await openAssistScreen(phone);

    expect(screen.getByLabelText(TARGET_LABEL)).toBeOnTheScreen();
    expect(screen.getByText(/^Using your sync from 12 min ago\./)).toBeOnTheScreen();
  });

  test('there is no target before the first sync', async () => {
    const phone = createPhoneAhead();
    phone.networkMonitor.setConnected(false);

    await openAssistScreen(phone);

    expect(screen.getByText('No exact time yet')).toBeOnTheScreen();
    expect(screen.queryByText('Enter this time')).toBeNull();
  });

  test('Try again shows the target once there is a network', async () => {
    const phone = createPhoneAhead();
    phone.networkMonitor.setConnected(false);
    await openAssistScreen(phone);

    phone.networkMonitor.setConnected(true);
    await pressButton('Try again');
    await advanceTime(3000);

    expect(screen.getByLabelText(TARGET_LABEL)).toBeOnTheScreen();
  });
});

describe('a tap on the offset alert', () => {
  test('opens the countdown in the running app', async () => {
    const phone = createPhoneAhead();
    await renderApp(phone);

    act(() => phone.notifier.tapNotification('offsetAlert'));
    await advanceTime(3000);

    expect(screen.getByLabelText(TARGET_LABEL)).toBeOnTheScreen();
  });

  test('opens the countdown on a cold start', async () => {
    const phone = createPhoneAhead();
    await startServices(phone);

    phone.notifier.tapNotification('offsetAlert');
    render(<App services={createServices(phone)} />);

    expect(await screen.findByLabelText(TARGET_LABEL)).toBeOnTheScreen();
  });
});
