import { randomUUID } from 'node:crypto';
import type { Account } from '../../../../domain/accounts/account';
import { applyAccountChanges, UNLINKED_FIELDS } from '../../../../domain/district/accountChanges';
import { TEXT_LIMITS } from '../../../../domain/fields';
import type { SourceStaff } from '../read/roster';
import { planLeaver, planRecord, type PlanContext, type PlannedRecord } from './plannedRecord';

function isManagedByImport({ source, enabled, role }: Account): boolean {
  return source === 'import' && enabled && role !== 'district_admin';
}

function getUpdatedAccount(account: Account, person: SourceStaff, schoolIds: string[]): Account {
  if (!isManagedByImport(account)) return account;
  // Moving an administrator would grant that role at another school.
  const isMoving = account.role === 'staff' && !schoolIds.some((id) => id === account.school_id);
  return applyAccountChanges(account, {
    ...(isMoving && { school_id: schoolIds[0] }),
    ...(person.name && { display_name: person.name }),
    ...(person.room && { room: person.room }),
  });
}

export function planStaff(
  staff: SourceStaff[],
  { district, getSchoolId }: PlanContext,
  now: number,
): PlannedRecord<Account>[] {
  const unlistedByEmail = new Map(district.accounts.map((account) => [account.email, account]));
  const listed = staff.map((person) => {
    const schoolIds = person.schoolSourceIds.map(getSchoolId);
    const account = unlistedByEmail.get(person.email);
    unlistedByEmail.delete(person.email);
    if (account) {
      const record = planRecord(account, getUpdatedAccount(account, person, schoolIds));
      return { ...record, listedSchoolId: schoolIds[0] };
    }
    return planRecord<Account>(undefined, {
      // Random, so that a new account never inherits the history of a deleted one.
      id: randomUUID(),
      district_id: district.id,
      school_id: schoolIds[0] ?? null,
      email: person.email,
      display_name: person.name || person.email.slice(0, TEXT_LIMITS.displayName),
      role: 'staff',
      is_responder: false,
      room: person.room,
      ...UNLINKED_FIELDS,
      enabled: true,
      source: 'import',
      created_at: now,
    });
  });

  const coveredSchoolIds = new Set<string | null>(
    staff.flatMap((person) => person.schoolSourceIds).map(getSchoolId),
  );
  // Many exports list only teachers, so an administrator's absence does not show that they left.
  const leavers = [...unlistedByEmail.values()]
    .filter((account) => account.role === 'staff')
    .filter((account) => isManagedByImport(account) && coveredSchoolIds.has(account.school_id))
    .map((account) => planLeaver(account, { enabled: false }));
  return [...listed, ...leavers];
}
