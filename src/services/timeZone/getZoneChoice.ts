import type { Settings } from '@/models/Settings';

export type ZoneChoice = { type: 'zone'; zoneId: string } | { type: 'offset'; offsetMin: number };

/** In the `location` mode, `tzZone` is the last located zone, or null before the first fix. */
export function getZoneChoice(
  { tzMode, tzZone, tzOffsetMin }: Settings,
  phoneZoneId: string,
): ZoneChoice {
  if (tzMode === 'offset' && tzOffsetMin !== null) {
    return { type: 'offset', offsetMin: tzOffsetMin };
  }
  if ((tzMode === 'zone' || tzMode === 'location') && tzZone !== null) {
    return { type: 'zone', zoneId: tzZone };
  }
  return { type: 'zone', zoneId: phoneZoneId };
}
