import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { DatabaseAdapterFactory } from '@/platform/DatabaseAdapterFactory';

/** Without JSI, WatermelonDB autolinks and runs its queries off the JavaScript thread. */
export const createDatabaseAdapter: DatabaseAdapterFactory = ({ schema, migrations }) =>
  new SQLiteAdapter({ dbName: 'sixpip', schema, migrations, jsi: false });
