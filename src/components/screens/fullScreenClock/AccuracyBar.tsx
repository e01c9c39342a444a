import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon } from 'react-native-paper';

import { formatSpokenAge, UNSYNCED_LABELS } from '@/components/clock/readingLabels';
import { TickingText } from '@/components/clock/TickingText';
import { TouchTarget } from '@/components/forms/TouchTarget';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { SECOND_MS } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockReading } from '@/hooks/useClockReading';
import { useSync } from '@/hooks/useSync';
import type { ClockReading } from '@/models/ClockReading';
import { formatAge, formatErrorBound } from '@/utils/formatDuration';

function describeAccuracy(reading: ClockReading, formatSyncAge: (ageMs: number) => string): string {
  return reading.status === 'synced'
    ? `±${formatErrorBound(reading.errorBoundMs)} · synced ${formatSyncAge(reading.ageMs)}`
    : UNSYNCED_LABELS[reading.status];
}

/** Shows the error bound and the age of the last sync. A tap syncs. */
export function AccuracyBar(): ReactElement {
  const { sync } = useServices();
  const { colors } = useAppTheme();
  const reading = useClockReading(5 * SECOND_MS);
  const { isSyncing, runSync } = useSync();
  const showSnackbar = useSnackbar();

  async function syncAndReportFailure(): Promise<void> {
    await runSync('syncNow');
    const failure = sync.getState().lastOutcome?.failure;
    if (failure) {
      showSnackbar(`${failure.message}. ${failure.advice}`);
    }
  }

  return (
    <TouchTarget
      aria-label={describeAccuracy(reading, formatSpokenAge)}
      accessibilityHint="Syncs now"
      aria-busy={isSyncing}
      disabled={isSyncing}
      contentColor={colors.onBrand}
      onPress={syncAndReportFailure}
      style={[styles.bar, { borderColor: colors.brandOutline }]}
    >
      <View style={styles.content}>
        {reading.status === 'synced' ? (
          <Icon source="check-circle" size={20} color={colors.onBrand} />
        ) : (
          <Icon source="alert" size={20} color={colors.pipAccent} />
        )}
        <TickingText
          variant="titleSmall"
          maxFontSizeMultiplier={1.4}
          style={[styles.text, { color: colors.onBrand }]}
        >
          {describeAccuracy(reading, formatAge)}
        </TickingText>
        {isSyncing ? (
          <ActivityIndicator size={20} color={colors.onBrandVariant} />
        ) : (
          <Icon source="sync" size={20} color={colors.onBrandVariant} />
        )}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: MIN_TOUCH_TARGET / 2,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 14,
  },
  text: { flexShrink: 1 },
});
