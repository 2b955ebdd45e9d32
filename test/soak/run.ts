import '../support/simulation/filterFunctionLogs';
import { parseArgs } from 'node:util';
import { createDevServices } from '../../dev/functions/devServices';
import { startBackend } from '../../dev/stack/startBackend';
import { ports } from '../support/ports';
import { INVARIANTS } from './invariants';
import { runScenario } from './scenario';

const FULL_SIZE = {
  schoolCount: 12,
  staffCount: 150,
  classCount: 80,
  classSize: 30,
  stepCount: 10,
  maxStepDelayMs: 25_000,
};
const QUICK_SIZE = {
  schoolCount: 3,
  staffCount: 8,
  classCount: 4,
  classSize: 10,
  stepCount: 12,
  maxStepDelayMs: 500,
};

async function runSoak() {
  const { values } = parseArgs({
    options: { quick: { type: 'boolean' }, seed: { type: 'string', default: '1' } },
  });
  const size = values.quick ? QUICK_SIZE : FULL_SIZE;
  console.log(`Soak with seed ${values.seed}: ${JSON.stringify(size)}`);
  const stopBackend = await startBackend(ports);
  let failedCount = 0;
  try {
    const outcome = await runScenario(createDevServices(ports), size, values.seed);
    for (const [description, check] of Object.entries(INVARIANTS)) {
      try {
        console.log(`  ok    ${description} (${await check(outcome)} checked)`);
      } catch (error) {
        failedCount += 1;
        console.log(`  FAIL  ${description}\n${error.message}`);
      }
    }
  } finally {
    await stopBackend();
  }
  console.log(
    `soak: ${Object.keys(INVARIANTS).length - failedCount} passed, ${failedCount} failed`,
  );
  process.exit(failedCount === 0 ? 0 : 1);
}

runSoak();
