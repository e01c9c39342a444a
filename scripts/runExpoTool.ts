import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs `toolName` offline, as for a release build, and resolves to its stdout. */
export async function runExpoTool(
  toolName: 'expo' | 'expo-modules-autolinking',
  args: string[],
  workingDirectory = PROJECT_ROOT,
): Promise<string> {
  const executable = path.join(PROJECT_ROOT, 'node_modules/.bin', toolName);
  const { stdout } = await promisify(execFile)(executable, args, {
    cwd: workingDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      NODE_ENV: 'production',
    },
  });
  return stdout;
}
