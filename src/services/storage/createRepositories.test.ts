import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import SqliteDatabase from 'better-sqlite3';

import { createSqliteAdapterFactory } from '@dev/createSqliteAdapterFactory';
import { FakeDatabase } from '@dev/fakes/FakeDatabase';
import {
  createSampleEvent,
  createSampleHistory,
  storeHistory,
  toTimeoutEvent,
} from '@dev/sampleHistory';
import { SERVER_INFO, TZ_RESOLUTION } from '@tests/fixtures/v1/expectedValues';

import { createRepositories } from './createRepositories';
import type { SyncEventRepository } from './Repositories';

let directory: string;
let databasePath: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'sixpip-storage-'));
  databasePath = join(directory, 'sixpip.db');
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Each call is a new connection to the same file, as after a restart. */
function openRepositories() {
  return createRepositories(createSqliteAdapterFactory(databasePath));
}

async function openEvents(eventCount: number) {
  const createDatabaseAdapter = createSqliteAdapterFactory(databasePath);
  await storeHistory({ createDatabaseAdapter }, createSampleHistory({ eventCount, endEpochMs: 0 }));
  return openRepositories().syncEvents;
}

async function getIds(events: SyncEventRepository, limit = 100, beforeId?: number) {
  return (await events.getEventPage(limit, beforeId)).map((event) => event.id);
}

function countRows(tableName: string) {
  return new SqliteDatabase(databasePath)
    .prepare(`select count(*) from ${tableName}`)
    .pluck()
    .get();
}

describe('sync events on SQLite', () => {
  test.each([
    ['a correction', createSampleEvent({ offsetMs: -0.125, applied: true, correctedMs: -0.125 })],
    ['a failure', toTimeoutEvent(createSampleEvent())],
    ['an offset of zero', createSampleEvent({ offsetMs: 0 })],
    ['an offset of 57 years', createSampleEvent({ offsetMs: 1_798_761_600_000.5 })],
    ['SQL in the server name', createSampleEvent({ server: `'); drop table "sync_events"; --` })],
  ])('returns %s unchanged after a restart', async (_, event) => {
    await openRepositories().syncEvents.addEvent(event);

    expect(await openRepositories().syncEvents.getEventPage(10)).toEqual([{ ...event, id: 1 }]);
  });

  test('orders by insertion when the clock steps backwards', async () => {
    const events = await openEvents(0);
    await events.addEvent(createSampleEvent({ at: 2000 }));
    await events.addEvent(createSampleEvent({ at: 1000 }));

    expect(await events.getEventPage(10)).toMatchObject([{ at: 1000 }, { at: 2000 }]);
  });

  test('pages in numeric order below an id', async () => {
    expect(await getIds(await openEvents(12), 3, 12)).toEqual([11, 10, 9]);
  });

  test('gives concurrent additions different ids', async () => {
    const events = await openEvents(0);
    await Promise.all([1, 2, 3].map(() => events.addEvent(createSampleEvent())));

    expect(await getIds(events)).toEqual([3, 2, 1]);
  });

  test('restores the newest event after another one was added', async () => {
    const events = await openEvents(1);
    const deletedEvent = await events.addEvent(createSampleEvent());
    await events.deleteEvent(deletedEvent.id);
    await events.addEvent(createSampleEvent());
    await events.restoreEvent(deletedEvent);

    expect(await getIds(events)).toEqual([3, 2, 1]);
  });

  test('reuses no id after deleting all and restarting', async () => {
    await (await openEvents(5)).deleteAllEvents();

    expect(await openRepositories().syncEvents.addEvent(createSampleEvent())).toMatchObject({
      id: 6,
    });
  });

  test('removes a deleted row from the table', async () => {
    await (await openEvents(3)).deleteEvent(2);

    expect(countRows('sync_events')).toBe(2);
  });

  test('removes every row of a long history from the table', async () => {
    await (await openEvents(2500)).deleteAllEvents();

    expect(countRows('sync_events')).toBe(0);
  });

  test('keeps the server details when all events are deleted', async () => {
    const { syncEvents, serverInfo } = openRepositories();
    await serverInfo.saveRecord(SERVER_INFO);
    await syncEvents.deleteAllEvents();

    expect(countRows('server_info')).toBe(1);
  });
});

describe.each([
  ['serverInfo', 'server_info', SERVER_INFO, { ...SERVER_INFO, host: 'time.example' }],
  ['tzResolution', 'tz_resolution', TZ_RESOLUTION, { ...TZ_RESOLUTION, zone: 'Asia/Tokyo' }],
] as const)('%s', (name, tableName, record, newerRecord) => {
  test('is null in a new database', async () => {
    const repository = openRepositories()[name];
    await repository.loadRecord();

    expect(repository.getState().record).toBeNull();
  });

  test('keeps only the last record across a restart', async () => {
    await openRepositories()[name].saveRecord(record);
    await openRepositories()[name].saveRecord(newerRecord);
    const repository = openRepositories()[name];
    await repository.loadRecord();

    expect(repository.getState().record).toEqual(newerRecord);
    expect(countRows(tableName)).toBe(1);
  });

  test('keeps the previous record when a write fails', async () => {
    const database = new FakeDatabase();
    const repository = createRepositories((options) => database.createAdapter(options))[name];
    await repository.saveRecord(record);
    database.shouldFailWrites = true;

    await expect(repository.saveRecord(newerRecord)).rejects.toThrow('write failure');
    expect(repository.getState().record).toEqual(record);
  });
});
