import { type Database, localStorageKey, Q } from '@nozbe/watermelondb';
import { createStore } from 'zustand/vanilla';

import type { NewSyncEvent, SyncEvent } from '@/models/SyncEvent';
import { createTaskQueue } from '@/utils/createTaskQueue';

import { getTable } from './database';
import { SYNC_EVENTS_TABLE } from './databaseSchema';
import type { SyncEventRepository } from './Repositories';
import { type SyncEventColumns, syncEventMapper } from './rowMappers';

/** The highest `id` at the time of the last deletion, which may have removed its row. */
const LAST_ID_KEY = localStorageKey<number>('last_sync_event_id');

export function createSyncEventRepository(database: Database): SyncEventRepository {
  const table = getTable<SyncEventColumns>(database, SYNC_EVENTS_TABLE);
  const lastAddedEvent = createStore<SyncEvent | null>(() => null);
  const enqueueWrite = createTaskQueue();

  async function getEventPage(
    limit: number,
    beforeId = Number.MAX_SAFE_INTEGER,
  ): Promise<SyncEvent[]> {
    const rows = await table.fetchRows(
      Q.where('sequence_number', Q.lt(beforeId)),
      Q.sortBy('sequence_number', Q.desc),
      Q.take(limit),
    );
    return rows.map(syncEventMapper.fromRow);
  }

  async function getLastId(): Promise<number> {
    const [[newestEvent], savedId] = await Promise.all([
      getEventPage(1),
      database.localStorage.get<number>(LAST_ID_KEY),
    ]);
    return Math.max(newestEvent?.id ?? 0, savedId ?? 0);
  }

  function insertEvent(event: SyncEvent): Promise<void> {
    return table.insertRows([syncEventMapper.toRow(event)]);
  }

  async function addEvent(newEvent: NewSyncEvent): Promise<SyncEvent> {
    const event = { ...newEvent, id: (await getLastId()) + 1 };
    await insertEvent(event);
    lastAddedEvent.setState(event);
    return event;
  }

  async function deleteRows(rowIds: string[]): Promise<void> {
    await database.localStorage.set(LAST_ID_KEY, await getLastId());
    await table.deleteRows(rowIds);
  }

  return {
    getEventPage,
    addEvent: (event) => enqueueWrite(() => addEvent(event)),
    deleteEvent: (id) => enqueueWrite(() => deleteRows([String(id)])),
    restoreEvent: (event) => enqueueWrite(() => insertEvent(event)),
    deleteAllEvents: () => enqueueWrite(async () => deleteRows(await table.fetchRowIds())),
    subscribeToAddedEvents: lastAddedEvent.subscribe,
  };
}
