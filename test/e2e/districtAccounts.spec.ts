import { randomUUID } from 'node:crypto';
import { runCreateDistrict } from '../support/districtCommand';
import { createOverrides } from '../support/testSchool';
import {
  DESKTOP,
  getSwitch,
  openDistrictRows,
  pickOption,
  pressRow,
  saveSheet,
} from './support/districtSteps';
import { expect, test } from './support/fixtures';

const ACTION_TILE_NAME = /^(Hold|Secure|Lockdown|Evacuate|Shelter|Assistance)$/;

test('a new district adds a school, a teacher and Lockdown @acceptance-1', async ({
  launchApp,
}) => {
  const domain = `${randomUUID()}.example`;
  const command = runCreateDistrict({
    name: 'Birch Lake Schools',
    'admin-email': `victor@${domain}`,
    'admin-name': 'Victor Adeyemi',
  });
  expect(command.status, command.stderr).toBe(0);
  const victor = await launchApp(DESKTOP);
  await victor.signIn(`victor@${domain}`);

  await openDistrictRows(victor, 'Add school');
  await victor.getField('School name').fill('Birch Lake High');
  await pressRow(victor, 'Timezone');
  await victor.getField('Search').fill('denver');
  await pressRow(victor, 'Mountain Time');
  await saveSheet(victor);
  await pressRow(victor, 'Accounts');
  await victor.press('Add account');
  await victor.getField('Email').fill(`Maya@${domain}`);
  await victor.getField('Name').fill('Maya Torres');
  await saveSheet(victor);
  await victor.press('Back');
  await openDistrictRows(victor, 'Birch Lake High', 'Actions');
  await getSwitch(victor, 'Lockdown').click();

  const maya = await launchApp();
  await maya.signIn(`maya@${domain}`);
  await expect(maya.getButton(ACTION_TILE_NAME)).toHaveText([/Lockdown/]);
});

test('a disabled person’s open app signs out and keeps no data @district', async ({
  openApp,
  district,
  teacher,
  director,
}) => {
  await district.addEvent(teacher, { is_drill: true });
  const [maya, victor] = await Promise.all([openApp(teacher), openApp(director, DESKTOP)]);
  await maya.openEvent('Lockdown DRILL');
  await expect(maya.getText('Started by Maya Torres')).toBeVisible();
  const readStorage = () => maya.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Cedar Ridge');

  await openDistrictRows(victor, 'Accounts', 'Maya Torres');
  await getSwitch(victor, 'Enabled').click();
  await saveSheet(victor);

  await expect(maya.getText('your district changed your access')).toBeVisible();
  const accountData = [district.id, teacher.id, teacher.email, 'Cedar Ridge', 'lockdown'];
  await expect.poll(readStorage).not.toMatch(new RegExp(accountData.join('|')));
  await expect(victor.getButton(/^Maya Torres/)).toContainText('Disabled');
});

test('a deleted sender reads “Former staff” throughout an event @district', async ({
  openApp,
  pushes,
  district,
  school,
  teacher,
  principal,
  director,
}) => {
  await district.addStudents(await district.addClass(school, { homeroom_staff_id: teacher.id }), [
    {},
  ]);
  await district.addEvent(teacher, { type: 'hold', is_drill: true });
  const [maya, dana, victor] = await Promise.all(
    [teacher, principal, director].map((account) => openApp(account)),
  );
  await maya.openEvent('Hold DRILL');
  await maya.getField('Message').fill('Spill by the gym');
  await maya.press('Send message');
  await dana.openEvent('Hold DRILL');
  await dana.press('Start Roll Call');
  await dana.press(/^Start 1/);
  await expect(dana.page.getByRole('article')).toContainText('Maya Torres');
  await pushes.expect([principal], { kind: 'message' });
  await pushes.expect([teacher], { kind: 'roll_call' });

  await openDistrictRows(victor, 'Accounts', 'Maya Torres', 'Delete account');
  await victor.press('Delete');

  await expect(maya.getButton('Continue with Google')).toBeVisible();
  await expect(dana.getText('Started by Former staff')).toBeVisible();
  await expect(dana.page.getByRole('article')).toContainText(/Former staff\s*Spill by the gym/);
  await dana.select('Accountability');
  await dana.select('Students');
  await expect(dana.getGroup('Grade 3A')).toContainText('Former staff');
  await expect(dana.getText('Maya Torres')).toHaveCount(0);
});

test('a teacher whose sign-in is reset comes back with Microsoft @district', async ({
  openApp,
  teacher,
  director,
}) => {
  const [maya, victor] = await Promise.all([openApp(teacher), openApp(director)]);

  await openDistrictRows(victor, 'Accounts', 'Maya Torres', 'Reset sign-in');
  await victor.press('Reset');

  await expect(victor.getText('Sign-in reset.')).toBeVisible();
  await maya.signIn(teacher.email, 'Microsoft');
  await expect(maya.getButton('Lockdown')).toBeVisible();
});

