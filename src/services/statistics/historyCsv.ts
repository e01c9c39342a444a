import { unparse } from 'papaparse';

import type { SyncEvent } from '@/models/SyncEvent';

type Cell = string | number | boolean | null;

const LINE_END = '\r\n';
/** Papa Parse's default pattern misses a formula that follows spaces or has a second line. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

function roundToMicroseconds(durationMs: number | null): number | null {
  return durationMs === null ? null : Math.round(durationMs * 1000) / 1000;
}

const COLUMNS: Record<string, (event: SyncEvent) => Cell> = {
  id: (event) => event.id,
  time_utc: (event) => new Date(event.at).toISOString(),
  kind: (event) => event.kind,
  server: (event) => event.server,
  result: (event) => event.result,
  offset_ms: (event) => roundToMicroseconds(event.offsetMs),
  rtt_ms: (event) => roundToMicroseconds(event.rttMs),
  applied: (event) => event.applied,
  corrected_ms: (event) => roundToMicroseconds(event.correctedMs),
  stratum: (event) => event.stratum,
  monotonic_ms: (event) => roundToMicroseconds(event.monotonicMs),
  boot_count: (event) => event.bootCount,
};

export const CSV_HEADER = Object.keys(COLUMNS).join(',') + LINE_END;

/** Only text cells are escaped against formulas, so a negative offset stays a number. */
export function formatCsvRows(events: readonly SyncEvent[]): string {
  const cellGetters = Object.values(COLUMNS);
  const rows = events.map((event) => cellGetters.map((getCell) => getCell(event)));
  return unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_PATTERN }) + LINE_END;
}
