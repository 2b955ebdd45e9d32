import { startBackend } from '../../dev/stack/startBackend';
import { ports } from './ports';

/** Vitest's global setup. Tests call the handlers in their own process, so Functions stays off. */
export default function setUpEmulators() {
  return startBackend(ports);
}
