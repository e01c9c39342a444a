import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import logger from '@nozbe/watermelondb/utils/common/logger';

import type { DatabaseAdapterFactory } from '@/platform/DatabaseAdapterFactory';

/** The phone's adapter, which in Node runs on better-sqlite3. `databasePath` must end in ".db". */
export function createSqliteAdapterFactory(databasePath: string): DatabaseAdapterFactory {
  logger.silence();
  return (options) => new SQLiteAdapter({ ...options, dbName: databasePath });
}
