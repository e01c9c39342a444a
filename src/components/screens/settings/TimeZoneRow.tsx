import type { ReactElement } from 'react';

import { ValueRow } from '@/components/lists/ValueRow';
import { MINUTE_MS } from '@/constants/time';
import { ZONE_MODES } from '@/constants/zoneModes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useClockReading } from '@/hooks/useClockReading';
import { useSetting } from '@/hooks/useSetting';
import { useTimeZoneState } from '@/hooks/useTimeZoneState';
import { formatUtcOffset } from '@/utils/formatTime';

export function TimeZoneRow(): ReactElement {
  const navigation = useAppNavigation();
  const tzMode = useSetting('tzMode');
  const zone = useTimeZoneState('displayZone');
  const { referenceEpochMs } = useClockReading(MINUTE_MS);

  return (
    <ValueRow
      {...ZONE_MODES[tzMode]}
      description={tzMode === 'offset' ? undefined : zone.name}
      value={formatUtcOffset(zone.getOffsetMin(referenceEpochMs))}
      onPress={() => navigation.navigate('TimeZone')}
    />
  );
}
