import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { SOUND_NAMES } from '../../domain/push/pushGateway';
import { createTempDirectory, runExpo } from './support/runCommand';
import { isDevOrTestSource, listProjectSources } from './support/sourceMaps';

const PLATFORMS = ['web', 'ios', 'android'];
const outputDirectory = createTempDirectory();

beforeAll(async () => {
  // The Hermes compiler has no build for Linux on Arm.
  await runExpo(['export', '--source-maps', '--no-bytecode', '--output-dir', outputDirectory]);
});

function listBundledSources(platform: string) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => listProjectSources(join(bundleDirectory, fileName)));
}

test.each(PLATFORMS)('the %s bundle has nothing of dev/ or test/', (platform) => {
  const sources = listBundledSources(platform);

  expect(sources).toContain('src/device/signIn/identityService.ts');
  expect(sources.filter(isDevOrTestSource)).toEqual([]);
});

test.each(PLATFORMS)('the %s bundle has every sound', (platform) => {
  const soundPaths = SOUND_NAMES.map((name) => `assets/sounds/${name}.wav`);

  expect(listBundledSources(platform)).toEqual(expect.arrayContaining(soundPaths));
});

test('only the phone bundles can write a Device row', () => {
  const writesDevices = (platform) => listBundledSources(platform).includes('src/api/devices.ts');

  expect(PLATFORMS.filter(writesDevices)).toEqual(['ios', 'android']);
});
