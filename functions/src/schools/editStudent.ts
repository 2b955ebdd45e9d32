import { uniq } from 'es-toolkit';
import type { Account } from '../../../domain/accounts/account';
import type { DistrictRequest } from '../../../domain/district/districtCallable';
import {
  classGroupsCollection,
  getClassMembership,
  getStudentNameKeys,
  listClassIds,
  studentsCollection,
  type Student,
} from '../../../domain/schools/roster';
import { schoolsCollection } from '../../../domain/schools/school';
import type { CallerContext } from '../core/callable';
import type { Transaction } from '../core/database';
import { createRefusal } from '../core/refusal';
import { requireInDistrict } from '../district/requireInDistrict';
import { refreshOpenRollCalls } from '../rollCalls/refreshOpenRollCalls';

/** Validates the school and classes of `student`, then stores it with its derived fields. */
async function saveStudent(
  transaction: Transaction,
  caller: Account,
  student: DistrictRequest<'createStudent'> & Pick<Student, 'source_id'>,
): Promise<void> {
  requireInDistrict(caller, await transaction.get(schoolsCollection, student.school_id));
  const classes = await Promise.all(
    student.class_ids.map((id) => transaction.get(classGroupsCollection, id)),
  );
  if (classes.some((classGroup) => classGroup?.school_id !== student.school_id)) {
    throw createRefusal('permission-denied', 'That class is no longer at this school.', {
      field: 'class_ids',
    });
  }
  transaction.set(studentsCollection, {
    ...student,
    district_id: caller.district_id,
    ...getClassMembership(student.class_ids),
    ...getStudentNameKeys(student),
  });
}

export async function createStudent(
  { db, caller }: CallerContext,
  request: DistrictRequest<'createStudent'>,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const existing = await transaction.get(studentsCollection, request.id);
    if (existing) requireInDistrict(caller, existing);
    await saveStudent(transaction, caller, { source_id: null, ...existing, ...request });
  });
  await refreshOpenRollCalls(db, request.school_id);
}

export async function updateStudent(
  { db, caller }: CallerContext,
  { id, ...changes }: DistrictRequest<'updateStudent'>,
): Promise<void> {
  const schoolIds = await db.runTransaction(async (transaction) => {
    const student = requireInDistrict(caller, await transaction.get(studentsCollection, id));
    const schoolId = changes.school_id ?? student.school_id;
    const keptClassIds = schoolId === student.school_id ? listClassIds(student) : [];
    await saveStudent(transaction, caller, { ...student, class_ids: keptClassIds, ...changes });
    return uniq([student.school_id, schoolId]);
  });
  await Promise.all(schoolIds.map((schoolId) => refreshOpenRollCalls(db, schoolId)));
}
