import type { ReactElement } from 'react';

import { ActionButton } from '@/components/forms/ActionButton';
import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { useServerTest } from '@/hooks/useServerTest';
import { formatDuration } from '@/utils/formatDuration';

interface ServerTestProps {
  /** Undefined while the typed text is not a valid server. */
  server: string | undefined;
  onInvalidServer(): void;
}

export function ServerTest({ server, onInvalidServer }: ServerTestProps): ReactElement {
  const { state, testServer } = useServerTest();

  return (
    <>
      {state.status === 'answered' && (
        <NoticeBanner
          tone="success"
          title="This server works"
          body={`Stratum ${state.measurement.stratum} · answered in ${formatDuration(state.measurement.rttMs)}`}
        />
      )}
      {state.status === 'failed' && (
        <NoticeBanner tone="error" title={state.error.message} body={state.error.advice} />
      )}
      <ActionButton
        variant="outlined"
        icon="lan-connect"
        label="Test server"
        isBusy={state.status === 'running'}
        onPress={() => (server === undefined ? onInvalidServer() : testServer(server))}
      />
    </>
  );
}
