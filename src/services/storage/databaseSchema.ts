import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export const SYNC_EVENTS_TABLE = tableSchema({
  name: 'sync_events',
  columns: [
    { name: 'sequence_number', type: 'number', isIndexed: true },
    { name: 'at', type: 'number' },
    { name: 'kind', type: 'string' },
    { name: 'server', type: 'string' },
    { name: 'offset_ms', type: 'number', isOptional: true },
    { name: 'rtt_ms', type: 'number', isOptional: true },
    { name: 'applied', type: 'boolean' },
    { name: 'corrected_ms', type: 'number' },
    { name: 'result', type: 'string' },
    { name: 'stratum', type: 'number', isOptional: true },
    { name: 'monotonic_ms', type: 'number' },
    { name: 'boot_count', type: 'number' },
  ],
});

export const SERVER_INFO_TABLE = tableSchema({
  name: 'server_info',
  columns: [
    { name: 'host', type: 'string' },
    { name: 'ip', type: 'string' },
    { name: 'stratum', type: 'number' },
    { name: 'ref_id', type: 'string' },
    { name: 'leap', type: 'number' },
    { name: 'version', type: 'number' },
    { name: 'precision_log2', type: 'number' },
    { name: 'root_delay_ms', type: 'number' },
    { name: 'root_dispersion_ms', type: 'number' },
    { name: 'poll_log2', type: 'number' },
    { name: 'rtt_ms', type: 'number' },
    { name: 'fetched_at', type: 'number' },
  ],
});

export const TZ_RESOLUTION_TABLE = tableSchema({
  name: 'tz_resolution',
  columns: [
    { name: 'at', type: 'number' },
    { name: 'lat', type: 'number' },
    { name: 'lon', type: 'number' },
    { name: 'source', type: 'string' },
    { name: 'zone', type: 'string' },
    { name: 'applied_by', type: 'string' },
  ],
});

/** WatermelonDB erases a database that it has no migration for, so never remove an entry. */
export const DATABASE_MIGRATIONS = schemaMigrations({ migrations: [] });

/** The version comes from the migrations, so that it cannot increase without one. */
export const DATABASE_SCHEMA = appSchema({
  version: DATABASE_MIGRATIONS.maxVersion,
  tables: [SYNC_EVENTS_TABLE, SERVER_INFO_TABLE, TZ_RESOLUTION_TABLE],
});
