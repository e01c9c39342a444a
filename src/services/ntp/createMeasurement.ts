import type { Protocol } from '@/models/Settings';
import type { TimeMeasurement } from '@/models/TimeMeasurement';

import { findNarrowest, getMidpointMs, getWidthMs } from './OffsetInterval';
import { PROTOCOL_RULES } from './protocolRules';
import type { Sample } from './Sample';

/**
 * Estimates the wall clock's offset from `samples`, which must not be empty. The round trip and the
 * server's details are those of the fastest exchange.
 */
export function createMeasurement(
  samples: readonly Sample[],
  protocol: Protocol,
  wallClockAtBootMs: number,
): TimeMeasurement {
  const estimate = PROTOCOL_RULES[protocol].estimateOffset(samples);
  const fastestSample = findNarrowest(samples);
  const { packet } = fastestSample;
  return {
    offsetMs: getMidpointMs(estimate) - wallClockAtBootMs,
    rttMs: getWidthMs(fastestSample),
    errorBoundMs: getWidthMs(estimate) / 2 + estimate.uncertaintyMs,
    ip: fastestSample.ip,
    stratum: packet.stratum,
    refId: packet.refId,
    leap: packet.leap,
    version: packet.version,
    precisionLog2: packet.precisionLog2,
    rootDelayMs: packet.rootDelayMs,
    rootDispersionMs: packet.rootDispersionMs,
    pollLog2: packet.pollLog2,
  };
}
