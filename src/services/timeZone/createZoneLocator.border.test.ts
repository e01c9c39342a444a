import { SAMPLE_POSITIONS } from '@dev/fakes/FakeLocationProvider';
import { advanceUntilSettled } from '@tests/support/startServices';
import {
  createTravelingPhone,
  leaveAndReturn,
  startZoneMonitoring,
} from '@tests/support/startZoneMonitoring';

const ELVAS_IN_PORTUGAL = { lat: 38.881, lon: -7.163 };

async function startNearBorder() {
  const phone = createTravelingPhone();
  phone.locationProvider.position = SAMPLE_POSITIONS.Badajoz;
  return { phone, ...(await startZoneMonitoring(phone, { mode: 'root', tzMode: 'location' })) };
}

describe('near a border between different offsets', () => {
  it('asks before it changes the phone', async () => {
    const { phone, timeZone } = await startNearBorder();

    expect(timeZone.getState().locationIssue).toMatchObject({
      zoneIds: ['Europe/Madrid', 'Europe/Lisbon'],
    });
    expect(phone.systemSettings.getTimeZoneId()).toBe('Europe/Berlin');
  });

  it('applies the answer', async () => {
    const { phone, timeZone } = await startNearBorder();

    await advanceUntilSettled(timeZone.answerBorderQuestion('Europe/Lisbon'));

    expect(phone.systemSettings.getTimeZoneId()).toBe('Europe/Lisbon');
  });

  it('keeps the answer after a restart', async () => {
    const { phone, timeZone } = await startNearBorder();
    await advanceUntilSettled(timeZone.answerBorderQuestion('Europe/Lisbon'));

    const restarted = await startZoneMonitoring(phone);

    expect(restarted.timeZone.getState()).toMatchObject({
      displayZone: { name: 'Europe/Lisbon' },
      locationIssue: null,
    });
  });

  it('asks again on the other side', async () => {
    const { phone, timeZone } = await startNearBorder();
    await advanceUntilSettled(timeZone.answerBorderQuestion('Europe/Madrid'));
    phone.locationProvider.position = ELVAS_IN_PORTUGAL;

    await leaveAndReturn(phone);

    expect(timeZone.getState().locationIssue).toMatchObject({
      zoneIds: ['Europe/Lisbon', 'Europe/Madrid'],
    });
  });

  it('asks again when the user selects the mode again', async () => {
    const { timeZone } = await startNearBorder();
    await advanceUntilSettled(timeZone.answerBorderQuestion('Europe/Lisbon'));

    await timeZone.followLocation();

    expect(timeZone.getState().locationIssue?.type).toBe('nearBorder');
  });
});
