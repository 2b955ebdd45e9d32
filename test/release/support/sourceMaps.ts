import { readFileSync } from 'node:fs';
import { posix } from 'node:path';

/** The project's own files in a bundle. `baseDirectory` is what the map's paths are relative to. */
export function listProjectSources(sourceMapPath: string, baseDirectory = '.') {
  return JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.filter((source) => !source.includes('node_modules/'))
    .map((source) => posix.join(baseDirectory, source));
}

export function isDevOrTestSource(source: string) {
  return /^(dev|test)\//.test(source);
}
