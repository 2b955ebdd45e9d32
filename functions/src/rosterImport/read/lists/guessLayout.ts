import { mapValues } from 'es-toolkit';
import type {
  ListField,
  ListKind,
  ListLayout,
} from '../../../../../domain/rosterImport/listColumns';
import type { ColumnNames, Table } from '../table';

/** Each of `names` after each of `prefixes`, and then on its own. */
function addPrefixes(prefixes: string[], names: string[]): string[] {
  return [...prefixes, ''].flatMap((prefix) => names.map((name) => `${prefix} ${name}`));
}

function createSharedColumnNames(subjects: string[]): ColumnNames<ListField> {
  const namePrefixes = [...subjects, 'legal'];
  return {
    firstName: addPrefixes(namePrefixes, [
      'first name',
      'given name',
      'forename',
      'first',
      'fname',
    ]),
    lastName: addPrefixes(namePrefixes, ['last name', 'family name', 'surname', 'last', 'lname']),
    fullName: [
      ...addPrefixes(subjects, [
        'full name',
        'name',
        'display name',
        'last first',
        'name last first',
      ]),
      ...subjects,
    ],
    school: [
      ...['school name', 'school', 'campus', 'building', 'site'],
      ...['school id', 'school code', 'school number', 'school local id', 'school sis id'],
    ],
    role: ['role', 'user type', 'type', 'job title', 'position'],
    status: [
      ...addPrefixes([...subjects, 'enrollment', 'enrolment', 'enroll', 'employment'], ['status']),
      ...['active', 'is active'],
    ],
  };
}

const STUDENT_SUBJECTS = ['student', 'pupil', 'child'];
const STAFF_SUBJECTS = ['staff', 'staff member', 'employee', 'teacher'];
const EMAIL_NAMES = ['email', 'email address', 'email addr', 'mail'];

export const LIST_COLUMN_NAMES: Record<ListKind, ColumnNames<ListField>> = {
  students: {
    ...createSharedColumnNames(STUDENT_SUBJECTS),
    id: [
      ...['student id', 'student number', 'student no', 'pupil id', 'local id', 'local student id'],
      ...['sis id', 'id', 'id number', 'admission number', 'state id', 'ssid', 'upn'],
    ],
    grade: ['grade', 'grade level', 'current grade', 'year group', 'gr'],
    className: [
      ...['class', 'class name', 'homeroom', 'homeroom name', 'hr', 'section', 'section name'],
      ...['advisory', 'form', 'reg group', 'classroom', 'room', 'homeroom teacher', 'teacher'],
      'teacher name',
    ],
    period: ['period', 'periods', 'class period', 'section period', 'per', 'block'],
    teacherEmail: ['teacher email', 'teacher email address', 'homeroom teacher email'],
  },
  staff: {
    ...createSharedColumnNames(STAFF_SUBJECTS),
    email: [
      ...addPrefixes([...STAFF_SUBJECTS, 'work', 'school', 'district', 'primary'], EMAIL_NAMES),
      ...['user principal name', 'username'],
    ],
    room: ['room', 'room number', 'classroom'],
  },
};

const STUDENT_HINT_PATTERN = /student|pupil|child|parent|guardian/i;
/** Names of departments, which are no sign of a student list. */
const DEPARTMENT_PATTERN =
  /childhood|(student|pupil|child).?(affairs|care|development|nutrition|services|support)/gi;

/** Any sign of students or guardians wins, because a staff list creates accounts. */
function guessKind(table: Table, columns: ListLayout['guessed_columns']): ListKind {
  const text = [table.fileName, ...table.headers].join(' · ');
  if (STUDENT_HINT_PATTERN.test(text.replace(DEPARTMENT_PATTERN, ''))) return 'students';
  if (/staff|employee|faculty|job.?title|position/i.test(text)) return 'staff';
  if (/teacher/i.test(table.fileName)) return 'staff';
  const hasStudentColumn =
    columns.students.grade !== undefined ||
    ![undefined, columns.staff.room, columns.staff.fullName].includes(columns.students.className);
  return hasStudentColumn || columns.staff.email === undefined ? 'students' : 'staff';
}

export function guessLayout(table: Table): ListLayout {
  const guessedColumns = mapValues(LIST_COLUMN_NAMES, (names) => table.findColumns(names));
  const kind = guessKind(table, guessedColumns);
  return {
    header_line: table.headerIndex + 1,
    headers: table.headers,
    mapping: { kind, columns: guessedColumns[kind] },
    guessed_columns: guessedColumns,
  };
}
