import { isParticipant } from '../../../domain/accounts/permissions';
import { schoolsCollection, type School } from '../../../domain/schools/school';
import type { CallerContext } from '../core/callable';
import { createAccessRefusal } from '../core/refusal';

/** Reads a school that the caller takes part in. */
export async function loadSchool({ db, caller }: CallerContext, schoolId: string): Promise<School> {
  const school = await db.get(schoolsCollection, schoolId);
  if (school && isParticipant(caller, { ...school, school_id: schoolId })) return school;
  throw createAccessRefusal();
}

/** Reads one school, or with a null `schoolId` all of a district administrator's schools. */
export async function loadSchools(
  context: CallerContext,
  schoolId: string | null,
): Promise<School[]> {
  if (schoolId !== null) return [await loadSchool(context, schoolId)];
  const { db, caller } = context;
  if (caller.role !== 'district_admin') throw createAccessRefusal();
  return db.find(schoolsCollection, { district_id: caller.district_id });
}
