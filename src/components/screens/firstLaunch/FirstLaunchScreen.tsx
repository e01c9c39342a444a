import { type ReactElement, useRef } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/layouts/ContentColumn';
import { FadeInView } from '@/components/layouts/FadeInView';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { GUTTER } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFirstLaunch } from '@/hooks/useFirstLaunch';

import { RootProbeResult } from './RootProbeResult';
import { ServerForm } from './ServerForm';
import { WelcomeHero } from './WelcomeHero';

export function FirstLaunchScreen(): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const { access, isNotificationDialogOpen, probeRoot, submitServer, submitNotificationChoice } =
    useFirstLaunch();

  // The keyboard shrinks the viewport. With the input at its top, the error and the button fit too.
  function scrollToFocusedInput(): void {
    if (Keyboard.isVisible() && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - GUTTER }),
      );
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={{ height: insets.top, backgroundColor: colors.brand }} />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
      >
        <View ref={contentRef} style={{ paddingBottom: insets.bottom + GUTTER }}>
          <WelcomeHero />
          <FadeInView>
            <ContentColumn>
              <SurfaceCard isRaised style={styles.card}>
                <RootProbeResult access={access} onProbeAgain={probeRoot} />
                <ServerForm canSubmit={access !== null} onSubmit={submitServer} />
              </SurfaceCard>
              <SecondaryText style={styles.privacyNote}>
                No account and no tracking. Sixpip talks only to the time server you choose.
              </SecondaryText>
            </ContentColumn>
          </FadeInView>
        </View>
      </ScrollView>
      {isNotificationDialogOpen && (
        <ConfirmDialog
          icon="bell-ring-outline"
          title="Allow notifications?"
          body={
            access === 'granted'
              ? 'Sixpip works in the background. It needs notifications to tell you if it can no longer set your clock.'
              : 'Sixpip checks your clock in the background. It needs notifications to tell you when the clock is off.'
          }
          confirmLabel="Allow"
          dismissLabel="Not now"
          onConfirm={() => submitNotificationChoice(true)}
          onDismiss={() => submitNotificationChoice(false)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  card: { padding: 20, gap: 20 },
  privacyNote: { textAlign: 'center', paddingHorizontal: 24, paddingTop: 4 },
});
