/** Plays the 60 s pip loop, in which position 0 is the onset of the long pip. */
export interface PipPlayer {
  /** Starts muted at `positionMs`, after an unknown latency. Continues in the background. */
  startLoop(positionMs: number): Promise<void>;
  /** Playback resumes at `positionMs` after an unknown latency. */
  seekToPosition(positionMs: number): Promise<void>;
  /** The position now at the audio output, or null while the loop is not advancing. */
  getPositionMs(): number | null;
  setMuted(isMuted: boolean): void;
  stopLoop(): void;
}
