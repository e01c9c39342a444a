import { useServices } from '@/contexts/ServicesContext';

import { useForegroundValue } from './useForegroundValue';

export function useIsForeground(): boolean {
  const { appLifecycle } = useServices().platform;
  return useForegroundValue(() => appLifecycle.isForeground());
}
