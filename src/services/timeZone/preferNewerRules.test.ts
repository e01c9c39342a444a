import { startServices } from '@tests/support/startServices';
import { createTravelingPhone, startZoneMonitoring } from '@tests/support/startZoneMonitoring';

const EPOCH_MS = Date.parse('2027-01-01T00:00:00Z');

/** The phone has a future release in which Tokyo has moved to UTC+10:00. */
async function startUpdatedPhone() {
  const phone = createTravelingPhone();
  phone.systemSettings.zoneDataVersion = '2099a';
  phone.systemSettings.zoneOffsetOverrides.set('Asia/Tokyo', 600);
  return { phone, ...(await startZoneMonitoring(phone, { mode: 'root', tzMode: 'location' })) };
}

describe('on a phone whose rules are newer than the bundled ones', () => {
  it('the display zone has the phone’s offset', async () => {
    const { displayZone } = (await startUpdatedPhone()).timeZone.getState();

    expect(displayZone.getOffsetMin(EPOCH_MS)).toBe(600);
    expect(displayZone.getAbbreviation(EPOCH_MS)).toBe('UTC+10:00');
  });

  it('the first frame has the phone’s offset', async () => {
    const { phone } = await startUpdatedPhone();

    const { timeZone } = await startServices(phone);

    expect(timeZone.getState().displayZone.getOffsetMin(EPOCH_MS)).toBe(600);
  });

  it('a picker entry has the phone’s offset', async () => {
    const catalog = await (await startUpdatedPhone()).timeZone.loadCatalog();

    expect(catalog.getEntry('Asia/Tokyo').getZone().getOffsetMin(EPOCH_MS)).toBe(600);
  });

  it('root sets the zone itself, not a substitute', async () => {
    const { phone } = await startUpdatedPhone();

    expect(phone.systemSettings.getTimeZoneId()).toBe('Asia/Tokyo');
  });

  it('a minute of ticks makes one look-up on the phone', async () => {
    const { phone, timeZone } = await startUpdatedPhone();
    const lookupSpy = jest.spyOn(phone.systemSettings, 'getZoneOffsetMin');

    for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += 100) {
      timeZone.getState().displayZone.getOffsetMin(EPOCH_MS + elapsedMs);
    }

    expect(lookupSpy).toHaveBeenCalledTimes(1);
  });
});
