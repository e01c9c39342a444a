import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';

export function ClearHistoryDialog({ onDismiss }: { onDismiss(): void }): ReactElement {
  const { history } = useServices();
  const showSnackbar = useSnackbar();
  const [isClearing, setIsClearing] = useState(false);

  async function clearHistory(): Promise<void> {
    setIsClearing(true);
    try {
      await history.deleteAllEvents();
      showSnackbar('History cleared');
    } catch {
      showSnackbar('Could not clear the history. Free some storage, then try again.');
    }
    onDismiss();
  }

  return (
    <ConfirmDialog
      tone="error"
      icon="delete-outline"
      title="Clear all history?"
      body="This deletes every sync and cannot be undone. Your clock and settings stay as they are."
      confirmLabel="Clear all"
      isBusy={isClearing}
      onConfirm={clearHistory}
      onDismiss={onDismiss}
    />
  );
}
