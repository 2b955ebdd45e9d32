import type { Account } from './account';

export interface SchoolScope {
  district_id: string;
  school_id: string;
}

type Member = Pick<Account, 'district_id' | 'school_id' | 'role'>;

/** True for the school's own accounts and for its district's administrators. */
export function isParticipant(member: Member, scope: SchoolScope): boolean {
  if (member.district_id !== scope.district_id) return false;
  return member.role === 'district_admin' || member.school_id === scope.school_id;
}

export function isAdministrator(member: Member, scope: SchoolScope): boolean {
  return member.role !== 'staff' && isParticipant(member, scope);
}

/** Query filters for all that an account can see: its school, or its district when that is omitted. */
export interface VisibleScope {
  district_id: string;
  school_id?: string;
}

export function getVisibleScope({ role, district_id, school_id }: Member): VisibleScope | null {
  if (role === 'district_admin') return { district_id };
  return school_id === null ? null : { district_id, school_id };
}

export function getSchoolScope({ district_id, school_id }: SchoolScope): SchoolScope {
  return { district_id, school_id };
}

/** Differs between two versions of an account if their role or school does. */
export function getAccessKey({ id, role, school_id }: Account): string {
  return `${id}/${role}/${school_id}`;
}
