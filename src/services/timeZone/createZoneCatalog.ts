// This module holds the zone names. Start-up code must reach it only with `import()`.
import { rawTimeZones, timeZonesNames } from '@vvo/tzdb';

import type { DisplayZone } from '@/models/DisplayZone';
import type { Platform } from '@/platform/Platform';
import type { SystemSettings } from '@/platform/SystemSettings';
import type { CancelTimeout } from '@/platform/Timer';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { formatZoneName } from '@/utils/formatZone';

import { preferNewerRules } from './preferNewerRules';
import {
  createNameRanker,
  createOffsetRanker,
  createSearchKeys,
  NO_MATCH,
  normalizeName,
  type SearchKeys,
} from './searchRanks';
import type { ZoneCatalog, ZoneEntry } from './TimeZoneService';
import { DATABASE_VERSION, getPopulation, getZone } from './zoneDatabase';

const PRELOAD_BATCH_SIZE = 10;

/** Search terms that `@vvo/tzdb` lacks, by ISO 3166 code. */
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

function createEntry(zoneId: string, systemSettings: SystemSettings): ZoneEntry {
  let zone: DisplayZone | undefined;
  return {
    zoneId,
    city: formatZoneName(zoneId),
    country: GROUPS_BY_ZONE_ID.get(zoneId)?.countryName ?? 'Coordinated Universal Time',
    getZone: () => (zone ??= preferNewerRules(getZone(zoneId), DATABASE_VERSION, systemSettings)),
  };
}

function createItem(entry: ZoneEntry): CatalogItem {
  const { zoneId } = entry;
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
  const matchesCityOrCountry =
    keys.city.includes(name) || normalizeName(entry.country).includes(name);
  return matchesCityOrCountry
    ? entry
    : { ...entry, matchedCity: mainCities.find((city) => normalizeName(city).startsWith(name)) };
}

export function createZoneCatalog({
  systemSettings,
  timer,
}: Pick<Platform, 'systemSettings' | 'timer'>): ZoneCatalog {
  const getEntry = (zoneId: string): ZoneEntry => createEntry(zoneId, systemSettings);
  const items = [...LISTED_ZONE_IDS]
    .map(getEntry)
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
      // This uses only the bundled rules: asking the phone about every zone would be too slow.
      const matches = findItems(({ entry }) =>
        rankOffset(getZone(entry.zoneId).getOffsetMin(epochMs)),
      );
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

  return { getEntry, searchZones, startPreloading };
}
