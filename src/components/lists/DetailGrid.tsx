import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SecondaryText } from '@/components/layouts/SecondaryText';
import { GAP } from '@/constants/theme';

interface DetailGridProps {
  details: { label: string; value: string }[];
}

/** Two columns of label over value. A value that is too long for its column takes the whole row. */
export function DetailGrid({ details }: DetailGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {details.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.cell}>
          <SecondaryText variant="bodySmall">{label}</SecondaryText>
          <Text variant="titleMedium">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP },
  // Just under half, so that rounding never wraps the second column.
  cell: { minWidth: '49%', maxWidth: '100%', paddingRight: 4 },
});
