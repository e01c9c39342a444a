import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { TimeMeasurement } from '@/models/TimeMeasurement';
import { TimeSourceError } from '@/services/ntp/TimeSourceError';

import { useSetting } from './useSetting';

type ServerTestState =
  | { status: 'idle' | 'running' }
  | { status: 'answered'; measurement: TimeMeasurement }
  | { status: 'failed'; error: TimeSourceError };

/** Queries a server once. It records no event and leaves the reference time as it is. */
export function useServerTest(): {
  state: ServerTestState;
  testServer(server: string): Promise<void>;
} {
  const { timeSource } = useServices();
  const timeoutMs = useSetting('timeoutMs');
  const [state, setState] = useState<ServerTestState>({ status: 'idle' });

  async function testServer(server: string): Promise<void> {
    setState({ status: 'running' });
    try {
      setState({
        status: 'answered',
        measurement: await timeSource.query(server, 'sntp', timeoutMs),
      });
    } catch (error) {
      if (!(error instanceof TimeSourceError)) {
        throw error;
      }
      setState({ status: 'failed', error });
    }
  }

  return { state, testServer };
}
