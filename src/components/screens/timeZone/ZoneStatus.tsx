import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';

import { LiveRegion } from '@/components/layouts/LiveRegion';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { LOCATION_NOTICES } from '@/components/timeZone/locationNotices';
import { usePhoneZoneNotice } from '@/components/timeZone/usePhoneZoneNotice';
import { ZoneNotice } from '@/components/timeZone/ZoneNotice';
import { GAP } from '@/constants/theme';
import { useTimeZoneState } from '@/hooks/useTimeZoneState';

import { BorderQuestion } from './BorderQuestion';

/** Shows the first unfinished step: finding the zone, then setting the phone to it. */
export function ZoneStatus(): ReactElement | null {
  const isLocating = useTimeZoneState('isLocating');
  const locationIssue = useTimeZoneState('locationIssue');
  const phoneZoneNotice = usePhoneZoneNotice();

  if (isLocating) {
    return (
      <SurfaceCard style={styles.progress}>
        <ActivityIndicator size={22} />
        <LiveRegion style={styles.progressText}>
          <Text variant="titleMedium">Finding your location…</Text>
        </LiveRegion>
      </SurfaceCard>
    );
  }
  if (locationIssue?.type === 'nearBorder') {
    return <BorderQuestion zoneIds={locationIssue.zoneIds} />;
  }
  const notice = locationIssue ? LOCATION_NOTICES[locationIssue.type] : phoneZoneNotice;
  return notice && <ZoneNotice {...notice} />;
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  progressText: { flex: 1 },
});
