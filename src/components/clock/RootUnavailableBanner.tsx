import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { ROOT_PROBE_MESSAGE, ROOT_UNAVAILABLE_MESSAGES } from '@/constants/rootAccess';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useRootAccess } from '@/hooks/useRootAccess';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useSetting } from '@/hooks/useSetting';
import { isRootRefused } from '@/services/root/isRootRefused';

export function RootUnavailableBanner(): ReactElement | null {
  const { access, isProbing, probeRoot } = useRootAccess();
  const mode = useSetting('mode');
  const saveSettings = useSaveSettings();
  const showSnackbar = useSnackbar();

  async function checkRootAgain(): Promise<void> {
    const newAccess = await probeRoot();
    showSnackbar(
      newAccess === 'granted' ? 'Root access is back.' : ROOT_UNAVAILABLE_MESSAGES[newAccess].body,
    );
  }

  if (isProbing) {
    return <NoticeBanner tone="primary" icon="shield-search" {...ROOT_PROBE_MESSAGE} />;
  }
  if (mode !== 'root' || !isRootRefused(access)) {
    return null;
  }
  return (
    <NoticeBanner
      tone="error"
      icon="shield-off-outline"
      title={ROOT_UNAVAILABLE_MESSAGES[access].title}
      body="Sixpip still checks your clock and alerts you, but cannot set it."
      actions={[
        { label: 'Check root again', onPress: checkRootAgain },
        { label: 'Switch to rootless', onPress: () => saveSettings({ mode: 'rootless' }) },
      ]}
    />
  );
}
