import type { DisplayZone } from '@/models/DisplayZone';

import { formatUtcOffset } from './formatTime';

/** Returns "New York" for "America/New_York", and "UTC+05:00" for "Etc/GMT-5", whose sign is POSIX. */
export function formatZoneName(zoneId: string): string {
  const [, hoursWest] = /^Etc\/GMT([+-]\d+)$/.exec(zoneId) ?? [];
  return hoursWest === undefined
    ? zoneId.slice(zoneId.lastIndexOf('/') + 1).replace(/_/g, ' ')
    : formatUtcOffset(Number(hoursWest) * -60);
}

/** Returns "CET · UTC+01:00", or only the offset for a zone without an abbreviation of its own. */
export function formatZoneOffset(zone: DisplayZone, epochMs: number): string {
  const abbreviation = zone.getAbbreviation(epochMs);
  const offsetText = formatUtcOffset(zone.getOffsetMin(epochMs));
  return abbreviation.startsWith('UTC') ? offsetText : `${abbreviation} · ${offsetText}`;
}
