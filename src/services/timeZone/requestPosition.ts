import { SECOND_MS } from '@/constants/time';
import type { Coordinates, LocationSource, PositionResult } from '@/platform/LocationProvider';
import type { Platform } from '@/platform/Platform';

import type { LocationFailure } from './TimeZoneService';

type LocationPlatform = Pick<Platform, 'locationProvider' | 'timer'>;

type RequestResult =
  ({ status: 'ok'; source: LocationSource } & Coordinates) | { status: LocationFailure };

const SOURCE_TIMEOUTS_MS: Record<LocationSource, number> = {
  gps: 20 * SECOND_MS,
  network: 10 * SECOND_MS,
};

function getPositionWithTimeout(
  { locationProvider, timer }: LocationPlatform,
  source: LocationSource,
): Promise<PositionResult> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = timer.startTimeout(SOURCE_TIMEOUTS_MS[source], () =>
      resolve({ status: 'noFix' }),
    );
    locationProvider.getPosition(source).finally(cancelTimeout).then(resolve, reject);
  });
}

/** Tries GPS if it is on, then the network. It starts no request once `isCancelled` returns true. */
export async function requestPosition(
  platform: LocationPlatform,
  isCancelled: () => boolean,
): Promise<RequestResult> {
  const sources = await platform.locationProvider.getEnabledSources();
  for (const source of sources) {
    if (isCancelled()) {
      break;
    }
    const result = await getPositionWithTimeout(platform, source);
    if (result.status === 'ok') {
      return { ...result, source };
    }
    if (result.status === 'noPlayServices') {
      return result;
    }
  }
  return { status: sources.length === 0 ? 'locationOff' : 'noFix' };
}
