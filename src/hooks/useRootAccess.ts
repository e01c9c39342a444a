import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { RootAccess } from '@/services/root/RootShell';

interface RootAccessControls {
  /** The last answer from `su`, or null before the first one. */
  access: RootAccess | null;
  isProbing: boolean;
  probeRoot(): Promise<RootAccess>;
}

export function useRootAccess(): RootAccessControls {
  const { rootShell } = useServices();
  const access = useStore(rootShell, (state) => state.access);
  const [isProbing, setIsProbing] = useState(false);

  function probeRoot(): Promise<RootAccess> {
    setIsProbing(true);
    return rootShell.probe().finally(() => setIsProbing(false));
  }

  return { access, isProbing, probeRoot };
}
