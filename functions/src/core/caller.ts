import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import {
  accountLinksCollection,
  accountsCollection,
  type Account,
} from '../../../domain/accounts/account';
import { ACCOUNT_REVOKED } from '../../../domain/callable';
import type { Database } from './database';
import { createRefusal } from './refusal';

type AuthData = NonNullable<CallableRequest['auth']>;

export function requireAuth(authData: AuthData | undefined): AuthData {
  // Not a refusal: the SDK omits the token when a refresh fails, and the app should retry.
  if (!authData) throw new HttpsError('unauthenticated', 'The request has no ID token.');
  return authData;
}

export async function findLinkedAccount(
  reader: Pick<Database, 'get'>,
  uid: string,
): Promise<Account | undefined> {
  const link = await reader.get(accountLinksCollection, uid);
  return link && reader.get(accountsCollection, link.account_id);
}

export async function loadCaller(db: Database, authData: AuthData | undefined): Promise<Account> {
  const account = await findLinkedAccount(db, requireAuth(authData).uid);
  if (!account?.enabled) {
    throw createRefusal('permission-denied', 'Your account no longer has access.', {
      reason: ACCOUNT_REVOKED,
    });
  }
  return account;
}
