import type { ReactElement } from 'react';

import { SyncFailureBanner } from '@/components/clock/SyncFailureBanner';
import { ScrollScreen } from '@/components/layouts/ScrollScreen';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { RowGroup } from '@/components/lists/RowGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { AppHeader } from '@/components/navigation/AppHeader';
import { IntervalRow, ThresholdRow } from '@/components/settings/durationRows';

import { AutoTimeBanner } from './AutoTimeBanner';
import { BackgroundRunBanners } from './BackgroundRunBanners';
import { ModeSummary } from './ModeSummary';
import { NextRunRow } from './NextRunRow';
import { RootlessButtons } from './RootlessButtons';
import { ThresholdCard } from './ThresholdCard';

export function RootlessSyncScreen(): ReactElement {
  return (
    <ScrollScreen header={<AppHeader title="Sync" />} footer={<RootlessButtons />}>
      <ModeSummary />
      <SyncFailureBanner />
      <ThresholdCard />
      <SurfaceCard isFlush>
        <RowGroup>
          <SwitchRow settingKey="autoSync" icon="autorenew" title="Check automatically" />
          <ThresholdRow />
          <IntervalRow />
          <NextRunRow title="Next check" />
        </RowGroup>
      </SurfaceCard>
      <BackgroundRunBanners />
      <AutoTimeBanner />
    </ScrollScreen>
  );
}
