import type { Account } from '../../../../domain/accounts/account';
import { isUnassigned } from '../../../../domain/accounts/assignment';
import type { Tone } from '../../../config/theme';
import { useSchool } from '../../../hooks/useSchool';

/** The Badge props that say why `account` gets no alerts, or null if nothing in it prevents them. */
export function useAccessProblem(account: Account): { label: string; tone: Tone } | null {
  const school = useSchool(account.school_id);
  if (!account.enabled) return { label: 'Disabled', tone: 'danger' };
  if (isUnassigned(account, school)) return { label: 'Needs a school', tone: 'caution' };
  if (account.auth_user_id === null) return { label: 'Not signed in', tone: 'secondary' };
  return null;
}
