import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SecondaryText } from '@/components/layouts/SecondaryText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { formatExactDuration, MINUS_SIGN } from '@/utils/formatDuration';

const MARKER_SIZE = 22;

interface ThresholdGaugeProps {
  offsetMs: number | null;
  thresholdMs: number;
}

/** The track spans twice the threshold each way. A larger offset is clamped to its end. */
export function ThresholdGauge({ offsetMs, thresholdMs }: ThresholdGaugeProps): ReactElement {
  const { colors } = useAppTheme();
  const thresholdText = formatExactDuration(thresholdMs);

  function renderMarker(ratio: number): ReactElement {
    const leftPercent = Math.min(97, Math.max(3, 50 + 25 * ratio));
    const backgroundColor = Math.abs(ratio) > 1 ? colors.warning : colors.success;
    return (
      <View
        style={[
          styles.marker,
          { left: `${leftPercent}%`, backgroundColor, borderColor: colors.surface },
        ]}
      />
    );
  }

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.scale}>
        <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
          <View style={[styles.acceptedRange, { backgroundColor: colors.success }]} />
        </View>
        <View style={[styles.zeroLine, { backgroundColor: colors.onSurfaceVariant }]} />
        {offsetMs !== null && renderMarker(offsetMs / thresholdMs)}
      </View>
      <View style={styles.labels}>
        {[`${MINUS_SIGN}${thresholdText}`, 'Exact', `+${thresholdText}`].map((label) => (
          <SecondaryText
            key={label}
            variant="bodySmall"
            maxFontSizeMultiplier={1.4}
            style={styles.label}
          >
            {label}
          </SecondaryText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { marginTop: 8, gap: 4 },
  scale: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: 10, borderRadius: 5, alignItems: 'center' },
  acceptedRange: { width: '50%', height: '100%', borderRadius: 5, opacity: 0.45 },
  zeroLine: {
    position: 'absolute',
    left: '50%',
    marginLeft: -1,
    width: 2,
    height: 20,
    borderRadius: 1,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
  },
  labels: { flexDirection: 'row', justifyContent: 'center' },
  label: { width: '25%', textAlign: 'center' },
});
