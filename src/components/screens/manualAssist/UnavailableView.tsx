import type { ReactElement } from 'react';

import { ActionButton } from '@/components/forms/ActionButton';
import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { useServices } from '@/contexts/ServicesContext';
import type { SyncFailure } from '@/services/sync/SyncService';

import { AssistLayout } from './AssistLayout';
import { StatusSummary } from './StatusSummary';

export function UnavailableView({ failure }: { failure: SyncFailure }): ReactElement {
  const { manualAssist } = useServices();

  return (
    <AssistLayout
      footer={<ActionButton icon="refresh" label="Try again" onPress={manualAssist.startAttempt} />}
    >
      <StatusSummary
        icon="cloud-off-outline"
        tone="error"
        title="No exact time yet"
        body="Sixpip needs one sync since your phone started before it can tell you what to enter."
      />
      <NoticeBanner tone="error" title={failure.message} body={failure.advice} />
    </AssistLayout>
  );
}
