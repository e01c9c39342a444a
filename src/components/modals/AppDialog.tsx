import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';

import { FadeInView } from '@/components/layouts/FadeInView';
import { IconAvatar } from '@/components/layouts/IconAvatar';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import type { IconName } from '@/constants/icons';
import { GAP, GUTTER, MAX_HEADLINE_FONT_SCALE, type Tone } from '@/constants/theme';
import { useRegisterDialog } from '@/contexts/DialogContext';
import { useAppTheme } from '@/hooks/useAppTheme';

const PADDING = 20;

export interface AppDialogProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stays below the scrolling content, and above the keyboard. */
  actions: ReactNode;
  /** Called for the Back button, and for a tap outside unless `hasUnsavedInput` is set. */
  onDismiss(): void;
  hasUnsavedInput?: boolean;
  /** For scrolling to an error that a short window or large text puts out of view. */
  scrollViewRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** Open while it is mounted and its screen is focused. Its content has no navigation context. */
export function AppDialog({
  title,
  subtitle,
  icon,
  tone = 'primary',
  actions,
  onDismiss,
  hasUnsavedInput = false,
  scrollViewRef,
  children,
}: AppDialogProps): ReactElement | null {
  const { colors } = useAppTheme();
  const isScreenFocused = useIsFocused();
  const registerDialog = useRegisterDialog();

  useEffect(
    () => (isScreenFocused ? registerDialog() : undefined),
    [isScreenFocused, registerDialog],
  );
  // `KeyboardAvoidingView` does not see a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  if (!isScreenFocused) {
    return null;
  }

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.viewport}>
          <Modal
            visible
            dismissable={!hasUnsavedInput}
            dismissableBackButton
            onDismiss={onDismiss}
            overlayAccessibilityLabel="Dismiss dialog"
            style={styles.modal}
            contentContainerStyle={styles.container}
          >
            <FadeInView style={[styles.dialog, { backgroundColor: colors.surface }]}>
              <ScrollView
                ref={scrollViewRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <View style={styles.header}>
                  {icon && <IconAvatar icon={icon} tone={tone} />}
                  <View style={styles.titles}>
                    <Text
                      role="heading"
                      variant="headlineSmall"
                      maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
                      style={{ color: colors[tone] }}
                    >
                      {title}
                    </Text>
                    {subtitle ? <SecondaryText>{subtitle}</SecondaryText> : null}
                  </View>
                </View>
                {children}
              </ScrollView>
              <View style={styles.actions}>{actions}</View>
            </FadeInView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  modal: { paddingHorizontal: PADDING, paddingVertical: GAP },
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    maxHeight: '100%',
    borderRadius: 20,
  },
  dialog: { flexShrink: 1, borderRadius: 20, overflow: 'hidden' },
  content: { gap: GUTTER, padding: PADDING, paddingBottom: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  titles: { flex: 1 },
  actions: { padding: PADDING, paddingTop: GAP },
});
