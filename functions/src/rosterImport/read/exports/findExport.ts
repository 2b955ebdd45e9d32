import { maxBy } from 'es-toolkit';
import { posix } from 'node:path';
import { RosterFileError } from '../rosterFileError';
import type { SourceFile } from '../unpackUploads';
import { CLEVER } from './clever';
import type { ExportFormat, TableFormat } from './format';
import { ONE_ROSTER } from './oneRoster';
import { SCHOOL_DATA_SYNC_1 } from './schoolDataSync';

const FORMATS = [ONE_ROSTER, SCHOOL_DATA_SYNC_1, CLEVER];

export interface ExportFiles {
  format: ExportFormat;
  /** In the format's reading order. */
  members: { tableFormat: TableFormat; file: SourceFile }[];
}

/** Compares letters only, so that "Users (1).CSV" and "2027_users.csv" both match "users". */
function findTableFiles(files: SourceFile[], { fileNames }: TableFormat): SourceFile[] {
  return files.filter(({ path }) => {
    const letters = posix.parse(path).name.replace(/[^a-z]/gi, '');
    return fileNames.some((name) => name.toLowerCase() === letters.toLowerCase());
  });
}

function assertAtMostOne([first, second]: SourceFile[]): void {
  if (!first || !second) return;
  throw new RosterFileError(
    `This holds more than one district or export: it has both ${first.path} and ${second.path}. Import one at a time.`,
  );
}

function matchFormat(files: SourceFile[], format: ExportFormat): ExportFiles {
  const members = format.tables.flatMap((tableFormat) =>
    findTableFiles(files, tableFormat).map((file) => ({ tableFormat, file })),
  );
  return { format, members };
}

function assertComplete({ format, members }: ExportFiles): void {
  const presentNames = members.map(({ tableFormat }) => tableFormat.fileNames[0]);
  const missingNames = format.tables
    .filter(
      ({ isOptional, requiredWith = '' }) => !isOptional || presentNames.includes(requiredWith),
    )
    .filter(({ fileNames }) => !presentNames.includes(fileNames[0]))
    .map(({ fileNames }) => `${fileNames[0]}.csv`);
  if (missingNames.length === 0) return;
  throw new RosterFileError(
    `This ${format.name} export is missing ${missingNames.join(', ')}. Choose all of its files together, or one plain list on its own.`,
  );
}

/** The format that the file names belong to; undefined if they belong to none. */
export function findExport(files: SourceFile[]): ExportFiles | undefined {
  const matches = FORMATS.map((format) => matchFormat(files, format));
  const bestMatch = maxBy(matches, ({ members }) => members.length);
  if (!bestMatch?.members.length) return undefined;

  const organizationFiles = matches
    .flatMap(({ members }) => members)
    .filter(({ tableFormat }) => tableFormat.content === 'organizations')
    .map(({ file }) => file);
  assertAtMostOne(organizationFiles);
  for (const table of bestMatch.format.tables) assertAtMostOne(findTableFiles(files, table));
  assertComplete(bestMatch);
  return bestMatch;
}
