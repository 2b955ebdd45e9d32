import { describe, expect, test } from 'vitest';
import { accountsCollection } from '../../../domain/accounts/account';
import { directoryCollection } from '../../../domain/accounts/directory';
import { devicesCollection } from '../../../domain/push/device';
import { UNNAMED_SCHOOL_ID } from '../../../domain/rosterImport/preview';
import { studentsCollection } from '../../../domain/schools/roster';
import { writeOneRoster, writeStaffList } from '../../support/rosters/formatWriters';
import { createTestServer } from '../../support/testServer';
import { createImportedFixture, createImportFixture } from './importFixture';

const server = await createTestServer();
const { db } = server;

function updateDocument(collection, { id }, changes) {
  return db.createBatch().update(collection, id, changes).commit();
}

describe('leavers', () => {
  test('only a confirmed leaver is deactivated, and is not deleted', async () => {
    const { source, applyImport, findStored } = await createImportedFixture(server);
    source.students.splice(0, 2);
    await applyImport({ confirmed_leaver_ids: [(await findStored('Zoë')).id] });
    expect((await findStored('Zoë')).active).toBe(false);
    expect((await findStored('Amir')).active).toBe(true);
  });

  test('a staff leaver is disabled and loses their devices', async () => {
    const { district, source, applyWithLeavers, findStored } = await createImportedFixture(server);
    const [device] = await district.addDevices([await findStored('Imani')]);
    source.staff.shift();
    await applyWithLeavers();
    expect((await findStored('Imani')).enabled).toBe(false);
    expect(await db.get(devicesCollection, device.id)).toBeUndefined();
  });

  test('an administrator who is not in the file is not a leaver', async () => {
    const { source, findStored, listChanges } = await createImportedFixture(server);
    await updateDocument(accountsCollection, await findStored('Imani'), { role: 'school_admin' });
    source.staff.shift();
    expect(await listChanges({ tables: writeStaffList(source) })).toEqual([]);
  });

  test('one school’s staff list has no leavers among other schools, classes or students', async () => {
    const { source, listChanges } = await createImportedFixture(server);
    source.staff = source.staff.slice(0, 1);
    expect(await listChanges({ tables: writeStaffList(source) })).toEqual(['leaving Pavel Novak']);
  });

  test('a student whose row has an error is not a leaver', async () => {
    const { source, listChanges } = await createImportedFixture(server);
    Object.assign(source.students[0], { firstName: '', lastName: '' });
    expect(await listChanges()).toEqual([]);
  });

  test('a student who returns gets their record back', async () => {
    const { applyImport, findStored } = await createImportedFixture(server);
    const student = await findStored('Zoë');
    await updateDocument(studentsCollection, student, { active: false });
    await applyImport();
    expect(await findStored('Zoë')).toEqual(student);
  });
});

test('a school’s name overrides the link of its source id, with a warning', async () => {
  const { district, source, previewImport } = await createImportedFixture(server);
  const school = await district.addSchool({ name: 'Oak Street' });
  source.schools[1].name = school.name;

  const { schools, warnings } = await previewImport();

  expect(schools[1].id).toBe(school.id);
  expect(warnings).toEqual([expect.stringContaining('last imported into Lakeshore Academy')]);
});

describe('a class’s teacher', () => {
  test.each([
    ['works at another school', { schoolId: '020' }],
    ['has no email address', { email: '' }],
  ])('is removed, with a warning, if the new one %s', async (_case, overrides) => {
    const { source, previewImport, applyImport, findStored } = await createImportedFixture(server);
    source.staff.push({ ...source.staff[0], id: 't4', email: 'new@juniper.example', ...overrides });
    source.classes[0].teacherId = 't4';

    const { warnings } = await previewImport();
    await applyImport();

    expect(warnings).toEqual([expect.stringContaining('no teacher: Grade 4 Otters')]);
    expect((await findStored('Grade 4 Otters')).homeroom_staff_id).toBeNull();
  });

  test('is kept if the file names none', async () => {
    const { source, listChanges } = await createImportedFixture(server);
    const tables = writeOneRoster(source);
    tables['enrollments.csv'] = tables['enrollments.csv'].filter(({ role }) => role === 'student');
    expect(await listChanges({ tables })).toEqual([]);
  });
});

