import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { LARGE_RADIUS, MIN_TOUCH_TARGET } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockActions } from '@/hooks/useClockActions';
import { useSetting } from '@/hooks/useSetting';
import { useTapFeedback } from '@/hooks/useTapFeedback';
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
  const handlePress = useTapFeedback(toggleStatusLine.onPress);

  function getStatusText(): string {
    switch (reading.status) {
      case 'neverSynced':
        return 'Not synced yet';
      case 'notCheckedSinceRestart':
        return 'Not checked since restart';
      case 'synced':
        return statusShows === 'date'
          ? formatInZone(reading.referenceEpochMs, 'EEEE, d MMMM')
          : `Synced ${formatAge(reading.ageMs)}`;
    }
  }

  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityHint={toggleStatusLine.label}
      rippleColor={colors.brandOutline}
      onPress={handlePress}
      style={[styles.button, { maxWidth }]}
    >
      <Text
        variant="bodyLarge"
        maxFontSizeMultiplier={1.2}
        style={[styles.text, { color: colors.onBrand }]}
      >
        {getStatusText()}
      </Text>
    </TouchableRipple>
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
