import type { DatabaseAdapterFactory } from '@/platform/DatabaseAdapterFactory';

import { createLatestRecordRepository } from './createLatestRecordRepository';
import { createSyncEventRepository } from './createSyncEventRepository';
import { getTable, openDatabase } from './database';
import { SERVER_INFO_TABLE, TZ_RESOLUTION_TABLE } from './databaseSchema';
import type { Repositories } from './Repositories';
import { serverInfoMapper, tzResolutionMapper } from './rowMappers';

export function createRepositories(createAdapter: DatabaseAdapterFactory): Repositories {
  const database = openDatabase(createAdapter);

  return {
    syncEvents: createSyncEventRepository(database),
    serverInfo: createLatestRecordRepository(
      getTable(database, SERVER_INFO_TABLE),
      serverInfoMapper,
    ),
    tzResolution: createLatestRecordRepository(
      getTable(database, TZ_RESOLUTION_TABLE),
      tzResolutionMapper,
    ),
  };
}
