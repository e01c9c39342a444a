import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { SyncEvent } from '@/models/SyncEvent';

/** Returns a function that deletes `event`, offers Undo, and resolves to whether it succeeded. */
export function useDeleteEvent(event: SyncEvent): () => Promise<boolean> {
  const { history, haptics } = useServices();
  const showSnackbar = useSnackbar();

  function restoreEvent(): void {
    history.restoreEvent(event).catch(() => {
      showSnackbar('Could not restore the sync. Free some storage.', {
        label: 'Try again',
        onPress: restoreEvent,
      });
    });
  }

  return async () => {
    haptics.playEffect('tap');
    try {
      await history.deleteEvent(event.id);
      showSnackbar('Sync deleted', { label: 'Undo', onPress: restoreEvent });
      return true;
    } catch {
      showSnackbar('Could not delete the sync. Free some storage, then try again.');
      return false;
    }
  };
}
