import { context as createBuildContext } from 'esbuild';
import { stripVTControlCharacters } from 'node:util';
import { getFunctionsBuildOptions } from '../../scripts/functionsBuildOptions';
import type { Ports } from '../addresses';
import { createStandInServer } from '../standIns/standInServer';
import { startEmulators } from './emulators';
import { startHttpServer, type Stop } from './httpServer';
import { assertPortsFree, assertProgramsInstalled } from './prerequisites';

/** Warnings, errors and their stacks, except the notice that the host's Node is not the deployed one. */
const PROBLEM_PATTERN =
  /^⚠ +(functions(?!: Your requested)|firestore)|^\s+at |"severity":"(WARNING|ERROR)"/;

function printProblems(output: string): void {
  for (const line of stripVTControlCharacters(output).split('\n')) {
    if (PROBLEM_PATTERN.test(line)) console.warn(line);
  }
}

/** Builds `directory`/index.ts and rebuilds it on each edit, which the emulator then reloads. */
async function startFunctionsBuild(directory: string): Promise<Stop> {
  const options = getFunctionsBuildOptions(`${directory}/index.ts`, `${directory}/lib/index.js`);
  const build = await createBuildContext(options);
  await build.rebuild();
  await build.watch();
  return () => build.dispose();
}

/** Starts the stand-ins and the emulators, with Functions if `functionsDirectory` is given. */
export async function startBackend(ports: Ports, functionsDirectory?: string): Promise<Stop> {
  assertProgramsInstalled();
  await assertPortsFree(ports);
  const stops: Stop[] = [];
  const stopBackend = async (): Promise<void> =>
    void (await Promise.all(stops.map((stop) => stop())));
  try {
    stops.push(await startHttpServer(await createStandInServer(), ports.standIns));
    if (functionsDirectory) stops.push(await startFunctionsBuild(functionsDirectory));
    stops.push(await startEmulators(ports, functionsDirectory, printProblems));
  } catch (error) {
    await stopBackend();
    throw error;
  }
  return stopBackend;
}
