import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { SystemSettingsPage } from '@/platform/SystemSettings';

/** Returns a function that opens `page`. A snackbar reports a failed launch. */
export function useOpenSystemPage(): (page: SystemSettingsPage) => Promise<void> {
  const { systemSettings } = useServices().platform;
  const showSnackbar = useSnackbar();

  return async (page) => {
    try {
      await systemSettings.openPage(page);
    } catch {
      showSnackbar('Could not open that page. Find it in your phone’s Settings app.');
    }
  };
}
