import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-gpu',
      // No request can leave loopback.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
