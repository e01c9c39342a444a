import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { ServerInfo } from '@/models/ServerInfo';

import { useSetting } from './useSetting';

/** Returns the last reply of the current server, or null if that server has not answered yet. */
export function useServerInfo(): ServerInfo | null {
  const { serverInfo } = useServices().repositories;
  const showSnackbar = useSnackbar();
  const server = useSetting('server');
  const { record } = useStore(serverInfo);

  useEffect(() => {
    serverInfo.loadRecord().catch(() => showSnackbar('Could not read the saved server details.'));
  }, [serverInfo, showSnackbar]);

  return record?.host === server ? record : null;
}
