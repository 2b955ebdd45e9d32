import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { PROJECT_ID } from '../../dev/addresses';
import { createTempDirectory, runCommand } from './support/runCommand';
import { isDevOrTestSource, listProjectSources } from './support/sourceMaps';

const packageDirectory = createTempDirectory();

beforeAll(async () => {
  await runCommand('npm', ['run', 'build:functions']);
  for (const name of ['package.json', 'lib']) {
    cpSync(join('functions', name), join(packageDirectory, name), { recursive: true });
  }
  const installArgs = ['install', '--omit=dev', '--prefer-offline', '--no-audit', '--no-fund'];
  await runCommand('npm', installArgs, { cwd: packageDirectory });
});

/** Runs `script` in the installed package, as a project with no settings and no credentials. */
function runInPackage(script: string) {
  const env = { GCLOUD_PROJECT: PROJECT_ID, METADATA_SERVER_DETECTION: 'none' };
  return runCommand(process.execPath, ['--eval', script], { cwd: packageDirectory, env });
}

async function evaluateInPackage(expression: string) {
  return JSON.parse((await runInPackage(`console.log(JSON.stringify(${expression}))`)).stdout);
}

test('the bundle has nothing of dev/ or test/', () => {
  const sources = listProjectSources('functions/lib/index.js.map', 'functions/lib');

  expect(sources).toContain('functions/src/push/apnsChannel.ts');
  expect(sources.filter(isDevOrTestSource)).toEqual([]);
});

test('the package loads outside the checkout and exports its functions', async () => {
  expect(await evaluateInPackage('Object.keys(require(".").musterbell)')).toEqual(
    expect.arrayContaining(['session', 'alarm', 'reach', 'onDeviceCreated', 'sweep']),
  );
});

test('every library that is loaded on demand is installed too', async () => {
  const dynamicImports = readFileSync('functions/lib/index.js', 'utf8').match(/import\("[^"]+"\)/g);

  expect(dynamicImports).toContain('import("@parse/node-apn")');
  await expect(runInPackage(`Promise.all([${dynamicImports}])`)).resolves.toBeDefined();
});

test('every function can read the APNs secret', async () => {
  const endpoints = await evaluateInPackage(
    'Object.values(require(".").musterbell).map((cloudFunction) => cloudFunction.__endpoint)',
  );

  for (const { secretEnvironmentVariables } of endpoints) {
    expect(secretEnvironmentVariables).toEqual([{ key: 'APNS_KEY' }]);
  }
});

test('the example file lists every parameter', async () => {
  const declaredNames = await evaluateInPackage(
    'require(".") && require("firebase-functions/params").declaredParams.map(({ name }) => name)',
  );
  const exampleNames = readFileSync('functions/.env.example', 'utf8').match(/^\w+(?==)/gm);

  expect([...exampleNames, 'APNS_KEY'].sort()).toEqual(declaredNames.sort());
});

test('an instance names its missing settings when it starts', async () => {
  const { stderr } = await runInPackage('require(".").musterbell.reach.run({}).catch(() => {})');

  expect(stderr).toContain('Missing settings: GOOGLE_WEB_CLIENT_ID, MICROSOFT_CLIENT_ID.');
});
