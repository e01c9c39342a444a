import { SECOND_MS } from '@/constants/time';
import type { ServerInfo } from '@/models/ServerInfo';

import { formatDuration, NO_VALUE } from './formatDuration';

const LEAP_DESCRIPTIONS = ['no warning', 'a second will be added', 'a second will be removed'];

/** Keeps two significant digits below 10 ms: "30 ns", "0.12 µs", "1.2 ms". */
function formatShortDuration(durationMs: number): string {
  if (durationMs <= 0 || durationMs >= 10) {
    return formatDuration(durationMs);
  }
  if (durationMs >= 0.1) {
    return `${Number(durationMs.toPrecision(2))} ms`;
  }
  return durationMs >= 1e-4
    ? `${Number((durationMs * 1e3).toPrecision(2))} µs`
    : `${Number((durationMs * 1e6).toPrecision(2))} ns`;
}

/** Returns the fields of the Server details dialog, in display order. */
export function describeServerInfo(info: ServerInfo): { label: string; value: string }[] {
  return [
    { label: 'Host', value: info.host },
    { label: 'IP address', value: info.ip },
    {
      label: 'Stratum',
      value: `${info.stratum} · ${info.stratum === 1 ? 'primary' : 'secondary'}`,
    },
    { label: 'Reference ID', value: info.refId || NO_VALUE },
    { label: 'Leap indicator', value: `${info.leap} · ${LEAP_DESCRIPTIONS[info.leap]}` },
    { label: 'Protocol version', value: String(info.version) },
    { label: 'Precision', value: formatShortDuration(2 ** info.precisionLog2 * SECOND_MS) },
    { label: 'Poll', value: `${2 ** info.pollLog2} s` },
    { label: 'Root delay', value: formatShortDuration(info.rootDelayMs) },
    { label: 'Root dispersion', value: formatShortDuration(info.rootDispersionMs) },
    { label: 'Last round trip', value: formatDuration(info.rttMs) },
  ];
}
