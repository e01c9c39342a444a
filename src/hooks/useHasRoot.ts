import { isRootRefused } from '@/services/root/isRootRefused';

import { useRootAccess } from './useRootAccess';
import { useSetting } from './useSetting';

/** True in root mode, unless the last answer from `su` was `denied` or `absent`. */
export function useHasRoot(): boolean {
  const mode = useSetting('mode');
  const { access } = useRootAccess();
  return mode === 'root' && !isRootRefused(access);
}
