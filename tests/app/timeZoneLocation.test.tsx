import { act, screen } from '@testing-library/react-native';

import { SAMPLE_POSITIONS } from '@dev/fakes/FakeLocationProvider';
import { openTimeZoneScreen, renderPastFirstFrame } from '@tests/support/openTimeZoneScreen';
import { advanceTime, openTab, pressButton } from '@tests/support/renderApp';
import { createTravelingPhone, ZONE_CHANGE_DURATION_MS } from '@tests/support/startZoneMonitoring';
import { pressControl } from '@tests/support/userActions';

function expectFallbackToSystem() {
  expect(screen.getByRole('radio', { name: /^Follow system/ })).toBeChecked();
  expect(screen.getByText('Location permission denied')).toBeOnTheScreen();
}

describe('the Time zone setting falls back to the system zone, with a banner,', () => {
  it('when the location permission was denied before the start', async () => {
    const phone = createTravelingPhone();
    phone.locationProvider.permission = 'denied';

    await openTimeZoneScreen(phone, { tzMode: 'location' });

    expectFallbackToSystem();
  });

  it('when the permission was revoked after the start', async () => {
    const phone = createTravelingPhone();
    await renderPastFirstFrame(phone, { tzMode: 'location' });
    await openTab('Settings');
    phone.locationProvider.permission = 'denied';

    await pressButton(/^Auto by location/);

    expectFallbackToSystem();
  });

  it('when the user refuses the prompt', async () => {
    const phone = createTravelingPhone();
    Object.assign(phone.locationProvider, { permission: 'undetermined', promptResponse: 'denied' });
    await openTimeZoneScreen(phone, { tzMode: 'zone', tzZone: 'Europe/Rome' });

    await pressControl('radio', /^Auto by location/);

    expectFallbackToSystem();
  });
});

test('a blocked permission links to the app’s system settings', async () => {
  const phone = createTravelingPhone();
  phone.locationProvider.permission = 'blocked';
  await renderPastFirstFrame(phone, { tzMode: 'location' });

  await pressButton('Open app settings');

  expect(phone.systemSettings.visiblePage).toBe('appDetails');
});

test.each([
  ['Location is off', { enabledSources: [] }],
  ['Could not find your location', { position: null }],
  ['Google Play services is missing', { hasPlayServices: false }],
])('"%s" links to the picker', async (expectedTitle, location) => {
  const phone = createTravelingPhone();
  Object.assign(phone.locationProvider, location);
  await openTimeZoneScreen(phone, { tzMode: 'location' });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

  await pressButton('Choose a zone');

  expect(screen.getByLabelText('Search zones')).toBeOnTheScreen();
});

test('a request in progress is shown', async () => {
  const phone = createTravelingPhone();
  phone.locationProvider.unresponsiveSources = ['gps'];

  await openTimeZoneScreen(phone, { tzMode: 'location' });

  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
});

test('the border question opens from the Clock tab and takes an answer', async () => {
  const phone = createTravelingPhone();
  phone.locationProvider.position = SAMPLE_POSITIONS.Badajoz;
  const { settings } = await renderPastFirstFrame(phone, { tzMode: 'location' });

  await pressButton('Choose your side');
  await pressButton(/^Lisbon, Portugal, 00:00/);

  expect(settings.getState()).toMatchObject({ tzMode: 'location', tzZone: 'Europe/Lisbon' });
});

describe('a traveller without root', () => {
  it('is shown the zone to choose, and the date settings', async () => {
    const phone = createTravelingPhone();
    await renderPastFirstFrame(phone, { tzMode: 'location' });
    expect(screen.getByText(/In date settings, choose Tokyo \(UTC\+09:00\)/)).toBeOnTheScreen();

    await pressButton('Open date settings');

    expect(phone.systemSettings.visiblePage).toBe('dateAndTime');
  });

  it('gets a confirmation after setting the zone', async () => {
    const phone = createTravelingPhone();
    await renderPastFirstFrame(phone, { tzMode: 'location' });

    await act(async () => phone.systemSettings.setTimeZoneId('Asia/Tokyo'));

    expect(screen.getByText('Your phone shows Tokyo time')).toBeOnTheScreen();
  });

  it('can dismiss the banner', async () => {
    await renderPastFirstFrame(createTravelingPhone(), { tzMode: 'location' });

    await pressButton('Dismiss');

    expect(screen.queryByText('Set your phone to Tokyo')).not.toBeOnTheScreen();
  });
});

describe('a traveller with root', () => {
  const SETTINGS = { mode: 'root', tzMode: 'location' } as const;

  it('is told that the zone was set, with a link to the picker', async () => {
    await renderPastFirstFrame(createTravelingPhone(), SETTINGS);

    await advanceTime(ZONE_CHANGE_DURATION_MS);

    expect(screen.getByText('Phone set to Tokyo')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a zone' })).toBeOnTheScreen();
  });

  it('is told about an equivalent zone', async () => {
    const phone = createTravelingPhone();
    phone.locationProvider.position = SAMPLE_POSITIONS.Kyiv;
    phone.systemSettings.zoneOffsetOverrides.set('Europe/Kyiv', null);
    await renderPastFirstFrame(phone, SETTINGS);

    await advanceTime(ZONE_CHANGE_DURATION_MS);

    expect(screen.getByText(/^Your phone does not list Kyiv, but Kiev has/)).toBeOnTheScreen();
  });

  it('is told when the zone was not set', async () => {
    const phone = createTravelingPhone();
    phone.suLauncher.programs.alarmBehavior = 'ignored';
    await renderPastFirstFrame(phone, SETTINGS);

    await advanceTime(ZONE_CHANGE_DURATION_MS);

    expect(screen.getByText('Could not set your phone’s zone')).toBeOnTheScreen();
  });

  it('can turn off the automatic time zone', async () => {
    const phone = createTravelingPhone();
    phone.systemSettings.autoTimeZone = true;
    await openTimeZoneScreen(phone, SETTINGS);

    await pressButton('Turn it off');
    await advanceTime(ZONE_CHANGE_DURATION_MS);

    expect(phone.systemSettings.autoTimeZone).toBe(false);
    expect(screen.queryByText('Automatic time zone is on')).not.toBeOnTheScreen();
  });
});
