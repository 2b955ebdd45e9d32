import { orderBy } from 'es-toolkit';
import { parseEmail, splitIds } from '../cells';
import { getEnd, UNDATED } from '../dateRanges';
import { isInactive, isPrimary, parseRole } from '../keywords';
import { REASONS } from '../rosterBuilder';
import {
  formatWithSchoolId,
  getNoSchoolReason,
  type ExportState,
  type Membership,
  type TableContext,
} from './exportState';
import type { ExportRow } from './format';

export function readRoleRow(row: ExportRow, { state, dateReader }: TableContext): void {
  const personId = row.get('personId');
  if (isInactive(row.get('status'))) return state.builder.skipRow(row, REASONS.inactive, personId);
  const memberships = state.membershipsByPersonId.get(personId) ?? [];
  memberships.push({
    organizationId: row.get('schoolId'),
    role: parseRole(row.get('role')),
    grade: row.get('grade'),
    isPrimary: isPrimary(row.get('primary')),
    dates: dateReader.readRange(row),
  });
  state.membershipsByPersonId.set(personId, memberships);
}

/** From the roles table, the latest and then the primary first, or else from the row itself. */
function getMemberships(row: ExportRow, { state, tableFormat }: TableContext): Membership[] {
  const listed = state.membershipsByPersonId.get(row.get('id'));
  if (listed) {
    return orderBy(listed, [({ dates }) => getEnd(dates), 'isPrimary'], ['desc']);
  }
  const role = tableFormat.role ?? parseRole(row.get('role'));
  const organizationIds = splitIds(row.get('schoolIds'));
  if (organizationIds.length === 0) organizationIds.push(row.get('schoolId'));
  return organizationIds.map((organizationId) => ({
    organizationId,
    role,
    grade: '',
    isPrimary: false,
    dates: UNDATED,
  }));
}

function getFullName(row: ExportRow): string {
  return `${row.get('firstName')} ${row.get('lastName')}`.trim();
}

function skipPerson(row: ExportRow, state: ExportState, reason: string, organizationId = ''): void {
  state.skippedPersonIds.add(row.get('id'));
  const name = getFullName(row) || row.get('id');
  state.builder.skipRow(row, reason, formatWithSchoolId(name, organizationId));
}

function addStudent(row: ExportRow, state: ExportState, membership: Membership): void {
  const id = row.get('id');
  const student = state.builder.addStudent(row, id, {
    sourceId: id,
    schoolSourceId: membership.organizationId,
    firstName: row.get('firstName'),
    lastName: row.get('lastName'),
    grade: membership.grade || row.get('grade'),
  });
  if (!student) state.skippedPersonIds.add(id);
}

function addStaff(row: ExportRow, state: ExportState, memberships: Membership[]): void {
  // A student without system access is still in the building, so this applies only to staff.
  if (isInactive(row.get('enabled'))) return skipPerson(row, state, REASONS.inactive);
  const email = parseEmail(row.get('email')) ?? parseEmail(row.get('alternateEmail'));
  if (!email) return skipPerson(row, state, REASONS.noEmail);
  state.staffEmailsById.set(row.get('id'), email);
  const schoolSourceIds = memberships.map(({ organizationId }) => organizationId);
  state.builder.addStaff({ email, name: getFullName(row), room: null, schoolSourceIds });
}

export function readPersonRow(row: ExportRow, context: TableContext): void {
  const { state } = context;
  if (row.get('id') === '') return skipPerson(row, state, REASONS.noId);
  if (isInactive(row.get('status'))) return skipPerson(row, state, REASONS.inactive);

  const allMemberships = getMemberships(row, context);
  const roles = allMemberships.map((membership) => membership.role);
  // A student who is also listed as an aide must not get an account.
  const role = roles.includes('student') ? 'student' : 'staff';
  const memberships = allMemberships.filter((membership) => membership.role === role);
  if (!memberships[0]) {
    const reason = roles.includes('guardian')
      ? 'Parents and guardians are not imported.'
      : 'Has no staff or student role.';
    return skipPerson(row, state, reason);
  }

  const atSchools = memberships.filter(({ organizationId }) =>
    state.builder.schools.has(organizationId),
  );
  if (!atSchools[0]) {
    const { organizationId } = memberships[0];
    if (role === 'student' && !state.organizations.has(organizationId)) {
      state.builder.unreadableStudentIds.add(row.get('id'));
    }
    return skipPerson(row, state, getNoSchoolReason(state, organizationId), organizationId);
  }
  if (role === 'student') addStudent(row, state, atSchools[0]);
  else addStaff(row, state, atSchools);
}
