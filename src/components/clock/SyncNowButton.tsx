import type { ReactElement } from 'react';

import { ActionButton } from '@/components/forms/ActionButton';
import { useSync } from '@/hooks/useSync';

export function SyncNowButton({ isOutlined }: { isOutlined?: boolean }): ReactElement {
  const { activeTrigger, runSync } = useSync();

  return (
    <ActionButton
      variant={isOutlined ? 'outlined' : 'filled'}
      icon="sync"
      label="Sync now"
      isBusy={activeTrigger?.type === 'syncNow'}
      onPress={() => runSync('syncNow')}
    />
  );
}
