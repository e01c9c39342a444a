import type { ReactElement } from 'react';

import { FieldSet } from '@/components/layouts/FieldSet';
import { ScrollScreen } from '@/components/layouts/ScrollScreen';
import { RowGroup } from '@/components/lists/RowGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { AppHeader } from '@/components/navigation/AppHeader';
import { IntervalRow, ThresholdRow, TimeoutRow } from '@/components/settings/durationRows';
import { NotificationPermissionBanner } from '@/components/settings/NotificationPermissionBanner';
import { ResetsSecondsRow } from '@/components/settings/ResetsSecondsRow';
import { TimeZoneBanner } from '@/components/timeZone/TimeZoneBanner';
import { useHasRoot } from '@/hooks/useHasRoot';
import { useSetting } from '@/hooks/useSetting';

import { AboutRows } from './AboutRows';
import { ClockFormatRow, ProtocolRow, SchemeRow, StatusLineRow } from './choiceRows';
import { ModeRow } from './ModeRow';
import { ServerRow } from './ServerRow';
import { TimeZoneRow } from './TimeZoneRow';

export function SettingsScreen(): ReactElement {
  const hasRoot = useHasRoot();
  const syncNotify = useSetting('syncNotify');

  return (
    <ScrollScreen header={<AppHeader title="Settings" />}>
      <FieldSet legend="Sync">
        <RowGroup>
          <ModeRow />
          <ServerRow />
          <ProtocolRow />
          <TimeoutRow />
          <IntervalRow />
          {!hasRoot && <ThresholdRow />}
          <SwitchRow settingKey="syncOnBoot" icon="power" title="Sync on boot" />
          {!hasRoot && <ResetsSecondsRow />}
        </RowGroup>
      </FieldSet>
      <FieldSet legend="Time zone">
        <TimeZoneRow />
      </FieldSet>
      <TimeZoneBanner />
      <FieldSet legend="Display">
        <RowGroup>
          <SchemeRow />
          <ClockFormatRow />
          <StatusLineRow />
        </RowGroup>
      </FieldSet>
      <FieldSet legend="Feedback">
        <RowGroup>
          <SwitchRow
            settingKey="haptics"
            icon="vibrate"
            title="Haptic feedback"
            description="Vibrate on taps and syncs"
          />
          <SwitchRow
            settingKey="syncNotify"
            icon="bell-outline"
            title="Sync notification"
            description="A silent note after each sync"
          />
        </RowGroup>
      </FieldSet>
      {syncNotify && (
        <NotificationPermissionBanner body="Sixpip cannot show the sync notification." />
      )}
      <FieldSet legend="About">
        <AboutRows />
      </FieldSet>
    </ScrollScreen>
  );
}
