import { sumBy, uniqBy } from 'es-toolkit';
import type { ListLayout } from '../../../../domain/rosterImport/listColumns';
import {
  UNNAMED_SCHOOL_ID,
  type DateRange,
  type SourceSchool,
  type Term,
} from '../../../../domain/rosterImport/preview';
import type { RowLocation } from './table';

export interface Problem extends RowLocation {
  reason: string;
  /** The name or value that the reason is about; may be empty. */
  subject: string;
}

export interface SourceStaff {
  email: string;
  /** Empty if the file gives none. */
  name: string;
  room: string | null;
  /** The primary school comes first. */
  schoolSourceIds: string[];
}

export interface SourceClass {
  sourceId: string;
  schoolSourceId: string;
  name: string;
  /** Comma-separated if the class meets in several. */
  period: string | null;
  room: string | null;
  isHomeroom: boolean;
  /** Empty for a class that runs in every term. */
  termIds: string[];
  teachers: { email: string; isPrimary: boolean; dates: DateRange }[];
  /** True if the file names any teacher, even one who was left out of `teachers`. */
  hasTeacherReference: boolean;
}

interface Enrolment {
  sourceClass: SourceClass;
  dates: DateRange;
}

export interface SourceStudent {
  sourceId: string;
  schoolSourceId: string;
  firstName: string;
  lastName: string;
  grade: string | null;
  enrolments: Enrolment[];
}

/** What an upload says, whatever its format. It holds no value from an unused column. */
export interface Roster {
  formatName: string;
  list: ListLayout | null;
  schools: SourceSchool[];
  terms: Term[];
  staff: SourceStaff[];
  classes: SourceClass[];
  students: SourceStudent[];
  /** Students whose row has an error. The file still lists them, so they are not leavers. */
  unreadableStudentIds: Set<string>;
  /** One for each row that was left out. */
  problems: Problem[];
  warnings: Problem[];
  /** Set for an export that lists only changes, which can be counted but not applied. */
  deltaProblem: Problem | null;
}

export function formatProblem({ file, line, reason }: Problem): string {
  return `${file}, line ${line}: ${reason}`;
}

/** The totals over all terms. */
export function countRoster({ schools, staff, classes, students }: Roster): Record<string, number> {
  return {
    schools: schools.filter((school) => school.source_id !== UNNAMED_SCHOOL_ID).length,
    staff: staff.length,
    classes: classes.length,
    students: students.length,
    enrolments: sumBy(
      students,
      ({ enrolments }) => uniqBy(enrolments, (enrolment) => enrolment.sourceClass).length,
    ),
  };
}
