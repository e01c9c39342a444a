import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { canRequestPermission } from '@/platform/PermissionStatus';
import type { RootAccess } from '@/services/root/RootShell';

import { useRootAccess } from './useRootAccess';
import { useSaveSettings } from './useSaveSettings';

interface FirstLaunch {
  /** Null while the probe runs. */
  access: RootAccess | null;
  isAskingForNotifications: boolean;
  probeRoot(): void;
  submitServer(server: string): Promise<void>;
  answerNotificationQuestion(isAccepted: boolean): Promise<void>;
}

/** The steps of first launch: probe for root, choose a server, then ask about notifications. */
export function useFirstLaunch(): FirstLaunch {
  const { platform, rootShell } = useServices();
  const { access, isProbing, probeRoot } = useRootAccess();
  const saveSettings = useSaveSettings();
  const [isAskingForNotifications, setIsAskingForNotifications] = useState(false);

  useEffect(() => {
    // A stored answer means that the app was closed during first launch: do not prompt again.
    if (rootShell.getState().access === null) {
      void rootShell.probe();
    }
  }, [rootShell]);

  async function submitServer(server: string): Promise<void> {
    const canAsk = canRequestPermission(await platform.notifier.getPermission());
    const mode = access === 'granted' ? 'root' : 'rootless';
    const isSaved = await saveSettings({ server, mode, firstLaunchCompleted: !canAsk });
    setIsAskingForNotifications(isSaved && canAsk);
  }

  async function answerNotificationQuestion(isAccepted: boolean): Promise<void> {
    setIsAskingForNotifications(false);
    if (isAccepted) {
      await platform.notifier.requestPermission();
    }
    await saveSettings({ firstLaunchCompleted: true });
  }

  return {
    access: isProbing ? null : access,
    isAskingForNotifications,
    probeRoot,
    submitServer,
    answerNotificationQuestion,
  };
}
