import { pick } from 'es-toolkit';
import { DateRangeReader } from '../dateRanges';
import type { Problem, Roster } from '../roster';
import { NO_NAMES_MESSAGE, RosterFileError } from '../rosterFileError';
import { Table, type ColumnNames } from '../table';
import { readClassRow, readEnrolmentRow, readTermRow } from './classRows';
import { ExportState, UNKNOWN_ID_REASONS, type TableContext } from './exportState';
import type { ExportFiles } from './findExport';
import type { ExportField, ExportRow, TableFormat } from './format';
import {
  assertSchoolsOfOneDistrict,
  readManifestRow,
  readOrganizationRow,
} from './organizationRows';
import { readPersonRow, readRoleRow } from './personRows';

type RowReader = (row: ExportRow, context: TableContext) => void;

const ROW_READERS: Record<TableFormat['content'], RowReader> = {
  manifest: readManifestRow,
  organizations: readOrganizationRow,
  terms: readTermRow,
  roles: readRoleRow,
  people: readPersonRow,
  classes: readClassRow,
  enrolments: readEnrolmentRow,
};

function assertColumns(table: Table, columnNames: ColumnNames<ExportField>, hint = ''): void {
  const columns = table.findColumns(columnNames);
  const missingNames = Object.entries(columnNames)
    .filter(([field]) => !(field in columns))
    .map(([, names]) => `“${names[0]}”`);
  if (missingNames.length === 0) return;
  const message = `${table.fileName} has no ${missingNames.join(' or ')} column. ${hint}`;
  throw new RosterFileError(message.trim());
}

function assertRequiredColumns(table: Table, { state, tableFormat }: TableContext): void {
  const { content, role, requiredColumns, optionalColumns = {} } = tableFormat;
  const nameColumns = pick(requiredColumns, ['firstName', 'lastName']);
  const hasNameColumn = Object.keys(table.findColumns(nameColumns)).length > 0;
  if (!hasNameColumn) assertColumns(table, nameColumns, NO_NAMES_MESSAGE);
  assertColumns(table, requiredColumns);
  if (content === 'people' && !role && state.membershipsByPersonId.size === 0) {
    const roleColumns = pick(optionalColumns, ['role', 'schoolIds']);
    assertColumns(
      table,
      roleColumns,
      'Without it the export needs roles.csv, which is missing or empty.',
    );
  }
}

/** Applying a table that matches nothing would empty every class. */
function assertIdsMatch(tableProblems: Problem[], rowCount: number): void {
  const unknownIdReasons = Object.values(UNKNOWN_ID_REASONS);
  const mismatches = tableProblems.filter(({ reason }) => unknownIdReasons.includes(reason));
  if (!mismatches[0] || mismatches.length < rowCount) return;
  const { file, line, subject, reason } = mismatches[0];
  throw new RosterFileError(
    `No row of ${file} matches the other files. Line ${line} (${subject}): ${reason} Check that the files come from one export and that no spreadsheet has rewritten their IDs.`,
  );
}

export async function readExport({ format, members }: ExportFiles): Promise<Roster> {
  const state = new ExportState();
  const { builder } = state;
  for (const { tableFormat, file } of members) {
    const { content, isOptional, requiredWith } = tableFormat;
    if (file.byteCount === 0 && isOptional && !requiredWith) continue;
    const columnNames = { ...tableFormat.requiredColumns, ...tableFormat.optionalColumns };
    const table = await Table.open(file, [columnNames]);
    const context = { state, tableFormat, dateReader: new DateRangeReader() };
    assertRequiredColumns(table, context);

    const earlierProblemCount = builder.problems.length;
    const readRow = ROW_READERS[content];
    let rowCount = 0;
    table.visitRows(table.findColumns(columnNames), (row) => {
      rowCount += 1;
      readRow(row, context);
    });
    // An optional staff table may list only the district office, which is not among the schools.
    const isOptionalStaffTable = isOptional && content === 'people';
    if (!isOptionalStaffTable)
      assertIdsMatch(builder.problems.slice(earlierProblemCount), rowCount);
    if (content === 'organizations') assertSchoolsOfOneDistrict(state, table.fileName);
    builder.warnings.push(...context.dateReader.resolveRanges(format.dateOrder));
  }
  return builder.build(format.name);
}
