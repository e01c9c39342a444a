import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getTimeSourceLabel } from '@/components/clock/readingLabels';
import { SecondsScale } from '@/components/clock/SecondsScale';
import { SectionLabel } from '@/components/layouts/SectionLabel';
import { SECOND_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockReading } from '@/hooks/useClockReading';
import type { DisplayZone } from '@/models/DisplayZone';
import { formatAtOffset, FULL_DATE_PATTERN } from '@/utils/formatTime';

import { DIGITS_WIDTH_EM, LargeDigits } from './LargeDigits';
import { WatchFace } from './WatchFace';

interface ClockDisplayProps {
  zone: DisplayZone;
  /** The size of the screen inside its insets and gutters. */
  width: number;
  height: number;
}

export function ClockDisplay({ zone, width, height }: ClockDisplayProps): ReactElement {
  const { colors } = useAppTheme();
  const reading = useClockReading(SECOND_MS);
  const { referenceEpochMs } = reading;
  const offsetMin = zone.getOffsetMin(referenceEpochMs);
  const localEpochSeconds = Math.floor(referenceEpochMs / SECOND_MS) + offsetMin * 60;
  const isLandscape = width > height;
  const fontSize = Math.min(width / DIGITS_WIDTH_EM, height * 0.38);

  return (
    <View style={styles.display}>
      {!isLandscape && (
        <View style={{ marginBottom: height * 0.03 }}>
          <WatchFace
            size={Math.round(Math.min(width, height * 0.42))}
            localEpochSeconds={localEpochSeconds}
          />
        </View>
      )}
      <SectionLabel isOnBrand style={styles.centeredText}>
        {getTimeSourceLabel(reading)} · {zone.getAbbreviation(referenceEpochMs)}
      </SectionLabel>
      <LargeDigits zone={zone} fontSize={fontSize} />
      {isLandscape && (
        <SecondsScale width={fontSize * DIGITS_WIDTH_EM} second={localEpochSeconds % 60} />
      )}
      <Text
        variant="titleLarge"
        maxFontSizeMultiplier={1.3}
        style={[styles.centeredText, styles.date, { color: colors.onBrand }]}
      >
        {formatAtOffset(referenceEpochMs, offsetMin, FULL_DATE_PATTERN)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  date: { fontSize: 19 },
});