describe('accounts', () => {
  test('a disabled account that the file lists gives a warning', async () => {
    const { source, previewImport, findStored } = await createImportedFixture(server);
    await updateDocument(accountsCollection, await findStored('Imani'), { enabled: false });
    const { warnings } = await previewImport({ tables: writeStaffList(source) });
    expect(warnings).toEqual([expect.stringContaining('1 disabled account: Imani Walsh')]);
  });

  test('a rename and a move reach the directory and the devices', async () => {
    const { district, source, applyImport, findStored, listChanges } =
      await createImportedFixture(server);
    const account = await findStored('Imani');
    const [device] = await district.addDevices([account]);
    Object.assign(source.staff[0], { lastName: 'Okoro', schoolId: '020' });

    await applyImport();

    expect((await db.get(directoryCollection, account.id)).display_name).toBe('Imani Okoro');
    expect((await db.get(devicesCollection, device.id)).school_id).toBe(
      (await findStored('Lakeshore')).id,
    );
    expect(await listChanges()).toEqual([]);
  });

  test.each([
    ['a disabled account', { enabled: false }],
    ['a school administrator', { role: 'school_admin' }],
    ['a district administrator', { role: 'district_admin' }],
    ['a hand-entered account', { source: 'manual' }],
  ])('%s keeps its role, school and state', async (_case, changes) => {
    const { source, applyImport, findStored } = await createImportedFixture(server);
    const account = await findStored('Imani');
    await updateDocument(accountsCollection, account, changes);
    source.staff[0].schoolId = '020';
    await applyImport();
    expect(await findStored('Imani')).toEqual({ ...account, ...changes });
  });
});

describe('students', () => {
  test('a student who moves school keeps their record', async () => {
    const { source, applyImport, findStored } = await createImportedFixture(server);
    const [student, classGroup] = await Promise.all(['Zoë', 'Science'].map(findStored));
    Object.assign(source.students[0], { schoolId: '020', classIds: ['c3'] });
    await applyImport();
    expect(await findStored('Zoë')).toMatchObject({
      id: student.id,
      school_id: classGroup.school_id,
      class_ids: [classGroup.id],
    });
  });

  test('a student with classes at two schools is on the roster of each', async () => {
    const { source, applyImport, loadStored, listChanges } = await createImportedFixture(server);
    source.students[0].classIds.push('c3');
    await applyImport();
    const records = (await loadStored()).students.filter(({ source_id }) => source_id === '088516');
    expect(new Set(records.map(({ school_id }) => school_id)).size).toBe(2);
    expect(await listChanges()).toEqual([]);
  });

  test('a namesake with another id is added', async () => {
    const { source, listChanges } = await createImportedFixture(server);
    source.students.push({ ...source.students[0], id: '88516' });
    expect(await listChanges()).toEqual(['added Zoë Muñoz']);
  });

  test('another school’s child with the same id is not taken over', async () => {
    const { listChanges } = await createImportedFixture(server);
    const tables = { 'list.csv': 'ID,Name,School\n300,Noor Aziz,Oak Street' };
    expect(await listChanges({ tables })).toEqual(['added Noor Aziz']);
  });

  test('a student with no class is kept and pointed out', async () => {
    const { source, previewImport, applyImport, findStored } = await createImportFixture(server);
    source.students[0].classIds = [];
    expect((await previewImport()).schools[0].students_without_class).toEqual(['Zoë Muñoz']);
    await applyImport();
    expect(await findStored('Zoë')).toMatchObject({ active: true, class_id: null });
  });

  test('an enrolments file without rows keeps the classes', async () => {
    const { source, listChanges } = await createImportedFixture(server);
    const tables = { ...writeOneRoster(source), 'enrollments.csv': 'classSourcedId,userSourcedId' };
    expect(await listChanges({ tables })).toEqual([]);
  });

  test('a list without a class column keeps the classes', async () => {
    const { findStored, listChanges } = await createImportedFixture(server);
    const school_matches = { [UNNAMED_SCHOOL_ID]: (await findStored('Lakeshore')).id };
    const tables = { 'list.csv': 'ID,Name\n400,Theo Brandt' };
    expect(await listChanges({ tables, school_matches })).toEqual([]);
  });
});

describe('hand-entered records', () => {
  test('are not leavers, and keep their imported members', async () => {
    const { district, findStored, listChanges } = await createImportedFixture(server);
    const [school, student] = await Promise.all(['Juniper', 'Zoë'].map(findStored));
    const classGroup = await district.addClass(school);
    await district.addAccount(school);
    await district.addStudents(classGroup, [{}]);
    await updateDocument(studentsCollection, student, {
      class_ids: [student.class_id, classGroup.id],
    });
    expect(await listChanges()).toEqual([]);
  });

  test('a school of the same name is used, not duplicated', async () => {
    const { district, applyImport, findStored } = await createImportFixture(server);
    const school = await district.addSchool({ name: 'LAKESHORE ACADEMY' });
    await applyImport();
    expect((await findStored('Theo')).school_id).toBe(school.id);
  });

  test('a school that the person matched is remembered', async () => {
    const { district, applyImport, previewImport } = await createImportFixture(server);
    const school = await district.addSchool({ name: 'The Lake School' });
    await applyImport({ school_matches: { '020': school.id } });
    expect((await previewImport()).schools[1]).toMatchObject({ id: school.id, changes: [] });
  });
});
