import spawn from 'cross-spawn';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll } from 'vitest';
import { EXPO_ENVIRONMENT } from '../../../dev/stack/expoEnvironment';

/** Resolves to the command's output, and rejects with it if the exit code is not 0. */
export async function runCommand(command: string, args: string[], options = {}) {
  const child = spawn(command, args, options);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  if (exitCode !== 0) throw new Error(`${command} exited with ${exitCode}:\n${stdout}${stderr}`);
  return { stdout, stderr };
}

/** Runs the Expo CLI on the production entry, with `settings` in place of any .env file. */
export function runExpo(args: string[], settings = {}) {
  const env = { ...EXPO_ENVIRONMENT, NODE_ENV: 'production', EXPO_NO_DOTENV: '1', ...settings };
  return runCommand('npx', ['expo', ...args], { env });
}

/** A directory outside the checkout, removed after the calling test file. */
export function createTempDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'musterbell-release-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
