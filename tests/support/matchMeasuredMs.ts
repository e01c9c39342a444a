/** Matches a measured value within 5 ms, since the simulated wall clock has whole milliseconds. */
export function matchMeasuredMs(expectedMs: number) {
  return expect.closeTo(expectedMs, -1);
}
