import { FIRST_SHORT_PIP_ONSET_MS, LONG_PIP } from '@/constants/pips';
import { MINUTE_MS } from '@/constants/time';
import type { Platform } from '@/platform/Platform';
import { roundToMultiple } from '@/utils/roundToMultiple';

const CHECK_INTERVAL_MS = 250;
/** After a seek, the reported position takes about a second to include the output latency. */
const SEEK_SETTLING_MS = 1500;
/** A larger error is corrected in the silence between two signals. */
const ALIGNMENT_TOLERANCE_MS = 15;
/** A larger error mutes the loop, because a wrong pip is worse than a missing one. */
const AUDIBLE_TOLERANCE_MS = 100;
const MAX_SEEK_LATENCY_MS = 1000;

interface AlignedLoopOptions {
  platform: Pick<Platform, 'clock' | 'pipPlayer' | 'timer'>;
  getReferenceEpochMs(): number;
  onError(): void;
}

/** Returns how far `positionMs` is ahead of `epochMs` around the loop, from −30 s to +30 s. */
function getLoopErrorMs(positionMs: number, epochMs: number): number {
  const differenceMs = positionMs - (epochMs % MINUTE_MS);
  return differenceMs - roundToMultiple(differenceMs, MINUTE_MS);
}

function canSeekInSilence(positionMs: number): boolean {
  return (
    positionMs > LONG_PIP.durationMs && positionMs < FIRST_SHORT_PIP_ONSET_MS - SEEK_SETTLING_MS
  );
}

/**
 * Plays the loop, keeps its position equal to the reference time within the minute, and returns a
 * function that stops it. The timer only corrects the position: no pip depends on it.
 */
export function startAlignedLoop({
  platform: { clock, pipPlayer, timer },
  getReferenceEpochMs,
  onError,
}: AlignedLoopOptions): () => void {
  let seekLatencyMs = 0;
  let lastSeekMonotonicMs = clock.getMonotonicMs();
  let cancelCheck = timer.startTimeout(CHECK_INTERVAL_MS, checkAlignment);

  /** The error that the previous seek left is the error in `seekLatencyMs`. */
  function correctPosition(errorMs: number): void {
    seekLatencyMs = Math.min(MAX_SEEK_LATENCY_MS, Math.max(0, seekLatencyMs - errorMs));
    lastSeekMonotonicMs = clock.getMonotonicMs();
    pipPlayer.seekToPosition((getReferenceEpochMs() + seekLatencyMs) % MINUTE_MS).catch(onError);
  }

  function checkAlignment(): void {
    cancelCheck = timer.startTimeout(CHECK_INTERVAL_MS, checkAlignment);
    const positionMs = pipPlayer.getPositionMs();
    if (positionMs === null) {
      pipPlayer.setMuted(true);
      return;
    }
    const errorMs = getLoopErrorMs(positionMs, getReferenceEpochMs());
    const isMuted = Math.abs(errorMs) > AUDIBLE_TOLERANCE_MS;
    const isAligned = Math.abs(errorMs) <= ALIGNMENT_TOLERANCE_MS;
    const isSettled = clock.getMonotonicMs() - lastSeekMonotonicMs >= SEEK_SETTLING_MS;
    pipPlayer.setMuted(isMuted);
    if (!isAligned && isSettled && (isMuted || canSeekInSilence(positionMs))) {
      correctPosition(errorMs);
    }
  }

  pipPlayer.startLoop(getReferenceEpochMs() % MINUTE_MS).catch(onError);

  return () => {
    cancelCheck();
    pipPlayer.stopLoop();
  };
}
