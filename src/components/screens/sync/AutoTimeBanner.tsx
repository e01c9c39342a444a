import { type ReactElement, useState } from 'react';

import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useHasRoot } from '@/hooks/useHasRoot';
import { useOpenSystemPage } from '@/hooks/useOpenSystemPage';
import { useSystemFlag } from '@/hooks/useSystemFlag';

export function AutoTimeBanner(): ReactElement | null {
  const { rootShell } = useServices();
  const showSnackbar = useSnackbar();
  const openSystemPage = useOpenSystemPage();
  const hasRoot = useHasRoot();
  const isAutoTimeEnabled = useSystemFlag('isAutoTimeEnabled');
  const [dialogState, setDialogState] = useState<'closed' | 'open' | 'busy'>('closed');
  const openSettingsAction = {
    label: 'Open date settings',
    onPress: () => openSystemPage('dateAndTime'),
  };

  async function disableAutoTime(): Promise<void> {
    setDialogState('busy');
    const outcome = await rootShell.disableAutoTime();
    setDialogState('closed');
    if (outcome !== 'applied') {
      showSnackbar('Could not turn it off.', openSettingsAction);
    }
  }

  if (!isAutoTimeEnabled) {
    return null;
  }
  return (
    <>
      <NoticeBanner
        tone="warning"
        title="Automatic time is on"
        body={
          hasRoot
            ? 'Your carrier can undo a sync.'
            : 'Turn it off before you set the clock by hand.'
        }
        actions={[
          hasRoot
            ? { label: 'Turn it off', onPress: () => setDialogState('open') }
            : openSettingsAction,
        ]}
      />
      {dialogState !== 'closed' && (
        <ConfirmDialog
          title="Turn off automatic time?"
          body="Android will stop taking the time from your carrier, and Sixpip will keep the clock right instead. You can turn it back on in your phone’s date settings."
          confirmLabel="Turn off"
          isBusy={dialogState === 'busy'}
          onConfirm={disableAutoTime}
          onDismiss={() => setDialogState('closed')}
        />
      )}
    </>
  );
}
