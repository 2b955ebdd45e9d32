import { compact, union, unionBy, uniq } from 'es-toolkit';
import { TEXT_LIMITS } from '../../../../domain/fields';
import type { ListLayout } from '../../../../domain/rosterImport/listColumns';
import type { SourceSchool, Term } from '../../../../domain/rosterImport/preview';
import type { Problem, Roster, SourceClass, SourceStaff, SourceStudent } from './roster';
import { createContentError } from './rosterFileError';
import type { RowLocation } from './table';

export const REASONS = {
  inactive: 'Marked inactive or to be deleted.',
  noId: 'The ID is empty.',
  noName: 'The student has no name.',
  noEmail: 'No valid email address, so this person could not sign in.',
  noSchool: 'The school is empty.',
  duplicateId: 'An earlier row has the same ID with different details.',
} as const;

/** An id that a spreadsheet formatted as a number: 6.11E+61, 88516.0 or 88,516, but not 611e59. */
const FORMATTED_NUMBER_PATTERN = /^(\d([.,]\d+)?E\+\d+|\d+\.0|\d{1,3}(,\d{3})+)$/i;

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

function truncateOptionalText(text: string | null, maxLength: number): string | null {
  return text ? truncateText(text, maxLength) : null;
}

/** Joins the periods in `cells` as "3,4". The length limit applies to each, so that none is lost. */
function joinPeriods(cells: (string | null)[]): string | null {
  const periods = compact(cells)
    .flatMap((cell) => cell.split(/[,;|]/))
    .map((period) => truncateText(period.trim(), TEXT_LIMITS.period));
  return uniq(compact(periods)).join(',') || null;
}

/** Collects the records of any format, and applies the rules that all formats share. */
export class RosterBuilder {
  readonly schools = new Map<string, SourceSchool>();
  readonly terms = new Map<string, Term>();
  readonly classes = new Map<string, SourceClass>();
  readonly students = new Map<string, SourceStudent>();
  readonly unreadableStudentIds = new Set<string>();
  readonly problems: Problem[] = [];
  readonly warnings: Problem[] = [];
  deltaProblem: Problem | null = null;
  private readonly staff = new Map<string, SourceStaff>();

  /** `list` is null for an export. */
  constructor(private readonly list: ListLayout | null) {}

  skipRow({ file, line }: RowLocation, reason: string, subject = ''): void {
    this.problems.push({ file, line, reason, subject });
  }

  addSchool(key: string, sourceId: string, name: string): SourceSchool {
    const school = { source_id: sourceId, name: truncateText(name, TEXT_LIMITS.schoolName) };
    this.schools.set(key, school);
    return school;
  }

  /** Rows with one address are one person, who may work at several schools. */
  addStaff({ email, name, room, schoolSourceIds }: SourceStaff): void {
    const earlier = this.staff.get(email);
    this.staff.set(email, {
      email,
      name: earlier?.name || truncateText(name, TEXT_LIMITS.displayName),
      room: earlier?.room ?? truncateOptionalText(room, TEXT_LIMITS.location),
      schoolSourceIds: union(earlier?.schoolSourceIds ?? [], schoolSourceIds),
    });
  }

  /** A repeated `key` adds its periods, terms and teachers to the earlier class. */
  addClass(key: string, fields: SourceClass): SourceClass {
    const sourceClass = this.classes.get(key) ?? {
      ...fields,
      name: truncateText(fields.name, TEXT_LIMITS.className),
      room: truncateOptionalText(fields.room, TEXT_LIMITS.location),
    };
    sourceClass.period = joinPeriods([sourceClass.period, fields.period]);
    sourceClass.termIds = union(sourceClass.termIds, fields.termIds);
    sourceClass.teachers = unionBy(sourceClass.teachers, fields.teachers, ({ email }) => email);
    sourceClass.hasTeacherReference ||= fields.hasTeacherReference;
    this.classes.set(key, sourceClass);
    return sourceClass;
  }

  /** Returns undefined if the row is left out. A repeated `key` and name is the same student. */
  addStudent(
    row: RowLocation,
    key: string,
    fields: Omit<SourceStudent, 'enrolments'>,
  ): SourceStudent | undefined {
    const { sourceId, schoolSourceId } = fields;
    if (FORMATTED_NUMBER_PATTERN.test(sourceId)) {
      throw createContentError(
        `${row.file}, line ${row.line}: a spreadsheet has turned the ID into the number ${sourceId}. Export it again with the ID column as text.`,
        this.list,
      );
    }
    const firstName = truncateText(fields.firstName, TEXT_LIMITS.studentName);
    const lastName = truncateText(fields.lastName, TEXT_LIMITS.studentName);
    if (firstName === '' && lastName === '') {
      this.unreadableStudentIds.add(sourceId);
      this.skipRow(row, REASONS.noName);
      return undefined;
    }
    const earlier = this.students.get(key);
    if (earlier) {
      if (earlier.firstName === firstName && earlier.lastName === lastName) return earlier;
      this.skipRow(row, REASONS.duplicateId, `${firstName} ${lastName}`);
      return undefined;
    }
    const grade = truncateOptionalText(fields.grade, TEXT_LIMITS.grade);
    const student = { sourceId, schoolSourceId, firstName, lastName, grade, enrolments: [] };
    this.students.set(key, student);
    return student;
  }

  build(formatName: string): Roster {
    return {
      formatName,
      list: this.list,
      schools: [...this.schools.values()],
      terms: [...this.terms.values()],
      staff: [...this.staff.values()],
      classes: [...this.classes.values()],
      students: [...this.students.values()],
      unreadableStudentIds: this.unreadableStudentIds,
      problems: this.problems,
      warnings: this.warnings,
      deltaProblem: this.deltaProblem,
    };
  }
}
