import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { SystemSettingsPage } from '@/platform/SystemSettings';

/** Returns a function that opens `page`. It reports a failed launch, and then resolves to false. */
export function useOpenSystemPage(): (page: SystemSettingsPage) => Promise<boolean> {
  const { systemSettings } = useServices().platform;
  const showSnackbar = useSnackbar();

  return async (page) => {
    try {
      await systemSettings.openPage(page);
      return true;
    } catch {
      showSnackbar('Could not open that page. Find it in your phone’s Settings app.');
      return false;
    }
  };
}
