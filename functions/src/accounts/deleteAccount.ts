import { z } from 'zod';
import { accountsCollection } from '../../../domain/accounts/account';
import { directoryCollection } from '../../../domain/accounts/directory';
import { defineCollection } from '../../../domain/collection';
import type { DistrictRequest } from '../../../domain/district/districtCallable';
import { devicesCollection } from '../../../domain/push/device';
import { classGroupsCollection } from '../../../domain/schools/roster';
import type { CallerContext } from '../core/callable';
import { requireInDistrict } from '../district/requireInDistrict';
import { requireOtherAdministrator } from './accountGuards';
import { writeAccountDeletion } from './accountWrites';
import { deleteAuthUser } from './deleteAuthUser';

/** Keeps a deleted account's uid until its Auth user is deleted too, so that a retry finds it. */
const authDeletionsCollection = defineCollection(
  'pendingAuthDeletions',
  z.object({ id: z.string(), uid: z.string() }),
);

export async function deleteAccount(
  { db, auth, caller }: CallerContext,
  { id }: DistrictRequest<'deleteAccount'>,
): Promise<void> {
  requireInDistrict(caller, await db.get(directoryCollection, id));
  await db.runTransaction(async (transaction) => {
    const account = await transaction.get(accountsCollection, id);
    if (!account) return;
    await requireOtherAdministrator(transaction, account);
    const devices = await transaction.find(devicesCollection, { account_id: id });
    const classes = await transaction.find(classGroupsCollection, { homeroom_staff_id: id });

    writeAccountDeletion(transaction, account, devices);
    if (account.auth_user_id) {
      transaction.set(authDeletionsCollection, { id, uid: account.auth_user_id });
    }
    for (const classGroup of classes) {
      transaction.update(classGroupsCollection, classGroup.id, { homeroom_staff_id: null });
    }
  });
  const authDeletion = await db.get(authDeletionsCollection, id);
  if (!authDeletion) return;
  await deleteAuthUser(auth, authDeletion.uid);
  await db.createBatch().delete(authDeletionsCollection, id).commit();
}
