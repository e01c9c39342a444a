import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMAND_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath !== null) {
      return executablePath;
    }
  }
  throw new Error(
    `Chromium was not found (tried ${candidates.join(', ')}). ` +
      'Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // Every host but loopback fails inside Chromium, so no DNS query or request leaves the machine.
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--no-proxy-server',
    ],
  };
}
