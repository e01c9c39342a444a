import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';

import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useSetting } from '@/hooks/useSetting';
import { useTapFeedback } from '@/hooks/useTapFeedback';

import { RowContent, type RowProps } from './RowContent';

interface SwitchRowProps extends RowProps {
  settingKey: 'autoSync' | 'syncOnBoot' | 'resetsSeconds' | 'haptics' | 'syncNotify';
}

/** Shows and saves one boolean setting. The whole row is the touch target. */
export function SwitchRow({ settingKey, ...rowProps }: SwitchRowProps): ReactElement {
  const isOn = useSetting(settingKey);
  const saveSettings = useSaveSettings();
  const handlePress = useTapFeedback(() => saveSettings({ [settingKey]: !isOn }));

  return (
    <TouchableRipple
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      onPress={handlePress}
    >
      <RowContent
        {...rowProps}
        control={
          <View aria-hidden style={styles.switch}>
            <Switch value={isOn} />
          </View>
        }
      />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
