import type { ListMapping } from '../../../../domain/rosterImport/listColumns';
import { toKeyword } from './cells';
import { findExport } from './exports/findExport';
import { readExport } from './exports/readExport';
import { getFileName } from './grids';
import { LIST_COLUMN_NAMES } from './lists/guessLayout';
import { readList } from './lists/readList';
import { formatProblem, type Roster } from './roster';
import { REASONS } from './rosterBuilder';
import { createContentError, NO_NAMES_MESSAGE, RosterFileError } from './rosterFileError';
import { Table } from './table';
import { getExtension, unpackUploads, type SourceFile } from './unpackUploads';

const TABLE_EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx', '.xls'];
/** A column that refers to another file of an export. */
const EXPORT_COLUMN_PATTERN = /sourcedid|^section(sis)?id$/;

function isTableFile(file: SourceFile): boolean {
  return TABLE_EXTENSIONS.includes(getExtension(file)) && !/^readme/i.test(getFileName(file));
}

async function readSingleFile(file: SourceFile, mapping: ListMapping | null): Promise<Roster> {
  const table = await Table.open(file, Object.values(LIST_COLUMN_NAMES));
  const isExportMember = table.headers.some((name) => EXPORT_COLUMN_PATTERN.test(toKeyword(name)));
  const exportFiles = isExportMember && findExport([file]);
  return exportFiles ? readExport(exportFiles) : readList(table, mapping);
}

async function readFiles(files: SourceFile[], mapping: ListMapping | null): Promise<Roster> {
  const tableFiles = files.filter(isTableFile);
  const innerZips = files.filter((file) => getExtension(file) === '.zip');
  if (tableFiles.length === 0 && innerZips.length > 0) {
    throw new RosterFileError(
      `This zip holds other zips (${innerZips.map(getFileName).join(', ')}). Unpack it and import one district's export.`,
    );
  }
  const [first, second] = files.length === 1 ? files : tableFiles;
  if (!first) throw new RosterFileError('No table was found: there is no CSV or .xlsx file in it.');
  if (!second) return readSingleFile(first, mapping);
  const exportFiles = findExport(tableFiles);
  if (exportFiles) return readExport(exportFiles);
  throw new RosterFileError(
    `${first.path} and ${second.path} are not files of a OneRoster, School Data Sync or Clever export. Import plain lists one at a time.`,
  );
}

function findEmptyRosterCause({ students, staff, problems }: Roster): string | undefined {
  if (students.length > 0) return undefined;
  if (problems.some(({ reason }) => reason === REASONS.noName)) return NO_NAMES_MESSAGE;
  if (staff.length > 0) return undefined;
  if (!problems[0]) return 'There are no staff or students below the column names.';
  return `No staff or students could be read. ${formatProblem(problems[0])}`;
}

/** Reads an export or a plain list. Throws RosterFileError if nothing can be imported from it. */
export async function readRoster(
  uploads: SourceFile[],
  listMapping: ListMapping | null = null,
): Promise<Roster> {
  const roster = await readFiles(unpackUploads(uploads), listMapping);
  const cause = findEmptyRosterCause(roster);
  if (!cause) return roster;
  throw createContentError(cause, roster.list);
}
