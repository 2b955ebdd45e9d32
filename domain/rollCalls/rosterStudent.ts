import { countBy } from 'es-toolkit';
import { z } from 'zod';
import { DERIVED_ID_PREFIX, formatStudentName } from '../schools/roster';
import { joinDetails, normalizeForSearch, sortByName } from '../text';

export const rosterStudentSchema = z.object({
  id: z.string(),
  first_name: z.string(),
  last_name: z.string(),
  grade: z.string().nullable(),
  source_id: z.string().nullable(),
});
export type RosterStudent = z.infer<typeof rosterStudentSchema>;

export const classMemberSchema = rosterStudentSchema.extend({ class_ids: z.array(z.string()) });
export type ClassMember = z.infer<typeof classMemberSchema>;

export function toRosterStudent({
  id,
  first_name,
  last_name,
  grade,
  source_id,
}: ClassMember): RosterStudent {
  return { id, first_name, last_name, grade, source_id };
}

/** The members of class `classId` among `activeStudents`, by last name. */
export function buildRoster(
  activeStudents: readonly ClassMember[],
  classId: string,
): RosterStudent[] {
  const members = activeStudents.filter((student) => student.class_ids.includes(classId));
  return sortByName(
    members,
    ({ id, first_name, last_name }) => `${last_name} ${first_name} ${id}`,
  ).map(toRosterStudent);
}

export function formatGrade(grade: string | null): string {
  return grade ? `Grade ${grade}` : '';
}

/** Such as "Grade 3 · ID 088516". Without a district id, part of the record's tells namesakes apart. */
export function formatStudentDetails({ id, grade, source_id }: RosterStudent): string {
  const hasDistrictId = source_id !== null && !source_id.startsWith(DERIVED_ID_PREFIX);
  return joinDetails(
    formatGrade(grade),
    hasDistrictId ? `ID ${source_id}` : `Record ${id.slice(-4).toUpperCase()}`,
  );
}

export function findNamesakeIds(roster: readonly RosterStudent[]): Set<string> {
  const getKey = (student: RosterStudent): string => normalizeForSearch(formatStudentName(student));
  const counts = countBy(roster, getKey);
  return new Set(roster.filter((student) => counts[getKey(student)] !== 1).map(({ id }) => id));
}
