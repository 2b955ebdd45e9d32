import { randomUUID } from 'node:crypto';
import type { Account } from '../../../domain/accounts/account';
import { UNLINKED_FIELDS } from '../../../domain/district/accountChanges';
import { districtsCollection, type District } from '../../../domain/schools/school';
import {
  accountEmailsCollection,
  getAccountEmailId,
  writeNewAccount,
} from '../accounts/accountWrites';
import type { Database } from '../core/database';

/** Creates a district and its first administrator. Only the operator's command calls it. */
export async function createDistrict(
  db: Database,
  fields: Pick<District, 'name' | 'microsoft_tenant_id'>,
  { email, display_name }: Pick<Account, 'email' | 'display_name'>,
): Promise<District> {
  const district = { ...fields, id: randomUUID(), created_at: Date.now() };
  await db.runTransaction(async (transaction) => {
    for (const { id } of await transaction.find(districtsCollection, { name: district.name })) {
      const emailId = getAccountEmailId({ district_id: id, email });
      if (await transaction.get(accountEmailsCollection, emailId)) {
        throw new Error(`District "${district.name}" (${id}) already exists and lists ${email}.`);
      }
    }
    transaction.create(districtsCollection, district);
    writeNewAccount(transaction, {
      ...UNLINKED_FIELDS,
      id: randomUUID(),
      district_id: district.id,
      school_id: null,
      email,
      display_name,
      role: 'district_admin',
      is_responder: false,
      room: null,
      enabled: true,
      source: 'manual',
      created_at: district.created_at,
    });
  });
  return district;
}
