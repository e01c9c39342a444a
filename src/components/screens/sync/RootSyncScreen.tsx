import type { ReactElement } from 'react';

import { RootUnavailableBanner } from '@/components/clock/RootUnavailableBanner';
import { SyncNowButton } from '@/components/clock/SyncNowButton';
import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow } from '@/components/forms/ButtonRow';
import { ScrollScreen } from '@/components/layouts/ScrollScreen';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { RowGroup } from '@/components/lists/RowGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { AppHeader } from '@/components/navigation/AppHeader';
import { IntervalRow } from '@/components/settings/durationRows';
import { useHasRoot } from '@/hooks/useHasRoot';
import { useSync } from '@/hooks/useSync';

import { AutoTimeBanner } from './AutoTimeBanner';
import { BackgroundRunBanners } from './BackgroundRunBanners';
import { LastResultCard } from './LastResultCard';
import { ModeSummary } from './ModeSummary';
import { NextRunRow } from './NextRunRow';
import { RootlessButtons } from './RootlessButtons';

function RootButtons(): ReactElement {
  const { activeTrigger, runSync } = useSync();

  return (
    <ButtonRow>
      <ActionButton
        variant="outlined"
        label="Check only"
        isBusy={activeTrigger?.type === 'checkOnly'}
        onPress={() => runSync('checkOnly')}
      />
      <SyncNowButton />
    </ButtonRow>
  );
}

export function RootSyncScreen(): ReactElement {
  const hasRoot = useHasRoot();

  return (
    <ScrollScreen
      header={<AppHeader title="Sync" />}
      footer={hasRoot ? <RootButtons /> : <RootlessButtons />}
    >
      <ModeSummary />
      <RootUnavailableBanner />
      <SurfaceCard isFlush>
        <RowGroup>
          <SwitchRow settingKey="autoSync" icon="autorenew" title="Auto-sync" />
          <IntervalRow />
          <NextRunRow title="Next run" />
        </RowGroup>
      </SurfaceCard>
      <LastResultCard />
      <AutoTimeBanner />
      <BackgroundRunBanners />
    </ScrollScreen>
  );
}
