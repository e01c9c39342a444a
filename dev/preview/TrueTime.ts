/** The simulation's correct time, from which the phone's clocks derive. */
export class TrueTime {
  private readonly getSourceEpochMs: () => number;
  private skippedMs = 0;
  private stoppedEpochMs: number | null = null;

  constructor(getSourceEpochMs: () => number) {
    this.getSourceEpochMs = getSourceEpochMs;
  }

  getEpochMs(): number {
    return this.stoppedEpochMs ?? this.getSourceEpochMs() + this.skippedMs;
  }

  /** Moves every running clock forward by `durationMs`. Pending timeouts keep their real delay. */
  skipForward(durationMs: number): void {
    this.skippedMs += durationMs;
  }

  /** Holds every clock at `isoTime`. */
  stopAt(isoTime: string): void {
    this.stoppedEpochMs = Date.parse(isoTime);
  }
}
