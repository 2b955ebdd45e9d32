import { startBackend } from '../../dev/stack/startBackend';
import { createIndexCheckingTeardown } from './indexUsage';
import { ports } from './ports';

/** Vitest's global setup. Tests call the handlers in their own process, so Functions stays off. */
export default async function setUpEmulators() {
  const tearDown = createIndexCheckingTeardown(await startBackend(ports));
  return () =>
    tearDown().catch((error) => {
      // Vitest prints a teardown error but would still exit with 0.
      process.exitCode = 1;
      throw error;
    });
}
