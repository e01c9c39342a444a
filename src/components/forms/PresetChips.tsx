import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { RADIUS } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useAppTheme } from '@/hooks/useAppTheme';

const MIN_CHIP_WIDTH = 50;

export interface Preset {
  label: string;
  /** What a tap types into the input. */
  text: string;
}

interface PresetChipsProps {
  presets: readonly Preset[];
  selectedText: string;
  onSelect(text: string): void;
}

export function PresetChips({ presets, selectedText, onSelect }: PresetChipsProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { haptics } = useServices();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <View style={styles.row}>
      {presets.map(({ label, text }) => (
        <Chip
          key={text}
          compact
          mode="outlined"
          selected={text === selectedText}
          showSelectedCheck={false}
          onPress={() => {
            haptics.playEffect('tap');
            onSelect(text);
          }}
          style={[
            styles.chip,
            { flexBasis: MIN_CHIP_WIDTH * fontScale },
            text === selectedText && selectedStyle,
          ]}
          textStyle={[styles.label, { color: colors.onSurface }]}
        >
          {label}
        </Chip>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, borderRadius: RADIUS },
  // With the chip's border, the vertical margin makes a touch target of 48.
  label: {
    flexGrow: 1,
    marginVertical: 13,
    marginLeft: 2,
    marginRight: 2,
    fontSize: 13,
    textAlign: 'center',
  },
});
