import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';

interface HistoryExport {
  isExporting: boolean;
  /** Does nothing while an export is in progress. */
  exportHistory(): Promise<void>;
}

export function useExportHistory(): HistoryExport {
  const { history } = useServices();
  const showSnackbar = useSnackbar();
  const [isExporting, setIsExporting] = useState(false);

  async function exportHistory(): Promise<void> {
    if (isExporting) {
      return;
    }
    setIsExporting(true);
    try {
      await history.exportCsv();
    } catch {
      showSnackbar('Could not export the history. Free some storage, then try again.');
    } finally {
      setIsExporting(false);
    }
  }

  return { isExporting, exportHistory };
}
