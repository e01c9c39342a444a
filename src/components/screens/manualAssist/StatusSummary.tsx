import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';

import { DialFrame } from '@/components/clock/DialFrame';
import { FadeInView } from '@/components/layouts/FadeInView';
import { IconAvatar } from '@/components/layouts/IconAvatar';
import { LiveRegion } from '@/components/layouts/LiveRegion';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import type { IconName } from '@/constants/icons';
import { GUTTER, MAX_HEADLINE_FONT_SCALE, type Tone } from '@/constants/theme';
import { useIsLandscape } from '@/hooks/useIsLandscape';

const MAX_DIAL_SIZE = 200;
const MIN_TALL_WINDOW_HEIGHT = 800;

export interface StatusSummaryProps {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
}

/** The top of each state that has no countdown. */
export function StatusSummary({ icon, tone, title, body }: StatusSummaryProps): ReactElement {
  const { height } = useWindowDimensions();
  const dialSize = Math.round(Math.min(MAX_DIAL_SIZE, height * 0.24));
  const isLandscape = useIsLandscape();
  const textStyle = !isLandscape && styles.centeredText;

  return (
    <FadeInView
      style={[
        styles.summary,
        isLandscape ? styles.row : styles.column,
        height > MIN_TALL_WINDOW_HEIGHT && styles.tall,
      ]}
    >
      <DialFrame size={dialSize} second={null}>
        <IconAvatar icon={icon} tone={tone} size={Math.round(dialSize * 0.56)} />
      </DialFrame>
      <LiveRegion style={styles.text}>
        <Text
          role="heading"
          variant="headlineMedium"
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
          style={textStyle}
        >
          {title}
        </Text>
        <SecondaryText variant="bodyLarge" style={textStyle}>
          {body}
        </SecondaryText>
      </LiveRegion>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: GUTTER },
  column: { padding: 8 },
  tall: { paddingTop: 64 },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1, maxWidth: '100%', gap: 4 },
  centeredText: { textAlign: 'center' },
});
