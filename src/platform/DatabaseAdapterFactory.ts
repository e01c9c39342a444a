import type { AppSchema } from '@nozbe/watermelondb';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export type DatabaseAdapterFactory = (options: {
  schema: AppSchema;
  migrations: SchemaMigrations;
}) => DatabaseAdapter;
