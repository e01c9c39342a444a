import { act, fireEvent, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Keyboard } from 'react-native';

import { advanceTime, openTab, pressButton, renderApp } from '@tests/support/renderApp';
import { createPhoneAt } from '@tests/support/startServices';
import { pressHardwareBack, typeText } from '@tests/support/userActions';

let phone;

beforeEach(() => {
  phone = createPhoneAt();
});

afterEach(() => {
  jest.restoreAllMocks();
});

async function tapOffsetAlert() {
  act(() => phone.notifier.tapNotification('offsetAlert'));
  await advanceTime(3000);
}

describe('with a dialog open', () => {
  beforeEach(async () => {
    await renderApp(phone);
    await openTab('Settings');
    await pressButton(/^Interval,/);
  });

  test('a screen reader cannot reach the screen behind it', () => {
    expect(screen.queryByRole('switch', { name: 'Sync on boot' })).toBeNull();
  });

  test('Back closes it and stays on its screen', async () => {
    await pressHardwareBack();

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    expect(screen.getByRole('switch', { name: 'Sync on boot' })).toBeOnTheScreen();
  });

  test('it does not cover a screen that a notification opens', async () => {
    await tapOffsetAlert();

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Open date settings' })).toBeOnTheScreen();
  });

  test('its typed text survives a visit to another screen', async () => {
    await typeText('Minutes', '45');
    await tapOffsetAlert();

    await pressHardwareBack();

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('45');
  });
});

test('a dialog closes the keyboard, which would cover its buttons', async () => {
  await renderApp(phone, { firstLaunchCompleted: false });
  await advanceTime(1000);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Continue');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('Back closes the overflow menu', async () => {
  await renderApp(phone);
  await pressButton('More options');

  fireEvent(screen.getByRole('menuitem', { name: 'Sync now' }), 'requestClose');

  expect(screen.queryByRole('menuitem')).toBeNull();
});

test('the dark scheme has light navigation buttons on a phone in light mode', async () => {
  await renderApp(phone, { scheme: 'dark' });

  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
});

test('the hibernation banner opens the app settings', async () => {
  phone.systemSettings.hibernation = true;
  await renderApp(phone);
  await openTab('Sync');

  await pressButton('Open app settings');

  expect(phone.systemSettings.visiblePage).toBe('appDetails');
});
