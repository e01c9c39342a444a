import type { IconName } from '@/constants/icons';

import { useSaveSettings } from './useSaveSettings';
import { useSetting } from './useSetting';

interface ClockAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** The two display toggles, which a tap on the dial and the overflow menu share. */
export function useClockActions(): { toggleFormat: ClockAction; toggleStatusLine: ClockAction } {
  const clock24 = useSetting('clock24');
  const showsDate = useSetting('statusShows') === 'date';
  const saveSettings = useSaveSettings();

  return {
    toggleFormat: {
      icon: 'clock-digital',
      label: clock24 ? 'Use 12-hour clock' : 'Use 24-hour clock',
      onPress: () => saveSettings({ clock24: !clock24 }),
    },
    toggleStatusLine: {
      icon: showsDate ? 'history' : 'calendar-outline',
      label: showsDate ? 'Show time since sync' : 'Show date',
      onPress: () => saveSettings({ statusShows: showsDate ? 'sinceSync' : 'date' }),
    },
  };
}
