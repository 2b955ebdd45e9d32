import { uniq } from 'es-toolkit';
import {
  DERIVED_ID_PREFIX,
  getStudentNameKeys,
  type Student,
} from '../../../../domain/schools/roster';
import { type SourceClass, type SourceStudent } from '../read/roster';
import type { PlanContext } from './plannedRecord';

/** A student at one school. Roll calls are per school, so each placement is its own record. */
export interface Placement {
  student: SourceStudent;
  schoolId: string;
  classes: SourceClass[];
}

/** One placement at each school where `student` has a class, or else at their own school. */
export function listPlacements(student: SourceStudent, { getSchoolId }: PlanContext): Placement[] {
  const classes = uniq(student.enrolments.map(({ sourceClass }) => sourceClass));
  const schoolIds = uniq(classes.map(({ schoolSourceId }) => getSchoolId(schoolSourceId)));
  if (schoolIds.length === 0) schoolIds.push(getSchoolId(student.schoolSourceId));
  return schoolIds.map((schoolId) => ({
    student,
    schoolId,
    classes: classes.filter(({ schoolSourceId }) => getSchoolId(schoolSourceId) === schoolId),
  }));
}

/** Two schools may give one id to different children, so a move needs the name to agree too. */
function isSameChild(stored: Student, student: SourceStudent, isSchoolCovered: boolean): boolean {
  if (student.sourceId.startsWith(DERIVED_ID_PREFIX)) return false;
  const keys = getStudentNameKeys({ first_name: student.firstName, last_name: student.lastName });
  if (stored.first_last_key === keys.first_last_key) return true;
  const sharesName =
    stored.first_name === student.firstName || stored.last_name === student.lastName;
  return isSchoolCovered && sharesName;
}

/** Pairs placements with stored students by source id: first within a school, then across. */
export function matchStudents(
  placements: Placement[],
  storedStudents: Student[],
  coveredSchoolIds: Set<string>,
): Map<Placement, Student> {
  const unmatchedBySourceId = new Map<string, Student[]>();
  for (const stored of storedStudents) {
    if (stored.source_id === null) continue;
    const others = unmatchedBySourceId.get(stored.source_id) ?? [];
    unmatchedBySourceId.set(stored.source_id, [...others, stored]);
  }
  const matches = new Map<Placement, Student>();

  function matchRemaining(isMatch: (stored: Student, placement: Placement) => boolean): void {
    for (const placement of placements.filter((candidate) => !matches.has(candidate))) {
      const candidates = unmatchedBySourceId.get(placement.student.sourceId) ?? [];
      const match = candidates.find((stored) => isMatch(stored, placement));
      if (!match) continue;
      matches.set(placement, match);
      candidates.splice(candidates.indexOf(match), 1);
    }
  }

  matchRemaining((stored, { schoolId }) => stored.school_id === schoolId);
  matchRemaining((stored, { student }) =>
    isSameChild(stored, student, coveredSchoolIds.has(stored.school_id)),
  );
  return matches;
}
