import type { SuSession } from '@/platform/SuLauncher';
import type { Timer } from '@/platform/Timer';
import { waitForDelay } from '@/utils/waitForDelay';

import { runShellCommand } from './runShellCommand';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 20;

export interface SettingChange {
  command: string;
  isApplied(): boolean;
}

/**
 * Resolves to whether the change was read back. It polls, because Android tells the app's process
 * about a new zone asynchronously.
 */
export async function changeSystemSetting(
  session: SuSession,
  timer: Timer,
  { command, isApplied }: SettingChange,
): Promise<boolean> {
  await runShellCommand(session, command);
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && !isApplied(); pollCount += 1) {
    await waitForDelay(timer, POLL_INTERVAL_MS);
  }
  return isApplied();
}
