import { type ReactElement, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TouchTarget } from '@/components/forms/TouchTarget';
import { RowContent } from '@/components/lists/RowContent';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';

import { HeaderAction } from './HeaderAction';

const MARGIN = 8;
/** Fits the longest label at a font scale of 1. */
const MENU_WIDTH = 236;

export interface MenuAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

/**
 * The last action of an app bar. It uses a native modal because Paper's `Menu` passes Back on to
 * the app, adds the status bar's height twice, truncates large labels and lets TalkBack leave it.
 */
export function OverflowMenu({ actions }: { actions: MenuAction[] }): ReactElement {
  const { top, right, bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);

  function closeMenu(): void {
    setIsOpen(false);
  }

  function selectAction(action: MenuAction): void {
    closeMenu();
    action.onPress();
  }

  return (
    <>
      <HeaderAction icon="dots-vertical" label="More options" onPress={() => setIsOpen(true)} />
      <Modal transparent animationType="fade" visible={isOpen} onRequestClose={closeMenu}>
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          onPress={closeMenu}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[styles.viewport, { marginTop: top, marginRight: right, marginBottom: bottom }]}
        >
          <Surface
            role="menu"
            elevation={2}
            style={[styles.menu, { width: MENU_WIDTH * fontScale }]}
          >
            <ScrollView>
              {actions.map((action) => (
                <TouchTarget
                  key={action.label}
                  role="menuitem"
                  aria-label={action.label}
                  onPress={() => selectAction(action)}
                >
                  <RowContent icon={action.icon} title={action.label} />
                </TouchTarget>
              ))}
            </ScrollView>
          </Surface>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'flex-end',
    padding: MARGIN,
    paddingTop: MIN_TOUCH_TARGET + MARGIN,
    pointerEvents: 'box-none',
  },
  menu: { flexShrink: 1, maxWidth: '100%', borderRadius: RADIUS, paddingVertical: 8 },
});
