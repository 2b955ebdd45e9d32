import { mapKeys, omit } from 'es-toolkit';
import { expect, test } from 'vitest';
import { countRoster } from '../../../functions/src/rosterImport/read/roster';
import {
  writeClever,
  writeOneRoster,
  writeOneRoster12,
  writeSchoolDataSync1,
} from '../../support/rosters/formatWriters';
import { createSourceDistrict } from '../../support/rosters/sourceDistrict';
import { readFiles, zipFiles } from '../../support/rosters/uploads';

const EXPECTED_COUNTS = { schools: 2, staff: 3, classes: 3, students: 4, enrolments: 4 };

test('a zip with nested directories and macOS files is read', async () => {
  const tables = writeOneRoster(createSourceDistrict());
  const files = {
    ...mapKeys(tables, (_rows, name) => `exports/January/${name.toUpperCase()}`),
    '__MACOSX/exports/January/._users.csv': '\0\x05\x16\x07',
    'exports/.DS_Store': '\0\0\0\x01',
  };
  expect(countRoster(await readFiles(zipFiles(files)))).toEqual(EXPECTED_COUNTS);
});

test('an export without classes and enrolments gives its people', async () => {
  const tables = omit(writeOneRoster12(createSourceDistrict()), ['classes.csv', 'enrollments.csv']);
  expect(countRoster(await readFiles(tables))).toEqual({
    ...EXPECTED_COUNTS,
    classes: 0,
    enrolments: 0,
  });
});

test('a repeated enrolment counts once', async () => {
  const tables = writeOneRoster(createSourceDistrict());
  tables['enrollments.csv'].push(tables['enrollments.csv'][0]);
  expect(countRoster(await readFiles(tables))).toEqual(EXPECTED_COUNTS);
});

test.each([
  ['a guardian', { role: 'guardian' }, 'guardians are not imported'],
  ['an unknown role', { role: 'alumni' }, 'no staff or student role'],
  ['a row to be deleted', { status: 'tobedeleted' }, 'inactive'],
  ['a disabled staff user', { enabledUser: 'false' }, 'inactive'],
  ['staff without an address', { email: 'rkim' }, 'No valid email'],
  ['district office staff', { orgSourcedIds: 'the district' }, 'not belong to a school'],
])('%s is left out and reported', async (_case, overrides, expectedReason) => {
  const tables = writeOneRoster(createSourceDistrict());
  const users = tables['users.csv'];
  users.push({ ...users[0], sourcedId: 'extra', email: 'rkim@juniper.example', ...overrides });

  const roster = await readFiles(tables);

  expect(countRoster(roster)).toEqual(EXPECTED_COUNTS);
  expect(roster.problems).toMatchObject([
    { file: 'users.csv', line: 9, reason: expect.stringContaining(expectedReason) },
  ]);
});

test('a student with a staff role or a teaching enrolment is not staff', async () => {
  const tables = writeOneRoster12(createSourceDistrict());
  tables['users.csv'].find(({ sourcedId }) => sourcedId === '300').email = 'lena@juniper.example';
  tables['roles.csv'].unshift({ userSourcedId: '300', orgSourcedId: '010', role: 'aide' });
  tables['enrollments.csv'].find(({ userSourcedId }) => userSourcedId === '300').role = 'teacher';
  expect(countRoster(await readFiles(tables))).toEqual(EXPECTED_COUNTS);
});

test('a college is left out with everything that belongs to it', async () => {
  const tables = writeOneRoster(createSourceDistrict());
  tables['orgs.csv'].at(-1).type = 'college';

  const roster = await readFiles(tables);

  expect(countRoster(roster)).toEqual({
    schools: 1,
    staff: 2,
    classes: 2,
    students: 3,
    enrolments: 3,
  });
  expect(roster.problems[0].reason).toBe('Not a school: its type is “college”.');
});

test('a teacher and a student may share an id where they have separate files', async () => {
  const district = createSourceDistrict();
  district.students[3].id = 't1';

  const roster = await readFiles(writeSchoolDataSync1(district));

  expect(countRoster(roster)).toEqual(EXPECTED_COUNTS);
  expect(roster.classes[0].teachers).toMatchObject([{ email: 'imani@juniper.example' }]);
});

test('one address in Clever’s teachers and staff is one person at two schools', async () => {
  const staffRows = [{ School_id: '020', Staff_id: 's1', Staff_email: 'IMANI@juniper.example' }];
  const { staff } = await readFiles({
    ...writeClever(createSourceDistrict()),
    'staff.csv': staffRows,
  });
  expect(staff).toMatchObject([{ name: 'Imani Walsh', schoolSourceIds: ['010', '020'] }, {}, {}]);
});

test('a Clever staff file with only the district office leaves those rows out', async () => {
  const staffRows = [
    { School_id: 'DEFAULT_DISTRICT_OFFICE', Staff_id: 's1', Staff_email: 'it@juniper.example' },
  ];
  const { problems } = await readFiles({
    ...writeClever(createSourceDistrict()),
    'staff.csv': staffRows,
  });
  expect(problems).toMatchObject([{ file: 'staff.csv', line: 2 }]);
});

test.each([', ', ';'])(
  'periods separated by “%s” are all kept, comma-separated',
  async (separator) => {
    const periods = ['Monday 3', 'Tuesday 4', 'Wednesday 3', 'Thursday 4', 'Friday 3'];
    const district = createSourceDistrict();
    district.classes[0].period = periods.join(separator);
    expect((await readFiles(writeOneRoster(district))).classes[0].period).toBe(periods.join(','));
  },
);
