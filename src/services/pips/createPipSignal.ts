import { createStore } from 'zustand/vanilla';

import type { Platform } from '@/platform/Platform';
import type { ReadonlyStore } from '@/services/ReadonlyStore';
import type { ReferenceClock } from '@/services/referenceTime/ReferenceClock';

import { startAlignedLoop } from './startAlignedLoop';

interface PipSignalState {
  /** The toggle that the Clock tab and the full-screen clock share. Off in each new process. */
  isToggleOn: boolean;
  /** True from a player error until the last request is released. */
  hasPlaybackFailed: boolean;
}

export type ReleasePips = () => void;

export interface PipSignal extends ReadonlyStore<PipSignalState> {
  setToggle(isToggleOn: boolean): void;
  /** The pips sound while any request is held, but never before the first sync of this boot. */
  requestPips(): ReleasePips;
}

interface PipSignalDependencies {
  platform: Pick<Platform, 'clock' | 'pipPlayer' | 'timer'>;
  referenceClock: Pick<ReferenceClock, 'getReading' | 'subscribeToSnapshots'>;
}

export function createPipSignal({ platform, referenceClock }: PipSignalDependencies): PipSignal {
  const { setState, ...store } = createStore<PipSignalState>(() => ({
    isToggleOn: false,
    hasPlaybackFailed: false,
  }));
  const requests = new Set<symbol>();
  let stopLoop: (() => void) | null = null;

  function updatePlayback(): void {
    if (requests.size > 0 && referenceClock.getReading().status === 'synced') {
      stopLoop ??= startAlignedLoop({
        platform,
        getReferenceEpochMs: () => referenceClock.getReading().referenceEpochMs,
        // An error that arrives after the loop has stopped is ignored.
        onError: () => setState({ hasPlaybackFailed: stopLoop !== null }),
      });
    } else if (stopLoop !== null) {
      stopLoop();
      stopLoop = null;
      setState({ hasPlaybackFailed: false });
    }
  }

  function requestPips(): ReleasePips {
    const request = Symbol('request');
    requests.add(request);
    updatePlayback();
    return () => {
      requests.delete(request);
      // Deferred, so that the loop continues if the next screen requests the pips.
      platform.timer.startTimeout(0, updatePlayback);
    };
  }

  referenceClock.subscribeToSnapshots(updatePlayback);

  return { ...store, setToggle: (isToggleOn) => setState({ isToggleOn }), requestPips };
}
