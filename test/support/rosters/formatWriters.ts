// Each writer turns a source district into tables: lists of rows, by file name.

/** Fills the columns that must never be stored. */
export const PRIVATE_VALUE = 'private-value';

function listEnrolments({ students }) {
  return students.flatMap(({ id, schoolId, classIds }) =>
    classIds.map((classId) => ({ classId, personId: id, schoolId, role: 'student' })),
  );
}

function listAssignments({ classes }) {
  return classes.map(({ id, schoolId, teacherId }) => ({
    classId: id,
    personId: teacherId,
    schoolId,
    role: 'teacher',
  }));
}

function listPeople({ staff, students }) {
  return [
    ...staff.map((person) => ({ ...person, role: 'teacher' })),
    ...students.map((person) => ({ ...person, role: 'student' })),
  ];
}

/** The tables that OneRoster and School Data Sync 2 share, plus each version's own columns. */
function writeSharedTables(district, getUserColumns, schoolColumn) {
  return {
    'orgs.csv': [
      { sourcedId: 'the district', name: 'Juniper Unified', type: 'district', parentSourcedId: '' },
      ...district.schools.map(({ id, name }) => ({
        sourcedId: id,
        name,
        type: 'school',
        parentSourcedId: 'the district',
      })),
    ],
    'users.csv': listPeople(district).map((person) => ({
      sourcedId: person.id,
      givenName: person.firstName,
      familyName: person.lastName,
      password: PRIVATE_VALUE,
      ...getUserColumns(person),
    })),
    'classes.csv': district.classes.map(({ id, schoolId, name, period }) => ({
      sourcedId: id,
      title: name,
      periods: period,
      [schoolColumn]: schoolId,
    })),
    'enrollments.csv': [...listEnrolments(district), ...listAssignments(district)].map(
      ({ classId, personId, schoolId, role }, index) => ({
        sourcedId: `e${index}`,
        status: '',
        classSourcedId: classId,
        schoolSourcedId: schoolId,
        userSourcedId: personId,
        role,
      }),
    ),
  };
}

function writeRoles(district, getColumns) {
  return listPeople(district).map((person) => ({
    userSourcedId: person.id,
    orgSourcedId: person.schoolId,
    role: person.role,
    ...getColumns(person),
  }));
}

export function writeOneRoster(district) {
  return writeSharedTables(
    district,
    ({ role, schoolId, email, grade }) => ({ role, orgSourcedIds: schoolId, email, grades: grade }),
    'schoolSourcedId',
  );
}

export function writeOneRoster12(district) {
  return {
    ...writeSharedTables(
      district,
      ({ email, grade }) => ({ email, grades: grade }),
      'schoolSourcedId',
    ),
    'roles.csv': writeRoles(district, () => ({ roleType: 'primary' })),
  };
}

export function writeSchoolDataSync2(district) {
  return writeSharedTables(
    district,
    ({ role, schoolId, email, grade }) => ({
      role,
      orgSourcedIds: schoolId,
      username: email,
      grade,
    }),
    'orgSourcedId',
  );
}

export function writeSchoolDataSync21(district) {
  return {
    ...writeSharedTables(district, ({ email }) => ({ username: email, email: '' }), 'orgSourcedId'),
    'roles.csv': writeRoles(district, ({ grade }) => ({ grade, isPrimary: 'TRUE' })),
  };
}

export function writeSchoolDataSync1(district) {
  const writeIds = ({ id, schoolId }) => ({ 'SIS ID': id, 'School SIS ID': schoolId });
  const writePerson = (person) => ({
    ...writeIds(person),
    'First Name': person.firstName,
    'Last Name': person.lastName,
    Username: person.email,
    Grade: person.grade,
  });
  const writeMembership = ({ classId, personId }) => ({
    'Section SIS ID': classId,
    'SIS ID': personId,
  });
  return {
    'School.csv': district.schools.map(({ id, name }) => ({ 'SIS ID': id, Name: name })),
    'Student.csv': district.students.map(writePerson),
    'Teacher.csv': district.staff.map(writePerson),
    'Section.csv': district.classes.map((section) => ({
      ...writeIds(section),
      'Section Name': section.name,
      Periods: section.period,
    })),
    'StudentEnrollment.csv': listEnrolments(district).map(writeMembership),
    'TeacherRoster.csv': listAssignments(district).map(writeMembership),
  };
}

export function writeClever(district) {
  const writePerson = ({ schoolId, firstName, lastName }) => ({
    School_id: schoolId,
    First_name: firstName,
    Last_name: lastName,
  });
  return {
    'schools.csv': district.schools.map(({ id, name }) => ({ School_id: id, School_name: name })),
    'students.csv': district.students.map((person) => ({
      ...writePerson(person),
      Student_id: person.id,
      Grade: person.grade,
    })),
    'teachers.csv': district.staff.map((person) => ({
      ...writePerson(person),
      Teacher_id: person.id,
      Teacher_email: person.email,
    })),
    'sections.csv': district.classes.map(({ id, schoolId, name, period, teacherId }) => ({
      School_id: schoolId,
      Section_id: id,
      Name: name,
      Teacher_id: teacherId,
      Period: period,
    })),
    'enrollments.csv': listEnrolments(district).map(({ schoolId, classId, personId }) => ({
      School_id: schoolId,
      Section_id: classId,
      Student_id: personId,
    })),
  };
}

function getSchoolName({ schools }, schoolId) {
  return schools.find(({ id }) => id === schoolId).name;
}

export function writeStaffList(district) {
  const rows = district.staff.map(({ firstName, lastName, email, schoolId }) => ({
    'First name': firstName,
    'Last name': lastName,
    Email: email,
    School: getSchoolName(district, schoolId),
  }));
  return { 'list.csv': rows };
}

/** One row for each class of each student. */
export function writeStudentList(district) {
  const rows = district.students.flatMap((student) =>
    (student.classIds.length > 0 ? student.classIds : [null]).map((classId) => ({
      'Student ID': student.id,
      'First name': student.firstName,
      'Last name': student.lastName,
      School: getSchoolName(district, student.schoolId),
      Grade: student.grade,
      Class: district.classes.find(({ id }) => id === classId)?.name,
    })),
  );
  return { 'list.csv': rows };
}
