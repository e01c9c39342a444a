import { type ReactElement, useState } from 'react';

import { PipsToggle } from '@/components/clock/PipsToggle';
import { RootUnavailableBanner } from '@/components/clock/RootUnavailableBanner';
import { SyncFailureBanner } from '@/components/clock/SyncFailureBanner';
import { AppHeader } from '@/components/navigation/AppHeader';
import { HeaderAction } from '@/components/navigation/HeaderAction';
import { OverflowMenu } from '@/components/navigation/OverflowMenu';
import { TimeZoneBanner } from '@/components/timeZone/TimeZoneBanner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useClockActions } from '@/hooks/useClockActions';
import { useServerInfo } from '@/hooks/useServerInfo';
import { useSync } from '@/hooks/useSync';

import { ClockButtons } from './ClockButtons';
import { ClockLayout } from './ClockLayout';
import { OffsetCard } from './OffsetCard';
import { ReadingTiles } from './ReadingTiles';
import { ServerCard } from './ServerCard';
import { ServerDetailsDialog } from './ServerDetailsDialog';

export function ClockScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { runSync } = useSync();
  const { toggleFormat, toggleStatusLine } = useClockActions();
  const serverInfo = useServerInfo();
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);

  function openDetails(): void {
    setAreDetailsOpen(true);
  }

  return (
    <>
      <AppHeader title="Sixpip">
        <PipsToggle />
        <HeaderAction
          icon="fullscreen"
          label="Full-screen clock"
          onPress={() => navigation.navigate('FullScreenClock')}
        />
        <OverflowMenu
          actions={[
            { icon: 'sync', label: 'Sync now', onPress: () => runSync('syncNow') },
            { icon: 'server-network', label: 'Server details', onPress: openDetails },
            toggleFormat,
            toggleStatusLine,
          ]}
        />
      </AppHeader>
      <ClockLayout>
        <OffsetCard />
        <SyncFailureBanner />
        <RootUnavailableBanner />
        <TimeZoneBanner />
        <ReadingTiles />
        <ServerCard serverInfo={serverInfo} onPress={openDetails} />
        <ClockButtons />
      </ClockLayout>
      {areDetailsOpen && (
        <ServerDetailsDialog serverInfo={serverInfo} onDismiss={() => setAreDetailsOpen(false)} />
      )}
    </>
  );
}
