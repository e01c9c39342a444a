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
 * A server that is some milliseconds wrong passes the majority vote. If it would empty the
 * intersection, it is left out. If it only shrinks the intersection, it looks the same as an
 * asymmetric path, so it stays and the uncertainty grows instead.
 */
export function intersectSamples(samples: readonly Sample[]): Estimate {
  const addressEstimates = findLargestOverlap(
    groupSamplesByAddress(samples).map(intersectEstimates),
  );
  const intersection = intersectEstimates(addressEstimates);
  const median = findWeightedMedian(addressEstimates);
  return containsOffset(intersection, getMidpointMs(median))
    ? intersection
    : extendUncertainty(intersection, median);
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

/** Returns `inner` with an uncertainty large enough to cover `outer`. */
function extendUncertainty(inner: Estimate, outer: Estimate): Estimate {
  const marginMs = Math.max(inner.lowerMs - outer.lowerMs, outer.upperMs - inner.upperMs);
  return { ...inner, uncertaintyMs: Math.max(inner.uncertaintyMs, marginMs + outer.uncertaintyMs) };
}

/** Returns the estimate nearest to all the others. A narrow interval outweighs a wide one. */
function findWeightedMedian(estimates: readonly Estimate[]): Estimate {
  return findMinimum(estimates, (candidate) =>
    estimates.reduce((sum, other) => sum + getRelativeDistance(other, getMidpointMs(candidate)), 0),
  );
}

function getRelativeDistance(estimate: Estimate, offsetMs: number): number {
  const distanceMs = Math.abs(getMidpointMs(estimate) - offsetMs);
  return distanceMs / (getWidthMs(estimate) + estimate.uncertaintyMs);
}
