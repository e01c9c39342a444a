import { act, screen } from '@testing-library/react-native';

import type { Settings } from '@/models/Settings';
import { createPhoneAhead } from '@tests/support/createPhoneAhead';
import { advanceTimeTo } from '@tests/support/openAssistScreen';
import { advanceTime, openTab, pressButton, renderApp } from '@tests/support/renderApp';
import { pressControl } from '@tests/support/userActions';

/** Returns at 14:32:50 UTC on the Clock tab, 20 s after a sync. */
async function renderSyncedApp(settings: Partial<Settings> = {}) {
  const phone = createPhoneAhead();
  phone.systemSettings.setTimeZoneId('Europe/Berlin');
  await renderApp(phone, settings);
  await pressButton('Sync now');
  await advanceTimeTo('14:32:50');
  return phone;
}

describe('the pips toggle', () => {
  test('sounds the pips', async () => {
    const phone = await renderSyncedApp();

    await pressButton('Turn pips on');
    await advanceTimeTo('14:33:01');

    expect(phone.pipPlayer.getSoundedPips()).toHaveLength(6);
  });

  test('carries over into the full-screen clock and back without losing a pip', async () => {
    const phone = await renderSyncedApp();
    await pressButton('Turn pips on');

    await advanceTimeTo('14:32:55.900');
    await pressButton('Full-screen clock');
    await advanceTimeTo('14:32:57.900');
    await pressButton('Close full-screen clock');
    await advanceTimeTo('14:33:01');

    expect(phone.pipPlayer.getSoundedPips()).toHaveLength(6);
  });

  test.each([
    ['a second press', () => pressButton('Turn pips off')],
    ['a change of tab', () => openTab('Sync')],
  ])('stops the pips and releases the screen after %s', async (_cause, triggerStop) => {
    const phone = await renderSyncedApp();
    await pressButton('Turn pips on');

    await triggerStop();

    expect(phone.pipPlayer.isPlaying).toBe(false);
    expect(phone.powerManager.screenLocks.size).toBe(0);
  });

  test('plays only after the sync that it offers when there is no reference time', async () => {
    const phone = createPhoneAhead();
    await renderApp(phone);
    await pressButton('Turn pips on');
    await advanceTime(500);
    expect(phone.pipPlayer.isPlaying).toBe(false);

    await pressButton('Sync first');
    await advanceTime(3000);

    expect(phone.pipPlayer.isPlaying).toBe(true);
  });

  test('reports a player that fails', async () => {
    const phone = await renderSyncedApp();
    jest.spyOn(phone.pipPlayer, 'startLoop').mockRejectedValue(new Error('No audio output'));

    await pressButton('Turn pips on');

    expect(screen.getByText(/^Could not play the pips/)).toBeOnTheScreen();
  });
});

describe('the full-screen clock', () => {
  test('shows the reference time of the next frame in hundredths of a second', async () => {
    await renderSyncedApp();
    await pressButton('Full-screen clock');

    await advanceTimeTo('14:32:51.360');

    expect(screen.getByRole('timer')).toHaveTextContent('15:32:51.37');
  });

  test('switches to UTC', async () => {
    await renderSyncedApp({ clock24: false });
    await pressButton('Full-screen clock');

    await pressControl('radio', 'UTC');

    expect(screen.getByRole('timer', { name: '2:32 PM' })).toBeOnTheScreen();
    expect(screen.getByText('Reference time · UTC')).toBeOnTheScreen();
  });

  test('shows an error bound that grows with the age of the sync', async () => {
    const phone = await renderSyncedApp({ autoSync: false });
    await pressButton('Full-screen clock');
    expect(screen.getByText('±15 ms · synced 19 s ago')).toBeOnTheScreen();

    act(() => phone.appLifecycle.setForeground(false));
    await advanceTimeTo('16:32:50');
    await act(async () => phone.appLifecycle.setForeground(true));

    expect(screen.getByText('±375 ms · synced 2 h ago')).toBeOnTheScreen();
  });

  test('labels device time before the first sync', async () => {
    await renderApp(createPhoneAhead());

    await pressButton('Full-screen clock');

    expect(screen.getByText('Device time · UTC')).toBeOnTheScreen();
  });

  test('reports a sync that fails', async () => {
    const phone = createPhoneAhead();
    phone.networkMonitor.setConnected(false);
    await renderApp(phone);
    await pressButton('Full-screen clock');

    await pressButton(/Not synced yet/);

    expect(await screen.findByText(/^No network connection\. /)).toBeOnTheScreen();
  });

  test('keeps the screen on until it closes', async () => {
    const phone = await renderSyncedApp();
    await pressButton('Full-screen clock');
    expect(phone.powerManager.screenLocks.size).toBe(1);

    await pressButton('Close full-screen clock');

    expect(phone.powerManager.screenLocks.size).toBe(0);
  });

  test('reads no clock while the app is in the background', async () => {
    const phone = await renderSyncedApp({ autoSync: false });
    await pressButton('Full-screen clock');
    await pressButton('Turn pips on');
    act(() => phone.appLifecycle.setForeground(false));
    await advanceTime(1);
    const getWallClockMs = jest.spyOn(phone.clock, 'getWallClockMs');

    await advanceTime(120_000);

    expect(getWallClockMs).not.toHaveBeenCalled();
  });
});
