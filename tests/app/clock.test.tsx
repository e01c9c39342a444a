import { act, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, renderApp } from '@tests/support/renderApp';
import { createPhoneAt } from '@tests/support/startServices';
import { pressSyncNow, selectMenuItem } from '@tests/support/userActions';

let phone;

beforeEach(() => {
  phone = createPhoneAt('2027-01-01T14:00:00Z');
});

function getReferenceDigits() {
  return screen.getByTestId('reference-time', { includeHiddenElements: true });
}

describe('on a phone that is 42 s ahead, after Sync now', () => {
  beforeEach(async () => {
    phone.clock.stepWallClock(42_000);
    await renderApp(phone);
    await pressSyncNow();
  });

  test('the offset and the round trip are shown', () => {
    expect(screen.getByText(/^−42\.00[01] s$/)).toBeOnTheScreen();
    expect(screen.getByText('18 ms')).toBeOnTheScreen();
  });

  test('the dial shows reference time, and the tile device time', () => {
    expect(getReferenceDigits()).toHaveTextContent('14:00:03');
    expect(screen.getByTestId('device-time')).toHaveTextContent('14:00:45');
  });

  test('the offset follows an external clock change at once', async () => {
    await act(async () => phone.clock.stepWallClock(600_000));

    expect(screen.getByText('−10 min 42 s')).toBeOnTheScreen();
  });

  test('a tap on the clock switches to 12-hour time', async () => {
    await pressButton('Time, 14:00');

    expect(getReferenceDigits()).toHaveTextContent('2:00:03');
  });

  test('a tap on the date shows the time since the sync', async () => {
    await pressButton('Friday, 1 January');

    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
  });

  test('a tap on the server shows its details', async () => {
    await pressButton(/pool\.ntp\.org/);

    const labels = screen.getAllByLabelText(/: /).map((field) => field.props['aria-label']);
    expect(labels).toEqual([
      'Host: pool.ntp.org',
      'IP address: 192.0.2.1',
      'Stratum: 2 · secondary',
      'Reference ID: 198.51.100.7',
      'Leap indicator: 0 · no warning',
      'Protocol version: 4',
      'Precision: 0.12 µs',
      'Poll: 64 s',
      'Root delay: 3.2 ms',
      'Root dispersion: 0.9 ms',
      'Last round trip: 18 ms',
    ]);
  });

  test('a reboot marks the time as not checked', async () => {
    screen.unmount();
    phone.clock.simulateReboot();

    await renderApp(phone);

    expect(screen.getByText('Not checked since restart')).toBeOnTheScreen();
  });
});

test('a tap on the offset syncs', async () => {
  await renderApp(phone);

  await pressButton(/Sync to see how far off/);
  await advanceTime(1000);

  expect(screen.getByText('On time')).toBeOnTheScreen();
});

test('the device time includes its date when that is wrong', async () => {
  phone.clock.setWallClock(0);
  await renderApp(phone);

  await pressSyncNow();

  expect(screen.getByText('1 Jan 1970')).toBeOnTheScreen();
});

test('a sync shows its sample progress', async () => {
  await renderApp(phone);

  await pressButton('Sync now');
  await advanceTime(40);

  expect(screen.getByText('Sample 2 of 4')).toBeOnTheScreen();
});

describe('with a silent server, Sync now', () => {
  async function startSync() {
    phone.udpTransport.configureAllServers({ response: 'silent' });
    const services = await renderApp(phone, { server: '192.0.2.99', timeoutMs: 2000 });
    await pressButton('Sync now');
    return services;
  }

  test('shows a message when the timeout expires', async () => {
    await startSync();
    await advanceTime(1990);
    expect(screen.queryByText('Server did not answer in 2 s')).toBeNull();

    await advanceTime(20);

    expect(screen.getByText('Server did not answer in 2 s')).toBeOnTheScreen();
  });

  test('stores a timeout event', async () => {
    const { repositories } = await startSync();

    await advanceTime(2010);

    expect(await repositories.syncEvents.getEventPage(10)).toMatchObject([{ result: 'timeout' }]);
  });
});

describe('in airplane mode, Sync now', () => {
  let syncEvents;

  beforeEach(async () => {
    phone.networkMonitor.setConnected(false);
    syncEvents = (await renderApp(phone)).repositories.syncEvents;
    await pressSyncNow();
  });

  test('shows a message', () => {
    expect(screen.getByText('No network connection')).toBeOnTheScreen();
  });

  test('stores a noNetwork event', async () => {
    expect(await syncEvents.getEventPage(10)).toMatchObject([{ result: 'noNetwork' }]);
  });

  test('sends no DNS query and no datagram', () => {
    expect(phone.dnsResolver.requestedHosts).toEqual([]);
    expect(phone.udpTransport.sentDatagrams).toEqual([]);
  });
});

test.each([
  ['Sync now', 'Contacting the server…'],
  ['Server details', 'No reply yet'],
  ['Use 12-hour clock', '2:00:00'],
])('the menu action "%s" shows "%s"', async (action, expected) => {
  await renderApp(phone);

  await selectMenuItem(action);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the clock does not tick behind another tab', async () => {
  await renderApp(phone);
  await openTab('Settings');

  await advanceTime(5000);

  expect(getReferenceDigits()).toHaveTextContent('14:00:00');
});

test('the clock does not tick in the background', async () => {
  await renderApp(phone);
  act(() => phone.appLifecycle.setForeground(false));

  await advanceTime(5000);

  expect(getReferenceDigits()).toHaveTextContent('14:00:00');
});

test('the clock is current as soon as the app returns', async () => {
  await renderApp(phone);
  act(() => phone.appLifecycle.setForeground(false));
  await advanceTime(5000);

  await act(async () => phone.appLifecycle.setForeground(true));

  expect(getReferenceDigits()).toHaveTextContent('14:00:05');
});
