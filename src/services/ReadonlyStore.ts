import type { StoreApi } from 'zustand/vanilla';

/** The observable state of a service. Only that service changes it. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
