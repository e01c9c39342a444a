import { startServices } from '@tests/support/startServices';
import {
  createTravelingPhone,
  leaveAndReturn,
  startZoneMonitoring,
} from '@tests/support/startZoneMonitoring';

const WINTER_MS = Date.parse('2027-01-15T12:00:00Z');
const SUMMER_MS = Date.parse('2027-07-15T12:00:00Z');

/** Zones whose rules changed in IANA releases 2022b to 2026e: the January and July offsets. */
const RECENTLY_CHANGED_ZONES = [
  ['Asia/Tehran', 210, 210],
  ['Asia/Amman', 180, 180],
  ['America/Mexico_City', -360, -360],
  ['America/Ciudad_Juarez', -420, -360],
  ['Africa/Cairo', 120, 180],
  ['America/Nuuk', -120, -60],
  ['Asia/Almaty', 300, 300],
  ['America/Asuncion', -180, -180],
  ['America/Coyhaique', -180, -180],
  ['America/Vancouver', -420, -420],
  ['America/Edmonton', -360, -360],
  ['Africa/Casablanca', 0, 0],
  ['America/Winnipeg', -300, -300],
] as const;

describe.each(['system', 'zone'] as const)('the display zone in the %s mode', (tzMode) => {
  it.each(RECENTLY_CHANGED_ZONES)(
    'puts %s at %i and %i minutes, whatever the phone says',
    async (zoneId, expectedWinterMin, expectedSummerMin) => {
      const phone = createTravelingPhone();
      phone.systemSettings.zoneOffsetOverrides.set(zoneId, 555);
      phone.systemSettings.setTimeZoneId(zoneId);

      const { timeZone } = await startZoneMonitoring(phone, { tzMode, tzZone: zoneId });

      expect([WINTER_MS, SUMMER_MS].map(timeZone.getState().displayZone.getOffsetMin)).toEqual([
        expectedWinterMin,
        expectedSummerMin,
      ]);
    },
  );
});

describe('the display zone', () => {
  it.each([
    ['2027-03-28T00:59:59.999Z', 60, 'CET'],
    ['2027-03-28T01:00:00.000Z', 120, 'CEST'],
    ['2027-10-31T00:59:59.999Z', 120, 'CEST'],
    ['2027-10-31T01:00:00.000Z', 60, 'CET'],
    ['2050-07-01T00:00:00.000Z', 120, 'CEST'],
  ])('at %s is %i minutes east, %s', async (isoTime, expectedMin, expectedAbbreviation) => {
    const { timeZone } = await startZoneMonitoring(createTravelingPhone());
    const { displayZone } = timeZone.getState();

    expect(displayZone.getOffsetMin(Date.parse(isoTime))).toBe(expectedMin);
    expect(displayZone.getAbbreviation(Date.parse(isoTime))).toBe(expectedAbbreviation);
  });

  it('uses the offset where a zone has no abbreviation', async () => {
    const { timeZone } = await startZoneMonitoring(createTravelingPhone(), {
      tzMode: 'zone',
      tzZone: 'Asia/Kathmandu',
    });

    expect(timeZone.getState().displayZone.getAbbreviation(WINTER_MS)).toBe('UTC+05:45');
  });

  it('uses the phone’s offset for a system zone that the database lacks', async () => {
    const phone = createTravelingPhone();
    phone.systemSettings.zoneOffsetOverrides.set('Asia/Future_City', 465);
    phone.systemSettings.setTimeZoneId('Asia/Future_City');

    const { timeZone } = await startZoneMonitoring(phone);

    expect(timeZone.getState().displayZone.getOffsetMin(WINTER_MS)).toBe(465);
  });

  it('stays the same object while the zone is unchanged', async () => {
    const phone = createTravelingPhone();
    const { timeZone } = await startZoneMonitoring(phone);
    const { displayZone } = timeZone.getState();

    await leaveAndReturn(phone);

    expect(timeZone.getState().displayZone).toBe(displayZone);
  });
});

describe('the display zone before monitoring starts', () => {
  it('has the phone’s offset on a new install', async () => {
    const { timeZone } = await startServices(createTravelingPhone());

    expect(timeZone.getState().displayZone.getOffsetMin(WINTER_MS)).toBe(60);
  });

  it.each([
    [{ tzMode: 'system' }, 120, 'CEST'],
    [{ tzMode: 'location' }, 540, 'JST'],
    [{ tzMode: 'zone', tzZone: 'America/Ciudad_Juarez' }, -360, 'MDT'],
    [{ tzMode: 'offset', tzOffsetMin: 315 }, 315, 'UTC+05:15'],
  ] as const)(
    'is right half a year after the last use of %j',
    async (settings, expectedMin, expectedAbbreviation) => {
      const phone = createTravelingPhone();
      phone.systemSettings.zoneOffsetOverrides.set('America/Ciudad_Juarez', null);
      await startZoneMonitoring(phone, settings);

      const { displayZone } = (await startServices(phone)).timeZone.getState();

      expect(displayZone.getOffsetMin(SUMMER_MS)).toBe(expectedMin);
      expect(displayZone.getAbbreviation(SUMMER_MS)).toBe(expectedAbbreviation);
    },
  );

  it('ignores the cached rules of a previous system zone', async () => {
    const phone = createTravelingPhone();
    (await startZoneMonitoring(phone)).stopMonitoring();
    phone.systemSettings.setTimeZoneId('Asia/Tokyo');

    const { timeZone } = await startServices(phone);

    expect(timeZone.getState().displayZone.getOffsetMin(WINTER_MS)).toBe(540);
  });

  it('follows a system zone change in a process that has no UI yet', async () => {
    const phone = createTravelingPhone();
    const { timeZone } = await startServices(phone);

    phone.systemSettings.setTimeZoneId('Asia/Tokyo');

    expect(timeZone.getState().displayZone.name).toBe('Asia/Tokyo');
  });
});
