import spawn from 'cross-spawn';
import { once } from 'node:events';
import sirv from 'sirv';
import { EXPO_ENVIRONMENT } from '../../dev/stack/expoEnvironment';
import { startHttpServer } from '../../dev/stack/httpServer';
import { startBackend } from '../../dev/stack/startBackend';
import { ports } from './ports';

async function exportWebApp() {
  const expo = spawn('npx', ['expo', 'export', 'dev/app', '--platform', 'web'], {
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(expo, 'exit');
  return exitCode;
}

/** Starts the emulators with the functions, and serves the web export of the dev entry. */
export async function startWebStack() {
  const [exitCode, stopBackend] = await Promise.all([
    exportWebApp(),
    startBackend(ports, 'dev/functions'),
  ]);
  if (exitCode !== 0) {
    await stopBackend();
    throw new Error(`expo export exited with code ${exitCode}.`);
  }
  const stopWebServer = await startHttpServer(sirv('dev/app/dist', { single: true }), ports.web);
  return async () => {
    await stopWebServer();
    await stopBackend();
  };
}
