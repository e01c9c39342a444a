import { PIPS } from '@/constants/pips';
import { MINUTE_MS } from '@/constants/time';
import type { PipPlayer } from '@/platform/PipPlayer';

import type { FakeDeviceClock } from './FakeDeviceClock';
import { ListenerSet } from './ListenerSet';

interface SoundedPip {
  onsetTrueTimeMs: number;
  durationMs: number;
}

/** Simulates the position of the loop in true time, and records each pip that would be audible. */
export class FakePipPlayer implements PipPlayer {
  /** Reports each start, seek, stop and change of `isMuted`. */
  readonly changeListeners = new ListenerSet();
  /** The time for which playback stalls after a start or a seek. */
  latencyMs = 0;
  isMuted = true;

  private readonly clock: FakeDeviceClock;
  private readonly soundedPips: SoundedPip[] = [];
  private recordedUntilTrueTimeMs = 0;
  private anchor: { trueTimeMs: number; positionMs: number } | null = null;

  constructor(clock: FakeDeviceClock) {
    this.clock = clock;
  }

  get isPlaying(): boolean {
    return this.anchor !== null;
  }

  async startLoop(positionMs: number): Promise<void> {
    this.setMuted(true);
    await this.seekToPosition(positionMs);
  }

  async seekToPosition(positionMs: number): Promise<void> {
    this.recordSoundedPips();
    this.anchor = { trueTimeMs: this.clock.getTrueTimeMs() + this.latencyMs, positionMs };
    this.changeListeners.notifyListeners();
  }

  getPositionMs(): number | null {
    const trueTimeMs = this.clock.getTrueTimeMs();
    if (this.anchor === null || trueTimeMs < this.anchor.trueTimeMs) {
      return null;
    }
    return (this.anchor.positionMs + trueTimeMs - this.anchor.trueTimeMs) % MINUTE_MS;
  }

  setMuted(isMuted: boolean): void {
    if (isMuted !== this.isMuted) {
      this.recordSoundedPips();
      this.isMuted = isMuted;
      this.changeListeners.notifyListeners();
    }
  }

  stopLoop(): void {
    this.recordSoundedPips();
    this.anchor = null;
    this.changeListeners.notifyListeners();
  }

  getSoundedPips(): SoundedPip[] {
    this.recordSoundedPips();
    return [...this.soundedPips];
  }

  private recordSoundedPips(): void {
    const endMs = this.clock.getTrueTimeMs();
    if (this.anchor !== null && !this.isMuted) {
      const startMs = Math.max(this.recordedUntilTrueTimeMs, this.anchor.trueTimeMs);
      const firstLoopStartMs = this.anchor.trueTimeMs - this.anchor.positionMs;
      for (let loopStartMs = firstLoopStartMs; loopStartMs < endMs; loopStartMs += MINUTE_MS) {
        for (const { onsetMs, durationMs } of PIPS) {
          const onsetTrueTimeMs = loopStartMs + onsetMs;
          if (onsetTrueTimeMs >= startMs && onsetTrueTimeMs < endMs) {
            this.soundedPips.push({ onsetTrueTimeMs, durationMs });
          }
        }
      }
    }
    this.recordedUntilTrueTimeMs = endMs;
  }
}
