import { z } from 'zod';
import { createTextSchema, idSchema, TEXT_LIMITS } from '../fields';
import { formatStudentName } from '../schools/roster';
import { formatCount, joinDetails } from '../text';
import type { RosterStudent } from './rosterStudent';

export const MARKS = ['present', 'absent', 'missing', 'with_other'] as const;
export type Mark = (typeof MARKS)[number];

export const MARK_LABELS: Record<Mark, string> = {
  present: 'Present',
  absent: 'Absent',
  missing: 'Missing',
  with_other: 'With Other Staff',
};

export const studentMarkSchema = z.object({
  mark: z.enum(MARKS),
  with_whom: createTextSchema('The staff member’s name', TEXT_LIMITS.withWhom).nullable(),
});
export type StudentMark = z.infer<typeof studentMarkSchema>;

/** By student id. */
export const marksSchema = z.record(idSchema, studentMarkSchema);
export type Marks = z.infer<typeof marksSchema>;

export function lacksWithWhom(studentMark: StudentMark | undefined): boolean {
  return studentMark?.mark === 'with_other' && !studentMark.with_whom?.trim();
}

export function listUnmarked(roster: readonly RosterStudent[], marks: Marks): RosterStudent[] {
  return roster.filter((student) => !marks[student.id]);
}

/** Returns why `marks` cannot be submitted for `roster`, or null if they can. */
export function findMarksProblem(roster: readonly RosterStudent[], marks: Marks): string | null {
  const unmarkedCount = listUnmarked(roster, marks).length;
  if (unmarkedCount > 0) {
    return `Mark every student first. ${formatCount(unmarkedCount, 'student is', 'students are')} not marked.`;
  }
  const student = roster.find(({ id }) => lacksWithWhom(marks[id]));
  return student ? `Say who ${formatStudentName(student)} is with.` : null;
}

export function countMarks(roster: readonly RosterStudent[], marks: Marks, mark: Mark): number {
  return roster.filter((student) => marks[student.id]?.mark === mark).length;
}

/** Such as "24 present · 1 missing". */
export function formatMarkCounts(roster: readonly RosterStudent[], marks: Marks): string {
  const parts = MARKS.map((mark) => {
    const count = countMarks(roster, marks, mark);
    return count > 0 && `${count} ${MARK_LABELS[mark].toLowerCase()}`;
  });
  return joinDetails(...parts);
}
