import { countBy, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { formatStudentName, type Student } from '../schools/roster';
import { joinDetails, normalizeForSearch } from '../text';

export const rosterStudentSchema = z.object({
  id: z.string(),
  first_name: z.string(),
  last_name: z.string(),
  grade: z.string().nullable(),
  source_id: z.string().nullable(),
});
export type RosterStudent = z.infer<typeof rosterStudentSchema>;

export function toRosterStudent({
  id,
  first_name,
  last_name,
  grade,
  source_id,
}: Student): RosterStudent {
  return { id, first_name, last_name, grade, source_id };
}

/** The members of class `classId` among `activeStudents`, by last name. */
export function buildRoster(activeStudents: readonly Student[], classId: string): RosterStudent[] {
  const members = activeStudents.filter((student) => student.class_ids.includes(classId));
  return sortBy(members, ['last_first_key', 'id']).map(toRosterStudent);
}

export function formatGrade(grade: string | null): string {
  return grade ? `Grade ${grade}` : '';
}

/** Tells a student from a namesake, such as "Grade 3 · ID 088516". */
export function formatStudentDetails({ id, grade, source_id }: RosterStudent): string {
  const identifier = source_id ?? id.slice(-4).toUpperCase();
  return joinDetails(formatGrade(grade), `ID ${identifier}`);
}

export function findNamesakeIds(roster: readonly RosterStudent[]): Set<string> {
  const getKey = (student: RosterStudent): string => normalizeForSearch(formatStudentName(student));
  const counts = countBy(roster, getKey);
  return new Set(roster.filter((student) => counts[getKey(student)] !== 1).map(({ id }) => id));
}
