import type { ReactElement } from 'react';

import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { RowGroup } from '@/components/lists/RowGroup';
import { LOCATION_NOTICES } from '@/components/timeZone/locationNotices';
import { ZoneNotice } from '@/components/timeZone/ZoneNotice';
import { MINUTE_MS } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { useClockReading } from '@/hooks/useClockReading';
import { useZoneCatalog } from '@/hooks/useZoneCatalog';

import { ZoneRow } from './ZoneRow';

export function BorderQuestion({ zoneIds }: { zoneIds: string[] }): ReactElement {
  const { timeZone } = useServices();
  const catalog = useZoneCatalog();
  const { referenceEpochMs } = useClockReading(MINUTE_MS);

  return (
    <>
      <ZoneNotice {...LOCATION_NOTICES.nearBorder} actionLabels={[]} />
      {catalog && (
        <SurfaceCard isFlush>
          <RowGroup>
            {zoneIds.map((zoneId) => (
              <ZoneRow
                key={zoneId}
                entry={catalog.getEntry(zoneId)}
                epochMs={referenceEpochMs}
                onSelect={timeZone.answerBorderQuestion}
              />
            ))}
          </RowGroup>
        </SurfaceCard>
      )}
    </>
  );
}