test('a moved teacher gets the new school’s alarms and not the old one’s @district', async ({
  openApp,
  pushes,
  district,
  teacher,
  colleague,
  director,
}) => {
  const newSchool = await district.addSchool({ name: 'Harbor Point Middle' });
  const [maya, ben, victor] = await Promise.all([
    openApp(teacher),
    openApp(colleague),
    openApp(director),
  ]);

  await openDistrictRows(victor, 'Accounts', 'Maya Torres');
  await pickOption(victor, 'School', newSchool.name);
  await saveSheet(victor);
  await victor.press('Back');
  await expect(maya.getText(newSchool.name)).toBeVisible();
  await ben.startAction('Hold');
  await victor.openTab('Actions');
  await pressRow(victor, 'Choose a school');
  await victor.pressInDialog(newSchool.name);
  await victor.startAction('Evacuate');

  await pushes.expect([director], { kind: 'start', title: 'Hold at Cedar Ridge Elementary' });
  await pushes.expect([teacher], { kind: 'start', title: 'Evacuate at Harbor Point Middle' });
  await expect(maya.getBanner()).toContainText('Evacuate');
  await expect(maya.getBanner()).not.toContainText('Hold');
  await expect.poll(() => maya.sounds).toEqual(['alarm_evacuate']);
});

test('a waiting person is let in on assignment @district', async ({
  launchApp,
  openApp,
  district,
  school,
  director,
}) => {
  const newHire = await district.addAccount(null, { display_name: 'Nora Quist' });
  const [nora, victor] = await Promise.all([launchApp(), openApp(director)]);
  await nora.submitSignIn(newHire.email);
  await expect(nora.getText('Waiting for your school')).toBeVisible();

  await openDistrictRows(victor, 'Accounts', 'Nora Quist');
  await pickOption(victor, 'School', school.name);
  await saveSheet(victor);

  await expect(nora.getButton('Lockdown')).toBeVisible();
});

test('a refused account form keeps what was typed @district', async ({
  openApp,
  teacher,
  director,
}) => {
  const victor = await openApp(director);
  await openDistrictRows(victor, 'Accounts', 'Add account');

  await victor.getField('Email').fill(teacher.email.toUpperCase());
  await victor.press('Save');
  await expect(victor.getText('Name is required.')).toBeVisible();
  await victor.getField('Name').fill('Nora Quist');
  await victor.press('Save');
  await expect(victor.getText(`Maya Torres already uses ${teacher.email}.`)).toBeVisible();
  await victor.getField('Email').fill(`nora.${teacher.email}`);
  await victor.goOffline();
  await victor.press('Save');
  await expect(victor.page.getByRole('dialog')).toContainText('The server did not answer.');
  await victor.press('Close');
  await victor.press('Keep editing');
  await victor.goOnline();
  await saveSheet(victor);

  await expect(victor.getButton(/^Nora Quist/)).toContainText(`nora.${teacher.email}`);
});

test('an account beyond the first page is found by search, filter or scrolling @district', async ({
  openApp,
  district,
  school,
  director,
}) => {
  await district.addAccounts(school, [
    ...createOverrides(70, (index) => ({ display_name: `Aide ${index}` })),
    { display_name: 'Zoë Núñez', email: `office.${director.email}`, role: 'school_admin' },
  ]);
  const victor = await openApp(director, DESKTOP);
  await openDistrictRows(victor, 'Accounts');
  const searchField = victor.getField('Search name or email');
  const rows = victor.getButton(/@/);

  for (const searchText of ['zoe n', 'NUNEZ Z', 'Office.']) {
    await searchField.fill(searchText);
    await expect(rows).toHaveText([/Zoë Núñez/]);
    await searchField.clear();
    await expect(rows.first()).toContainText('Aide 0');
  }
  await victor.select('School administrator');
  await expect(rows).toHaveText([/Zoë Núñez/]);
  await victor.select('School administrator');
  await expect(rows.first()).toContainText('Aide 0');
  await expect(async () => {
    await victor.page.mouse.wheel(0, 2000);
    expect(await victor.getButton(/^Zoë/).isVisible()).toBe(true);
  }).toPass({ timeout: 30_000, intervals: [200] });
});

test('the response team gains a member, and loses one who moves @district', async ({
  openApp,
  district,
  school,
  teacher,
  nurse,
  director,
}) => {
  const newSchool = await district.addSchool({ name: 'Harbor Point Middle' });
  const victor = await openApp(director);

  await openDistrictRows(victor, 'Accounts', nurse.display_name);
  await expect(getSwitch(victor, 'Answers Assistance calls')).toBeChecked();
  await pickOption(victor, 'School', newSchool.name);
  await saveSheet(victor);
  await expect(victor.getButton(/^Rosa/)).not.toContainText('Response team');
  await victor.press('Back');
  await openDistrictRows(victor, school.name, 'Response team');
  await expect(victor.getText('No response team yet')).toBeVisible();
  await victor.press('Add team member');
  await pressRow(victor, teacher.display_name);

  await expect(victor.getButton('Remove Maya Torres')).toBeVisible();
});
