import type { ListField, ListLayout } from '../../../../../domain/rosterImport/listColumns';
import { cleanCell, parseEmail } from '../cells';
import { isInactive, parseRole } from '../keywords';
import { REASONS } from '../rosterBuilder';
import { ListMappingError } from '../rosterFileError';
import { hasContent, type Row } from '../table';
import { formatPersonName, readPersonName } from './personName';

const TOTAL_PATTERN = /^(grand |sub)?totals?\b/i;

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

/** 0 means enrolled in some student information systems and inactive in others. */
export function assertStatusUnambiguous(row: Row<ListField>, layout: ListLayout): void {
  const status = row.get('status');
  if (!/^-?\d+$/.test(status)) return;
  throw new ListMappingError(
    `${row.file}, line ${row.line}: the status “${status}” could mean active or inactive. Write Active or Inactive, or do not use that column.`,
    layout,
  );
}

/** Why the row does not stand for a current member of the list. */
export function findExclusion(row: Row<ListField>, layout: ListLayout): string | undefined {
  const cells = row.cells.map(cleanCell);
  if (TOTAL_PATTERN.test(cells.find(Boolean) ?? '')) return 'A total, not a person.';
  if (cells.every((cell, index) => cell === layout.headers[index])) {
    return 'Repeats the column names.';
  }
  if (isInactive(row.get('status'))) return REASONS.inactive;
  const expectedRole = layout.mapping.kind === 'staff' ? 'staff' : 'student';
  const role = parseRole(row.get('role')) ?? expectedRole;
  return role === expectedRole ? undefined : `Has a ${role} role in a ${expectedRole} list.`;
}

/** Why the person on the row cannot be read. */
export function findRowError(row: Row<ListField>, layout: ListLayout): string | undefined {
  const { kind, columns } = layout.mapping;
  if (hasContent(row.cells.slice(layout.headers.length))) {
    return 'Has more cells than there are columns. Put quotes around text with a comma in it.';
  }
  if (kind === 'staff' && !parseEmail(row.get('email'))) return REASONS.noEmail;
  const hasName = /\p{L}/u.test(formatPersonName(readPersonName(row)));
  if (kind === 'students' && !hasName) return REASONS.noName;
  return 'school' in columns && row.get('school') === '' ? REASONS.noSchool : undefined;
}
