import { accountsCollection } from '../../../domain/accounts/account';
import { isParticipant } from '../../../domain/accounts/permissions';
import type { DistrictRequest } from '../../../domain/district/districtCallable';
import {
  classGroupsCollection,
  getClassMembership,
  listClassIds,
  studentsCollection,
  type ClassGroup,
} from '../../../domain/schools/roster';
import { schoolsCollection } from '../../../domain/schools/school';
import type { CallerContext } from '../core/callable';
import type { Transaction } from '../core/database';
import { createAccessRefusal, createRefusal } from '../core/refusal';
import { requireInDistrict } from '../district/requireInDistrict';
import { refreshOpenRollCalls } from '../rollCalls/refreshOpenRollCalls';

async function validateHomeroomStaff(
  transaction: Transaction,
  classGroup: ClassGroup,
): Promise<void> {
  if (classGroup.homeroom_staff_id === null) return;
  const account = await transaction.get(accountsCollection, classGroup.homeroom_staff_id);
  if (!account || !isParticipant(account, classGroup)) {
    throw createRefusal('permission-denied', 'Choose someone who works at this school.', {
      field: 'homeroom_staff_id',
    });
  }
}

/** Returns undefined if class `id` does not exist, and refuses one outside school `school_id`. */
async function findClass(
  transaction: Transaction,
  { caller }: CallerContext,
  { id, school_id }: Pick<ClassGroup, 'id' | 'school_id'>,
): Promise<ClassGroup | undefined> {
  requireInDistrict(caller, await transaction.get(schoolsCollection, school_id));
  const classGroup = await transaction.get(classGroupsCollection, id);
  if (classGroup && classGroup.school_id !== school_id) throw createAccessRefusal();
  return classGroup;
}

export async function createClass(
  context: CallerContext,
  request: DistrictRequest<'createClass'>,
): Promise<void> {
  const { db, caller } = context;
  await db.runTransaction(async (transaction) => {
    const existing = await findClass(transaction, context, request);
    const classGroup = {
      ...request,
      district_id: caller.district_id,
      source_id: existing?.source_id ?? null,
    };
    await validateHomeroomStaff(transaction, classGroup);
    transaction.set(classGroupsCollection, classGroup);
  });
  await refreshOpenRollCalls(db, request.school_id);
}

export async function updateClass(
  { db, caller }: CallerContext,
  request: DistrictRequest<'updateClass'>,
): Promise<void> {
  const schoolId = await db.runTransaction(async (transaction) => {
    const stored = await transaction.get(classGroupsCollection, request.id);
    const updated = { ...requireInDistrict(caller, stored), ...request };
    if (request.homeroom_staff_id) await validateHomeroomStaff(transaction, updated);
    transaction.update(classGroupsCollection, request.id, request);
    return updated.school_id;
  });
  await refreshOpenRollCalls(db, schoolId);
}

/** The students stay at the school, in their other classes or in none. */
export async function deleteClass(
  context: CallerContext,
  request: DistrictRequest<'deleteClass'>,
): Promise<void> {
  const { db } = context;
  await db.runTransaction(async (transaction) => {
    if (!(await findClass(transaction, context, request))) return;
    const students = await transaction.runQuery(
      db.getCollection(studentsCollection).where('class_ids', 'array-contains', request.id),
    );
    transaction.delete(classGroupsCollection, request.id);
    for (const student of students) {
      const remainingIds = listClassIds(student).filter((id) => id !== request.id);
      transaction.update(studentsCollection, student.id, getClassMembership(remainingIds));
    }
  });
  await refreshOpenRollCalls(db, request.school_id);
}
