import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { DialFrame } from '@/components/clock/DialFrame';
import { getTimeSourceLabel } from '@/components/clock/readingLabels';
import { SecondsScale } from '@/components/clock/SecondsScale';
import { SectionLabel } from '@/components/layouts/SectionLabel';
import { SECOND_MS } from '@/constants/time';
import { useClockReading } from '@/hooks/useClockReading';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { DialDigits } from './DialDigits';
import { DialStatusLine } from './DialStatusLine';

interface ClockFaceProps {
  width: number;
  /** `linear` suits a window that is too short for text inside a dial. */
  shape: 'round' | 'linear';
}

export function ClockFace({ width, shape }: ClockFaceProps): ReactElement {
  const reading = useClockReading(SECOND_MS);
  const { zone } = useTimeFormat();
  const second = Math.floor(reading.referenceEpochMs / SECOND_MS) % 60;

  function renderLabel(style: TextStyle): ReactElement {
    return (
      <SectionLabel isOnBrand maxFontSizeMultiplier={1.2} style={[styles.label, style]}>
        {getTimeSourceLabel(reading)} · {zone.getAbbreviation(reading.referenceEpochMs)}
      </SectionLabel>
    );
  }

  if (shape === 'linear') {
    return (
      <View style={styles.linearFace}>
        {renderLabel({ maxWidth: width })}
        <DialDigits fontSize={width * 0.18} />
        <SecondsScale width={width} second={second} />
        <DialStatusLine reading={reading} maxWidth={width} />
      </View>
    );
  }
  return (
    <DialFrame isOnBrand size={width} second={second}>
      {renderLabel({ maxWidth: width * 0.66, marginTop: 14, marginBottom: 4 })}
      <DialDigits fontSize={width * 0.16} />
      <DialStatusLine reading={reading} maxWidth={width * 0.7} />
    </DialFrame>
  );
}

const styles = StyleSheet.create({
  linearFace: { alignItems: 'center' },
  label: { textAlign: 'center' },
});
