import { Database, Model, type Q, type TableSchema } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';

import type { DatabaseAdapterFactory } from '@/platform/DatabaseAdapterFactory';

import { DATABASE_MIGRATIONS, DATABASE_SCHEMA } from './databaseSchema';

export type TableRow<Columns> = Columns & { id: string };

/** Each write is one transaction. */
export interface Table<Columns> {
  fetchRows(...clauses: Q.Clause[]): Promise<TableRow<Columns>[]>;
  fetchRowIds(): Promise<string[]>;
  insertRows(rows: TableRow<Columns>[]): Promise<void>;
  updateRow(row: TableRow<Columns>): Promise<void>;
  /** Deletes permanently, where WatermelonDB's default only marks a row as deleted. */
  deleteRows(rowIds: string[]): Promise<void>;
}

export function openDatabase(createAdapter: DatabaseAdapterFactory): Database {
  return new Database({
    adapter: createAdapter({ schema: DATABASE_SCHEMA, migrations: DATABASE_MIGRATIONS }),
    modelClasses: Object.keys(DATABASE_SCHEMA.tables).map(
      (tableName) =>
        class extends Model {
          static override table = tableName;
        },
    ),
  });
}

/**
 * Reads and writes plain rows, without `Model` instances or `database.write`:
 * - WatermelonDB never evicts a fetched model, and its Android bridge searches that cache linearly
 *   for each row, so fetching a table as models takes quadratic time.
 * - A queued `database.write` starts from `setTimeout`, which stops while the activity is paused.
 */
export function getTable<Columns>(database: Database, schema: TableSchema): Table<Columns> {
  const { adapter } = database;
  const collection = database.get(schema.name);

  return {
    fetchRows: (...clauses) => collection.query(clauses).unsafeFetchRaw(),
    fetchRowIds: () => collection.query().fetchIds(),
    insertRows: (rows) =>
      adapter.batch(rows.map((row) => ['create', schema.name, sanitizedRaw(row, schema)])),
    updateRow: (row) => adapter.batch([['update', schema.name, sanitizedRaw(row, schema)]]),
    deleteRows: (rowIds) =>
      adapter.batch(rowIds.map((rowId) => ['destroyPermanently', schema.name, rowId])),
  };
}
