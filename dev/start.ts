import spawn from 'cross-spawn';
import { once } from 'node:events';
import { runSweep } from '../functions/src/sweep/runSweep';
import { getPorts, getUrl } from './addresses';
import { createDevServices } from './functions/devServices';
import { seedSampleDistrict } from './sample/seedSampleDistrict';
import { EXPO_ENVIRONMENT } from './stack/expoEnvironment';
import { runWithoutTriggers } from './stack/runWithoutTriggers';
import { startBackend } from './stack/startBackend';

const SWEEP_INTERVAL_MS = 15_000;

const ports = getPorts(Number(process.env.MUSTERBELL_PORT ?? 8081));

async function serveApp(signal: AbortSignal): Promise<void> {
  const args = ['start', 'dev/app', '--localhost', '--port', String(ports.web)];
  const expo = spawn('expo', args, {
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  signal.addEventListener('abort', () => expo.kill());
  console.log(`\nMusterbell: http://localhost:${ports.web}`);
  console.log(
    `A second person: ${getUrl(ports.web)} or a private window. Ctrl-C stops everything.\n`,
  );
  const [exitCode] = await once(expo, 'exit');
  if (exitCode && !signal.aborted) throw new Error(`Expo exited with code ${exitCode}.`);
}

async function runDevStack(): Promise<void> {
  const shutdown = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => shutdown.abort());

  console.log('Starting the Firebase emulators…');
  const stopBackend = await startBackend(ports, 'dev/functions');
  const services = createDevServices(ports);
  // The emulator never fires schedules.
  const sweepTimer = setInterval(() => runSweep(services).catch(console.error), SWEEP_INTERVAL_MS);
  try {
    await runWithoutTriggers(ports, () => seedSampleDistrict(services));
    if (!shutdown.signal.aborted) await serveApp(shutdown.signal);
  } finally {
    clearInterval(sweepTimer);
    await stopBackend();
  }
}

runDevStack().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
