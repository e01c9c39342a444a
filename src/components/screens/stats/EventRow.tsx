import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { IconAvatar } from '@/components/layouts/IconAvatar';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { SwipeToDeleteRow } from '@/components/lists/SwipeToDeleteRow';
import { EVENT_KIND_LABELS, getEventStatus } from '@/constants/syncResults';
import { FONT_FAMILY, GAP } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDeleteEvent } from '@/hooks/useDeleteEvent';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { SyncEvent } from '@/models/SyncEvent';
import { formatOffset } from '@/utils/formatDuration';

function formatMeasurement({ offsetMs, result }: SyncEvent): string {
  if (offsetMs !== null) {
    return formatOffset(offsetMs);
  }
  return result === 'timeout' ? 'No answer' : 'Not measured';
}

export const EventRow = memo(function EventRow({ event }: { event: SyncEvent }): ReactElement {
  const { colors } = useAppTheme();
  const { formatTime } = useTimeFormat();
  const deleteEvent = useDeleteEvent(event);
  const status = getEventStatus(event);
  const measurement = formatMeasurement(event);
  const kind = EVENT_KIND_LABELS[event.kind];
  const time = formatTime(event.at);

  return (
    <SurfaceCard isFlush>
      <SwipeToDeleteRow
        itemId={event.id}
        label={[time, measurement, status.label, kind, event.server].join(', ')}
        onDelete={deleteEvent}
      >
        <View style={styles.row}>
          <IconAvatar icon={status.icon} tone={status.tone} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.wrapping]}>
              <Text variant="titleMedium">{measurement}</Text>
              <Text variant="titleMedium" style={styles.time}>
                {time}
              </Text>
            </View>
            <View style={styles.line}>
              <SecondaryText variant="bodySmall" numberOfLines={2} style={styles.source}>
                {kind} · {event.server}
              </SecondaryText>
              <Text variant="bodySmall" style={[styles.result, { color: colors[status.tone] }]}>
                {status.label}
              </Text>
            </View>
          </View>
        </View>
      </SwipeToDeleteRow>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  lines: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
  time: { fontSize: 15 },
  source: { flex: 1, minWidth: 0 },
  result: { maxWidth: '50%', textAlign: 'right', fontFamily: FONT_FAMILY.semiBold },
});
