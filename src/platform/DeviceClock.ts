export interface DeviceClock {
  /** Wall clock readings are truncated to a multiple of this value; 0 means no truncation. */
  readonly wallClockResolutionMs: number;
  /** Milliseconds since the Unix epoch. Steps whenever someone sets the clock. */
  getWallClockMs(): number;
  /** Fractional milliseconds since boot, deep sleep included. Never steps. */
  getMonotonicMs(): number;
  /** Identifies the boot to which a monotonic reading belongs. */
  getBootCount(): number;
}
