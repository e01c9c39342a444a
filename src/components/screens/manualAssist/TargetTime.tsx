import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SecondaryText } from '@/components/layouts/SecondaryText';
import { SectionLabel } from '@/components/layouts/SectionLabel';
import { MAX_HEADLINE_FONT_SCALE, RADIUS } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useAssistTarget } from '@/hooks/useAssistTarget';

/** With `isCompact`, it fits beside the dial in a narrow landscape window. */
export function TargetTime({ isCompact }: { isCompact: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const { target, formatInSystemZone } = useAssistTarget(MINUTE_MS);
  const { timeText, dateText } = formatInSystemZone(target.epochMs);

  return (
    <View
      accessible
      aria-live="polite"
      aria-label={`Enter ${timeText}, ${dateText}`}
      style={styles.target}
    >
      <SectionLabel>Enter this time</SectionLabel>
      <View
        style={[
          styles.outline,
          isCompact && styles.compactOutline,
          { borderColor: colors.primary },
        ]}
      >
        <Text
          variant="displayMedium"
          allowFontScaling={false}
          style={[styles.time, isCompact && styles.compactTime, { color: colors.primary }]}
        >
          {timeText}
        </Text>
      </View>
      <SecondaryText
        variant="bodyLarge"
        maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
        style={styles.date}
      >
        {dateText}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, alignItems: 'center', gap: 8 },
  outline: { minWidth: 218, borderWidth: 3, borderRadius: RADIUS, paddingHorizontal: 18 },
  time: { fontSize: 52, lineHeight: 70, letterSpacing: 1, textAlign: 'center' },
  compactOutline: { minWidth: 0, paddingHorizontal: 10 },
  compactTime: { fontSize: 32, lineHeight: 46 },
  date: { fontSize: 18, lineHeight: 24, textAlign: 'center' },
});
