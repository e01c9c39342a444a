import type { ReactElement } from 'react';

import { useSetting } from '@/hooks/useSetting';

import { RootlessSyncScreen } from './RootlessSyncScreen';
import { RootSyncScreen } from './RootSyncScreen';

export function SyncScreen(): ReactElement {
  return useSetting('mode') === 'root' ? <RootSyncScreen /> : <RootlessSyncScreen />;
}
