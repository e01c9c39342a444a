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
  IN: ['New Delhi'],
  NL: ['Holland'],
  US: ['US', 'USA', 'United States of America'],
};

/** A group is the zones of one country that have the same rules today. */
const GROUPS_BY_ZONE_ID = new Map(
  rawTimeZones.flatMap((group) => group.group.map((zoneId) => [zoneId, group] as const)),
);
const LISTED_ZONE_IDS = new Set(['UTC', ...timeZonesNames]);

interface CatalogItem {
  entry: ZoneEntry;
  keys: SearchKeys;
  /** Up to four, and only for the most populous zone of a group. */
  mainCities: string[];
}

function createEntry(zoneId: string): ZoneEntry {
  return {
    zoneId,
    city: formatZoneName(zoneId),
    country: GROUPS_BY_ZONE_ID.get(zoneId)?.countryName ?? 'Coordinated Universal Time',
    getZone: () => getZone(zoneId),
  };
}

function createItem(zoneId: string): CatalogItem {
  const entry = createEntry(zoneId);
  const group = GROUPS_BY_ZONE_ID.get(zoneId);
  if (group === undefined) {
    return {
      entry,
      keys: createSearchKeys(entry.city, [entry.country, 'GMT'], ['Etc/UTC']),
      mainCities: [],
    };
  }
  const isMainZone = group.name === zoneId;
  const mainCities = isMainZone ? group.mainCities : [];
  const formerIds = group.group.filter((otherId) => isMainZone && !LISTED_ZONE_IDS.has(otherId));
  const otherNames = [
    ...mainCities,
    entry.country,
    ...(COUNTRY_ALIASES[group.countryCode] ?? []),
    group.abbreviation,
    group.dstAbbreviation ?? group.abbreviation,
  ];
  const keywords = [zoneId, ...formerIds, group.alternativeName];
  return { entry, keys: createSearchKeys(entry.city, otherNames, keywords), mainCities };
}

function addMatchedCity({ entry, keys, mainCities }: CatalogItem, name: string): ZoneEntry {
  const isExplained = keys.city.includes(name) || normalizeName(entry.country).includes(name);
  return isExplained
    ? entry
    : { ...entry, matchedCity: mainCities.find((city) => normalizeName(city).startsWith(name)) };
}

export function createZoneCatalog(timer: Timer): ZoneCatalog {
  const items = [...LISTED_ZONE_IDS]
    .map(createItem)
    .sort((first, second) => (first.keys.city < second.keys.city ? -1 : 1));

  function findItems(getRank: (item: CatalogItem) => number): CatalogItem[] {
    return items
      .map((item) => ({ item, rank: getRank(item) }))
      .filter(({ rank }) => rank !== NO_MATCH)
      .map(({ item, rank }) => ({ item, rank, population: getPopulation(item.entry.zoneId) }))
      .sort(
        (first, second) =>
          first.rank - second.rank ||
          // A small island that is an alias of a large city's zone reports that city's population.
          second.item.mainCities.length - first.item.mainCities.length ||
          second.population - first.population,
      )
      .map(({ item }) => item);
  }

  function searchZones(query: string, epochMs: number): ZoneEntry[] {
    const rankOffset = createOffsetRanker(query);
    if (rankOffset !== null) {
      const matches = findItems(({ entry }) => rankOffset(entry.getZone().getOffsetMin(epochMs)));
      return matches.map(({ entry }) => entry);
    }
    const name = normalizeName(query);
    if (name === '') {
      return items.map(({ entry }) => entry);
    }
    const rankName = createNameRanker(name);
    return findItems(({ keys }) => rankName(keys)).map((item) => addMatchedCity(item, name));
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
