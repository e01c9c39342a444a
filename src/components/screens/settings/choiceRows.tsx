import type { ReactElement } from 'react';

import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useSetting } from '@/hooks/useSetting';

import { ChoiceRow } from './ChoiceRow';

export function ProtocolRow(): ReactElement {
  const savedProtocol = useSetting('protocol');
  const saveSettings = useSaveSettings();

  return (
    <ChoiceRow
      icon="swap-horizontal"
      title="Protocol"
      subtitle="How Sixpip asks the server for the time."
      options={[
        { value: 'sntp', title: 'SNTP', description: 'One request. Quickest, least exact.' },
        { value: 'ntp', title: 'NTP', description: 'Four requests. Keeps the fastest reply.' },
        {
          value: 'burst',
          title: 'Precise',
          description:
            'Up to 24 requests in 10 to 15 s. Most exact. Scheduled runs on the NTP Pool use NTP, to respect its limits.',
        },
      ]}
      savedValue={savedProtocol}
      onSave={(protocol) => saveSettings({ protocol })}
    />
  );
}

export function SchemeRow(): ReactElement {
  const savedScheme = useSetting('scheme');
  const saveSettings = useSaveSettings();

  return (
    <ChoiceRow
      icon="palette-outline"
      title="Colour scheme"
      subtitle="How Sixpip looks."
      options={[
        { value: 'default', title: 'Default', description: 'Follows your phone' },
        { value: 'light', title: 'Light', description: 'Always light' },
        { value: 'dark', title: 'Dark', description: 'Always dark' },
      ]}
      savedValue={savedScheme}
      onSave={(scheme) => saveSettings({ scheme })}
    />
  );
}

export function ClockFormatRow(): ReactElement {
  const clock24 = useSetting('clock24');
  const saveSettings = useSaveSettings();

  return (
    <ChoiceRow
      icon="clock-digital"
      title="Clock format"
      subtitle="How Sixpip writes every time."
      options={[
        { value: '24', title: '24-hour', description: 'Like 14:30' },
        { value: '12', title: '12-hour', description: 'Like 2:30 PM' },
      ]}
      savedValue={clock24 ? '24' : '12'}
      onSave={(hourCount) => saveSettings({ clock24: hourCount === '24' })}
    />
  );
}

export function StatusLineRow(): ReactElement {
  const savedStatusShows = useSetting('statusShows');
  const saveSettings = useSaveSettings();

  return (
    <ChoiceRow
      icon="text-short"
      title="Status line"
      subtitle="What the Clock tab shows below the time."
      options={[
        { value: 'date', title: 'Date', description: 'The weekday and date' },
        {
          value: 'sinceSync',
          title: 'Time since sync',
          description: 'How long ago the server last answered',
        },
      ]}
      savedValue={savedStatusShows}
      onSave={(statusShows) => saveSettings({ statusShows })}
    />
  );
}
