import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { TouchTarget } from '@/components/forms/TouchTarget';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useSetting } from '@/hooks/useSetting';

import { RowContent, type RowProps } from './RowContent';

interface SwitchRowProps extends RowProps {
  settingKey: 'autoSync' | 'syncOnBoot' | 'resetsSeconds' | 'haptics' | 'syncNotify';
}

/** Shows and saves one boolean setting. The whole row is the touch target. */
export function SwitchRow({ settingKey, ...rowProps }: SwitchRowProps): ReactElement {
  const isOn = useSetting(settingKey);
  const saveSettings = useSaveSettings();

  return (
    <TouchTarget
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      onPress={() => saveSettings({ [settingKey]: !isOn })}
    >
      <RowContent
        {...rowProps}
        control={
          <View aria-hidden style={styles.switch}>
            <Switch value={isOn} />
          </View>
        }
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
