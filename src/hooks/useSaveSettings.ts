import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { Settings } from '@/models/Settings';

/** Returns a function that saves `changes`. It reports a failed write, and then resolves to false. */
export function useSaveSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { settings } = useServices();
  const showSnackbar = useSnackbar();

  return async (changes) => {
    try {
      await settings.saveValues(changes);
      return true;
    } catch {
      showSnackbar('Could not save the change. Free some storage, then try again.');
      return false;
    }
  };
}
