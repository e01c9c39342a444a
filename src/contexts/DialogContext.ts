import { createContext, use } from 'react';

/** Counts a dialog as open until the returned function is called. */
export type RegisterDialog = () => () => void;

export const DialogContext = createContext<RegisterDialog | null>(null);

export function useRegisterDialog(): RegisterDialog {
  const registerDialog = use(DialogContext);
  if (registerDialog === null) {
    throw new Error('useRegisterDialog requires a DialogContext provider');
  }
  return registerDialog;
}
