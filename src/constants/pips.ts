import { SECOND_MS } from './time';

export interface Pip {
  /** Time from the start of the minute, which is also the position in the audio loop. */
  onsetMs: number;
  durationMs: number;
}

export const LONG_PIP: Pip = { onsetMs: 0, durationMs: 500 };

export const SHORT_PIP_SECONDS = [55, 56, 57, 58, 59];
export const FIRST_SHORT_PIP_ONSET_MS = Math.min(...SHORT_PIP_SECONDS) * SECOND_MS;

/** The six pips, in the order of their positions in the loop. */
export const PIPS: Pip[] = [
  LONG_PIP,
  ...SHORT_PIP_SECONDS.map((second) => ({ onsetMs: second * SECOND_MS, durationMs: 100 })),
];
