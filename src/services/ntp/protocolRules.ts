import type { Protocol } from '@/models/Settings';

import { intersectSamples } from './intersectSamples';
import { findNarrowest } from './OffsetInterval';
import type { Estimate, Sample } from './Sample';

interface ProtocolRule {
  requestCount: number;
  estimateOffset(samples: readonly Sample[]): Estimate;
}

/** All that differs between the protocols. The narrowest sample has the smallest round trip. */
export const PROTOCOL_RULES: Record<Protocol, ProtocolRule> = {
  sntp: { requestCount: 1, estimateOffset: findNarrowest },
  ntp: { requestCount: 4, estimateOffset: findNarrowest },
  burst: { requestCount: 24, estimateOffset: intersectSamples },
};
