import spawn from 'cross-spawn';
import { PROJECT_ID } from '../../dev/addresses';

/** Runs `npm run district -- create` on the emulator that createDevServices has configured. */
export function runCreateDistrict(options: Record<string, string>) {
  const args = Object.entries({ project: PROJECT_ID, ...options }).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return spawn.sync('npm', ['run', '--silent', 'district', '--', 'create', ...args], {
    encoding: 'utf8',
  });
}
