import type { ListField, ListLayout } from '../../../../../domain/rosterImport/listColumns';
import { cleanCell, parseEmail, toKeyword } from '../cells';
import { isInactive, parseRoleTitle } from '../keywords';
import { REASONS } from '../rosterBuilder';
import { ListMappingError } from '../rosterFileError';
import { hasContent, type Row } from '../table';
import { formatPersonName, readPersonName } from './personName';

const TOTAL_PATTERN = /^(grand |sub)?totals?\b/i;
const TOTAL_OR_COUNT_PATTERN = /totals?\b|\d/i;
const LETTER_PATTERN = /\p{L}/u;
/** The headers under which 1 and 0 can only mean active and inactive. */
const ACTIVE_FLAG_HEADERS = [
  'active',
  'isactive',
  'enabled',
  'isenabled',
  'enrolled',
  'isenrolled',
];

export function assertMappingComplete(fileName: string, layout: ListLayout): void {
  const { kind, columns } = layout.mapping;
  if (kind === 'staff' && columns.email === undefined) {
    throw new ListMappingError(
      `No email column was found in ${fileName}. Staff need an email address to sign in.`,
      layout,
    );
  }
  const hasNames = 'fullName' in columns || ('firstName' in columns && 'lastName' in columns);
  if (kind === 'students' && !hasNames) {
    throw new ListMappingError(
      `No table of names was found in ${fileName}. A roll call needs a first name and a last name column, or a full name column.`,
      layout,
    );
  }
}

function readStatus(row: Row<ListField>, { headers, mapping }: ListLayout): string {
  const status = row.get('status');
  if (status !== '0' && status !== '1') return status;
  const header = headers[mapping.columns.status ?? -1] ?? '';
  if (!ACTIVE_FLAG_HEADERS.includes(toKeyword(header))) return status;
  return status === '1' ? 'active' : 'inactive';
}

/** 0 means enrolled in some student information systems and inactive in others. */
export function assertStatusUnambiguous(row: Row<ListField>, layout: ListLayout): void {
  const status = readStatus(row, layout);
  if (!/^-?\d+$/.test(status)) return;
  throw new ListMappingError(
    `${row.file}, line ${row.line}: the status “${status}” could mean active or inactive. Write Active or Inactive, or do not use that column.`,
    layout,
  );
}

/** A row that names a person is no total, even if it starts with the class Total Fitness. */
function isTotalRow(row: Row<ListField>, firstCell: string): boolean {
  if (!TOTAL_PATTERN.test(firstCell)) return false;
  const name = formatPersonName(readPersonName(row));
  return !LETTER_PATTERN.test(name) || TOTAL_OR_COUNT_PATTERN.test(name);
}

/** Why the row does not stand for a current member of the list. */
export function findExclusion(row: Row<ListField>, layout: ListLayout): string | undefined {
  const cells = row.cells.map(cleanCell);
  if (isTotalRow(row, cells.find(Boolean) ?? '')) return 'A total, not a person.';
  if (cells.every((cell, index) => cell === layout.headers[index])) {
    return 'Repeats the column names.';
  }
  if (isInactive(readStatus(row, layout))) return REASONS.inactive;
  const expectedRole = layout.mapping.kind === 'staff' ? 'staff' : 'student';
  const role = parseRoleTitle(row.get('role')) ?? expectedRole;
  return role === expectedRole ? undefined : `Has a ${role} role in a ${expectedRole} list.`;
}

/** Why the person on the row cannot be read. */
export function findRowError(row: Row<ListField>, layout: ListLayout): string | undefined {
  const { kind, columns } = layout.mapping;
  if (hasContent(row.cells.slice(layout.headers.length))) {
    return 'Has more cells than there are columns. Put quotes around text with a comma in it.';
  }
  if (kind === 'staff' && !parseEmail(row.get('email'))) return REASONS.noEmail;
  const hasName = LETTER_PATTERN.test(formatPersonName(readPersonName(row)));
  if (kind === 'students' && !hasName) return REASONS.noName;
  return 'school' in columns && row.get('school') === '' ? REASONS.noSchool : undefined;
}
