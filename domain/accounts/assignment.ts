import type { School } from '../schools/school';
import type { Account } from './account';

/** True when the account gets the waiting screen. `school` is undefined until it has loaded. */
export function isUnassigned(account: Account, school: School | undefined): boolean {
  if (account.role === 'district_admin') return false;
  return account.school_id === null || school?.active === false;
}
