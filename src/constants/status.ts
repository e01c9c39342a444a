import type { IconName } from './icons';
import type { Tone } from './theme';

/** A status is always an icon and a word, never colour alone. */
export interface Status {
  tone: Tone;
  icon: IconName;
  label: string;
}
