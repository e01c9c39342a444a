import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { MINUTE_MS } from '@/constants/time';
import { formatServerAddress, type ServerAddress } from '@/models/ServerAddress';
import type { Platform } from '@/platform/Platform';
import { createPersistedStore } from '@/services/storage/createPersistedStore';

/** ntpd's rate limit is one packet in 2 s. The remainder is a margin for jitter. */
const ADDRESS_SPACING_MS = 2050;
const MIN_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = 32 * MINUTE_MS;

const kissSchema = z.object({
  ip: z.string(),
  port: z.number(),
  reason: z.enum(['rateLimited', 'accessDenied']),
  bootCount: z.number(),
  monotonicMs: z.number(),
  backoffMs: z.number(),
});

const registrySchema = z.object({
  lastGoodAddresses: z.array(
    z.object({ server: z.string(), ip: z.string().refine((ip) => ipaddr.isValid(ip)) }),
  ),
  kisses: z.array(kissSchema),
});

type Kiss = z.infer<typeof kissSchema>;
type RegistryValues = z.infer<typeof registrySchema>;

/** What the client remembers about servers from one query to the next. Times are monotonic. */
export interface ServerRegistry {
  /** Reads storage on the first call. Never rejects. */
  loadState(): Promise<void>;
  getLastGoodIp(server: ServerAddress): string | null;
  recordGoodIp(server: ServerAddress, ip: string): void;
  /** Returns the earliest time at which the address may receive another request. */
  getNextSendTimeMs(ip: string, port: number): number;
  recordRequest(ip: string, port: number): void;
  /** Returns 0 if the address may be used, and Infinity after DENY or RSTR in this boot. */
  getRemainingBackoffMs(ip: string, port: number): number;
  recordKiss(ip: string, port: number, reason: Kiss['reason']): void;
}

export function createServerRegistry({
  clock,
  keyValueStorage,
}: Pick<Platform, 'clock' | 'keyValueStorage'>): ServerRegistry {
  // Persisted because each background run can be a new process.
  const store = createPersistedStore<RegistryValues>({
    storage: keyValueStorage,
    key: 'ntpServers',
    fieldSchemas: registrySchema.shape,
    defaults: { lastGoodAddresses: [], kisses: [] },
  });
  const nextSendTimesMs = new Map<string, number>();
  let loadPromise: Promise<void> | null = null;

  function loadState(): Promise<void> {
    loadPromise ??= store.loadValues().catch(ignoreStorageError);
    return loadPromise;
  }

  function getLastGoodIp(address: ServerAddress): string | null {
    const server = formatServerAddress(address);
    return store.getState().lastGoodAddresses.find((entry) => entry.server === server)?.ip ?? null;
  }

  function recordGoodIp(address: ServerAddress, ip: string): void {
    const server = formatServerAddress(address);
    const others = store.getState().lastGoodAddresses.filter((entry) => entry.server !== server);
    store.setValues({ lastGoodAddresses: [...others, { server, ip }] }).catch(ignoreStorageError);
  }

  function getNextSendTimeMs(ip: string, port: number): number {
    return nextSendTimesMs.get(`${ip} ${port}`) ?? 0;
  }

  function recordRequest(ip: string, port: number): void {
    nextSendTimesMs.set(`${ip} ${port}`, clock.getMonotonicMs() + ADDRESS_SPACING_MS);
  }

  function getCurrentBootKisses(): Kiss[] {
    return store.getState().kisses.filter((kiss) => kiss.bootCount === clock.getBootCount());
  }

  function findKiss(ip: string, port: number): Kiss | undefined {
    return getCurrentBootKisses().find((kiss) => kiss.ip === ip && kiss.port === port);
  }

  function getRemainingBackoffMs(ip: string, port: number): number {
    const kiss = findKiss(ip, port);
    if (kiss === undefined) {
      return 0;
    }
    if (kiss.reason === 'accessDenied') {
      return Infinity;
    }
    return Math.max(0, kiss.monotonicMs + kiss.backoffMs - clock.getMonotonicMs());
  }

  function recordKiss(ip: string, port: number, reason: Kiss['reason']): void {
    const previous = findKiss(ip, port);
    const kiss = {
      ip,
      port,
      reason,
      bootCount: clock.getBootCount(),
      monotonicMs: clock.getMonotonicMs(),
      backoffMs: previous ? Math.min(2 * previous.backoffMs, MAX_BACKOFF_MS) : MIN_BACKOFF_MS,
    };
    const others = getCurrentBootKisses().filter((other) => other !== previous);
    store.setValues({ kisses: [...others, kiss] }).catch(ignoreStorageError);
  }

  return {
    loadState,
    getLastGoodIp,
    recordGoodIp,
    getNextSendTimeMs,
    recordRequest,
    getRemainingBackoffMs,
    recordKiss,
  };
}

function ignoreStorageError(): void {
  // The stored values are a cache: a query is correct without them, and they remain in memory.
}
