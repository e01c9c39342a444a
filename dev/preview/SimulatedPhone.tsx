import { type ReactElement, useSyncExternalStore } from 'react';

import { App } from '@/App';

import type { PreviewSession } from './PreviewSession';
import { CountdownWindows } from './system/CountdownWindows';
import { SystemSettingsScreen } from './system/SystemSettingsScreen';

export function SimulatedPhone({ session }: { session: PreviewSession }): ReactElement {
  const { phone } = session;
  const processId = useSyncExternalStore(
    (listener) => session.restartListeners.addListener(listener),
    () => session.processId,
  );
  const settingsPage = useSyncExternalStore(
    (listener) => phone.appLifecycle.subscribeToForeground(listener),
    () => phone.systemSettings.visiblePage,
  );

  return (
    <>
      <div id="app" inert={settingsPage !== null}>
        <App key={processId} services={session.services} />
      </div>
      {settingsPage !== null && (
        <div className="simulation system-layer">
          <SystemSettingsScreen phone={phone} page={settingsPage} />
          <CountdownWindows countdown={phone.countdownOverlay} />
        </div>
      )}
    </>
  );
}
