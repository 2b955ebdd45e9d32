import { range } from 'es-toolkit';
import { generateName } from '../../../dev/sample/names';

const CLASSES_PER_STUDENT = 7;
const STUDENTS_PER_SCHOOL = 600;
const STUDENTS_PER_CLASS = 25;
const STUDENTS_PER_STAFF_MEMBER = 10;

/** What a student information system knows, before it is written in one of the formats. */
export function createSourceDistrict(emailDomain = 'juniper.example') {
  const createStaff = (id, schoolId, firstName, lastName) => {
    const email = `${firstName.toLowerCase()}@${emailDomain}`;
    return { id, schoolId, firstName, lastName, email };
  };
  const createStudent = (id, schoolId, firstName, lastName, classIds) => {
    return { id, schoolId, firstName, lastName, grade: '4', classIds };
  };
  return {
    schools: [
      { id: '010', name: 'Juniper Hill Elementary' },
      { id: '020', name: 'Lakeshore Academy' },
    ],
    staff: [
      createStaff('t1', '010', 'Imani', 'Walsh'),
      createStaff('t2', '010', 'Pavel', 'Novak'),
      createStaff('t3', '020', 'Greta', 'Lund'),
    ],
    classes: [
      { id: 'c1', schoolId: '010', name: 'Grade 4 Otters', period: '1', teacherId: 't1' },
      { id: 'c2', schoolId: '010', name: 'Grade 4 Herons', period: '1', teacherId: 't2' },
      { id: 'c3', schoolId: '020', name: 'Science', period: '2', teacherId: 't3' },
    ],
    students: [
      createStudent('088516', '010', 'Zoë', 'Muñoz', ['c1']),
      createStudent('611e59', '010', 'Amir', 'Haddad', ['c1']),
      createStudent('300', '010', 'Lena', 'Fischer', ['c2']),
      createStudent('400', '020', 'Theo', 'Brandt', ['c3']),
    ],
  };
}

function generatePerson(index, id, schoolId) {
  const { first_name, last_name } = generateName(index);
  return { id, schoolId, firstName: first_name, lastName: last_name };
}

function generateSchool(schoolIndex, studentCount) {
  const schoolId = `school-${schoolIndex}`;
  const sectionCount = Math.ceil(studentCount / STUDENTS_PER_CLASS);
  const staff = range(Math.ceil(studentCount / STUDENTS_PER_STAFF_MEMBER)).map((index) => ({
    ...generatePerson(index, `staff-${schoolIndex}-${index}`, schoolId),
    email: `staff${index}@school${schoolIndex}.example`,
  }));
  const classes = range(sectionCount * CLASSES_PER_STUDENT).map((index) => ({
    id: `class-${schoolIndex}-${index}`,
    schoolId,
    name: `Section ${index}`,
    period: `${Math.floor(index / sectionCount) + 1}`,
    teacherId: staff[index % staff.length].id,
  }));
  const students = range(studentCount).map((index) => ({
    ...generatePerson(index, `${1_000_000 + schoolIndex * STUDENTS_PER_SCHOOL + index}`, schoolId),
    grade: `${9 + (index % 4)}`,
    classIds: range(CLASSES_PER_STUDENT).map(
      (period) => classes[period * sectionCount + ((index + period) % sectionCount)].id,
    ),
  }));
  return { school: { id: schoolId, name: `High School ${schoolIndex}` }, staff, classes, students };
}

export function generateSourceDistrict(studentCount) {
  const parts = range(Math.ceil(studentCount / STUDENTS_PER_SCHOOL)).map((index) =>
    generateSchool(
      index,
      Math.min(STUDENTS_PER_SCHOOL, studentCount - index * STUDENTS_PER_SCHOOL),
    ),
  );
  return {
    schools: parts.map((part) => part.school),
    staff: parts.flatMap((part) => part.staff),
    classes: parts.flatMap((part) => part.classes),
    students: parts.flatMap((part) => part.students),
  };
}

export function createTimezones({ schools }) {
  return Object.fromEntries(schools.map(({ id }) => [id, 'America/Denver']));
}
