import type { ReactElement } from 'react';

import { SyncProgressBar } from '@/components/clock/SyncProgressBar';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { useSetting } from '@/hooks/useSetting';
import { useSync } from '@/hooks/useSync';

import { AssistLayout } from './AssistLayout';
import { StatusSummary } from './StatusSummary';

export function ProgressView({ title }: { title: string }): ReactElement {
  const { progress } = useSync();
  const server = useSetting('server');

  return (
    <AssistLayout>
      <StatusSummary icon="sync" tone="primary" title={title} body={`Asking ${server}`} />
      <SurfaceCard>
        <SyncProgressBar progress={progress} />
      </SurfaceCard>
    </AssistLayout>
  );
}
