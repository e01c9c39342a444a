import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { LinkButton } from '@/components/forms/LinkButton';
import type { IconName } from '@/constants/icons';
import { GAP, GUTTER, RADIUS, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { FadeInView } from './FadeInView';
import { LiveRegion } from './LiveRegion';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export interface NoticeBannerProps {
  tone: Tone;
  title: string;
  body: string;
  icon?: IconName;
  actions?: { label: string; onPress(): void }[];
}

export function NoticeBanner({
  tone,
  title,
  body,
  icon = TONE_ICONS[tone],
  actions = [],
}: NoticeBannerProps): ReactElement {
  const { colors } = useAppTheme();
  const accentColor = tone === 'primary' ? colors.onPrimaryContainer : colors[tone];

  return (
    <FadeInView style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon source={icon} size={22} color={accentColor} />
      <View style={styles.content}>
        {/* The body can hold an age, which would be announced each minute. */}
        <LiveRegion>
          <Text variant="titleMedium">{title}</Text>
        </LiveRegion>
        <Text variant="bodyMedium">{body}</Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <LinkButton key={action.label} color={accentColor} {...action} />
            ))}
          </View>
        )}
      </View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: GAP,
    borderRadius: RADIUS,
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
  },
  content: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24, marginBottom: -12 },
});
