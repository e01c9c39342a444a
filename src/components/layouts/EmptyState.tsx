import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { GUTTER, type Tone } from '@/constants/theme';

import { FadeInView } from './FadeInView';
import { IconAvatar } from './IconAvatar';
import { SecondaryText } from './SecondaryText';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  /** The control for the next step. */
  children?: ReactNode;
}

/** Fills a screen that has no content, because there is none yet or because of an error. */
export function EmptyState({ icon, tone, title, body, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <FadeInView style={styles.content}>
        <IconAvatar icon={icon} tone={tone} size={112} />
        <Text role="heading" variant="headlineSmall" style={styles.title}>
          {title}
        </Text>
        <SecondaryText style={styles.body}>{body}</SecondaryText>
        {children ? <View style={styles.action}>{children}</View> : null}
      </FadeInView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: 24 },
  content: { alignItems: 'center', gap: GUTTER },
  title: { textAlign: 'center', fontSize: 20 },
  body: { textAlign: 'center', maxWidth: 290, fontSize: 15, marginTop: -6 },
  action: { minWidth: 200 },
});
