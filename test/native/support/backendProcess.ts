import { startBackend } from '../../../dev/stack/startBackend';
import { ports } from '../../support/ports';

startBackend(ports, 'dev/functions').then((stopBackend) => {
  for (const name of ['disconnect', 'SIGINT'])
    process.once(name, () => stopBackend().then(() => process.exit(0)));
  process.send('ready');
});
