import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { SyncProgressBar } from '@/components/clock/SyncProgressBar';
import { CardHeading } from '@/components/layouts/CardHeading';
import { FadeInView } from '@/components/layouts/FadeInView';
import { LiveRegion } from '@/components/layouts/LiveRegion';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { StatusChip } from '@/components/layouts/StatusChip';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { getEventStatus } from '@/constants/syncResults';
import { MINUTE_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockReading } from '@/hooks/useClockReading';
import { useSync } from '@/hooks/useSync';
import type { SyncOutcome } from '@/services/sync/SyncService';
import { formatAge, formatOffset } from '@/utils/formatDuration';

function describeOutcome({ event, failure }: SyncOutcome): string {
  if (failure) {
    return failure.message;
  }
  return event.applied || event.correctedMs !== 0
    ? `Corrected by ${formatOffset(event.correctedMs)}`
    : `Measured ${formatOffset(event.offsetMs ?? 0)}`;
}

/** Shows the run in progress, or else the result of the last one. */
export function LastResultCard(): ReactElement {
  const { colors } = useAppTheme();
  const { isSyncing, progress, lastOutcome } = useSync();
  const { referenceEpochMs } = useClockReading(MINUTE_MS);

  if (isSyncing) {
    return (
      <SurfaceCard style={[styles.card, { borderLeftColor: colors.primary }]}>
        <CardHeading label="In progress" />
        <Text variant="headlineSmall">Getting the time</Text>
        <SyncProgressBar progress={progress} />
      </SurfaceCard>
    );
  }
  if (lastOutcome === null) {
    return (
      <SurfaceCard accessible style={[styles.card, { borderLeftColor: colors.outline }]}>
        <CardHeading label="Last result" />
        <Text variant="headlineSmall">None yet</Text>
        <SecondaryText>Tap Sync now to run the first one.</SecondaryText>
      </SurfaceCard>
    );
  }

  const { event, failure } = lastOutcome;
  const status = getEventStatus(event);
  return (
    <SurfaceCard
      accessible

      style={[styles.card, { borderLeftColor: colors[status.tone] }]}
    >
      <CardHeading label="Last result">
        <StatusChip {...status} />
      </CardHeading>
      <FadeInView style={failure && styles.failure}>
        <LiveRegion>
          <Text variant={failure ? 'titleMedium' : 'headlineSmall'}>
            {describeOutcome(lastOutcome)}
          </Text>
        </LiveRegion>
        {failure && <Text variant="bodyMedium">{failure.advice}</Text>}
        <SecondaryText>
          {formatAge(referenceEpochMs - event.at)} · {event.server}
        </SecondaryText>
      </FadeInView>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 4, paddingVertical: 14 },
  failure: { gap: 4, paddingTop: 4 },
});
