import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SectionLabel } from '@/components/layouts/SectionLabel';
import { SummaryCard } from '@/components/layouts/SummaryCard';
import { GAP } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useSetting } from '@/hooks/useSetting';
import type { SyncEvent } from '@/models/SyncEvent';
import { computeStatistics } from '@/services/statistics/computeStatistics';
import { describeTypicalDrift, explainDriftPerDay } from '@/services/statistics/describeDrift';
import { formatDuration, formatOffset, NO_VALUE } from '@/utils/formatDuration';

/** A null `value` is still loading. */
function Figure({ label, value }: { label: string; value: string | null }): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View accessible role="group" aria-label={`${label}: ${value ?? 'loading'}`}>
      <SectionLabel isOnBrand>{label}</SectionLabel>
      {value === null ? (
        <View style={[styles.skeleton, { backgroundColor: colors.brandOutline }]} />
      ) : (
        <Text variant="headlineSmall" style={{ color: colors.onBrand }}>
          {value}
        </Text>
      )}
    </View>
  );
}

function formatDrift(driftPerDayMs: number | null): string {
  return driftPerDayMs === null ? NO_VALUE : formatOffset(driftPerDayMs);
}

interface StatisticsCardProps {
  /** Null until the whole history is loaded. */
  events: readonly SyncEvent[] | null;
}

export const StatisticsCard = memo(function StatisticsCard({
  events,
}: StatisticsCardProps): ReactElement {
  const { colors } = useAppTheme();
  const mode = useSetting('mode');
  const statistics = useMemo(() => events && computeStatistics(events), [events]);
  const driftNote = statistics && explainDriftPerDay(statistics, mode);
  const noteStyle = { color: colors.onBrandVariant };

  return (
    <SummaryCard>
      <View style={styles.figures}>
        <Figure label="Drift per day" value={statistics && formatDrift(statistics.driftPerDayMs)} />
        <Figure
          label="Corrected"
          value={statistics && formatDuration(statistics.totalCorrectedMs)}
        />
        <Figure label="Syncs" value={statistics && statistics.syncCount.toLocaleString('en-GB')} />
      </View>
      <View style={[styles.notes, { borderColor: colors.brandOutline }]}>
        <Text variant="bodyMedium" style={noteStyle}>
          {statistics ? describeTypicalDrift(statistics.medianDriftPpm) : 'Reading your history…'}
        </Text>
        {driftNote !== null && (
          <Text variant="bodyMedium" style={noteStyle}>
            {driftNote}
          </Text>
        )}
      </View>
    </SummaryCard>
  );
});

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  skeleton: { height: 20, marginVertical: 5, borderRadius: 6 },
  notes: { gap: 6, marginTop: GAP, paddingTop: 10, borderTopWidth: 1 },
});
