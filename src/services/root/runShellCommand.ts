import { SECOND_MS } from '@/constants/time';
import type { SuSession } from '@/platform/SuLauncher';

const COMMAND_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Resolves to whether `session` accepts another command. It omits the exit code, because `cmd` can
 * exit 0 without acting: callers read the change back.
 */
export async function runShellCommand(session: SuSession, command: string): Promise<boolean> {
  const { status } = await session.runCommand(command, COMMAND_TIMEOUT_MS);
  return status === 'completed';
}
