import { findMinimum } from './findExtremum';

/** The range in which an offset lies, with `lowerMs` ≤ `upperMs`. */
export interface OffsetInterval {
  lowerMs: number;
  upperMs: number;
}

export function getMidpointMs({ lowerMs, upperMs }: OffsetInterval): number {
  return (lowerMs + upperMs) / 2;
}

export function getWidthMs({ lowerMs, upperMs }: OffsetInterval): number {
  return upperMs - lowerMs;
}

export function containsOffset({ lowerMs, upperMs }: OffsetInterval, offsetMs: number): boolean {
  return lowerMs <= offsetMs && offsetMs <= upperMs;
}

export function findNarrowest<Interval extends OffsetInterval>(
  intervals: readonly Interval[],
): Interval {
  return findMinimum(intervals, getWidthMs);
}

/**
 * Returns the largest subset of `intervals` that has a point in common. Of equally large subsets,
 * it returns the one with the narrowest interval.
 */
export function findLargestOverlap<Interval extends OffsetInterval>(
  intervals: readonly Interval[],
): Interval[] {
  // A subset that has a common point also has one at the largest of its lower bounds.
  const subsets = intervals.map(({ lowerMs }) =>
    intervals.filter((interval) => containsOffset(interval, lowerMs)),
  );
  const largestSize = Math.max(...subsets.map((subset) => subset.length));
  const largestSubsets = subsets.filter((subset) => subset.length === largestSize);
  return findMinimum(largestSubsets, (subset) => getWidthMs(findNarrowest(subset)));
}
