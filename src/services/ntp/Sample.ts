import type { NtpPacket } from './NtpPacket';
import type { OffsetInterval } from './OffsetInterval';

export interface Estimate extends OffsetInterval {
  /** How far true time can lie outside the interval: root distance plus timestamp granularity. */
  uncertaintyMs: number;
}

/**
 * One valid exchange, with t1 = request sent, t2 = server received, t3 = server sent and
 * t4 = reply received. No trip takes negative time, so the offset lies in [t3 − t4, t2 − t1]:
 *
 *     midpoint = ((t2 − t1) + (t3 − t4)) / 2 = NTP's offset
 *     width    = (t4 − t1) − (t3 − t2)       = NTP's round-trip time
 *
 * t1 and t4 are monotonic, so the offset is server time minus the monotonic clock, and a sample
 * stays valid if the wall clock steps afterwards.
 */
export interface Sample extends Estimate {
  ip: string;
  packet: NtpPacket;
}

export function groupSamplesByAddress(samples: readonly Sample[]): Sample[][] {
  const ips = [...new Set(samples.map((sample) => sample.ip))];
  return ips.map((ip) => samples.filter((sample) => sample.ip === ip));
}
