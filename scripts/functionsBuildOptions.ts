import type { BuildOptions } from 'esbuild';

/** Bundles the project's own TypeScript. Packages stay external and are installed on deploy. */
export function getFunctionsBuildOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    sourcemap: true,
  };
}
