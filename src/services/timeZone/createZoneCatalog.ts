// This module holds the zone names. Start-up code must reach it only with `import()`.
import { rawTimeZones, timeZonesNames } from '@vvo/tzdb';

import type { CancelTimeout, Timer } from '@/platform/Timer';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { formatZoneName } from '@/utils/formatZone';

import {
  createNameRanker,
  createOffsetRanker,
  createSearchKeys,
  NO_MATCH,
  normalizeName,
  type SearchKeys,
} from './searchRanks';
import type { ZoneCatalog, ZoneEntry } from './TimeZoneService';
import { getPopulation, getZone } from './zoneDatabase';

const PRELOAD_BATCH_SIZE = 10;

/** Everyday names that the package lacks, by ISO 3166 code. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CI: ['Côte d’Ivoire'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  US: ['US', 'USA', 'United States of America'],
};

/** A group is the zones of one country that have the same rules today. */
const GROUPS_BY_ZONE_ID = new Map(
  rawTimeZones.flatMap((group) => group.group.map((zoneId) => [zoneId, group] as const)),
);
const LISTED_ZONE_IDS = new Set(['UTC', ...timeZonesNames]);

function createEntry(zoneId: string): ZoneEntry {
  const group = GROUPS_BY_ZONE_ID.get(zoneId);
  const city = formatZoneName(zoneId);
  const cityKey = normalizeName(city);
  const mainCities = group?.name === zoneId ? group.mainCities : [];
  return {
    zoneId,
    city,
    country: zoneId === 'UTC' ? 'Coordinated Universal Time' : (group?.countryName ?? ''),
    otherCities: mainCities.filter((name) => !normalizeName(name).startsWith(cityKey)),
    getZone: () => getZone(zoneId),
  };
}

function getOtherNames({ zoneId, country }: ZoneEntry): string[] {
  const group = GROUPS_BY_ZONE_ID.get(zoneId);
  if (group === undefined) {
    return [country];
  }
  const formerIds = group.group.filter((otherId) => !LISTED_ZONE_IDS.has(otherId));
  return [
    zoneId,
    country,
    ...(COUNTRY_ALIASES[group.countryCode] ?? []),
    ...(group.name === zoneId ? [...group.mainCities, ...formerIds] : []),
    group.alternativeName,
    group.abbreviation,
    group.dstAbbreviation ?? '',
  ];
}

export function createZoneCatalog(timer: Timer): ZoneCatalog {
  const items = [...LISTED_ZONE_IDS]
    .map(createEntry)
    .map((entry) => ({ entry, keys: createSearchKeys(entry.city, getOtherNames(entry)) }))
    .sort((first, second) => (first.keys.city < second.keys.city ? -1 : 1));

  function searchZones(query: string, epochMs: number): ZoneEntry[] {
    const name = normalizeName(query);
    if (name === '') {
      return items.map(({ entry }) => entry);
    }
    const rankOffset = createOffsetRanker(query);
    const rankName = createNameRanker(name);
    const getRank = (entry: ZoneEntry, keys: SearchKeys): number =>
      rankOffset ? rankOffset(entry.getZone().getOffsetMin(epochMs)) : rankName(keys);

    return items
      .map(({ entry, keys }) => ({ entry, rank: getRank(entry, keys) }))
      .filter(({ rank }) => rank !== NO_MATCH)
      .map((match) => ({ ...match, population: getPopulation(match.entry.zoneId) }))
      .sort((first, second) => first.rank - second.rank || second.population - first.population)
      .map(({ entry }) => entry);
  }

  function startPreloading(): Unsubscribe {
    let cancelTimeout: CancelTimeout;

    function scheduleBatch(startIndex: number): void {
      cancelTimeout = timer.startTimeout(0, () => {
        const endIndex = startIndex + PRELOAD_BATCH_SIZE;
        items.slice(startIndex, endIndex).forEach(({ entry }) => entry.getZone());
        if (endIndex < items.length) {
          scheduleBatch(endIndex);
        }
      });
    }

    scheduleBatch(0);
    return () => cancelTimeout();
  }

  return { getEntry: createEntry, searchZones, startPreloading };
}
