import { type ReactElement, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { usePipFailureSnackbar } from '@/hooks/usePipFailureSnackbar';

import { CountdownView } from './CountdownView';
import { ProgressView } from './ProgressView';
import { ResultView } from './ResultView';
import { UnavailableView } from './UnavailableView';

export function ManualAssistScreen(): ReactElement | null {
  const { manualAssist } = useServices();
  const state = useStore(manualAssist);

  useLayoutEffect(() => manualAssist.openSession(), [manualAssist]);
  usePipFailureSnackbar();

  switch (state.phase) {
    case 'closed':
      return null;
    case 'refreshing':
      return <ProgressView title="Getting the exact time…" />;
    case 'unavailable':
      return <UnavailableView failure={state.failure} />;
    case 'counting':
      return <CountdownView state={state} />;
    case 'checking':
      return <ProgressView title="Checking your clock…" />;
    case 'result':
      return <ResultView result={state} />;
  }
}
