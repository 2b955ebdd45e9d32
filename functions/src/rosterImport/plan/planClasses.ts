import { orderBy, uniqBy } from 'es-toolkit';
import type { Account } from '../../../../domain/accounts/account';
import { isParticipant } from '../../../../domain/accounts/permissions';
import type { ClassGroup } from '../../../../domain/schools/roster';
import type { SourceClass } from '../read/roster';
import {
  deriveDocumentId,
  planLeaver,
  planRecord,
  type PlanContext,
  type PlannedRecord,
} from './plannedRecord';

export interface PlannedClass extends PlannedRecord<ClassGroup> {
  /** True if the file names teachers for the class, and none of them can be assigned. */
  isTeacherUnassignable?: boolean;
}

export type PlannedClasses = Map<SourceClass, PlannedClass>;

/** `accounts` are the district's as they will be after the import. */
export function planListedClasses(
  classes: SourceClass[],
  { district, getSchoolId }: PlanContext,
  accounts: Account[],
): PlannedClasses {
  const accountsByEmail = new Map(accounts.map((account) => [account.email, account]));
  const storedById = new Map(district.classes.map((classGroup) => [classGroup.id, classGroup]));

  function planClass(sourceClass: SourceClass): PlannedClass {
    const scope = { district_id: district.id, school_id: getSchoolId(sourceClass.schoolSourceId) };
    const id = deriveDocumentId('class', scope.school_id, sourceClass.sourceId);
    const before = storedById.get(id);
    const teacher = orderBy(sourceClass.teachers, ['isPrimary'], ['desc'])
      .flatMap(({ email }) => accountsByEmail.get(email) ?? [])
      .find((account) => account.enabled && isParticipant(account, scope));
    const keptTeacherId = sourceClass.hasTeacherReference ? null : before?.homeroom_staff_id;
    const record = planRecord(before, {
      id,
      ...scope,
      name: sourceClass.name,
      homeroom_staff_id: teacher?.id ?? keptTeacherId ?? null,
      period: sourceClass.period ?? before?.period ?? null,
      room: sourceClass.room ?? before?.room ?? null,
      source_id: sourceClass.sourceId,
      active: true,
    });
    return { ...record, isTeacherUnassignable: sourceClass.hasTeacherReference && !teacher };
  }

  return new Map(classes.map((sourceClass) => [sourceClass, planClass(sourceClass)]));
}

/** Returns `listedClasses` and the leavers. */
export function planAllClasses(
  listedClasses: PlannedClasses,
  { district }: PlanContext,
  coveredSchoolIds: Set<string>,
): PlannedClass[] {
  // Two spellings of a school that are imported into one may list the same class.
  const listed = uniqBy([...listedClasses.values()], ({ after }) => after.id);
  // A class with a hand-entered student stays, or that student would be on no roll call.
  const manualStudentClassIds = district.students
    .filter((student) => student.active && student.source_id === null)
    .flatMap((student) => student.class_ids);
  const keptIds = new Set([...listed.map(({ after }) => after.id), ...manualStudentClassIds]);
  const leavers = district.classes
    .filter(({ active, source_id }) => active && source_id !== null)
    .filter(({ id, school_id }) => coveredSchoolIds.has(school_id) && !keptIds.has(id))
    .map((classGroup) => planLeaver(classGroup, { active: false }));
  return [...listed, ...leavers];
}
