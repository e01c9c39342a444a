import { type ReactElement, useState } from 'react';

import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { DialogRow } from '@/components/lists/DialogRow';
import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import { ROOT_UNAVAILABLE_MESSAGES } from '@/constants/rootAccess';
import { useServices } from '@/contexts/ServicesContext';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useSetting } from '@/hooks/useSetting';
import type { SyncMode } from '@/models/Settings';

const MODE_TITLES: Record<SyncMode, string> = { root: 'Root', rootless: 'Rootless' };

function ModeDialog({ onDismiss }: { onDismiss(): void }): ReactElement {
  const { rootShell } = useServices();
  const savedMode = useSetting('mode');
  const saveSettings = useSaveSettings();
  const [refusal, setRefusal] = useState<'denied' | 'absent' | null>(null);

  async function saveMode(mode: SyncMode): Promise<boolean> {
    setRefusal(null);
    if (mode === 'root') {
      const access = await rootShell.probe();
      if (access !== 'granted') {
        setRefusal(access);
        return false;
      }
    }
    return saveSettings({ mode });
  }

  return (
    <ChoiceDialog
      title="Mode"
      subtitle="Who sets your phone’s clock."
      options={[
        {
          value: 'root',
          title: MODE_TITLES.root,
          description: 'Sixpip sets it for you. Needs superuser access.',
        },
        {
          value: 'rootless',
          title: MODE_TITLES.rootless,
          description: 'Sixpip alerts you and helps you set it by hand.',
        },
      ]}
      savedValue={savedMode}
      onSave={saveMode}
      onDismiss={onDismiss}
    >
      {refusal && <NoticeBanner tone="error" {...ROOT_UNAVAILABLE_MESSAGES[refusal]} />}
    </ChoiceDialog>
  );
}

export function ModeRow(): ReactElement {
  const mode = useSetting('mode');

  return (
    <DialogRow
      icon="shield-key-outline"
      title="Mode"
      value={MODE_TITLES[mode]}
      renderDialog={(closeDialog) => <ModeDialog onDismiss={closeDialog} />}
    />
  );
}
