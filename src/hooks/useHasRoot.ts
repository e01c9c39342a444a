import { isRootRefused } from '@/services/root/isRootRefused';

import { useRootAccess } from './useRootAccess';
import { useSetting } from './useSetting';

/** True in root mode, unless `su` has since refused or gone. */
export function useHasRoot(): boolean {
  const mode = useSetting('mode');
  const { access } = useRootAccess();
  return mode === 'root' && !isRootRefused(access);
}
