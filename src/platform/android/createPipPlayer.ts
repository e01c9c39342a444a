import { type AudioMode, type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { SECOND_MS } from '@/constants/time';
import type { PipPlayer } from '@/platform/PipPlayer';

/** Mixing takes no audio focus, so no other sound pauses the loop and the loop pauses no music. */
const AUDIO_MODE: Partial<AudioMode> = {
  interruptionMode: 'mixWithOthers',
  playsInSilentMode: true,
  shouldPlayInBackground: true,
};

/** The native player exists only while the loop plays. */
export function createPipPlayer(): PipPlayer {
  let activePlayer: AudioPlayer | null = null;

  async function startLoop(positionMs: number): Promise<void> {
    const player = createAudioPlayer(require('../../../assets/audio/pips.wav'));
    activePlayer = player;
    player.loop = true;
    player.muted = true;
    await Promise.all([setAudioModeAsync(AUDIO_MODE), seekToPosition(positionMs)]);
    if (player === activePlayer) {
      player.play();
    }
  }

  async function seekToPosition(positionMs: number): Promise<void> {
    await activePlayer?.seekTo(positionMs / SECOND_MS);
  }

  function getPositionMs(): number | null {
    const status = activePlayer?.currentStatus;
    // `playing` stays true while the player buffers after a seek.
    return status?.playing && !status.isBuffering ? status.currentTime * SECOND_MS : null;
  }

  function setMuted(isMuted: boolean): void {
    if (activePlayer !== null) {
      activePlayer.muted = isMuted;
    }
  }

  function stopLoop(): void {
    // `remove` only unregisters the player from the module; `release` stops and frees it.
    activePlayer?.remove();
    activePlayer?.release();
    activePlayer = null;
  }

  return { startLoop, seekToPosition, getPositionMs, setMuted, stopLoop };
}
