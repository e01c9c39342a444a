import type { ServerInfo } from '@/models/ServerInfo';
import type { SyncEvent, SyncEventKind, SyncResult } from '@/models/SyncEvent';
import type { TzResolution } from '@/models/TzResolution';

import type { TableRow } from './database';

export interface RowMapper<Value, Columns> {
  toRow(value: Value): TableRow<Columns>;
  fromRow(row: Columns): Value;
}

/** The ID of the only row in a table that holds the latest record. */
const LATEST_ROW_ID = 'latest';

export interface SyncEventColumns {
  sequence_number: number;
  at: number;
  kind: SyncEventKind;
  server: string;
  offset_ms: number | null;
  rtt_ms: number | null;
  /** SQLite returns a boolean as 0 or 1. */
  applied: boolean | 0 | 1;
  corrected_ms: number;
  result: SyncResult;
  stratum: number | null;
  monotonic_ms: number;
  boot_count: number;
}

export const syncEventMapper: RowMapper<SyncEvent, SyncEventColumns> = {
  toRow: (event) => ({
    id: String(event.id),
    sequence_number: event.id,
    at: event.at,
    kind: event.kind,
    server: event.server,
    offset_ms: event.offsetMs,
    rtt_ms: event.rttMs,
    applied: event.applied,
    corrected_ms: event.correctedMs,
    result: event.result,
    stratum: event.stratum,
    monotonic_ms: event.monotonicMs,
    boot_count: event.bootCount,
  }),
  fromRow: (row) => ({
    id: row.sequence_number,
    at: row.at,
    kind: row.kind,
    server: row.server,
    offsetMs: row.offset_ms,
    rttMs: row.rtt_ms,
    applied: Boolean(row.applied),
    correctedMs: row.corrected_ms,
    result: row.result,
    stratum: row.stratum,
    monotonicMs: row.monotonic_ms,
    bootCount: row.boot_count,
  }),
};

interface ServerInfoColumns extends Pick<
  ServerInfo,
  'host' | 'ip' | 'stratum' | 'leap' | 'version'
> {
  ref_id: string;
  precision_log2: number;
  root_delay_ms: number;
  root_dispersion_ms: number;
  poll_log2: number;
  rtt_ms: number;
  fetched_at: number;
}

export const serverInfoMapper: RowMapper<ServerInfo, ServerInfoColumns> = {
  toRow: (info) => ({
    id: LATEST_ROW_ID,
    host: info.host,
    ip: info.ip,
    stratum: info.stratum,
    ref_id: info.refId,
    leap: info.leap,
    version: info.version,
    precision_log2: info.precisionLog2,
    root_delay_ms: info.rootDelayMs,
    root_dispersion_ms: info.rootDispersionMs,
    poll_log2: info.pollLog2,
    rtt_ms: info.rttMs,
    fetched_at: info.fetchedAt,
  }),
  fromRow: (row) => ({
    host: row.host,
    ip: row.ip,
    stratum: row.stratum,
    refId: row.ref_id,
    leap: row.leap,
    version: row.version,
    precisionLog2: row.precision_log2,
    rootDelayMs: row.root_delay_ms,
    rootDispersionMs: row.root_dispersion_ms,
    pollLog2: row.poll_log2,
    rttMs: row.rtt_ms,
    fetchedAt: row.fetched_at,
  }),
};

interface TzResolutionColumns extends Omit<TzResolution, 'appliedBy'> {
  applied_by: TzResolution['appliedBy'];
}

export const tzResolutionMapper: RowMapper<TzResolution, TzResolutionColumns> = {
  toRow: ({ appliedBy, ...fields }) => ({ id: LATEST_ROW_ID, ...fields, applied_by: appliedBy }),
  fromRow: (row) => ({
    at: row.at,
    lat: row.lat,
    lon: row.lon,
    source: row.source,
    zone: row.zone,
    appliedBy: row.applied_by,
  }),
};
