import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native-paper';

/**
 * Text that TalkBack ignores, as it announces each change inside the focused element, even one with
 * a label. Give the parent a label that changes less often.
 */
export function TickingText(textProps: ComponentProps<typeof Text>): ReactElement {
  return <Text {...textProps} importantForAccessibility="no" />;
}
