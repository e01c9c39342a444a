import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useSaveSettings } from '@/hooks/useSaveSettings';

import { ConfirmDialog } from './ConfirmDialog';

/** The one offer that follows a refusal from `su`. */
export function RootlessOfferDialog(): ReactElement | null {
  const { rootShell } = useServices();
  const isOfferPending = useStore(rootShell, (state) => state.isRootlessOfferPending);
  const saveSettings = useSaveSettings();

  async function switchToRootless(): Promise<void> {
    if (await saveSettings({ mode: 'rootless' })) {
      await rootShell.dismissRootlessOffer();
    }
  }

  if (!isOfferPending) {
    return null;
  }
  return (
    <ConfirmDialog
      icon="shield-off-outline"
      title="Switch to rootless?"
      body="Sixpip did not get root access, so it cannot set your clock. In rootless mode it alerts you when the clock is off and helps you set it by hand."
      confirmLabel="Switch"
      dismissLabel="Not now"
      onConfirm={switchToRootless}
      onDismiss={() => rootShell.dismissRootlessOffer()}
    />
  );
}
