import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/platform/Haptics';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createHaptics(): Haptics {
  return { playEffect: (effect) => void EFFECT_PLAYERS[effect]() };
}
