import type { DeviceClock } from '@/platform/DeviceClock';

import { ListenerSet } from './ListenerSet';

const INITIAL_UPTIME_MS = 10_000;

export interface FakeClockState {
  bootCount: number;
  driftPpm: number;
  anchor: { trueTimeMs: number; monotonicMs: number };
  wallClockAtBootMs: number;
}

/** A phone's clocks, derived from true time. Both run on one oscillator, so they drift together. */
export class FakeDeviceClock implements DeviceClock {
  readonly wallClockResolutionMs = 1;
  readonly stepListeners = new ListenerSet();
  readonly getTrueTimeMs: () => number;

  private bootCount = 1;
  private driftPpm = 0;
  private anchor: { trueTimeMs: number; monotonicMs: number };
  private wallClockAtBootMs: number;

  constructor(getTrueTimeMs: () => number) {
    this.getTrueTimeMs = getTrueTimeMs;
    this.anchor = { trueTimeMs: getTrueTimeMs(), monotonicMs: INITIAL_UPTIME_MS };
    this.wallClockAtBootMs = this.anchor.trueTimeMs - INITIAL_UPTIME_MS;
  }

  getWallClockMs(): number {
    return Math.floor(this.wallClockAtBootMs + this.getMonotonicMs());
  }

  getMonotonicMs(): number {
    const elapsedMs = this.getTrueTimeMs() - this.anchor.trueTimeMs;
    return this.anchor.monotonicMs + elapsedMs * (1 + this.driftPpm / 1e6);
  }

  getBootCount(): number {
    return this.bootCount;
  }

  /** True time minus the wall clock: what a perfect measurement would report. */
  getTrueOffsetMs(): number {
    return this.getTrueTimeMs() - (this.wallClockAtBootMs + this.getMonotonicMs());
  }

  setWallClock(epochMs: number): void {
    this.wallClockAtBootMs = epochMs - this.getMonotonicMs();
    this.stepListeners.notifyListeners();
  }

  /** A positive `stepMs` puts the phone ahead. */
  stepWallClock(stepMs: number): void {
    this.wallClockAtBootMs += stepMs;
    this.stepListeners.notifyListeners();
  }

  /** A positive `driftPpm` makes the phone gain time. */
  setDriftPpm(driftPpm: number): void {
    this.anchor = { trueTimeMs: this.getTrueTimeMs(), monotonicMs: this.getMonotonicMs() };
    this.driftPpm = driftPpm;
  }

  /** Restarts the monotonic clock at 0. The wall clock continues unless `wallClockMs` is given. */
  simulateReboot(wallClockMs: number = this.getWallClockMs()): void {
    this.bootCount += 1;
    this.anchor = { trueTimeMs: this.getTrueTimeMs(), monotonicMs: 0 };
    this.wallClockAtBootMs = wallClockMs;
  }

  getState(): FakeClockState {
    const { bootCount, driftPpm, anchor, wallClockAtBootMs } = this;
    return { bootCount, driftPpm, anchor, wallClockAtBootMs };
  }

  /** The clocks continue as if they had kept running since `state` was read. */
  restoreState(state: FakeClockState): void {
    Object.assign(this, state);
  }
}
