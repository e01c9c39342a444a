import type { SuLauncher, SuSession } from '@/platform/SuLauncher';

import { RootShellModule } from '../../../modules/root-shell';

async function openSession(): Promise<SuSession | null> {
  const shellId = await RootShellModule.openShell();
  if (shellId === null) {
    return null;
  }
  return {
    runCommand: (command, timeoutMs) => RootShellModule.runCommand(shellId, command, timeoutMs),
    close: () => void RootShellModule.closeShell(shellId),
  };
}

export function createSuLauncher(): SuLauncher {
  return { openSession };
}
