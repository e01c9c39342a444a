import { type ReactElement, useSyncExternalStore } from 'react';

import { App } from '@/App';

import type { PreviewSession } from './PreviewSession';

export function SimulatedPhone({ session }: { session: PreviewSession }): ReactElement {
  const processId = useSyncExternalStore(
    (listener) => session.restartListeners.addListener(listener),
    () => session.processId,
  );
  return <App key={processId} services={session.services} />;
}
