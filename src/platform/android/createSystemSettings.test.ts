import { startAndroidPlatform } from '@tests/support/native/startAndroidPlatform';

function getLinking() {
  return jest.requireActual<typeof import('react-native')>('react-native').Linking;
}

describe('createSystemSettings', () => {
  it('reads a changed system zone without a restart', () => {
    const { phone, platform } = startAndroidPlatform();

    phone.systemSettings.setTimeZoneId('America/Toronto');

    expect(platform.systemSettings.getTimeZoneId()).toBe('America/Toronto');
    expect(platform.systemSettings.getSystemOffsetMin(Date.UTC(2027, 0, 1))).toBe(-300);
  });

  it.each([
    ['UTC', '2027-01-01T00:00:00Z', 0],
    ['Asia/Kathmandu', '2027-01-01T00:00:00Z', 345],
    ['America/St_Johns', '2027-01-01T00:00:00Z', -210],
    ['Etc/GMT-5', '2027-01-01T00:00:00Z', 300],
    ['America/New_York', '2027-03-14T06:59:59Z', -300],
    ['America/New_York', '2027-03-14T07:00:00Z', -240],
  ])('gives %s at %s an offset of %d min', (zoneId, isoTime, expectedOffsetMin) => {
    const { systemSettings } = startAndroidPlatform().platform;

    expect(systemSettings.getZoneOffsetMin(zoneId, Date.parse(isoTime))).toBe(expectedOffsetMin);
  });

  it('gives no offset for a zone that the phone lacks', () => {
    const { systemSettings } = startAndroidPlatform().platform;

    expect(systemSettings.getZoneOffsetMin('Europe/Unknown', Date.UTC(2027, 0, 1))).toBeNull();
  });

  it('reports battery optimisation for an app that is not exempt', () => {
    const { phone, platform } = startAndroidPlatform();
    phone.systemSettings.batteryOptimization = true;

    expect(platform.systemSettings.isBatteryOptimizationEnabled()).toBe(true);
  });

  it('reports hibernation for an app that is not exempt', () => {
    const { phone, platform } = startAndroidPlatform();
    phone.systemSettings.hibernation = true;

    expect(platform.systemSettings.isHibernationEnabled()).toBe(true);
  });

  it('reports clock changes until the listener is removed', () => {
    const { phone, platform } = startAndroidPlatform();
    const listener = jest.fn();
    const unsubscribe = platform.systemSettings.subscribeToTimeChanges(listener);

    phone.clock.stepWallClock(60_000);
    unsubscribe();
    phone.clock.stepWallClock(60_000);

    expect(listener.mock.calls).toEqual([[]]);
  });

  it.each([
    ['dateAndTime', 'android.settings.DATE_SETTINGS'],
    ['batteryOptimization', 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ] as const)('opens the %s page with %s', async (page, expectedAction) => {
    await startAndroidPlatform().platform.systemSettings.openPage(page);

    expect(getLinking().sendIntent).toHaveBeenCalledWith(expectedAction, undefined);
  });

  it('opens the app details', async () => {
    await startAndroidPlatform().platform.systemSettings.openPage('appDetails');

    expect(getLinking().openSettings).toHaveBeenCalled();
  });

  it("opens this app's notification page", async () => {
    await startAndroidPlatform().platform.systemSettings.openPage('notifications');

    expect(getLinking().sendIntent).toHaveBeenCalledWith(
      'android.settings.APP_NOTIFICATION_SETTINGS',
      [{ key: 'android.provider.extra.APP_PACKAGE', value: 'app.sixpip' }],
    );
  });

  it('opens the app details for notifications on Android 7', async () => {
    const { native, platform } = startAndroidPlatform();
    native.systemSettings.getApiLevel.mockReturnValue(25);

    await platform.systemSettings.openPage('notifications');

    expect(getLinking().openSettings).toHaveBeenCalled();
  });

  it('rejects when no activity handles a page', async () => {
    const { systemSettings } = startAndroidPlatform().platform;
    jest.mocked(getLinking().sendIntent).mockRejectedValue(new Error('Could not launch Intent'));

    await expect(systemSettings.openPage('dateAndTime')).rejects.toThrow('Could not launch Intent');
  });
});
