import { type ChildProcess, spawn } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Turns off DHCP discovery and Bonjour advertising.
  EXPO_UNSTABLE_HEADLESS: '1',
  // Metro cannot serve a lazy chunk from outside the project directory, where `src/` is.
  EXPO_NO_METRO_LAZY: '1',
  BROWSER: 'none',
};

/** Runs the Expo CLI on the preview project, with every use of the network turned off. */
export function spawnExpo(args: string[], environment: Record<string, string> = {}): ChildProcess {
  copyFileSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(PROJECT_DIRECTORY, 'public', 'canvaskit.wasm'),
  );
  // Expo listens on the first address of `localhost`, which can otherwise be ::1.
  const nodeArgs = ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli'), ...args];
  return spawn(process.execPath, nodeArgs, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
