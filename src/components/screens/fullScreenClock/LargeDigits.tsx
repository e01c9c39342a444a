import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { TickingText } from '@/components/clock/TickingText';
import { FONT_FAMILY } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockReading } from '@/hooks/useClockReading';
import { useSetting } from '@/hooks/useSetting';
import type { DisplayZone } from '@/models/DisplayZone';
import { formatAtOffset, getDigitsPattern, getTimePattern } from '@/utils/formatTime';

const HUNDREDTH_OF_SECOND_MS = 10;

/** The width of "00:00:00" and its fraction, in multiples of the font size. */
export const DIGITS_WIDTH_EM = 4.9;

interface LargeDigitsProps {
  zone: DisplayZone;
  fontSize: number;
}

/** The seconds and their fraction come from one reading, so that they agree in a photograph. */
export function LargeDigits({ zone, fontSize }: LargeDigitsProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const clock24 = useSetting('clock24');
  const { referenceEpochMs } = useClockReading(HUNDREDTH_OF_SECOND_MS);
  const offsetMin = zone.getOffsetMin(referenceEpochMs);
  // Amber text has enough contrast only on the dark brand colour.
  const fractionColor = dark ? colors.pipAccent : colors.onBrandVariant;

  function renderPart(pattern: string, sizeRatio: number, style: TextStyle): ReactElement {
    const size = fontSize * sizeRatio;
    return (
      <TickingText
        allowFontScaling={false}
        style={[styles.part, { fontSize: size, lineHeight: size * 1.15 }, style]}
      >
        {formatAtOffset(referenceEpochMs, offsetMin, pattern)}
      </TickingText>
    );
  }

  return (
    <View
      accessible
      role="timer"
      // Minutes only, so that a screen reader does not announce each tick.
      aria-label={formatAtOffset(referenceEpochMs, offsetMin, getTimePattern(clock24))}
      style={styles.digits}
    >
      {renderPart(getDigitsPattern(clock24, 'seconds'), 1, { color: colors.onBrand })}
      {renderPart('.SS', 0.48, { color: fractionColor })}
      {!clock24 &&
        renderPart('a', 0.26, {
          color: colors.onBrandVariant,
          position: 'absolute',
          top: fontSize * 0.16,
          right: 0,
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { flexDirection: 'row', alignItems: 'baseline' },
  part: { fontFamily: FONT_FAMILY.bold },
});
