import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { useIsScreenVisible } from './useIsScreenVisible';

/** Keeps the display on while the caller's screen is visible and `isEnabled` is true. */
export function useScreenLock(isEnabled = true): void {
  const { powerManager } = useServices().platform;
  const isHeld = useIsScreenVisible() && isEnabled;

  useEffect(() => (isHeld ? powerManager.acquireScreenLock() : undefined), [isHeld, powerManager]);
}
