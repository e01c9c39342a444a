import type { ReactElement } from 'react';

import type { TextFile } from '@/platform/FileSharer';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { ControlSection } from './ControlSection';
import { usePolling } from '../usePolling';

function downloadFile({ name, mimeType, content }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** What the app has handed to the system: notifications and shared files. */
export function OutputSections({ phone }: { phone: FakePlatform }): ReactElement {
  usePolling();
  const notifications = [...phone.notifier.visibleNotifications];
  const sharedFile = phone.fileSharer.sharedFiles.at(-1);

  return (
    <>
      <ControlSection title="Notifications">
        {notifications.length === 0 && <p className="hint">None are showing.</p>}
        {notifications.map(([kind, { title, body }]) => (
          <button
            key={kind}
            className="notification"
            onClick={() => {
              phone.systemSettings.closePage();
              phone.notifier.tapNotification(kind);
            }}
          >
            <strong>{title}</strong>
            {body}
          </button>
        ))}
      </ControlSection>
      <ControlSection title="Shared file">
        {sharedFile === undefined ? (
          <p className="hint">Export the history on the Stats tab.</p>
        ) : (
          <button onClick={() => downloadFile(sharedFile)}>Download {sharedFile.name}</button>
        )}
      </ControlSection>
    </>
  );
}
