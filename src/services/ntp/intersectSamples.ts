import { findMaximum, findMinimum } from './findExtremum';
import {
  containsOffset,
  findLargestOverlap,
  findNarrowest,
  getMidpointMs,
  getWidthMs,
} from './OffsetInterval';
import { type Estimate, groupSamplesByAddress, type Sample } from './Sample';

/**
 * Intersects the samples' intervals, which pairs the fastest request with the fastest reply even
 * if they belong to different exchanges. `samples` must not be empty.
 *
 * A server that is a few milliseconds wrong passes the majority vote, but would empty the
 * intersection or shrink it to a sliver around a wrong value. So an address takes part only if its
 * own interval contains the median offset of the addresses.
 */
export function intersectSamples(samples: readonly Sample[]): Estimate {
  const addressEstimates = findLargestOverlap(
    groupSamplesByAddress(samples).map(intersectEstimates),
  );
  const medianOffsetMs = getWeightedMedianMs(addressEstimates);
  return intersectEstimates(
    addressEstimates.filter((estimate) => containsOffset(estimate, medianOffsetMs)),
  );
}

/** Returns the narrowest of `estimates` if their intersection is empty. */
function intersectEstimates(estimates: readonly Estimate[]): Estimate {
  const fastestReply = findMaximum(estimates, (estimate) => estimate.lowerMs);
  const fastestRequest = findMinimum(estimates, (estimate) => estimate.upperMs);
  if (fastestReply.lowerMs > fastestRequest.upperMs) {
    return findNarrowest(estimates);
  }
  return {
    lowerMs: fastestReply.lowerMs,
    upperMs: fastestRequest.upperMs,
    uncertaintyMs: Math.max(fastestReply.uncertaintyMs, fastestRequest.uncertaintyMs),
  };
}

/** Returns the midpoint nearest to all the others. A narrow interval outweighs a wide one. */
function getWeightedMedianMs(estimates: readonly Estimate[]): number {
  return findMinimum(estimates.map(getMidpointMs), (offsetMs) =>
    estimates.reduce((sum, estimate) => sum + getRelativeDistance(estimate, offsetMs), 0),
  );
}

function getRelativeDistance(estimate: Estimate, offsetMs: number): number {
  const distanceMs = Math.abs(getMidpointMs(estimate) - offsetMs);
  return distanceMs / (getWidthMs(estimate) + estimate.uncertaintyMs);
}
