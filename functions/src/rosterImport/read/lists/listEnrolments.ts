import { uniq } from 'es-toolkit';
import type { ListField } from '../../../../../domain/rosterImport/listColumns';
import { DERIVED_ID_PREFIX } from '../../../../../domain/schools/roster';
import { formatExamples } from '../../formatExamples';
import { UNDATED } from '../dateRanges';
import type { Problem, SourceStudent } from '../roster';
import type { RosterBuilder } from '../rosterBuilder';
import type { Row } from '../table';
import { toNameKey } from './nameKey';
import { formatPersonName } from './personName';

/** A row of a student list that names a class. `period` and `teacherEmail` may be empty. */
export interface ListEnrolment {
  line: number;
  student: SourceStudent;
  classSourceId: string;
  className: string;
  period: string;
  teacherEmail: string;
}

export function readEnrolment(row: Row<ListField>, student: SourceStudent): ListEnrolment {
  const className = row.get('className');
  return {
    line: row.line,
    student,
    classSourceId: `${DERIVED_ID_PREFIX}${toNameKey(className)}`,
    className,
    period: row.get('period'),
    teacherEmail: row.get('teacherEmail').toLowerCase(),
  };
}

function getClassKey({ student, classSourceId }: ListEnrolment): string {
  return `${student.schoolSourceId}\n${classSourceId}`;
}

/**
 * Appends the result of `getValue` to the source id of each class that has several values. Other
 * classes keep their id, so that a new teacher or period updates the stored class.
 */
function splitClasses(
  enrolments: ListEnrolment[],
  getValue: (enrolment: ListEnrolment) => string,
): ListEnrolment[] {
  const valuesByClassKey = new Map<string, Set<string>>();
  for (const enrolment of enrolments) {
    const key = getClassKey(enrolment);
    const value = getValue(enrolment);
    if (value)
      valuesByClassKey.set(key, (valuesByClassKey.get(key) ?? new Set<string>()).add(value));
  }
  return enrolments.map((enrolment) => {
    const valueCount = valuesByClassKey.get(getClassKey(enrolment))?.size ?? 0;
    if (valueCount <= 1) return enrolment;
    return { ...enrolment, classSourceId: `${enrolment.classSourceId}|${getValue(enrolment)}` };
  });
}

export function addEnrolments(builder: RosterBuilder, enrolments: ListEnrolment[]): void {
  const splitByPeriod = splitClasses(enrolments, ({ period }) => toNameKey(period));
  for (const enrolment of splitClasses(splitByPeriod, ({ teacherEmail }) => teacherEmail)) {
    const { student, classSourceId, className, period, teacherEmail: email } = enrolment;
    const sourceClass = builder.addClass(getClassKey(enrolment), {
      sourceId: classSourceId,
      schoolSourceId: student.schoolSourceId,
      name: className,
      period,
      room: null,
      isHomeroom: false,
      termIds: [],
      teachers: email ? [{ email, isPrimary: false, dates: UNDATED }] : [],
      hasTeacherReference: email !== '',
    });
    student.enrolments.push({ sourceClass, dates: UNDATED });
  }
}

/** Returns a warning if a name without an id is in several classes, since it may be one student. */
export function listNamesakeWarnings(file: string, enrolments: ListEnrolment[]): Problem[] {
  const firstClassIds = new Map<string, string>();
  const repeats: ListEnrolment[] = [];
  for (const enrolment of enrolments) {
    const { student, classSourceId } = enrolment;
    if (!student.sourceId.startsWith(DERIVED_ID_PREFIX)) continue;
    const key = `${student.schoolSourceId}\n${toNameKey(formatPersonName(student))}`;
    if (!firstClassIds.has(key)) firstClassIds.set(key, classSourceId);
    if (firstClassIds.get(key) !== classSourceId) repeats.push(enrolment);
  }
  if (!repeats[0]) return [];
  const subject = formatExamples(uniq(repeats.map(({ student }) => formatPersonName(student))));
  const reason = `Each row without a Student ID becomes its own student, and these names are in several classes: ${subject}. If they are the same student, add a Student ID column.`;
  return [{ file, line: repeats[0].line, reason, subject }];
}
