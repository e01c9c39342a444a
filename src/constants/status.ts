import type { IconName } from './icons';
import type { Tone } from './theme';

/** A status is always an icon and a word, never colour alone. */
export interface Status {
  tone: Tone;
  icon: IconName;
  label: string;
}

/** The app calls a phone on time while its offset is below this. */
export const ON_TIME_LIMIT_MS = 1000;
