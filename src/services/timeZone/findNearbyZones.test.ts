import * as fc from 'fast-check';

import { findNearbyZones } from './findNearbyZones';
import { getZone } from './zoneDatabase';

const EPOCH_MS = Date.parse('2027-01-01T00:00:00Z');

describe('findNearbyZones', () => {
  it.each([
    ['one zone inland', 52.52, 13.405, ['Europe/Berlin']],
    ['Spain first in Badajoz', 38.879, -6.97, ['Europe/Madrid', 'Europe/Lisbon']],
    ['Portugal first in Elvas', 38.881, -7.163, ['Europe/Lisbon', 'Europe/Madrid']],
    ['one zone at a border between equal offsets', 47.56, 7.59, ['Europe/Zurich']],
    ['no nautical zone on a coast', 18.92, 72.83, ['Asia/Kolkata']],
    ['the nautical zone at sea', 30, -40, ['Etc/GMT+3']],
    ['a zone on the antimeridian', -16.8, 179.99, ['Pacific/Fiji']],
  ])('finds %s', (_title, lat, lon, expectedZoneIds) => {
    expect(findNearbyZones({ lat, lon }, EPOCH_MS)).toEqual(expectedZoneIds);
  });

  it('finds known zones with distinct offsets anywhere, the poles included', () => {
    const toDegrees = (millidegrees: number) => millidegrees / 1000;
    const positions = fc.record({
      lat: fc.integer({ min: -90_000, max: 90_000 }).map(toDegrees),
      lon: fc.integer({ min: -180_000, max: 180_000 }).map(toDegrees),
    });

    fc.assert(
      fc.property(positions, (position) => {
        const zoneIds = findNearbyZones(position, EPOCH_MS);
        const offsetsMin = zoneIds.map((zoneId) => getZone(zoneId).getOffsetMin(EPOCH_MS));
        expect(new Set(offsetsMin).size).toBe(zoneIds.length);
      }),
      { seed: 1, numRuns: 2000, examples: [[{ lat: 90, lon: 180 }], [{ lat: -90, lon: -180 }]] },
    );
  });
});
