export type BackgroundTrigger = 'interval' | 'boot';

export interface BackgroundSchedule {
  /** Elapsed time between interval runs, or null for none. */
  intervalMs: number | null;
  syncOnBoot: boolean;
}

/** Runs the background task. Every run waits for a network, and the schedule survives a reboot. */
export interface BackgroundScheduler {
  /**
   * An unchanged `intervalMs` keeps the pending run; a changed one restarts the interval.
   * A retry whose trigger is now disabled is cancelled.
   */
  setSchedule(schedule: BackgroundSchedule): Promise<void>;
  /** Moves the pending interval run to one interval from now. */
  restartInterval(): Promise<void>;
  /** Adds one run with `trigger` after `delayMs`, replacing a pending retry. */
  scheduleRetry(trigger: BackgroundTrigger, delayMs: number): Promise<void>;
  cancelRetry(): Promise<void>;
  /** The monotonic time at which the earliest pending run is due, or null if there is none. */
  getNextRunMonotonicMs(): Promise<number | null>;
}
