import { YEAR_MS } from '@/constants/time';
import type { SystemSettings } from '@/platform/SystemSettings';

import { getFixedZoneId } from './getFixedZoneId';
import type { ZoneChoice } from './getZoneChoice';
import { preferNewerRules } from './preferNewerRules';
import type { PhoneZoneComparison } from './TimeZoneService';
import {
  areZonesEquivalent,
  DATABASE_VERSION,
  getEquivalentZoneIds,
  getZone,
  hasZone,
} from './zoneDatabase';

type Target = Pick<PhoneZoneComparison, 'displayOffsetMin' | 'phoneRules' | 'targetZoneId'>;

/**
 * Returns `zoneId` or an equivalent zone for which the phone has the right offset in both seasons.
 * Listing the equivalent zones unpacks a whole area, so `zoneId` is checked before that.
 */
function findUsableZoneId(
  zoneId: string,
  systemSettings: SystemSettings,
  epochMs: number,
): string | null {
  const zone = getZone(zoneId);
  const isUsable = (candidateId: string): boolean =>
    [epochMs, epochMs + YEAR_MS / 2].every(
      (instantMs) =>
        systemSettings.getZoneOffsetMin(candidateId, instantMs) === zone.getOffsetMin(instantMs),
    );
  return isUsable(zoneId) ? zoneId : (getEquivalentZoneIds(zoneId, epochMs).find(isUsable) ?? null);
}

function findZoneTarget(zoneId: string, systemSettings: SystemSettings, epochMs: number): Target {
  const zone = preferNewerRules(getZone(zoneId), DATABASE_VERSION, systemSettings);
  const displayOffsetMin = zone.getOffsetMin(epochMs);
  const phoneOffsetMin = systemSettings.getZoneOffsetMin(zoneId, epochMs);
  if (phoneOffsetMin === displayOffsetMin) {
    return { displayOffsetMin, phoneRules: 'current', targetZoneId: zoneId };
  }
  const usableZoneId = findUsableZoneId(zoneId, systemSettings, epochMs);
  return phoneOffsetMin === null
    ? { displayOffsetMin, phoneRules: 'missing', targetZoneId: usableZoneId }
    : { displayOffsetMin, phoneRules: 'outdated', targetZoneId: usableZoneId ?? zoneId };
}

function findOffsetTarget(
  offsetMin: number,
  systemSettings: SystemSettings,
  epochMs: number,
): Target {
  const fixedZoneId = getFixedZoneId(offsetMin);
  const targetZoneId = fixedZoneId && findUsableZoneId(fixedZoneId, systemSettings, epochMs);
  return {
    displayOffsetMin: offsetMin,
    phoneRules: targetZoneId ? 'current' : 'missing',
    targetZoneId,
  };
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
  const target =
    choice.type === 'zone'
      ? findZoneTarget(choice.zoneId, systemSettings, epochMs)
      : findOffsetTarget(choice.offsetMin, systemSettings, epochMs);
  const isEquivalent =
    target.targetZoneId !== null &&
    phoneOffsetMin === target.displayOffsetMin &&
    hasZone(phoneZoneId) &&
    areZonesEquivalent(phoneZoneId, target.targetZoneId, epochMs);

  return {
    ...target,
    phoneZoneId,
    phoneOffsetMin,
    isMatching: phoneZoneId === target.targetZoneId || isEquivalent,
    isAutoTimeZoneEnabled: systemSettings.isAutoTimeZoneEnabled(),
  };
}
