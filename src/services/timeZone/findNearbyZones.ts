// This module holds the boundary data. Start-up code must reach it only with `import()`.
import lookUpZoneId from '@photostructure/tz-lookup';

import type { Coordinates } from '@/platform/LocationProvider';

import { getZone } from './zoneDatabase';

const KM_PER_DEGREE = 111.2;
const RING_RADII_KM = [10, 25];
const RING_POINT_COUNT = 16;

function getRingPoints({ lat, lon }: Coordinates, radiusKm: number): Coordinates[] {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const lonRadius = Math.min(180, latRadius / Math.cos((lat * Math.PI) / 180));
  return Array.from({ length: RING_POINT_COUNT }, (_, index) => {
    const bearing = (2 * Math.PI * index) / RING_POINT_COUNT;
    return {
      lat: Math.max(-90, Math.min(90, lat + latRadius * Math.cos(bearing))),
      lon: ((lon + lonRadius * Math.sin(bearing) + 540) % 360) - 180,
    };
  });
}

/**
 * Returns the zone at `position`, then one zone for each other offset within 25 km, because the
 * boundary data is too coarse to decide near a border. A nautical zone counts only far from land.
 */
export function findNearbyZones(position: Coordinates, epochMs: number): [string, ...string[]] {
  const centerZoneId = lookUpZoneId(position.lat, position.lon);
  const ringZoneIds = RING_RADII_KM.flatMap((radiusKm) => getRingPoints(position, radiusKm)).map(
    ({ lat, lon }) => lookUpZoneId(lat, lon),
  );
  const landZoneIds = [centerZoneId, ...ringZoneIds].filter((zoneId) => !zoneId.startsWith('Etc/'));
  const offsetsMin = landZoneIds.map((zoneId) => getZone(zoneId).getOffsetMin(epochMs));
  const [nearestZoneId = centerZoneId, ...otherZoneIds] = landZoneIds.filter(
    (_, index) => offsetsMin.findIndex((offsetMin) => offsetMin === offsetsMin[index]) === index,
  );
  return [nearestZoneId, ...otherZoneIds];
}
