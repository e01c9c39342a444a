import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { SecondaryText } from '@/components/layouts/SecondaryText';
import { GAP } from '@/constants/theme';
import type { QueryProgress } from '@/services/ntp/TimeSource';

/** `progress` is null until the first sample. */
export function SyncProgressBar({ progress }: { progress: QueryProgress | null }): ReactElement {
  return (
    <View style={styles.row}>
      <SecondaryText style={styles.label}>
        {progress
          ? `Sample ${progress.sampleCount} of ${progress.plannedSampleCount}`
          : 'Contacting the server…'}
      </SecondaryText>
      <View style={styles.track}>
        <ProgressBar
          aria-label="Sync progress"
          indeterminate={progress === null}
          progress={progress ? progress.sampleCount / progress.plannedSampleCount : 0}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  label: { flexShrink: 1 },
  track: { flex: 1, minWidth: 48, height: 6 },
  bar: { height: 6, borderRadius: 3 },
});
