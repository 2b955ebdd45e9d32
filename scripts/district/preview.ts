import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join, resolve, sep } from 'node:path';
import { parseArgs } from 'node:util';
import { readRoster } from '../../functions/src/rosterImport/read/readRoster';
import { countRoster, formatProblem } from '../../functions/src/rosterImport/read/roster';
import type { SourceFile } from '../../functions/src/rosterImport/read/unpackUploads';

const USAGE = `Usage: npm run district -- preview PATH [--json]

Reads a roster file, zip or folder and prints its counts and the rows left out. Writes nothing.`;

function createSourceFile(absolutePath: string, path: string): SourceFile {
  return {
    path,
    byteCount: statSync(absolutePath).size,
    readBytes: () => readFileSync(absolutePath),
  };
}

function listSourceFiles(inputPath: string): SourceFile[] {
  const stats = statSync(inputPath, { throwIfNoEntry: false });
  if (!stats) throw new Error(`${inputPath} does not exist.`);
  if (!stats.isDirectory()) return [createSourceFile(inputPath, basename(inputPath))];
  return readdirSync(inputPath, { recursive: true, encoding: 'utf8' })
    .filter((path) => statSync(join(inputPath, path)).isFile())
    .map((path) => createSourceFile(join(inputPath, path), path.replaceAll(sep, '/')));
}

export async function runPreviewCommand(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: { json: { type: 'boolean' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const roster = await readRoster(listSourceFiles(resolve(process.env.INIT_CWD ?? '.', path)));
  const counts = countRoster(roster);
  const problems = [roster.deltaProblem ?? [], roster.warnings, roster.problems].flat();
  if (values.json) return console.log(JSON.stringify({ ...counts, problems }));

  console.log(roster.formatName);
  for (const [label, count] of Object.entries(counts)) console.log(`${label}: ${count}`);
  for (const problem of problems) {
    console.log(formatProblem(problem), problem.subject && `(${problem.subject})`);
  }
}
