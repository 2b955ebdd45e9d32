import type { DateRange, Term } from '../../../../../domain/rosterImport/preview';
import type { DateRangeReader } from '../dateRanges';
import type { PersonRole } from '../keywords';
import { REASONS, RosterBuilder } from '../rosterBuilder';
import type { TableFormat } from './format';

/** A person's role at one organization. */
export interface Membership {
  organizationId: string;
  role: PersonRole | undefined;
  grade: string;
  isPrimary: boolean;
  dates: DateRange;
}

/** What the tables read so far have established. */
export class ExportState {
  readonly builder = new RosterBuilder(null);
  readonly organizations = new Map<string, { name: string; type: string; parentId: string }>();
  /** Every academic session. Only those that a class uses become terms of the roster. */
  readonly sessions = new Map<string, Term>();
  readonly membershipsByPersonId = new Map<string, Membership[]>();
  readonly staffEmailsById = new Map<string, string>();
  readonly skippedPersonIds = new Set<string>();
  readonly skippedClassIds = new Set<string>();
}

export interface TableContext {
  state: ExportState;
  tableFormat: TableFormat;
  dateReader: DateRangeReader;
}

export const UNKNOWN_ID_REASONS = {
  school: 'The school ID is not in the export.',
  class: 'The class ID is not in the export.',
  person: 'The person’s ID is not in the export.',
};

/** Why a row that belongs to `organizationId`, which is no imported school, is left out. */
export function getNoSchoolReason(state: ExportState, organizationId: string): string {
  if (organizationId === '') return REASONS.noSchool;
  if (!state.organizations.has(organizationId)) return UNKNOWN_ID_REASONS.school;
  return 'Does not belong to a school that is imported.';
}

export function formatWithSchoolId(name: string, organizationId: string): string {
  return organizationId === '' ? name : `${name} at “${organizationId}”`;
}
