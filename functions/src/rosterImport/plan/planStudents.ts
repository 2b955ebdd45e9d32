import { intersection, orderBy, union } from 'es-toolkit';
import {
  getClassMembership,
  getStudentNameKeys,
  listClassIds,
  type Student,
} from '../../../../domain/schools/roster';
import type { Roster } from '../read/roster';
import { listPlacements, matchStudents, type Placement } from './matchStudents';
import type { PlannedClasses } from './planClasses';
import {
  deriveDocumentId,
  planLeaver,
  planRecord,
  type PlanContext,
  type PlannedRecord,
} from './plannedRecord';

/** The derived id can be in use, since a student who moves to another school keeps theirs. */
function allocateId({ schoolId, student }: Placement, usedIds: Set<string>): string {
  let id = deriveDocumentId('student', schoolId, student.sourceId);
  while (usedIds.has(id)) id = deriveDocumentId(id);
  usedIds.add(id);
  return id;
}

/** Students keep their classes outside `enrolmentSchoolIds`, where the file lists no enrolment. */
export function planStudents(
  { students, unreadableStudentIds }: Roster,
  context: PlanContext,
  plannedClasses: PlannedClasses,
  enrolmentSchoolIds: Set<string>,
): PlannedRecord<Student>[] {
  const { district, getSchoolId } = context;
  const coveredSchoolIds = new Set(students.map((student) => getSchoolId(student.schoolSourceId)));
  const placements = students.flatMap((student) => listPlacements(student, context));
  const matches = matchStudents(placements, district.students, coveredSchoolIds);
  const usedIds = new Set(district.students.map(({ id }) => id));
  const manualClassIds = new Set(
    district.classes.filter(({ source_id }) => source_id === null).map(({ id }) => id),
  );

  function getClassIds({ classes, schoolId }: Placement, before: Student | undefined): string[] {
    const storedIds = before?.school_id === schoolId ? listClassIds(before) : [];
    const keptIds = storedIds.filter(
      (id) => manualClassIds.has(id) || !enrolmentSchoolIds.has(schoolId),
    );
    const listedIds = orderBy(classes, ['isHomeroom'], ['desc']).flatMap(
      (sourceClass) => plannedClasses.get(sourceClass)?.after.id ?? [],
    );
    // The stored order stands, so that neither the home class nor the row order causes a change.
    return union(intersection(storedIds, [...keptIds, ...listedIds]), listedIds);
  }

  const listed = placements.map((placement) => {
    const { student, schoolId } = placement;
    const before = matches.get(placement);
    const name = { first_name: student.firstName, last_name: student.lastName };
    return planRecord(before, {
      id: before?.id ?? allocateId(placement, usedIds),
      district_id: district.id,
      school_id: schoolId,
      ...getClassMembership(getClassIds(placement, before)),
      ...name,
      ...getStudentNameKeys(name),
      grade: student.grade ?? before?.grade ?? null,
      source_id: student.sourceId,
      active: true,
    });
  });

  const matchedStudents = new Set(matches.values());
  const leavers = district.students
    .filter((stored) => stored.active && !matchedStudents.has(stored))
    .filter(({ source_id }) => source_id !== null && !unreadableStudentIds.has(source_id))
    .filter(({ school_id }) => coveredSchoolIds.has(school_id))
    .map((stored) => planLeaver(stored, { active: false }));
  return [...listed, ...leavers];
}
