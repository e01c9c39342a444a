import { Asset } from 'expo-asset';

import { SECOND_MS } from '@/constants/time';
import type { FakePipPlayer } from '@dev/fakes/FakePipPlayer';

interface AudioOutput {
  context: AudioContext;
  buffer: AudioBuffer;
}

async function openAudioOutput(): Promise<AudioOutput> {
  const context = new AudioContext();
  const response = await fetch(Asset.fromModule(require('../../../assets/audio/pips.wav')).uri);
  return { context, buffer: await context.decodeAudioData(await response.arrayBuffer()) };
}

/** Plays the app's own audio file through the browser, at the position of `player`. */
export function connectPipAudio(player: FakePipPlayer): void {
  let outputPromise: Promise<AudioOutput> | undefined;
  let source: AudioBufferSourceNode | undefined;

  async function updatePlayback(): Promise<void> {
    // A browser allows audio only after the first click.
    if (!navigator.userActivation.hasBeenActive) {
      return;
    }
    outputPromise ??= openAudioOutput();
    const { context, buffer } = await outputPromise;
    source?.stop();
    const positionMs = player.getPositionMs();
    if (positionMs !== null && !player.isMuted) {
      source = new AudioBufferSourceNode(context, { buffer, loop: true });
      source.connect(context.destination);
      source.start(0, (positionMs / SECOND_MS + context.outputLatency) % buffer.duration);
    }
  }

  player.changeListeners.addListener(() => void updatePlayback());
}
