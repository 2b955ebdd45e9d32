import { accountsCollection, type Account } from '../../../domain/accounts/account';
import { directoryCollection } from '../../../domain/accounts/directory';
import { applyAccountChanges, UNLINKED_FIELDS } from '../../../domain/district/accountChanges';
import type { DistrictRequest } from '../../../domain/district/districtCallable';
import { devicesCollection } from '../../../domain/push/device';
import { classGroupsCollection } from '../../../domain/schools/roster';
import type { CallerContext } from '../core/callable';
import { requireInDistrict } from '../district/requireInDistrict';
import { canAdministerDistrict, requireOtherAdministrator, validateAccount } from './accountGuards';
import { writeNewAccount, writeUpdatedAccount } from './accountWrites';
import { deleteAuthUser } from './deleteAuthUser';

export async function updateAccount(
  { db, auth, caller }: CallerContext,
  { id, ...changes }: Partial<Account> & Pick<Account, 'id'>,
): Promise<void> {
  const unlinkedUid = await db.runTransaction(async (transaction) => {
    const account = requireInDistrict(caller, await transaction.get(accountsCollection, id));
    const updated = applyAccountChanges(account, changes);
    await validateAccount(transaction, updated);
    if (!canAdministerDistrict(updated) || updated.email !== account.email) {
      await requireOtherAdministrator(transaction, account);
    }
    const devices = await transaction.find(devicesCollection, { account_id: id });
    const hasMoved = updated.school_id !== account.school_id;
    const classes = hasMoved
      ? await transaction.find(classGroupsCollection, { homeroom_staff_id: id })
      : [];

    writeUpdatedAccount(transaction, account, updated, devices);
    for (const classGroup of classes.filter(({ school_id }) => school_id !== updated.school_id)) {
      transaction.update(classGroupsCollection, classGroup.id, { homeroom_staff_id: null });
    }
    return updated.auth_user_id === null ? account.auth_user_id : null;
  });
  if (unlinkedUid) await deleteAuthUser(auth, unlinkedUid);
}

export async function createAccount(
  context: CallerContext,
  request: DistrictRequest<'createAccount'>,
): Promise<void> {
  const { db, caller, getTime } = context;
  const account: Account = {
    ...request,
    ...UNLINKED_FIELDS,
    is_responder: request.is_responder && request.school_id !== null,
    district_id: caller.district_id,
    source: 'manual',
    created_at: getTime(),
  };
  const isRepeat = await db.runTransaction(async (transaction) => {
    // The directory also lists deleted accounts, whose history must not pass to a new one.
    if (await transaction.get(directoryCollection, account.id)) return true;
    await validateAccount(transaction, account);
    writeNewAccount(transaction, account);
    return false;
  });
  if (isRepeat) await updateAccount(context, request);
}

export function resetSignIn(
  context: CallerContext,
  { id }: DistrictRequest<'resetSignIn'>,
): Promise<void> {
  return updateAccount(context, { id, ...UNLINKED_FIELDS });
}
