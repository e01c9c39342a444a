import { useEffect, useReducer } from 'react';

const POLL_INTERVAL_MS = 100;

/**
 * Re-renders the caller periodically, because most of the fakes' state is plain fields with no
 * listener. Returns a function that re-renders it at once.
 */
export function usePolling(): () => void {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const intervalHandle = setInterval(rerender, POLL_INTERVAL_MS);
    return () => clearInterval(intervalHandle);
  }, []);

  return rerender;
}
