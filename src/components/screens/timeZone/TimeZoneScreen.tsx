import { type ReactElement, useEffect } from 'react';

import { ScrollScreen } from '@/components/layouts/ScrollScreen';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { RowGroup } from '@/components/lists/RowGroup';
import { AppHeader } from '@/components/navigation/AppHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/hooks/useSetting';

import { AutoTimeZoneBanner } from './AutoTimeZoneBanner';
import { LastLocationRow } from './LastLocationRow';
import { ZoneModeCards } from './ZoneModeCards';
import { ZoneRulesRow } from './ZoneRulesRow';
import { ZoneStatus } from './ZoneStatus';
import { ZoneSummary } from './ZoneSummary';

export function TimeZoneScreen(): ReactElement {
  const { timeZone } = useServices();
  const tzMode = useSetting('tzMode');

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
          <ZoneRulesRow />
        </RowGroup>
      </SurfaceCard>
    </ScrollScreen>
  );
}
