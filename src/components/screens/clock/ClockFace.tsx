import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DialFrame } from '@/components/clock/DialFrame';
import { getTimeSourceLabel } from '@/components/clock/readingLabels';
import { SectionLabel } from '@/components/layouts/SectionLabel';
import { SECOND_MS } from '@/constants/time';
import { useClockReading } from '@/hooks/useClockReading';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { DialDigits } from './DialDigits';
import { DialStatusLine } from './DialStatusLine';

export function ClockFace({ size }: { size: number }): ReactElement {
  const reading = useClockReading(SECOND_MS);
  const { zone } = useTimeFormat();
  const second = Math.floor(reading.referenceEpochMs / SECOND_MS) % 60;

  return (
    <DialFrame isOnBrand size={size} second={second}>
      <SectionLabel
        isOnBrand
        maxFontSizeMultiplier={1.2}
        style={[styles.label, { maxWidth: size * 0.66 }]}
      >
        {getTimeSourceLabel(reading)} · {zone.getAbbreviation(reading.referenceEpochMs)}
      </SectionLabel>
      <DialDigits fontSize={size * 0.16} />
      <DialStatusLine reading={reading} maxWidth={size * 0.7} />
    </DialFrame>
  );
}

const styles = StyleSheet.create({
  label: { textAlign: 'center', marginTop: 14, marginBottom: 4 },
});
