import { SECOND_MS } from '@/constants/time';
import type { SuSession } from '@/platform/SuLauncher';

import type { RootAccess } from './RootShell';

/** Magisk's daemon waits up to 70 s for an answer to its prompt. */
const GRANT_TIMEOUT_MS = 75 * SECOND_MS;

/** KernelSU and APatch hide `su` from an app that has no grant. */
const COMMAND_NOT_FOUND_EXIT_CODE = 127;

/** Waits until `session` reports uid 0. An unanswered prompt counts as a refusal. */
export async function requestRootAccess(session: SuSession): Promise<RootAccess> {
  const result = await session.runCommand('id', GRANT_TIMEOUT_MS);
  if (result.status === 'completed' && /\buid=0\b/.test(result.output)) {
    return 'granted';
  }
  if (result.status === 'shellExited' && result.exitCode === COMMAND_NOT_FOUND_EXIT_CODE) {
    return 'absent';
  }
  return 'denied';
}
