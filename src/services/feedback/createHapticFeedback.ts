import type { HapticEffect, Haptics } from '@/platform/Haptics';
import type { SettingsStore } from '@/services/storage/createSettingsStore';

/** Returns haptics that play only while the `haptics` setting is on. */
export function createHapticFeedback(haptics: Haptics, settings: SettingsStore): Haptics {
  return {
    playEffect(effect: HapticEffect): void {
      if (settings.getState().haptics) {
        haptics.playEffect(effect);
      }
    },
  };
}
