import { z } from 'zod';
import { accountsCollection, type Account } from '../../../domain/accounts/account';
import { directoryCollection } from '../../../domain/accounts/directory';
import { defineCollection } from '../../../domain/collection';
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

/** The commit fails with ALREADY_EXISTS if the district already lists the email. */
export function writeNewAccount(writer: Writer, account: Account): void {
  const { id, district_id, display_name, role } = account;
  writer.create(accountsCollection, account);
  writer.create(accountEmailsCollection, { id: getAccountEmailId(account), account_id: id });
  writer.set(directoryCollection, { id, district_id, display_name, role });
}
