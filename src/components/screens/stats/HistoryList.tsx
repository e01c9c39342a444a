import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ContentColumn } from '@/components/layouts/ContentColumn';
import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { SectionLabel } from '@/components/layouts/SectionLabel';
import { GUTTER } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { useClockReading } from '@/hooks/useClockReading';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { type HistoryState, PAGE_SIZE } from '@/services/statistics/createSyncHistory';
import { groupEventsByDay, type HistoryItem } from '@/services/statistics/groupEventsByDay';

import { ChartCard } from './ChartCard';
import { EventRow } from './EventRow';
import { StatisticsCard } from './StatisticsCard';

/** Midnight falls on a multiple of this in every zone. */
const REFRESH_PERIOD_MS = 15 * MINUTE_MS;

function renderItem({ item }: ListRenderItemInfo<HistoryItem>): ReactElement {
  return (
    <ContentColumn style={styles.item}>
      {item.type === 'day' ? (
        <SectionLabel role="heading" style={styles.dayTitle}>
          {item.title}
        </SectionLabel>
      ) : (
        <EventRow event={item.event} />
      )}
    </ContentColumn>
  );
}

/** The figures and the chart, above the events. */
export function HistoryList({ status, events }: HistoryState): ReactElement {
  const { history } = useServices();
  const { zone } = useTimeFormat();
  const nowEpochMs = useClockReading(REFRESH_PERIOD_MS).referenceEpochMs;
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const items = useMemo(
    () => groupEventsByDay(events.slice(0, rowLimit), zone, nowEpochMs),
    [events, nowEpochMs, rowLimit, zone],
  );
  // The two cards scan every event, so they render after the rows.
  const allEvents = useDeferredValue(status === 'complete' ? events : null, null);
  const chartEndEpochMs = useDeferredValue(nowEpochMs);

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={() => setRowLimit(Math.min(rowLimit, events.length) + PAGE_SIZE)}
      onEndReachedThreshold={2}
      // By default a new first row would scroll the figures out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <ContentColumn style={styles.header}>
          {status === 'failed' ? (
            <NoticeBanner
              tone="error"
              title="Could not read all of your history"
              body="The figures and the chart need every sync."
              actions={[{ label: 'Try again', onPress: history.retryLoad }]}
            />
          ) : (
            <>
              <StatisticsCard events={allEvents} />
              <ChartCard events={allEvents} nowEpochMs={chartEndEpochMs} />
            </>
          )}
        </ContentColumn>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 8 },
  header: { paddingTop: GUTTER, paddingBottom: 8 },
  item: { paddingBottom: 8 },
  dayTitle: { marginTop: 8, marginHorizontal: 4 },
});
