import { type ReactElement, useEffect } from 'react';

import { ScrollScreen } from '@/components/layouts/ScrollScreen';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { RowGroup } from '@/components/lists/RowGroup';
import { ValueRow } from '@/components/lists/ValueRow';
import { AppHeader } from '@/components/navigation/AppHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/hooks/useSetting';
import { useZoneDatabaseVersion } from '@/hooks/useZoneDatabaseVersion';

import { AutoTimeZoneBanner } from './AutoTimeZoneBanner';
import { LastLocationRow } from './LastLocationRow';
import { ZoneModeCards } from './ZoneModeCards';
import { ZoneStatus } from './ZoneStatus';
import { ZoneSummary } from './ZoneSummary';

export function TimeZoneScreen(): ReactElement {
  const { timeZone } = useServices();
  const tzMode = useSetting('tzMode');
  const databaseVersion = useZoneDatabaseVersion();

  useEffect(() => {
    void timeZone.checkLocationPermission();
    // This screen shows everything that an alert would repeat on the tabs.
    return timeZone.dismissAlert;
  }, [timeZone]);

  return (
    <ScrollScreen header={<AppHeader hasBackAction title="Time zone" />}>
      <ZoneSummary />
      <ZoneStatus />
      <AutoTimeZoneBanner />
      <ZoneModeCards />
      <SurfaceCard isFlush>
        <RowGroup>
          {tzMode === 'location' && <LastLocationRow />}
          <ValueRow
            icon="database-clock-outline"
            title="Zone rules"
            description="Built-in IANA tz database"
            value={databaseVersion}
          />
        </RowGroup>
      </SurfaceCard>
    </ScrollScreen>
  );
}
