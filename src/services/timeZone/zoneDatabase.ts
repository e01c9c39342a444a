// Evaluating this module indexes every IANA zone. Start-up code must reach it only with `import()`.
import moment, { type MomentZone } from 'moment-timezone';

import { YEAR_MS } from '@/constants/time';
import type { DisplayZone } from '@/models/DisplayZone';
import { formatUtcOffset } from '@/utils/formatTime';

export const DATABASE_VERSION = moment.tz.dataVersion;

function getRules(zoneId: string): MomentZone {
  const rules = moment.tz.zone(zoneId);
  if (rules === null) {
    throw new RangeError(`zoneId "${zoneId}" is not in tz database ${DATABASE_VERSION}`);
  }
  return rules;
}

export function hasZone(zoneId: string): boolean {
  return moment.tz.zone(zoneId) !== null;
}

export function getZone(zoneId: string): DisplayZone {
  const rules = getRules(zoneId);

  // Moment counts minutes west of UTC. Subtracting from 0 avoids a negative zero.
  const getOffsetMin = (epochMs: number): number => 0 - rules.utcOffset(epochMs);

  function getAbbreviation(epochMs: number): string {
    const abbreviation = rules.abbr(epochMs);
    return /^[+-]/.test(abbreviation) ? formatUtcOffset(getOffsetMin(epochMs)) : abbreviation;
  }

  return { name: zoneId, getOffsetMin, getAbbreviation };
}

/** Returns the population of the zone's main city. An alias has the figure of its target. */
export function getPopulation(zoneId: string): number {
  return getRules(zoneId).population;
}

/** Returns the instants between `startMs` and `endMs` at which the offset or abbreviation changes. */
export function getTransitionsMs(zoneId: string, startMs: number, endMs: number): number[] {
  return getRules(zoneId).untils.filter((untilMs) => untilMs > startMs && untilMs < endMs);
}

/** Returns true if both zones have the same offsets for a year from `epochMs`. */
export function areZonesEquivalent(firstId: string, secondId: string, epochMs: number): boolean {
  const hasSameOffset = (instantMs: number): boolean =>
    getRules(firstId).utcOffset(instantMs) === getRules(secondId).utcOffset(instantMs);

  return (
    hasSameOffset(epochMs) &&
    [firstId, secondId].every((zoneId) =>
      getTransitionsMs(zoneId, epochMs, epochMs + YEAR_MS).every(hasSameOffset),
    )
  );
}

/**
 * Returns the equivalent zones of the same area, and fixed ones. Aliases come first, then zones of
 * the same country, then the others by population.
 */
export function getEquivalentZoneIds(zoneId: string, epochMs: number): string[] {
  const rules = getRules(zoneId);
  const areaPrefix = `${zoneId.split('/')[0]}/`;
  const zoneIds = moment.tz
    .names()
    .filter((otherId) => otherId.startsWith(areaPrefix) || otherId.startsWith('Etc/GMT'))
    .filter((otherId) => otherId !== zoneId && areZonesEquivalent(zoneId, otherId, epochMs))
    .sort((firstId, secondId) => getPopulation(secondId) - getPopulation(firstId));
  const aliasIds = zoneIds.filter((otherId) =>
    getRules(otherId).untils.every((untilMs, index) => untilMs === rules.untils[index]),
  );
  const countryZoneIds = rules
    .countries()
    .flatMap((code) => moment.tz.zonesForCountry(code, false));
  const sameCountryIds = zoneIds.filter((otherId) => countryZoneIds.includes(otherId));
  return [...new Set([...aliasIds, ...sameCountryIds, ...zoneIds])];
}
