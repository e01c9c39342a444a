import type { ServerInfo } from '@/models/ServerInfo';
import type { NewSyncEvent, SyncEvent } from '@/models/SyncEvent';
import type { TzResolution } from '@/models/TzResolution';
import type { ReadonlyStore } from '@/services/ReadonlyStore';

export interface SyncEventRepository {
  addEvent(event: NewSyncEvent): Promise<SyncEvent>;
  /** Returns up to `limit` events whose `id` is below `beforeId`, newest first. */
  getEventPage(limit: number, beforeId?: number): Promise<SyncEvent[]>;
}

/** A table that holds only the latest record. */
export interface LatestRecordRepository<Value> extends ReadonlyStore<{ record: Value | null }> {
  loadRecord(): Promise<void>;
  saveRecord(record: Value): Promise<void>;
}

export interface Repositories {
  syncEvents: SyncEventRepository;
  serverInfo: LatestRecordRepository<ServerInfo>;
  tzResolution: LatestRecordRepository<TzResolution>;
}
