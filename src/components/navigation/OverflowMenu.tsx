import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';

import { HeaderAction } from './HeaderAction';

export interface MenuAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function OverflowMenu({ actions }: { actions: MenuAction[] }): ReactElement {
  const { haptics } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function selectAction(action: MenuAction): void {
    haptics.playEffect('tap');
    setIsOpen(false);
    action.onPress();
  }

  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      anchorPosition="bottom"
      anchor={
        <HeaderAction icon="dots-vertical" label="More options" onPress={() => setIsOpen(true)} />
      }
      contentStyle={styles.menu}
    >
      {actions.map((action) => (
        <Menu.Item
          key={action.label}
          leadingIcon={action.icon}
          title={action.label}
          onPress={() => selectAction(action)}
        />
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: RADIUS },
});
