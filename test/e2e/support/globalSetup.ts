import { createIndexCheckingTeardown } from '../../support/indexUsage';
import { startWebStack } from '../../support/webApp';

export default async function setUpWebStack() {
  return createIndexCheckingTeardown(await startWebStack());
}
