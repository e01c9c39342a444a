import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, renderApp } from '@tests/support/renderApp';
import { createPhoneAt } from '@tests/support/startServices';
import { pressControl, pressHardwareBack, typeText } from '@tests/support/userActions';

let phone;
let services;

beforeEach(async () => {
  phone = createPhoneAt();
  services = await renderApp(phone);
  await openTab('Settings');
});

async function saveText(rowName, label, text) {
  await pressButton(rowName);
  await typeText(label, text);
  await pressButton('Save');
}

async function saveChoice(rowName, optionName) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
  await pressButton('Save');
  await advanceTime(500);
}

test('an interval of 5 minutes is rejected with the range', async () => {
  await saveText(/^Interval/, 'Minutes', '5');

  expect(screen.getByText('15 min–24 h')).toBeOnTheScreen();
  expect(services.settings.getState().intervalMin).toBe(60);
});

test.each([
  ['Interval', 'Minutes', '90', 'Interval, Every 1 h 30 min'],
  ['Timeout', 'Milliseconds', '2 500', 'Timeout, 2.5 s'],
  ['Alert threshold', 'Seconds', '1,5', 'Alert threshold, 1.5 s'],
  ['Server', 'Host name or IP address', 'Time.Example.', 'Server, time.example'],
])('the %s row shows a saved value', async (title, label, text, expected) => {
  await saveText(new RegExp(`^${title}`), label, text);

  expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
});

test('a preset fills the input', async () => {
  await pressButton(/^Interval/);

  await pressButton('6 h');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('360');
});

test('an interval under 30 minutes on the pool shows the advice of the pool', async () => {
  await pressButton(/^Interval/);

  await typeText('Minutes', '29');

  expect(screen.getByText(/at least 30 minutes between checks/)).toBeOnTheScreen();
});

test('the Precise protocol is stored as burst', async () => {
  await saveChoice(/^Protocol/, /^Precise/);

  expect(services.settings.getState().protocol).toBe('burst');
});

test.each([
  ['Sync on boot', { syncOnBoot: false }],
  ['Device resets seconds', { resetsSeconds: false }],
  ['Haptic feedback', { haptics: false }],
  ['Sync notification', { syncNotify: true }],
])('the "%s" switch saves its setting', async (name, expected) => {
  await pressControl('switch', name);

  expect(services.settings.getState()).toMatchObject(expected);
});

test('a tap plays no haptic once haptics are off', async () => {
  await pressControl('switch', 'Haptic feedback');
  expect(phone.haptics.playedEffects).toEqual(['tap', 'tap']);

  await pressButton(/^Interval/);

  expect(phone.haptics.playedEffects).toEqual(['tap', 'tap']);
});

test('the dark scheme and the 12-hour clock survive a restart', async () => {
  await saveChoice(/^Colour scheme/, /^Dark/);
  await saveChoice(/^Clock format/, /^12-hour/);
  screen.unmount();

  await renderApp(phone);
  await openTab('Settings');

  expect(screen.getByRole('button', { name: 'Colour scheme, Dark' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock format, 12-hour' })).toBeOnTheScreen();
});

test('a failed write is reported and keeps the typed text', async () => {
  phone.keyValueStorage.shouldFailWrites = true;

  await saveText(/^Interval/, 'Minutes', '45');

  expect(screen.getByText(/Could not save the change/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('45');
});

test('the Back button closes a dialog', async () => {
  await pressButton(/^Interval/);

  await pressHardwareBack();

  expect(screen.queryByLabelText('Minutes')).toBeNull();
});

describe('testing a typed server', () => {
  beforeEach(async () => {
    await pressButton(/^Server/);
    await typeText('Host name or IP address', 'time.example');
    await pressButton('Test server');
    await advanceTime(500);
  });

  test('queries that server', () => {
    expect(phone.dnsResolver.requestedHosts).toEqual(['time.example']);
    expect(screen.getByText('Stratum 2 · answered in 18 ms')).toBeOnTheScreen();
  });

  test('records no event', async () => {
    expect(await services.repositories.syncEvents.getEventPage(10)).toEqual([]);
  });

  test('drops its result when the text changes', async () => {
    await typeText('Host name or IP address', 'other.example');

    expect(screen.queryByText('This server works')).toBeNull();
  });
});

test('root mode is refused on a phone without root', async () => {
  await saveChoice(/^Mode/, /^Root,/);

  expect(screen.getByText('No root access found')).toBeOnTheScreen();
  expect(services.settings.getState().mode).toBe('rootless');
});

test('the mode changes in both directions on a rooted phone', async () => {
  phone.suLauncher.access = 'granted';

  await saveChoice(/^Mode/, /^Root,/);
  expect(services.settings.getState().mode).toBe('root');
  await saveChoice(/^Mode/, /^Rootless,/);

  expect(services.settings.getState().mode).toBe('rootless');
});
