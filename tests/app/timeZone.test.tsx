import { act, screen } from '@testing-library/react-native';

import { openTimeZoneScreen, renderPastFirstFrame } from '@tests/support/openTimeZoneScreen';
import { advanceTime, openTab, pressButton } from '@tests/support/renderApp';
import { createTravelingPhone, ZONE_CHANGE_DURATION_MS } from '@tests/support/startZoneMonitoring';
import { pressControl, pressSyncNow, typeText } from '@tests/support/userActions';

async function saveOffset(text: string) {
  await pressControl('radio', /^Custom offset/);
  await typeText('Offset from UTC', text);
  await pressButton('Save');
}

async function searchZones(query: string) {
  await pressControl('radio', /^Chosen zone/);
  await typeText('Search zones', query);
}

test('the clock follows a change of the system zone without a restart', async () => {
  const phone = createTravelingPhone();
  phone.systemSettings.setTimeZoneId('Asia/Tokyo');
  await renderPastFirstFrame(phone);
  await pressSyncNow();
  expect(screen.getByLabelText('Time, 09:00')).toBeOnTheScreen();

  await act(async () => phone.systemSettings.setTimeZoneId('America/Toronto'));

  expect(screen.getByLabelText('Time, 19:00')).toBeOnTheScreen();
  expect(screen.getByText(/31 Dec/)).toBeOnTheScreen();
});

test('the Time zone screen shows the database version', async () => {
  await openTimeZoneScreen(createTravelingPhone());

  expect(
    screen.getByLabelText(/^Zone rules, Built-in IANA tz database, 20\d\d[a-z]$/),
  ).toBeOnTheScreen();
});

test('the Time zone screen shows the phone’s version when that is newer', async () => {
  const phone = createTravelingPhone();
  phone.systemSettings.zoneDataVersion = '2099a';

  await openTimeZoneScreen(phone);

  expect(screen.getByLabelText(/^Zone rules, Your phone’s, .*, 2099a$/)).toBeOnTheScreen();
});

test('outdated phone rules are reported beside the right time', async () => {
  const phone = createTravelingPhone();
  phone.systemSettings.setTimeZoneId('Asia/Almaty');
  phone.systemSettings.zoneOffsetOverrides.set('Asia/Almaty', 360);

  await renderPastFirstFrame(phone);

  expect(screen.getByLabelText('Time, 05:00')).toBeOnTheScreen();
  expect(screen.getByText('Your phone’s zone rules are out of date')).toBeOnTheScreen();
});

describe('the zone picker', () => {
  it('shows the current time of a match', async () => {
    await openTimeZoneScreen(createTravelingPhone(), { clock24: false });

    await searchZones('japan');

    expect(
      screen.getByRole('button', { name: 'Tokyo, Japan, 9:00 AM, JST · UTC+09:00' }),
    ).toBeOnTheScreen();
  });

  it('suggests what to try when nothing matches', async () => {
    await openTimeZoneScreen(createTravelingPhone());

    await searchZones('Atlantis');

    expect(screen.getByText('No zone found')).toBeOnTheScreen();
  });

  it('changes the time on the Clock tab', async () => {
    await openTimeZoneScreen(createTravelingPhone());
    await searchZones('nepal');

    await pressButton(/^Kathmandu/);
    await pressButton('Back');
    await openTab('Clock');

    expect(screen.getByLabelText('Time, 05:45')).toBeOnTheScreen();
  });

  it('stays open when the choice cannot be saved', async () => {
    const phone = createTravelingPhone();
    await openTimeZoneScreen(phone);
    await searchZones('nepal');
    phone.keyValueStorage.shouldFailWrites = true;

    await pressButton(/^Kathmandu/);

    expect(screen.getByText(/^Could not save the change/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('nepal')).toBeOnTheScreen();
  });
});

describe('a custom offset', () => {
  it('is saved from the text as typed', async () => {
    const { settings } = await openTimeZoneScreen(createTravelingPhone());

    await saveOffset('gmt -3.5');

    expect(settings.getState()).toMatchObject({ tzMode: 'offset', tzOffsetMin: -210 });
    expect(screen.getByText('20:30')).toBeOnTheScreen();
  });

  it('is rejected between two steps', async () => {
    const { settings } = await openTimeZoneScreen(createTravelingPhone());

    await saveOffset('+5:20');

    expect(screen.getByText('−12:00 to +14:00, in 15-minute steps')).toBeOnTheScreen();
    expect(settings.getState().tzMode).toBe('system');
  });

  it('is applied by root on request', async () => {
    const phone = createTravelingPhone();
    await openTimeZoneScreen(phone, { mode: 'root' });
    await saveOffset('5');

    await pressButton('Set phone’s zone');
    await advanceTime(ZONE_CHANGE_DURATION_MS);

    expect(phone.systemSettings.getTimeZoneId()).toBe('Etc/GMT-5');
    expect(screen.getByText('Phone set to UTC+05:00')).toBeOnTheScreen();
  });

  it('says why root cannot apply it', async () => {
    await openTimeZoneScreen(createTravelingPhone(), { mode: 'root' });

    await saveOffset('5:15');

    expect(screen.getByText(/^Your phone cannot be set to UTC\+05:15, because/)).toBeOnTheScreen();
  });
});
