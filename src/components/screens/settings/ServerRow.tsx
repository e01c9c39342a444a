import type { ReactElement } from 'react';

import { DialogRow } from '@/components/lists/DialogRow';
import { InputDialog } from '@/components/modals/InputDialog';
import { PoolAdviceBanner } from '@/components/settings/PoolAdviceBanner';
import { SERVER_FIELD_PROPS, SERVER_PRESETS } from '@/constants/servers';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useSetting } from '@/hooks/useSetting';
import { settingsSchema } from '@/models/Settings';

import { ServerTest } from './ServerTest';

const PRESETS = SERVER_PRESETS.map(({ name, server }) => ({ label: name, text: server }));

export function ServerRow(): ReactElement {
  const savedServer = useSetting('server');
  const intervalMin = useSetting('intervalMin');
  const saveSettings = useSaveSettings();

  return (
    <DialogRow
      icon="server-network"
      title="Server"
      value={savedServer}
      renderDialog={(closeDialog) => (
        <InputDialog
          {...SERVER_FIELD_PROPS}
          title="Server"
          subtitle="Where Sixpip gets the time."
          initialText={savedServer}
          presets={PRESETS}
          schema={settingsSchema.shape.server}
          renderDetails={(server, showValidationError) => (
            <>
              {server !== undefined && (
                <PoolAdviceBanner server={server} intervalMin={intervalMin} />
              )}
              <ServerTest key={server} server={server} onInvalidServer={showValidationError} />
            </>
          )}
          onSave={(server) => saveSettings({ server })}
          onDismiss={closeDialog}
        />
      )}
    />
  );
}
