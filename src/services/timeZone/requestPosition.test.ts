import type { FakeLocationProvider } from '@dev/fakes/FakeLocationProvider';
import { advanceUntilSettled, createPhoneAt } from '@tests/support/startServices';

import { requestPosition } from './requestPosition';

async function runRequest(location: Partial<FakeLocationProvider>) {
  const phone = createPhoneAt();
  Object.assign(phone.locationProvider, location);
  const startMs = Date.now();
  const result = await advanceUntilSettled(requestPosition(phone, () => false));
  return { phone, result, durationMs: Date.now() - startMs };
}

describe('requestPosition', () => {
  it('uses GPS when it is on', async () => {
    const { result } = await runRequest({});

    expect(result).toEqual({ status: 'ok', source: 'gps', lat: 35.682, lon: 139.759 });
  });

  it('uses the network when GPS is off', async () => {
    const { result } = await runRequest({ enabledSources: ['network'] });

    expect(result).toMatchObject({ status: 'ok', source: 'network' });
  });

  it('uses the network after 20 s without a GPS fix', async () => {
    expect(await runRequest({ unresponsiveSources: ['gps'] })).toMatchObject({
      result: { status: 'ok', source: 'network' },
      durationMs: 20_000,
    });
  });

  it('times out after 30 s when no source answers', async () => {
    expect(await runRequest({ unresponsiveSources: ['gps', 'network'] })).toMatchObject({
      result: { status: 'noFix' },
      durationMs: 30_000,
    });
  });

  it('requests nothing while location is off', async () => {
    const { phone, result } = await runRequest({ enabledSources: [] });

    expect(result).toEqual({ status: 'locationOff' });
    expect(phone.locationProvider.requestedSources).toEqual([]);
  });

  it('tries no second source without Play services', async () => {
    const { phone, result } = await runRequest({ hasPlayServices: false });

    expect(result).toEqual({ status: 'noPlayServices' });
    expect(phone.locationProvider.requestedSources).toEqual(['gps']);
  });

  it('cancels its timeout after a fix', async () => {
    const { phone } = await runRequest({});

    expect(phone.timer.pendingCount).toBe(0);
  });
});
