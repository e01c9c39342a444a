import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Text } from 'react-native-paper';

import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

const DELETE_DISTANCE = 96;
/** The deletion waits for the spring to settle, so it is stiffer than the library's. */
const SPRING_OPTIONS = { mass: 1, stiffness: 2000 };
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SwipeToDeleteRowProps {
  /** Identifies the content, which changes when a list recycles the row. */
  itemId: number;
  label: string;
  /** The row slides back if this resolves to false. */
  onDelete(): Promise<boolean>;
  children: ReactNode;
}

export function SwipeToDeleteRow({
  itemId,
  label,
  onDelete,
  children,
}: SwipeToDeleteRowProps): ReactElement {
  const { colors } = useAppTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  async function deleteItem(): Promise<void> {
    if (!(await onDelete())) {
      swipeableRef.current?.close();
    }
  }

  function renderDeleteAction(): ReactElement {
    return (
      <View aria-hidden style={[styles.action, { backgroundColor: colors.error }]}>
        <Icon source="delete-outline" size={22} color={colors.onError} />
        <Text variant="labelLarge" style={{ color: colors.onError }}>
          Delete
        </Text>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      animationOptions={SPRING_OPTIONS}
      renderRightActions={renderDeleteAction}
      onSwipeableOpen={deleteItem}
    >
      <View
        accessible
        role="listitem"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={deleteItem}
        style={[styles.content, { backgroundColor: colors.surface }]}
      >
        {children}
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: 18,
  },
  content: { borderRadius: RADIUS },
});
