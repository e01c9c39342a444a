export interface Pip {
  /** Time from the start of the minute, which is also the position in the audio loop. */
  onsetMs: number;
  durationMs: number;
}

export const LONG_PIP: Pip = { onsetMs: 0, durationMs: 500 };

export const FIRST_SHORT_PIP_ONSET_MS = 55_000;

/** The six pips, in the order of their positions in the loop. */
export const PIPS: Pip[] = [
  LONG_PIP,
  ...[0, 1000, 2000, 3000, 4000].map((delayMs) => ({
    onsetMs: FIRST_SHORT_PIP_ONSET_MS + delayMs,
    durationMs: 100,
  })),
];
