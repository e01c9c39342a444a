import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Appbar } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useTapFeedback } from '@/hooks/useTapFeedback';

interface HeaderActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Highlights a toggle that is on. */
  isActive?: boolean;
  /** Paper's app bar reads this prop to put the action before the title. */
  isLeading?: boolean;
}

export function HeaderAction({ icon, label, onPress, isActive }: HeaderActionProps): ReactElement {
  const { colors } = useAppTheme();
  const handlePress = useTapFeedback(onPress);

  return (
    <Appbar.Action
      icon={icon}
      color={isActive ? colors.pipAccent : colors.onBrand}
      accessibilityLabel={label}
      onPress={handlePress}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  action: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: MIN_TOUCH_TARGET / 2,
    margin: 0,
  },
});
