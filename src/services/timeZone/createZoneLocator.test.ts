import { SAMPLE_POSITIONS } from '@dev/fakes/FakeLocationProvider';
import {
  createTravelingPhone,
  leaveAndReturn,
  startZoneMonitoring,
} from '@tests/support/startZoneMonitoring';

describe('following the location', () => {
  it('shows the located zone once the user grants the permission', async () => {
    const phone = createTravelingPhone();
    phone.locationProvider.permission = 'undetermined';
    const { timeZone } = await startZoneMonitoring(phone);

    await timeZone.followLocation();

    expect(timeZone.getState().displayZone.name).toBe('Asia/Tokyo');
  });

  it.each([
    ['root', 'root'],
    ['rootless', 'user'],
  ] as const)('in %s mode stores the resolution as applied by %s', async (mode, appliedBy) => {
    const { repositories } = await startZoneMonitoring(createTravelingPhone(), {
      mode,
      tzMode: 'location',
    });

    expect(repositories.tzResolution.getState().record).toEqual({
      at: 1798761600000,
      lat: 35.682,
      lon: 139.759,
      source: 'gps',
      zone: 'Asia/Tokyo',
      appliedBy,
    });
  });

  it('announces a new zone on return to the app', async () => {
    const phone = createTravelingPhone();
    const { timeZone } = await startZoneMonitoring(phone, {
      tzMode: 'location',
      tzZone: 'Asia/Tokyo',
    });
    phone.locationProvider.position = SAMPLE_POSITIONS.Toronto;

    await leaveAndReturn(phone);

    expect(timeZone.getState()).toMatchObject({
      displayZone: { name: 'America/Toronto' },
      alert: 'phoneZone',
    });
  });

  it('announces nothing when the zone is unchanged', async () => {
    const { timeZone } = await startZoneMonitoring(createTravelingPhone(), {
      tzMode: 'location',
      tzZone: 'Asia/Tokyo',
    });

    expect(timeZone.getState().alert).toBeNull();
  });

  it('keeps the last located zone when there is no fix', async () => {
    const phone = createTravelingPhone();
    const { timeZone } = await startZoneMonitoring(phone, { tzMode: 'location' });
    phone.locationProvider.position = null;

    await leaveAndReturn(phone);

    expect(timeZone.getState()).toMatchObject({
      displayZone: { name: 'Asia/Tokyo' },
      locationIssue: { type: 'noFix' },
    });
  });

  it('does not repeat a dismissed alert for the same issue', async () => {
    const phone = createTravelingPhone();
    phone.locationProvider.enabledSources = [];
    const { timeZone } = await startZoneMonitoring(phone, { tzMode: 'location' });
    timeZone.dismissAlert();

    await leaveAndReturn(phone);

    expect(timeZone.getState().alert).toBeNull();
  });

  it('requests no fix in another mode', async () => {
    const phone = createTravelingPhone();
    await startZoneMonitoring(phone);

    await leaveAndReturn(phone);

    expect(phone.locationProvider.requestedSources).toEqual([]);
  });

  it('starts no request after the app has left the foreground', async () => {
    const phone = createTravelingPhone();
    phone.locationProvider.unresponsiveSources = ['gps'];
    await startZoneMonitoring(phone, { tzMode: 'location' });

    phone.appLifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(phone.locationProvider.requestedSources).toEqual(['gps']);
  });

  it('keeps a zone that the user chooses during a request', async () => {
    const phone = createTravelingPhone();
    phone.locationProvider.unresponsiveSources = ['gps'];
    const { settings, timeZone } = await startZoneMonitoring(phone, { tzMode: 'location' });

    await settings.saveValues({ tzMode: 'zone', tzZone: 'Europe/Rome' });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(timeZone.getState()).toMatchObject({
      displayZone: { name: 'Europe/Rome' },
      locationIssue: null,
    });
  });

  it('reports a resolution that could not be stored', async () => {
    const phone = createTravelingPhone();
    phone.database.shouldFailWrites = true;

    const { timeZone } = await startZoneMonitoring(phone, { tzMode: 'location' });

    expect(timeZone.getState().locationIssue).toEqual({ type: 'saveFailed' });
  });
});

describe('the location permission', () => {
  it.each(['denied', 'blocked', 'undetermined'] as const)(
    'falls back to the system zone at start, without a prompt, when it is %s',
    async (permission) => {
      const phone = createTravelingPhone();
      phone.locationProvider.permission = permission;

      const { settings } = await startZoneMonitoring(phone, { tzMode: 'location' });

      expect(settings.getState().tzMode).toBe('system');
      expect(phone.locationProvider.promptCount).toBe(0);
    },
  );

  it('resumes the location mode once it is granted in the system settings', async () => {
    const phone = createTravelingPhone();
    phone.locationProvider.permission = 'blocked';
    const { settings } = await startZoneMonitoring(phone, { tzMode: 'location' });
    phone.locationProvider.permission = 'granted';

    await leaveAndReturn(phone);

    expect(settings.getState()).toMatchObject({ tzMode: 'location', tzZone: 'Asia/Tokyo' });
  });
});
