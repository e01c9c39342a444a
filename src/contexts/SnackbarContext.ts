import { createContext, use } from 'react';

export interface SnackbarAction {
  label: string;
  onPress(): void;
}

/** Replaces the visible snackbar, if any. */
export type ShowSnackbar = (text: string, action?: SnackbarAction) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (showSnackbar === null) {
    throw new Error('useSnackbar requires a SnackbarContext provider');
  }
  return showSnackbar;
}
