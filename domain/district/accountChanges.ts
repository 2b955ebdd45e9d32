import type { Account } from '../accounts/account';

export const UNLINKED_FIELDS = { auth_user_id: null, provider: null } as const;

/** The values that a move to another school gives the fields that belong to one school. */
const MOVED_FIELDS = { is_responder: false, room: null } as const;

export function applyAccountChanges(account: Account, changes: Partial<Account>): Account {
  const { school_id, email } = { ...account, ...changes };
  return {
    ...account,
    ...(school_id !== account.school_id && MOVED_FIELDS),
    ...changes,
    ...(school_id === null && MOVED_FIELDS),
    ...(email !== account.email && UNLINKED_FIELDS),
  };
}
