import { accountsCollection, type Account } from '../../../domain/accounts/account';
import { schoolsCollection } from '../../../domain/schools/school';
import type { Transaction } from '../core/database';
import { createRefusal } from '../core/refusal';
import { requireInDistrict } from '../district/requireInDistrict';
import { accountEmailsCollection, getAccountEmailId } from './accountWrites';

/** Refuses an `account` whose school is in another district or whose email another account has. */
export async function validateAccount(transaction: Transaction, account: Account): Promise<void> {
  if (account.school_id !== null) {
    requireInDistrict(account, await transaction.get(schoolsCollection, account.school_id));
  }
  const reservation = await transaction.get(accountEmailsCollection, getAccountEmailId(account));
  if (!reservation || reservation.account_id === account.id) return;
  const owner = await transaction.get(accountsCollection, reservation.account_id);
  throw createRefusal('already-exists', `${owner?.display_name} already uses ${account.email}.`, {
    field: 'email',
  });
}

export function canAdministerDistrict({ role, enabled }: Account): boolean {
  return enabled && role === 'district_admin';
}

/**
 * Refuses unless the district keeps an administrator without `account`. One who has never signed
 * in does not count, since their email may be mistyped.
 */
export async function requireOtherAdministrator(
  transaction: Transaction,
  account: Account,
): Promise<void> {
  if (!canAdministerDistrict(account)) return;
  const administrators = await transaction.find(accountsCollection, {
    district_id: account.district_id,
    role: 'district_admin',
    enabled: true,
  });
  if (administrators.some(({ id, auth_user_id }) => id !== account.id && auth_user_id)) return;
  throw createRefusal(
    'failed-precondition',
    `${account.display_name} is the last district administrator. Add another, and have them sign in first.`,
  );
}
