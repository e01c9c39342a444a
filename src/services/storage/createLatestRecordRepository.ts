import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '@/utils/createTaskQueue';

import type { Table } from './database';
import type { LatestRecordRepository } from './Repositories';
import type { RowMapper } from './rowMappers';

export function createLatestRecordRepository<Value, Columns>(
  table: Table<Columns>,
  mapper: RowMapper<Value, Columns>,
): LatestRecordRepository<Value> {
  const { setState, ...store } = createStore<{ record: Value | null }>(() => ({ record: null }));
  const enqueueTask = createTaskQueue();

  async function loadRecord(): Promise<void> {
    const [row] = await table.fetchRows();
    setState({ record: row === undefined ? null : mapper.fromRow(row) });
  }

  async function saveRecord(record: Value): Promise<void> {
    const row = mapper.toRow(record);
    const rowIds = await table.fetchRowIds();
    await (rowIds.includes(row.id) ? table.updateRow(row) : table.insertRows([row]));
    setState({ record });
  }

  return {
    ...store,
    loadRecord: () => enqueueTask(loadRecord),
    saveRecord: (record) => enqueueTask(() => saveRecord(record)),
  };
}
