import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text, TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { SECOND_MS } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockReading } from '@/hooks/useClockReading';
import { useSync } from '@/hooks/useSync';
import { useTapFeedback } from '@/hooks/useTapFeedback';
import type { ClockReading } from '@/models/ClockReading';
import { formatAge, formatErrorBound } from '@/utils/formatDuration';

function describeAccuracy(reading: ClockReading): string {
  switch (reading.status) {
    case 'neverSynced':
      return 'Not synced yet';
    case 'notCheckedSinceRestart':
      return 'Not checked since restart';
    case 'synced':
      return `±${formatErrorBound(reading.errorBoundMs)} · synced ${formatAge(reading.ageMs)}`;
  }
}

/** Shows the error bound and the age of the last sync. A tap syncs. */
export function AccuracyBar(): ReactElement {
  const { sync } = useServices();
  const { colors } = useAppTheme();
  const reading = useClockReading(5 * SECOND_MS);
  const { isSyncing, runSync } = useSync();
  const showSnackbar = useSnackbar();

  const handlePress = useTapFeedback(async () => {
    await runSync('syncNow');
    const failure = sync.getState().lastOutcome?.failure;
    if (failure) {
      showSnackbar(`${failure.message}. ${failure.advice}`);
    }
  });

  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityHint="Syncs now"
      aria-busy={isSyncing}
      disabled={isSyncing}
      rippleColor={colors.brandOutline}
      onPress={handlePress}
      style={[styles.bar, { borderColor: colors.brandOutline }]}
    >
      <View style={styles.content}>
        {reading.status === 'synced' ? (
          <Icon source="check-circle" size={20} color={colors.onBrand} />
        ) : (
          <Icon source="alert" size={20} color={colors.pipAccent} />
        )}
        <Text variant="titleSmall" style={[styles.text, { color: colors.onBrand }]}>
          {describeAccuracy(reading)}
        </Text>
        {isSyncing ? (
          <ActivityIndicator size={20} color={colors.onBrandVariant} />
        ) : (
          <Icon source="sync" size={20} color={colors.onBrandVariant} />
        )}
      </View>
    </TouchableRipple>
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
