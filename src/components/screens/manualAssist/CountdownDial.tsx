import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { DialFrame } from '@/components/clock/DialFrame';
import { TickingText } from '@/components/clock/TickingText';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useAssistTarget } from '@/hooks/useAssistTarget';

/** With less time than this, a user cannot reach the time picker and enter the target. */
const MIN_ENTRY_TIME_S = 15;
const FINAL_COUNT_S = 5;
/** The screen reader label changes in steps of this size, and not with each tick. */
const SPOKEN_STEP_S = 10;

/** The text fills the dial at `size`, so it follows the system font scale only in part. */
export function CountdownDial({ size }: { size: number }): ReactElement {
  const { colors } = useAppTheme();
  const { target, formatInSystemZone } = useAssistTarget(SECOND_MS);
  const remainingSeconds = Math.ceil(target.remainingMs / SECOND_MS);
  const spokenSeconds = Math.ceil(remainingSeconds / SPOKEN_STEP_S) * SPOKEN_STEP_S;
  const countColor = remainingSeconds <= FINAL_COUNT_S ? colors.warning : colors.onSurface;

  return (
    <DialFrame size={size} second={60 - remainingSeconds}>
      <View
        accessible
        role="timer"
        aria-label={`At most ${spokenSeconds} seconds to go`}
        style={styles.count}
      >
        <TickingText
          variant="displayMedium"
          allowFontScaling={false}
          style={{ color: countColor, fontSize: size * 0.29, lineHeight: size * 0.34 }}
        >
          {remainingSeconds}
        </TickingText>
        <TickingText
          variant="bodyMedium"
          maxFontSizeMultiplier={1.2}
          style={{ color: colors.onSurfaceVariant }}
        >
          {remainingSeconds === 1 ? 'second to go' : 'seconds to go'}
        </TickingText>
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
