/** The simulation's correct time, which the time servers report and the phone's clocks derive from. */
export class TrueTime {
  private epochMsAtTimeOrigin: number;
  private stoppedEpochMs: number | null = null;

  constructor(startEpochMs: number) {
    this.epochMsAtTimeOrigin = startEpochMs - performance.now();
  }

  getEpochMs(): number {
    return this.stoppedEpochMs ?? this.epochMsAtTimeOrigin + performance.now();
  }

  /** Moves every clock forward by `durationMs`. Pending timeouts keep their real delay. */
  skipForward(durationMs: number): void {
    this.epochMsAtTimeOrigin += durationMs;
  }

  /** Holds every clock at `isoTime` for the rest of the session. */
  stopAt(isoTime: string): void {
    this.stoppedEpochMs = Date.parse(isoTime);
  }
}
