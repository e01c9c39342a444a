import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { DialFrame } from '@/components/clock/DialFrame';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useAssistTarget } from '@/hooks/useAssistTarget';

/** With less time than this, a user cannot reach the time picker and enter the target. */
const MIN_ENTRY_TIME_S = 15;
const FINAL_COUNT_S = 5;

/** The text fills the dial at `size`, so it follows the system font scale only in part. */
export function CountdownDial({ size }: { size: number }): ReactElement {
  const { colors } = useAppTheme();
  const { target, formatInSystemZone } = useAssistTarget(SECOND_MS);
  const remainingSeconds = Math.ceil(target.remainingMs / SECOND_MS);
  const countColor = remainingSeconds <= FINAL_COUNT_S ? colors.warning : colors.onSurface;

  return (
    <DialFrame size={size} second={60 - remainingSeconds}>
      <View accessible role="timer" style={styles.count}>
        <Text
          variant="displayMedium"
          allowFontScaling={false}
          style={{ color: countColor, fontSize: size * 0.29, lineHeight: size * 0.34 }}
        >
          {remainingSeconds}
        </Text>
        <SecondaryText maxFontSizeMultiplier={1.2}>
          {remainingSeconds === 1 ? 'second to go' : 'seconds to go'}
        </SecondaryText>
      </View>
      {remainingSeconds < MIN_ENTRY_TIME_S && (
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={1.1}
          style={[
            styles.followingMinute,
            {
              top: size * 0.69,
              color: colors.onPrimaryContainer,
              backgroundColor: colors.primaryContainer,
            },
          ]}
        >
          Then {formatInSystemZone(target.epochMs + MINUTE_MS).timeText}
        </Text>
      )}
    </DialFrame>
  );
}

const styles = StyleSheet.create({
  count: { alignItems: 'center', marginBottom: 24 },
  followingMinute: {
    position: 'absolute',
    borderRadius: 12,
    paddingHorizontal: 9,
    paddingVertical: 2,
    fontSize: 13,
  },
});
