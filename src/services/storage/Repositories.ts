import type { ServerInfo } from '@/models/ServerInfo';
import type { NewSyncEvent, SyncEvent } from '@/models/SyncEvent';
import type { TzResolution } from '@/models/TzResolution';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { ReadonlyStore } from '@/services/ReadonlyStore';

export interface SyncEventRepository {
  /** Assigns an `id` above that of every earlier event, deleted ones included. */
  addEvent(event: NewSyncEvent): Promise<SyncEvent>;
  /** Returns up to `limit` events whose `id` is below `beforeId`, newest first. */
  getEventPage(limit: number, beforeId?: number): Promise<SyncEvent[]>;
  deleteEvent(id: number): Promise<void>;
  /** Inserts a deleted event again, with its original `id`. */
  restoreEvent(event: SyncEvent): Promise<void>;
  deleteAllEvents(): Promise<void>;
  /** Reports each event that `addEvent` has stored. */
  subscribeToAddedEvents(listener: () => void): Unsubscribe;
}

/** A table that holds only the latest record. */
export interface LatestRecordRepository<Value> extends ReadonlyStore<{ record: Value | null }> {
  loadRecord(): Promise<void>;
  /** Publishes `record` once it is written. A failed write rejects and changes nothing. */
  saveRecord(record: Value): Promise<void>;
}

export interface Repositories {
  syncEvents: SyncEventRepository;
  serverInfo: LatestRecordRepository<ServerInfo>;
  tzResolution: LatestRecordRepository<TzResolution>;
}
