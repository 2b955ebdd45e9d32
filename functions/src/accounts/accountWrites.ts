import { z } from 'zod';
import {
  accountLinksCollection,
  accountsCollection,
  getAccountNameKeys,
  type Account,
} from '../../../domain/accounts/account';
import { directoryCollection } from '../../../domain/accounts/directory';
import { defineCollection } from '../../../domain/collection';
import { devicesCollection, toRecipient, type Device } from '../../../domain/push/device';
import type { Writer } from '../core/database';
import { computeSha256 } from '../core/hash';

/** One document for each district and email, whose creation makes the pair unique. */
export const accountEmailsCollection = defineCollection(
  'accountEmails',
  z.object({ id: z.string(), account_id: z.string() }),
);

export function getAccountEmailId({
  district_id,
  email,
}: Pick<Account, 'district_id' | 'email'>): string {
  return `${district_id}_${computeSha256(email)}`;
}

function addNameKeys(account: Account): Account {
  return { ...account, ...getAccountNameKeys(account.display_name) };
}

function reserveEmail(writer: Writer, account: Account): void {
  writer.create(accountEmailsCollection, {
    id: getAccountEmailId(account),
    account_id: account.id,
  });
}

function writeDirectoryEntry(
  writer: Writer,
  { id, district_id, display_name, role }: Account,
): void {
  writer.set(directoryCollection, { id, district_id, display_name, role });
}

/** The commit fails with ALREADY_EXISTS if the district already lists the email. */
export function writeNewAccount(writer: Writer, account: Account): void {
  writer.create(accountsCollection, addNameKeys(account));
  reserveEmail(writer, account);
  writeDirectoryEntry(writer, account);
}

/**
 * Replaces `previous` with `updated`, along with every document derived from the account.
 * Read `previous` and its `devices` in the transaction that `writer` belongs to.
 */
export function writeUpdatedAccount(
  writer: Writer,
  previous: Account,
  updated: Account,
  devices: Device[],
): void {
  writer.set(accountsCollection, addNameKeys(updated));
  if (updated.display_name !== previous.display_name || updated.role !== previous.role) {
    writeDirectoryEntry(writer, updated);
  }
  if (updated.email !== previous.email) {
    writer.delete(accountEmailsCollection, getAccountEmailId(previous));
    reserveEmail(writer, updated);
  }
  const unlinkedUid = updated.auth_user_id === null ? previous.auth_user_id : null;
  if (unlinkedUid) writer.delete(accountLinksCollection, unlinkedUid);
  for (const device of devices) {
    if (unlinkedUid || !updated.enabled) writer.delete(devicesCollection, device.id);
    else writer.update(devicesCollection, device.id, toRecipient(updated));
  }
}

/** Leaves a directory entry without a name, which history shows as "Former staff". */
export function writeAccountDeletion(writer: Writer, account: Account, devices: Device[]): void {
  writer.delete(accountsCollection, account.id);
  writer.delete(accountEmailsCollection, getAccountEmailId(account));
  if (account.auth_user_id) writer.delete(accountLinksCollection, account.auth_user_id);
  writer.update(directoryCollection, account.id, { display_name: null, role: null });
  for (const device of devices) writer.delete(devicesCollection, device.id);
}
