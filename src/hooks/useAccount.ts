import { createContext, use } from 'react';
import type { Account } from '../../domain/accounts/account';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account, for screens that exist only while there is one. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider.');
  return account;
}
