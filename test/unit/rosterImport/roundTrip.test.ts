import { mapValues, pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as writers from '../../support/rosters/formatWriters';
import { formatCsv, readFiles } from '../../support/rosters/uploads';

const RUN_OPTIONS = { seed: 20270108, numRuns: 40 };
const WORDS = [
  'Ana',
  'Zoë',
  "O'Neil",
  'de la Cruz',
  'Иван',
  '李',
  'محمد',
  'a, b',
  'a;b',
  'a|b',
  '"Bo"',
];

const nameArbitrary = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' '));
const idArbitrary = fc.stringMatching(/^[0-9e]{1,6}$/);

/** Records with distinct ids. `idPrefix` keeps the ids of different kinds apart. */
function generateRecords(idPrefix, fields) {
  const record = fc.record({ id: idArbitrary.map((id) => idPrefix + id), ...fields });
  return fc.uniqueArray(record, { selector: ({ id }) => id, minLength: 1, maxLength: 6 });
}

const pickId = (records) => fc.constantFrom(...records.map(({ id }) => id));
const makeNamesUnique = (records) =>
  records.map((record) => ({ ...record, name: `${record.name} ${record.id}` }));

const districtArbitrary = fc.gen().map((generate) => {
  const schools = makeNamesUnique(generate(generateRecords, '', { name: nameArbitrary }));
  const person = { schoolId: pickId(schools), firstName: nameArbitrary, lastName: nameArbitrary };
  const staff = generate(generateRecords, 't', person).map((member) => ({
    ...member,
    email: `${member.id}@juniper.example`,
  }));
  const classes = makeNamesUnique(
    generate(generateRecords, '', {
      schoolId: pickId(schools),
      name: nameArbitrary,
      period: fc.constantFrom('1', '02', '3,4'),
      teacherId: pickId(staff),
    }),
  );
  const students = generate(generateRecords, '', {
    ...person,
    grade: fc.constantFrom('KG', '07'),
  }).map((student, index) => {
    // The first student has a class, so that no table is empty.
    if (index === 0)
      return { ...student, schoolId: classes[0].schoolId, classIds: [classes[0].id] };
    const ownClasses = classes.filter(({ schoolId }) => schoolId === student.schoolId);
    return {
      ...student,
      classIds: generate(
        fc.subarray,
        ownClasses.map(({ id }) => id),
      ),
    };
  });
  return { schools, staff, classes, students };
});

const layoutArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  columnRanks: fc.array(fc.nat(), { minLength: 12, maxLength: 12 }),
});

function formatTables(tables, { columnRanks, ...options }) {
  return mapValues(tables, (rows) => {
    const names = Object.keys(rows[0]);
    const rankedNames = names.map((name, index) => ({ name, rank: columnRanks[index] }));
    const columns = sortBy(rankedNames, ['rank']).map(({ name }) => name);
    return formatCsv(rows, { ...options, columns });
  });
}

function checkAllDistricts(writeTables, assertSame) {
  const property = fc.asyncProperty(districtArbitrary, layoutArbitrary, async (district, layout) =>
    assertSame(await readFiles(formatTables(writeTables(district), layout)), district),
  );
  return fc.assert(property, RUN_OPTIONS);
}

const getFullName = ({ firstName, lastName }) => `${firstName} ${lastName}`;
const findName = (records, id) => records.find((record) => record.id === id).name;

test.each([
  ['OneRoster 1.1', writers.writeOneRoster],
  ['OneRoster 1.2', writers.writeOneRoster12],
  ['School Data Sync 1', writers.writeSchoolDataSync1],
  ['School Data Sync 2', writers.writeSchoolDataSync2],
  ['School Data Sync 2.1', writers.writeSchoolDataSync21],
  ['Clever', writers.writeClever],
])('any district written as %s reads back the same', (_formatName, writeTables) =>
  checkAllDistricts(writeTables, (roster, { schools, staff, classes, students }) => {
    expect(roster).toMatchObject({
      problems: [],
      schools: schools.map(({ id, name }) => ({ source_id: id, name })),
      staff: staff.map((member) => ({
        email: member.email,
        name: getFullName(member),
        schoolSourceIds: [member.schoolId],
      })),
      classes: classes.map(({ id, schoolId, name, period, teacherId }) => ({
        sourceId: id,
        schoolSourceId: schoolId,
        name,
        period,
        teachers: [{ email: `${teacherId}@juniper.example` }],
      })),
      students: students.map((student) => ({
        ...pick(student, ['firstName', 'lastName', 'grade']),
        sourceId: student.id,
        schoolSourceId: student.schoolId,
        enrolments: student.classIds.map((sourceId) => ({ sourceClass: { sourceId } })),
      })),
    });
  }),
);

test('any district written as a staff list reads back the same', () =>
  checkAllDistricts(writers.writeStaffList, (roster, { schools, staff }) => {
    expect(roster.staff).toMatchObject(
      staff.map((member) => ({
        email: member.email,
        name: getFullName(member),
        schoolSourceIds: [findName(schools, member.schoolId)],
      })),
    );
  }));

test('any district written as a student list reads back the same', () =>
  checkAllDistricts(writers.writeStudentList, (roster, { schools, classes, students }) => {
    expect(roster.students).toMatchObject(
      students.map((student) => ({
        ...pick(student, ['firstName', 'lastName', 'grade']),
        sourceId: student.id,
        schoolSourceId: findName(schools, student.schoolId),
        enrolments: student.classIds.map((id) => ({
          sourceClass: { name: findName(classes, id) },
        })),
      })),
    );
  }));
