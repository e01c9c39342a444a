import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SecondsDial } from '@/components/clock/SecondsDial';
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
  const sourceName = reading.status === 'neverSynced' ? 'Device time' : 'Reference time';

  return (
    <View>
      <SecondsDial isOnBrand size={size} second={second} />
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        <SectionLabel
          isOnBrand
          maxFontSizeMultiplier={1.2}
          style={[styles.label, { maxWidth: size * 0.66 }]}
        >
          {sourceName} · {zone.getAbbreviation(reading.referenceEpochMs)}
        </SectionLabel>
        <DialDigits fontSize={size * 0.16} />
        <DialStatusLine reading={reading} maxWidth={size * 0.7} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingTop: 14 },
  label: { textAlign: 'center', marginBottom: 4 },
});
