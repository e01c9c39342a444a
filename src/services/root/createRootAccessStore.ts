import { z } from 'zod';

import type { NotificationContent } from '@/platform/Notifier';
import type { Platform } from '@/platform/Platform';
import type { ReadonlyStore } from '@/services/ReadonlyStore';
import { createPersistedStore } from '@/services/storage/createPersistedStore';
import type { SettingsStore } from '@/services/storage/createSettingsStore';

import { isRootRefused } from './isRootRefused';
import type { RootAccess, RootState } from './RootShell';

const OFFER_NOTIFICATION: NotificationContent = {
  title: 'Sixpip has no root access',
  body: 'It can no longer set the clock. Tap to switch to rootless mode.',
};

/** A change takes effect in memory even if storage or the notifier fails. */
interface RootAccessStore extends ReadonlyStore<RootState> {
  loadState(): Promise<void>;
  recordAccess(access: RootAccess): Promise<void>;
  dismissRootlessOffer(): Promise<void>;
}

/** Remembers the last answer from `su`, and makes one offer to go rootless for each loss of root. */
export function createRootAccessStore(
  { appLifecycle, keyValueStorage, notifier }: Platform,
  settings: SettingsStore,
): RootAccessStore {
  const { getState, getInitialState, subscribe, loadValues, setValues } =
    createPersistedStore<RootState>({
      storage: keyValueStorage,
      key: 'rootAccess',
      fieldSchemas: {
        access: z.enum(['granted', 'denied', 'absent']).nullable(),
        isRootlessOfferPending: z.boolean(),
      },
      defaults: { access: null, isRootlessOfferPending: false },
    });

  async function publishState(state: RootState): Promise<void> {
    const shouldNotify = state.isRootlessOfferPending && !appLifecycle.isForeground();
    await Promise.allSettled([
      setValues(state),
      shouldNotify
        ? notifier.showNotification('rootDenied', OFFER_NOTIFICATION)
        : notifier.dismissNotification('rootDenied'),
    ]);
  }

  async function recordAccess(access: RootAccess): Promise<void> {
    const previousAccess = getState().access;
    if (access === previousAccess) {
      // The earlier write of this value may have failed.
      await Promise.allSettled([setValues({ access })]);
      return;
    }
    const isRootLost = isRootRefused(access) && !isRootRefused(previousAccess);
    const isRootlessOfferPending = isRootLost && settings.getState().mode === 'root';
    await publishState({ access, isRootlessOfferPending });
  }

  return {
    getState,
    getInitialState,
    subscribe,
    loadState: loadValues,
    recordAccess,
    dismissRootlessOffer: () => publishState({ ...getState(), isRootlessOfferPending: false }),
  };
}
