import { SECOND_MS } from '@/constants/time';
import type { Coordinates, LocationSource } from '@/platform/LocationProvider';
import type { Platform } from '@/platform/Platform';
import { raceTimeout } from '@/utils/raceTimeout';

import type { LocationFailure } from './TimeZoneService';

type RequestResult =
  ({ status: 'ok'; source: LocationSource } & Coordinates) | { status: LocationFailure };

const SOURCE_TIMEOUTS_MS: Record<LocationSource, number> = {
  gps: 20 * SECOND_MS,
  network: 10 * SECOND_MS,
};

/** Tries GPS if it is on, then the network. It starts no request once `isCanceled` returns true. */
export async function requestPosition(
  { locationProvider, timer }: Pick<Platform, 'locationProvider' | 'timer'>,
  isCanceled: () => boolean,
): Promise<RequestResult> {
  const sources = await locationProvider.getEnabledSources();
  for (const source of sources) {
    if (isCanceled()) {
      break;
    }
    const result = await raceTimeout(
      timer,
      SOURCE_TIMEOUTS_MS[source],
      locationProvider.getPosition(source),
    );
    if (result?.status === 'ok') {
      return { ...result, source };
    }
    if (result?.status === 'noPlayServices') {
      return result;
    }
  }
  return { status: sources.length === 0 ? 'locationOff' : 'noFix' };
}
