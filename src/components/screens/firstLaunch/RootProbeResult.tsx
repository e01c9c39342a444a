import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';

import { LinkButton } from '@/components/forms/LinkButton';
import { FadeInView } from '@/components/layouts/FadeInView';
import { IconAvatar } from '@/components/layouts/IconAvatar';
import { LiveRegion } from '@/components/layouts/LiveRegion';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { ROOT_PROBE_MESSAGE } from '@/constants/rootAccess';
import { GAP } from '@/constants/theme';
import { isRootRefused } from '@/services/root/isRootRefused';
import type { RootAccess } from '@/services/root/RootShell';

const RESULT_MESSAGES = {
  granted: {
    icon: 'shield-check',
    tone: 'success',
    title: 'Root mode',
    body: 'Root access is granted. Sixpip will keep your clock right in the background, with nothing for you to do.',
  },
  denied: {
    icon: 'shield-off-outline',
    tone: 'warning',
    title: 'Rootless mode',
    body: 'Root access was denied, so Sixpip cannot set the clock. It will watch yours and help you set it by hand.',
  },
  absent: {
    icon: 'gesture-tap',
    tone: 'primary',
    title: 'Rootless mode',
    body: 'Android lets only rooted phones set the clock. Sixpip will watch yours and help you set it by hand.',
  },
} as const;

interface RootProbeResultProps {
  /** Null while the probe runs. */
  access: RootAccess | null;
  onProbeAgain(): void;
}

export function RootProbeResult({ access, onProbeAgain }: RootProbeResultProps): ReactElement {
  const result = access && RESULT_MESSAGES[access];
  const { title, body } = result ?? ROOT_PROBE_MESSAGE;

  return (
    <FadeInView key={access} style={styles.row}>
      {result ? (
        <IconAvatar icon={result.icon} tone={result.tone} />
      ) : (
        <ActivityIndicator style={styles.spinner} />
      )}
      <LiveRegion style={styles.text}>
        <Text variant="titleMedium" style={styles.title}>
          {title}
        </Text>
        <SecondaryText>{body}</SecondaryText>
        {isRootRefused(access) && (
          <View style={styles.action}>
            <LinkButton label="Check root again" onPress={onProbeAgain} />
          </View>
        )}
      </LiveRegion>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  spinner: { width: 40, height: 40 },
  text: { flex: 1 },
  title: { fontSize: 18, lineHeight: 26 },
  action: { marginTop: -4, marginBottom: -12 },
});
