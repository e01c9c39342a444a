import { type ReactElement, useState } from 'react';

import { RadioCardGroup } from '@/components/forms/RadioCardGroup';
import { ZONE_MODES } from '@/constants/zoneModes';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useSetting } from '@/hooks/useSetting';
import { useTimeZoneState } from '@/hooks/useTimeZoneState';
import { type Settings, settingsSchema } from '@/models/Settings';

import { OffsetDialog } from './OffsetDialog';

export function ZoneModeCards(): ReactElement {
  const { timeZone, referenceClock } = useServices();
  const navigation = useAppNavigation();
  const saveSettings = useSaveSettings();
  const tzMode = useSetting('tzMode');
  const tzOffsetMin = useSetting('tzOffsetMin');
  const zone = useTimeZoneState('displayZone');
  const [dialogOffsetMin, setDialogOffsetMin] = useState<number | null>(null);
  const currentValueText = `${zone.name}. Tap to change.`;

  function openOffsetDialog(): void {
    const { referenceEpochMs } = referenceClock.getReading();
    setDialogOffsetMin(tzOffsetMin ?? zone.getOffsetMin(referenceEpochMs));
  }

  const cards: Record<Settings['tzMode'], { description: string; onSelect(): void }> = {
    system: {
      description: 'Use the zone that your phone is set to.',
      onSelect: () => saveSettings({ tzMode: 'system' }),
    },
    location: {
      description: 'Checked when you open Sixpip, and worked out on your phone.',
      onSelect: timeZone.followLocation,
    },
    zone: {
      description: tzMode === 'zone' ? currentValueText : 'Search by city, country or offset.',
      onSelect: () => navigation.navigate('ZonePicker'),
    },
    offset: {
      description: tzMode === 'offset' ? currentValueText : 'A fixed offset, with no summer time.',
      onSelect: openOffsetDialog,
    },
  };

  return (
    <>
      <RadioCardGroup
        options={settingsSchema.shape.tzMode.options.map((value) => ({
          value,
          title: ZONE_MODES[value].title,
          description: cards[value].description,
        }))}
        value={tzMode}
        onChange={(value) => cards[value].onSelect()}
      />
      {dialogOffsetMin !== null && (
        <OffsetDialog
          initialOffsetMin={dialogOffsetMin}
          onDismiss={() => setDialogOffsetMin(null)}
        />
      )}
    </>
  );
}
