import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TickingText } from '@/components/clock/TickingText';
import { TouchTarget } from '@/components/forms/TouchTarget';
import { LARGE_RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockActions } from '@/hooks/useClockActions';
import { useClockReading } from '@/hooks/useClockReading';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { getDigitsPattern } from '@/utils/formatTime';

const TENTH_OF_SECOND_MS = 100;

/** The digits fill the dial at `fontSize`, so they ignore the system font scale. */
export function DialDigits({ fontSize }: { fontSize: number }): ReactElement {
  const { colors } = useAppTheme();
  const { referenceEpochMs } = useClockReading(TENTH_OF_SECOND_MS);
  const { clock24, formatInZone, formatTime } = useTimeFormat();
  const { toggleFormat } = useClockActions();

  function renderText(
    pattern: string,
    sizeRatio: number,
    color: string,
    testID?: string,
  ): ReactElement {
    const size = fontSize * sizeRatio;
    return (
      <TickingText
        testID={testID}
        variant="displayMedium"
        allowFontScaling={false}
        style={{ color, fontSize: size, lineHeight: size * 1.25 }}
      >
        {formatInZone(referenceEpochMs, pattern)}
      </TickingText>
    );
  }

  return (
    <TouchTarget
      // Minutes only, so that a screen reader does not announce each tick.
      aria-label={`Time, ${formatTime(referenceEpochMs)}`}
      accessibilityHint={toggleFormat.label}
      contentColor={colors.onBrand}
      onPress={toggleFormat.onPress}
      style={styles.button}
    >
      <View style={styles.row}>
        {renderText(getDigitsPattern(clock24, 'seconds'), 1, colors.onBrand, 'reference-time')}
        <View style={{ paddingBottom: fontSize * 0.15 }}>
          {!clock24 && renderText('a', 0.27, colors.onBrandVariant)}
          {renderText('.S', 0.45, colors.onBrandVariant)}
        </View>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: LARGE_RADIUS, paddingHorizontal: 6, paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
});
