import { accountsCollection, type Account } from '../../domain/accounts/account';
import { directoryCollection, type DirectoryEntry } from '../../domain/accounts/directory';
import { getSchoolScope, type SchoolScope } from '../../domain/accounts/permissions';
import type { Unsubscribe } from '../services';
import type { Backend } from './backend';
import {
  buildQuery,
  getDocumentRef,
  listenToDocument,
  listenToQuery,
  type Observer,
} from './documents';

export function listenToAccount(
  backend: Backend,
  accountId: string,
  observer: Observer<Account | null>,
): Unsubscribe {
  return listenToDocument(getDocumentRef(backend, accountsCollection, accountId), observer);
}

export function listenToDirectoryEntry(
  backend: Backend,
  accountId: string,
  observer: Observer<DirectoryEntry | null>,
): Unsubscribe {
  return listenToDocument(getDocumentRef(backend, directoryCollection, accountId), observer);
}

export type StaffMember = Pick<Account, 'id' | 'display_name'>;

/** The enabled accounts of one school. Administrators only. */
export function listenToSchoolStaff(
  backend: Backend,
  scope: SchoolScope,
  observer: Observer<StaffMember[]>,
): Unsubscribe {
  const filters = { ...getSchoolScope(scope), enabled: true };
  return listenToQuery(buildQuery(backend, accountsCollection, filters), {
    ...observer,
    onData: (accounts) =>
      observer.onData(accounts.map(({ id, display_name }) => ({ id, display_name }))),
  });
}
