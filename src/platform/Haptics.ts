export type HapticEffect = 'tap' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
