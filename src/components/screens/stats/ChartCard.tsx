import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text } from 'react-native-paper';

import { CHART_HEIGHT } from '@/components/charts/chartLayout';
import { OffsetChart } from '@/components/charts/OffsetChart';
import { DAY_RANGE, FULL_RANGE, RangeSelector } from '@/components/charts/RangeSelector';
import { LinkButton } from '@/components/forms/LinkButton';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { SyncEvent } from '@/models/SyncEvent';
import { getOffsetSeries } from '@/services/statistics/offsetSeries';

interface ChartCardProps {
  /** Null until the whole history is loaded. */
  events: readonly SyncEvent[] | null;
  nowEpochMs: number;
}

export const ChartCard = memo(function ChartCard({
  events,
  nowEpochMs,
}: ChartCardProps): ReactElement {
  const { colors } = useAppTheme();
  const [selectedRange, setSelectedRange] = useState(DAY_RANGE);
  const range = useDeferredValue(selectedRange);
  const series = useMemo(
    () => events && getOffsetSeries(events, nowEpochMs - range.durationMs),
    [events, nowEpochMs, range],
  );

  function renderPlaceholder(): ReactElement {
    if (events === null) {
      return <ActivityIndicator aria-label="Loading the chart" />;
    }
    const hasEarlierOffsets = events.some((event) => event.offsetMs !== null);
    return (
      <>
        <Icon source="chart-timeline-variant" size={32} color={colors.outline} />
        <SecondaryText style={styles.message}>
          {hasEarlierOffsets
            ? `Nothing was measured in the last ${range.name}.`
            : 'No sync has measured the clock yet. Check the server and your connection.'}
        </SecondaryText>
        {hasEarlierOffsets && (
          <View>
            <LinkButton label="Show all" onPress={() => setSelectedRange(FULL_RANGE)} />
          </View>
        )}
      </>
    );
  }

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="titleMedium">
          Offset
        </Text>
        <RangeSelector selectedRange={selectedRange} onSelect={setSelectedRange} />
      </View>
      {series !== null && series.length > 0 ? (
        <OffsetChart series={series} />
      ) : (
        <View style={styles.placeholder}>{renderPlaceholder()}</View>
      )}
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 4 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  placeholder: { minHeight: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  message: { marginTop: 6, maxWidth: 300, textAlign: 'center' },
});
