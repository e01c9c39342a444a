import { YEAR_MS } from '@/constants/time';
import type { SystemSettings } from '@/platform/SystemSettings';

import { getFixedZoneId } from './getFixedZoneId';
import type { ZoneChoice } from './getZoneChoice';
import type { PhoneZoneComparison } from './TimeZoneService';
import { areZonesEquivalent, getEquivalentZoneIds, getZone, hasZone } from './zoneDatabase';

type Target = Pick<PhoneZoneComparison, 'phoneRules' | 'targetZoneId'>;

function findTarget(zoneId: string, systemSettings: SystemSettings, epochMs: number): Target {
  const zone = getZone(zoneId);
  const phoneOffsetMin = systemSettings.getZoneOffsetMin(zoneId, epochMs);
  if (phoneOffsetMin === zone.getOffsetMin(epochMs)) {
    return { phoneRules: 'current', targetZoneId: zoneId };
  }
  // The phone's rules for an equivalent zone can be outdated too, in either season.
  const equivalentZoneId = getEquivalentZoneIds(zoneId, epochMs).find((otherId) =>
    [epochMs, epochMs + YEAR_MS / 2].every(
      (instantMs) =>
        systemSettings.getZoneOffsetMin(otherId, instantMs) === zone.getOffsetMin(instantMs),
    ),
  );
  return phoneOffsetMin === null
    ? { phoneRules: 'missing', targetZoneId: equivalentZoneId ?? null }
    : { phoneRules: 'outdated', targetZoneId: equivalentZoneId ?? zoneId };
}

/** Returns null for a zone that the bundled database lacks, which leaves nothing to compare with. */
export function comparePhoneZone(
  choice: ZoneChoice,
  systemSettings: SystemSettings,
  epochMs: number,
): PhoneZoneComparison | null {
  if (choice.type === 'zone' && !hasZone(choice.zoneId)) {
    return null;
  }
  const phoneZoneId = systemSettings.getTimeZoneId();
  const phoneOffsetMin = systemSettings.getSystemOffsetMin(epochMs);
  const displayOffsetMin =
    choice.type === 'zone' ? getZone(choice.zoneId).getOffsetMin(epochMs) : choice.offsetMin;
  const zoneId = choice.type === 'zone' ? choice.zoneId : getFixedZoneId(choice.offsetMin);
  const target: Target =
    zoneId === null
      ? { phoneRules: 'missing', targetZoneId: null }
      : findTarget(zoneId, systemSettings, epochMs);
  const isEquivalent =
    zoneId !== null &&
    phoneOffsetMin === displayOffsetMin &&
    hasZone(phoneZoneId) &&
    areZonesEquivalent(phoneZoneId, zoneId, epochMs);

  return {
    ...target,
    phoneZoneId,
    phoneOffsetMin,
    displayOffsetMin,
    isMatching: phoneZoneId === target.targetZoneId || isEquivalent,
    isAutoTimeZoneEnabled: systemSettings.isAutoTimeZoneEnabled(),
  };
}
