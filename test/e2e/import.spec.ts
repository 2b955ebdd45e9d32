import { readFileSync } from 'node:fs';
import { accountsCollection } from '../../domain/accounts/account';
import { MAX_UPLOAD_BYTES } from '../../domain/rosterImport/limits';
import { studentsCollection } from '../../domain/schools/roster';
import { schoolsCollection } from '../../domain/schools/school';
import { writeClever, writeOneRoster } from '../support/rosters/formatWriters';
import { createSourceDistrict } from '../support/rosters/sourceDistrict';
import { zipFiles } from '../support/rosters/uploads';
import {
  chooseFiles,
  DESKTOP,
  getSwitch,
  openDistrictRows,
  pickOption,
  pressRow,
} from './support/districtSteps';
import { db, expect, test } from './support/fixtures';

async function applyImport(app) {
  await app.press('Apply import');
  await expect(app.getText('Import complete')).toBeVisible();
}

test('an imported teacher signs in and takes roll of an imported class @import', async ({
  openApp,
  pushes,
  district,
  director,
}) => {
  const source = createSourceDistrict(`${district.id}.example`);
  source.staff[1].email = '';
  await district.addSchool({ name: 'Juniper Hill Elementary' });
  const victor = await openApp(director, DESKTOP);
  await openDistrictRows(victor, 'Import');

  await chooseFiles(victor, zipFiles(writeOneRoster(source)));
  await expect(victor.getButton(/^Juniper Hill/)).toContainText(/Students\s*3 added/);
  await expect(victor.getButton(/^users.csv, line 3/)).toContainText('No valid email address');
  await expect(victor.getButton('Apply import')).toBeDisabled();
  await pickOption(victor, 'Timezone', 'America/Denver');
  await applyImport(victor);

  const [teacher] = await db.find(accountsCollection, { email: source.staff[2].email });
  const school = await db.get(schoolsCollection, teacher.school_id);
  const principal = await district.addAccount(school, { role: 'school_admin' });
  await district.addEvent(principal, { type: 'evacuate' });
  const [greta, dana] = await Promise.all([openApp(teacher), openApp(principal)]);
  await dana.openEvent('Evacuate');
  await dana.press('Start Roll Call');
  await dana.press('Start 1 roll call');
  await pushes.expect([teacher], { kind: 'roll_call' });
  await greta.openTab('Roll Calls');
  await pressRow(greta, 'Science');
  await expect(greta.getGroup('Theo Brandt')).toBeVisible();
  await greta.select('Present');
  await greta.press('Submit');
  await expect(greta.getText(/Sent by Greta Lund/)).toBeVisible();
});

test('a second file shows exactly its leaver, newcomer and move @import', async ({
  openApp,
  district,
  director,
}) => {
  const source = createSourceDistrict(`${district.id}.example`);
  for (const { name } of source.schools) await district.addSchool({ name });
  const victor = await openApp(director);
  await openDistrictRows(victor, 'Import');
  await chooseFiles(victor, writeClever(source));
  await applyImport(victor);

  source.students[0] = { ...source.students[0], id: '500', firstName: 'Noor', lastName: 'Aziz' };
  source.students[1].classIds = ['c2'];
  await victor.press('Import another');
  await chooseFiles(victor, writeClever(source));

  for (const counter of ['Added 1', 'Changed 1', 'Leaving 1']) {
    await expect(victor.getGroup(counter)).toBeVisible();
  }
  await pressRow(victor, 'Juniper Hill');
  await expect(victor.page.getByRole('dialog').getByRole('group')).toHaveText([
    /^Zoë Muñoz.*Leaving/,
    /^Amir Haddad.*Leaves Grade 4 Otters · Joins Grade 4 Herons/,
    /^Noor Aziz.*Added/,
  ]);
  await victor.press('Close');
  await victor.press('Apply import');
  await getSwitch(victor, 'Deactivate 1 student').click();
  await victor.pressInDialog('Apply');

  await expect(victor.getText('Import complete')).toBeVisible();
  const students = await db.find(studentsCollection, { district_id: district.id });
  expect(students.filter(({ active }) => !active)).toMatchObject([{ first_name: 'Zoë' }]);
});

test('confirming student leavers leaves staff leavers enabled @import', async ({
  openApp,
  district,
  director,
}) => {
  const source = createSourceDistrict(`${district.id}.example`);
  const [school] = await Promise.all(
    source.schools.map(({ name }) => district.addSchool({ name })),
  );
  const nurse = await district.addAccount(school, { source: 'import' });
  const [student] = await district.addStudents(await district.addClass(school), [
    { source_id: '900' },
  ]);
  const victor = await openApp(director);
  await openDistrictRows(victor, 'Import');
  await chooseFiles(victor, writeClever(source));

  await victor.press('Apply import');
  await getSwitch(victor, 'Deactivate 1 student').click();
  await expect(getSwitch(victor, 'Deactivate 1 staff member')).not.toBeChecked();
  await victor.pressInDialog('Apply');

  await expect(victor.getText('Import complete')).toBeVisible();
  expect((await db.get(studentsCollection, student.id)).active).toBe(false);
  expect((await db.get(accountsCollection, nurse.id)).enabled).toBe(true);
});

test('a plain list is imported once its columns and school are chosen @import', async ({
  openApp,
  school,
  director,
}) => {
  const victor = await openApp(director);
  await openDistrictRows(victor, 'Import');

  await chooseFiles(victor, { 'lista.csv': 'Alumno;Grupo\nCruz, Ana;4A\n' });
  await expect(victor.getText('Check the columns')).toBeVisible();
  await pickOption(victor, 'Full name', 'Alumno');
  await pickOption(victor, 'Import into', school.name);
  await expect(victor.getButton(/^Cedar Ridge/)).toContainText('1 student with no class');
  await applyImport(victor);

  expect(await db.find(studentsCollection, { school_id: school.id })).toMatchObject([
    { first_name: 'Ana', last_name: 'Cruz' },
  ]);
});

test('a file over the limit is refused, and a template is at hand @import', async ({
  openApp,
  director,
}) => {
  const victor = await openApp(director);
  await openDistrictRows(victor, 'Import');

  await chooseFiles(victor, { 'everyone.csv': Buffer.alloc(MAX_UPLOAD_BYTES + 1) });
  await expect(victor.getText('That is over the 20 MB limit.')).toBeVisible();
  const [download] = await Promise.all([
    victor.page.waitForEvent('download'),
    pressRow(victor, 'Staff template'),
  ]);

  expect(readFileSync(await download.path(), 'utf8')).toContain('First name,Last name,Email');
});
