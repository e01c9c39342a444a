import { findLargestOverlap, findNarrowest } from './OffsetInterval';
import { groupSamplesByAddress, type Sample } from './Sample';

export interface Selection {
  /** The samples of the largest group of addresses that agree with each other. */
  samples: Sample[];
  responderCount: number;
  /** True if that group holds more than half of the responders. */
  isMajority: boolean;
}

const AGREEMENT_MARGIN_MS = 100;

/** Removes falsetickers. Each address has one vote. `samples` must not be empty. */
export function selectSamples(samples: readonly Sample[]): Selection {
  const responders = groupSamplesByAddress(samples).map((addressSamples) => {
    const { lowerMs, upperMs } = findNarrowest(addressSamples);
    return {
      samples: addressSamples,
      lowerMs: lowerMs - AGREEMENT_MARGIN_MS,
      upperMs: upperMs + AGREEMENT_MARGIN_MS,
    };
  });
  const agreeingResponders = findLargestOverlap(responders);
  return {
    samples: agreeingResponders.flatMap((responder) => responder.samples),
    responderCount: responders.length,
    isMajority: agreeingResponders.length > responders.length / 2,
  };
}
