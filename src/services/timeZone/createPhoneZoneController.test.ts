import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import { advanceUntilSettled } from '@tests/support/startServices';
import {
  createTravelingPhone,
  leaveAndReturn,
  startZoneMonitoring,
  waitForZoneChange,
} from '@tests/support/startZoneMonitoring';

async function chooseZone(phone: FakePlatform, tzZone: string, mode: 'root' | 'rootless' = 'root') {
  const { settings, timeZone } = await startZoneMonitoring(phone, { mode });
  await settings.saveValues({ tzMode: 'zone', tzZone });
  await waitForZoneChange();
  return timeZone;
}

describe('in root mode', () => {
  it('sets the phone to the chosen zone', async () => {
    const phone = createTravelingPhone();

    const timeZone = await chooseZone(phone, 'Asia/Kathmandu');

    expect(phone.systemSettings.getTimeZoneId()).toBe('Asia/Kathmandu');
    expect(timeZone.getState().applyStatus).toBe('applied');
  });

  it('reports a command that changed nothing', async () => {
    const phone = createTravelingPhone();
    phone.suLauncher.programs.alarmBehavior = 'ignored';

    const timeZone = await chooseZone(phone, 'Asia/Tokyo');

    expect(timeZone.getState().applyStatus).toBe('failed');
  });

  it.each([
    ['Europe/Kyiv', 'Europe/Kiev'],
    ['Pacific/Kanton', 'Pacific/Enderbury'],
    ['America/Coyhaique', 'America/Punta_Arenas'],
    ['America/Ciudad_Juarez', 'America/Denver'],
  ])('sets a phone that lacks %s to %s', async (zoneId, expectedZoneId) => {
    const phone = createTravelingPhone();
    phone.systemSettings.zoneOffsetOverrides.set(zoneId, null);

    await chooseZone(phone, zoneId);

    expect(phone.systemSettings.getTimeZoneId()).toBe(expectedZoneId);
  });

  it('avoids every zone whose rules on the phone are out of date', async () => {
    const phone = createTravelingPhone();
    phone.systemSettings.zoneOffsetOverrides.set('Asia/Almaty', 360).set('Asia/Qyzylorda', 360);

    await chooseZone(phone, 'Asia/Almaty');

    expect(phone.systemSettings.getTimeZoneId()).toBe('Asia/Aqtobe');
  });

  it('ends in the later of two quick choices', async () => {
    const phone = createTravelingPhone();
    const { settings } = await startZoneMonitoring(phone, { mode: 'root' });

    await settings.saveValues({ tzMode: 'zone', tzZone: 'Asia/Tokyo' });
    await jest.advanceTimersByTimeAsync(10);
    await settings.saveValues({ tzZone: 'America/Toronto' });
    await waitForZoneChange();

    expect(phone.systemSettings.getTimeZoneId()).toBe('America/Toronto');
  });

  it.each(['granted', 'denied'] as const)(
    'calls su once for a located zone when it is %s',
    async (access) => {
      const phone = createTravelingPhone();
      phone.suLauncher.access = access;
      await startZoneMonitoring(phone, { mode: 'root', tzMode: 'location' });

      await leaveAndReturn(phone);

      expect(phone.suLauncher.launchCount).toBe(1);
    },
  );

  it('does not apply a custom offset without a request', async () => {
    const phone = createTravelingPhone();
    const { settings } = await startZoneMonitoring(phone, { mode: 'root' });

    await settings.saveValues({ tzMode: 'offset', tzOffsetMin: 300 });
    await waitForZoneChange();

    expect(phone.systemSettings.getTimeZoneId()).toBe('Europe/Berlin');
  });

  it.each([
    [300, 'Etc/GMT-5'],
    [-720, 'Etc/GMT+12'],
    [345, 'Asia/Kathmandu'],
  ])('applies the offset %i on request as %s', async (tzOffsetMin, expectedZoneId) => {
    const phone = createTravelingPhone();
    const { timeZone } = await startZoneMonitoring(phone, {
      mode: 'root',
      tzMode: 'offset',
      tzOffsetMin,
    });

    await advanceUntilSettled(timeZone.applyZone());

    expect(phone.systemSettings.getTimeZoneId()).toBe(expectedZoneId);
  });

  it('has no target for +03:30 where the phone gives Tehran summer time', async () => {
    const phone = createTravelingPhone();
    jest
      .spyOn(phone.systemSettings, 'getZoneOffsetMin')
      .mockImplementation((_zoneId, epochMs) =>
        new Date(epochMs).getUTCMonth() === 6 ? 270 : 210,
      );

    const { timeZone } = await startZoneMonitoring(phone, {
      mode: 'root',
      tzMode: 'offset',
      tzOffsetMin: 210,
    });

    expect(timeZone.getState().comparison?.targetZoneId).toBeNull();
  });
});

describe('in rootless mode', () => {
  it('never calls su', async () => {
    const phone = createTravelingPhone();

    await chooseZone(phone, 'Asia/Tokyo', 'rootless');

    expect(phone.suLauncher.launchCount).toBe(0);
  });

  it.each([
    ['Europe/Paris', true],
    ['Africa/Lagos', false],
    ['Asia/Tokyo', false],
  ])('reports whether Europe/Berlin matches %s all year: %s', async (zoneId, isMatching) => {
    const timeZone = await chooseZone(createTravelingPhone(), zoneId, 'rootless');

    expect(timeZone.getState().comparison?.isMatching).toBe(isMatching);
  });
});
