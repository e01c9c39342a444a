export type CancelTimeout = () => void;

/** Services use this in place of `setTimeout`, which stops while the activity is paused. */
export interface Timer {
  startTimeout(delayMs: number, callback: () => void): CancelTimeout;
}
