import { MINUTE_MS } from '@/constants/time';
import type { DisplayZone } from '@/models/DisplayZone';
import type { SystemSettings } from '@/platform/SystemSettings';
import { formatUtcOffset } from '@/utils/formatTime';
import { floorToMultiple } from '@/utils/roundToMultiple';

/** Modern offset changes fall on a multiple of this, so one slow phone look-up serves an interval. */
const LOOKUP_INTERVAL_MS = 15 * MINUTE_MS;

/** IANA release names, such as "2026f", sort in order of release. */
export function hasNewerRules(systemSettings: SystemSettings, version: string): boolean {
  return systemSettings.getZoneDataVersion() > version;
}

/**
 * Returns `zone`, whose rules are from the IANA release `version`, or a copy with the phone's
 * offsets if the phone has a later release. Old bundled rules must not override newer ones.
 */
export function preferNewerRules(
  zone: DisplayZone,
  version: string,
  systemSettings: SystemSettings,
): DisplayZone {
  if (!hasNewerRules(systemSettings, version)) {
    return zone;
  }
  const offsetsMinByStartMs = new Map<number, number>();

  function getOffsetMin(epochMs: number): number {
    const startMs = floorToMultiple(epochMs, LOOKUP_INTERVAL_MS);
    const offsetMin =
      offsetsMinByStartMs.get(startMs) ??
      systemSettings.getZoneOffsetMin(zone.name, startMs) ??
      zone.getOffsetMin(startMs);
    offsetsMinByStartMs.set(startMs, offsetMin);
    return offsetMin;
  }

  function getAbbreviation(epochMs: number): string {
    const offsetMin = getOffsetMin(epochMs);
    return offsetMin === zone.getOffsetMin(epochMs)
      ? zone.getAbbreviation(epochMs)
      : formatUtcOffset(offsetMin);
  }

  return { name: zone.name, getOffsetMin, getAbbreviation };
}
