import { z } from 'zod';

import { YEAR_MS } from '@/constants/time';
import type { DisplayZone } from '@/models/DisplayZone';
import { createPersistedStore } from '@/services/storage/createPersistedStore';
import { formatUtcOffset } from '@/utils/formatTime';

import { getZoneChoice } from './getZoneChoice';
import { preferNewerRules } from './preferNewerRules';
import type { TimeZoneDependencies } from './TimeZoneDependencies';
import type * as ZoneDatabase from './zoneDatabase';

export interface DisplayZoneResolver {
  loadCachedRules(): Promise<void>;
  /** Loads the zone database, and caches the rules of the chosen zone for the next start. */
  loadBundledRules(): Promise<void>;
  /** Returns the same object until the chosen zone or the source of its rules changes. */
  getDisplayZone(): DisplayZone;
}

const CACHED_YEAR_COUNT = 5;

const ruleCacheSchema = z.object({
  version: z.string(),
  zoneId: z.string().nullable(),
  periods: z.array(
    z.object({
      startMs: z.number(),
      endMs: z.number(),
      offsetMin: z.number(),
      abbreviation: z.string(),
    }),
  ),
});

type RuleCache = z.infer<typeof ruleCacheSchema>;
type ZonePeriod = RuleCache['periods'][number];

function createOffsetZone(name: string, getOffsetMin: DisplayZone['getOffsetMin']): DisplayZone {
  return {
    name,
    getOffsetMin,
    getAbbreviation: (epochMs) => formatUtcOffset(getOffsetMin(epochMs)),
  };
}

function createCachedZone(periods: ZonePeriod[], fallback: DisplayZone): DisplayZone {
  const findPeriod = (epochMs: number): ZonePeriod | undefined =>
    periods.find(({ startMs, endMs }) => epochMs >= startMs && epochMs < endMs);

  return {
    name: fallback.name,
    getOffsetMin: (epochMs) => findPeriod(epochMs)?.offsetMin ?? fallback.getOffsetMin(epochMs),
    getAbbreviation: (epochMs) =>
      findPeriod(epochMs)?.abbreviation ?? fallback.getAbbreviation(epochMs),
  };
}

function createRuleCache(
  database: typeof ZoneDatabase,
  zoneId: string,
  epochMs: number,
): RuleCache {
  // The range moves once a year, so that most starts write nothing.
  const rangeStartMs = epochMs - (epochMs % YEAR_MS);
  const rangeEndMs = rangeStartMs + CACHED_YEAR_COUNT * YEAR_MS;
  const transitionsMs = database.getTransitionsMs(zoneId, rangeStartMs, rangeEndMs);
  const zone = database.getZone(zoneId);
  const periods = [rangeStartMs, ...transitionsMs].map((startMs, index) => ({
    startMs,
    endMs: transitionsMs[index] ?? rangeEndMs,
    offsetMin: zone.getOffsetMin(startMs),
    abbreviation: zone.getAbbreviation(startMs),
  }));
  return { version: database.DATABASE_VERSION, zoneId, periods };
}

/** Takes a zone's rules from the first source that has them: the database, the cache, the phone. */
export function createDisplayZoneResolver({
  platform: { keyValueStorage, systemSettings },
  settings,
  referenceClock,
}: TimeZoneDependencies): DisplayZoneResolver {
  const ruleCache = createPersistedStore<RuleCache>({
    storage: keyValueStorage,
    key: 'zoneRules',
    fieldSchemas: ruleCacheSchema.shape,
    defaults: { version: '', zoneId: null, periods: [] },
  });
  let database: typeof ZoneDatabase | null = null;
  let displayZone: DisplayZone | null = null;

  function createChosenZone(): DisplayZone {
    const phoneZoneId = systemSettings.getTimeZoneId();
    const choice = getZoneChoice(settings.getState(), phoneZoneId);
    if (choice.type === 'offset') {
      return createOffsetZone(formatUtcOffset(choice.offsetMin), () => choice.offsetMin);
    }
    const { zoneId } = choice;
    if (database?.hasZone(zoneId)) {
      return preferNewerRules(database.getZone(zoneId), database.DATABASE_VERSION, systemSettings);
    }
    const phoneZone = createOffsetZone(zoneId, (epochMs) =>
      zoneId === phoneZoneId
        ? systemSettings.getSystemOffsetMin(epochMs)
        : (systemSettings.getZoneOffsetMin(zoneId, epochMs) ??
          systemSettings.getSystemOffsetMin(epochMs)),
    );
    const cache = ruleCache.getState();
    return cache.zoneId === zoneId
      ? preferNewerRules(createCachedZone(cache.periods, phoneZone), cache.version, systemSettings)
      : phoneZone;
  }

  function getDisplayZone(): DisplayZone {
    const chosenZone = createChosenZone();
    if (displayZone?.name !== chosenZone.name) {
      displayZone = chosenZone;
    }
    return displayZone;
  }

  async function loadCachedRules(): Promise<void> {
    await ruleCache.loadValues();
    displayZone = null;
  }

  async function loadBundledRules(): Promise<void> {
    if (database === null) {
      database = await import('./zoneDatabase');
      displayZone = null;
    }
    const { name } = getDisplayZone();
    if (!database.hasZone(name)) {
      return;
    }
    const cache = createRuleCache(database, name, referenceClock.getReading().referenceEpochMs);
    if (JSON.stringify(cache) !== JSON.stringify(ruleCache.getState())) {
      // After a failed write, the next call retries and a first frame uses the phone's rules.
      ruleCache.saveValues(cache).catch(() => undefined);
    }
  }

  return { loadCachedRules, loadBundledRules, getDisplayZone };
}
