import spawn from 'cross-spawn';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onExit } from 'signal-exit';
import { HOST, PROJECT_ID, type Ports } from '../addresses';
import type { Stop } from './httpServer';

const READY_TEXT = 'All emulators ready';

function getEmulatorConfig(ports: Ports, functionsDirectory: string | undefined): object {
  const getAddress = (name: keyof Ports): object => ({ host: HOST, port: ports[name] });
  return {
    firestore: { rules: 'firestore.rules' },
    functions: functionsDirectory && { source: functionsDirectory, runtime: 'nodejs22' },
    emulators: {
      auth: getAddress('auth'),
      firestore: { ...getAddress('firestore'), websocketPort: ports.firestoreWebsocket },
      functions: getAddress('functions'),
      hub: getAddress('hub'),
      logging: getAddress('logging'),
      eventarc: getAddress('eventarc'),
      tasks: getAddress('tasks'),
      ui: { enabled: false },
    },
  };
}

/** Starts Auth and Firestore, and Functions if `functionsDirectory` is given. */
export async function startEmulators(
  ports: Ports,
  functionsDirectory: string | undefined,
  onOutput: (text: string) => void,
): Promise<Stop> {
  // The CLI resolves paths from its config file, which therefore has to be in the project's root.
  const configPath = `firebase.emulators-${ports.web}.json`;
  writeFileSync(configPath, JSON.stringify(getEmulatorConfig(ports, functionsDirectory)));
  // The CLI finds a project's running emulators through TMPDIR, so each stack has its own.
  const tempDirectory = mkdtempSync(join(tmpdir(), 'mb-'));

  const names = functionsDirectory ? 'auth,firestore,functions' : 'auth,firestore';
  const child = spawn(
    'firebase',
    ['emulators:start', '--only', names, '--project', PROJECT_ID, '--config', configPath],
    {
      // The CLI treats a second SIGINT as an order to exit without stopping Java, so it must not
      // get the terminal's as well as ours.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        TMPDIR: tempDirectory,
        MUSTERBELL_PORT: String(ports.web),
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    },
  );
  const exited = once(child, 'exit');
  const interrupt = (): void => void child.kill('SIGINT');
  const removeExitHandler = onExit(interrupt);

  async function stopEmulators(): Promise<void> {
    removeExitHandler();
    interrupt();
    await exited;
    rmSync(configPath, { force: true });
    rmSync(tempDirectory, { recursive: true, force: true });
  }

  let startupOutput = '';
  const ready = new Promise<void>((resolve) => {
    function handleOutput(chunk: Buffer): void {
      if (startupOutput.includes(READY_TEXT)) return onOutput(String(chunk));
      startupOutput += String(chunk);
      if (startupOutput.includes(READY_TEXT)) resolve();
    }
    child.stdout?.on('data', handleOutput);
    child.stderr?.on('data', handleOutput);
  });
  await Promise.race([ready, exited]);
  if (!startupOutput.includes(READY_TEXT) || startupOutput.includes('Failed to load function')) {
    await stopEmulators();
    throw new Error(`The Firebase emulators did not start:\n${startupOutput}`);
  }
  return stopEmulators;
}
