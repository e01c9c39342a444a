import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatSpokenAge, UNSYNCED_LABELS } from '@/components/clock/readingLabels';
import { TickingText } from '@/components/clock/TickingText';
import { TouchTarget } from '@/components/forms/TouchTarget';
import { LARGE_RADIUS, MIN_TOUCH_TARGET } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockActions } from '@/hooks/useClockActions';
import { useSetting } from '@/hooks/useSetting';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { ClockReading } from '@/models/ClockReading';
import { formatAge } from '@/utils/formatDuration';

interface DialStatusLineProps {
  reading: ClockReading;
  maxWidth: number;
}

export function DialStatusLine({ reading, maxWidth }: DialStatusLineProps): ReactElement {
  const { colors } = useAppTheme();
  const { formatInZone } = useTimeFormat();
  const statusShows = useSetting('statusShows');
  const { toggleStatusLine } = useClockActions();

  function getStatusText(formatSyncAge: (ageMs: number) => string): string {
    if (reading.status !== 'synced') {
      return UNSYNCED_LABELS[reading.status];
    }
    return statusShows === 'date'
      ? formatInZone(reading.referenceEpochMs, 'EEEE, d MMMM')
      : `Synced ${formatSyncAge(reading.ageMs)}`;
  }

  return (
    <TouchTarget
      aria-label={getStatusText(formatSpokenAge)}
      accessibilityHint={toggleStatusLine.label}
      contentColor={colors.onBrand}
      onPress={toggleStatusLine.onPress}
      style={[styles.button, { maxWidth }]}
    >
      <TickingText
        variant="bodyLarge"
        maxFontSizeMultiplier={1.2}
        style={[styles.text, { color: colors.onBrand }]}
      >
        {getStatusText(formatAge)}
      </TickingText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: LARGE_RADIUS,
    paddingHorizontal: 6,
  },
  text: { textAlign: 'center', lineHeight: 20 },
});
