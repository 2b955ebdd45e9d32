import { partition } from 'es-toolkit';
import type { Account } from '../../../../domain/accounts/account';
import type { Collection, Identified } from '../../../../domain/collection';
import { writeNewAccount } from '../../accounts/accountWrites';
import { updateAccount } from '../../accounts/editAccount';
import type { CallerContext } from '../../core/callable';
import type { Database } from '../../core/database';
import { getChangedFields, type PlannedRecord } from '../plan/plannedRecord';

/** Updates only the changed fields, so that an edit made since the plan is not overwritten. */
export async function writeDocuments<Doc extends Identified>(
  db: Database,
  collection: Collection<Doc>,
  records: PlannedRecord<Doc>[],
): Promise<void> {
  const batch = db.createBatch();
  for (const record of records) {
    if (record.type === 'added') batch.create(collection, record.after);
    else batch.update(collection, record.after.id, getChangedFields(record));
  }
  await batch.commit();
}

export async function writeAccounts(
  context: CallerContext,
  records: PlannedRecord<Account>[],
): Promise<void> {
  const [additions, updates] = partition(records, ({ type }) => type === 'added');
  const batch = context.db.createBatch();
  for (const { after } of additions) writeNewAccount(batch, after);
  await batch.commit();
  for (const record of updates) {
    // `room` is always passed, since a move clears it otherwise.
    const { id, room } = record.after;
    await updateAccount(context, { ...getChangedFields(record), id, room });
  }
}
