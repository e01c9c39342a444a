import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { canRequestPermission } from '@/platform/PermissionStatus';
import type { RootAccess } from '@/services/root/RootShell';

import { useRootAccess } from './useRootAccess';
import { useSaveSettings } from './useSaveSettings';

interface FirstLaunch {
  /** Null while the probe runs. */
  access: RootAccess | null;
  isNotificationDialogOpen: boolean;
  probeRoot(): void;
  submitServer(server: string): Promise<void>;
  submitNotificationChoice(isAccepted: boolean): Promise<void>;
}

/** The steps of first launch: probe for root, choose a server, then ask about notifications. */
export function useFirstLaunch(): FirstLaunch {
  const { platform, rootShell } = useServices();
  const { access, isProbing, probeRoot } = useRootAccess();
  const saveSettings = useSaveSettings();
  const [isNotificationDialogOpen, setIsNotificationDialogOpen] = useState(false);

  useEffect(() => {
    // A stored answer means that the app was closed during first launch: do not prompt again.
    if (rootShell.getState().access === null) {
      void rootShell.probe();
    }
  }, [rootShell]);

  async function submitServer(server: string): Promise<void> {
    const canPrompt = canRequestPermission(await platform.notifier.getPermission());
    const mode = access === 'granted' ? 'root' : 'rootless';
    const isSaved = await saveSettings({ server, mode, firstLaunchCompleted: !canPrompt });
    setIsNotificationDialogOpen(isSaved && canPrompt);
  }

  async function submitNotificationChoice(isAccepted: boolean): Promise<void> {
    setIsNotificationDialogOpen(false);
    if (isAccepted) {
      await platform.notifier.requestPermission();
    }
    await saveSettings({ firstLaunchCompleted: true });
  }

  return {
    access: isProbing ? null : access,
    isNotificationDialogOpen,
    probeRoot,
    submitServer,
    submitNotificationChoice,
  };
}
