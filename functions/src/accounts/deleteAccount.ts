import { accountLinksCollection, accountsCollection } from '../../../domain/accounts/account';
import { directoryCollection } from '../../../domain/accounts/directory';
import type { DistrictRequest } from '../../../domain/district/districtCallable';
import { devicesCollection } from '../../../domain/push/device';
import { classGroupsCollection } from '../../../domain/schools/roster';
import type { CallerContext } from '../core/callable';
import { requireInDistrict } from '../district/requireInDistrict';
import { requireOtherAdministrator } from './accountGuards';
import { writeAccountDeletion } from './accountWrites';
import { deleteAuthUser } from './deleteAuthUser';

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
    for (const classGroup of classes) {
      transaction.update(classGroupsCollection, classGroup.id, { homeroom_staff_id: null });
    }
  });
  // The link is deleted last, so that a repeated call still finds the uid if Auth failed.
  for (const link of await db.find(accountLinksCollection, { account_id: id })) {
    await deleteAuthUser(auth, link.id);
    await db.createBatch().delete(accountLinksCollection, link.id).commit();
  }
}
