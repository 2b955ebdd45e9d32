import { expect } from '@playwright/test';
import { writeOneRoster } from '../../support/rosters/formatWriters';
import { createSourceDistrict } from '../../support/rosters/sourceDistrict';
import { zipFiles } from '../../support/rosters/uploads';
import { createOverrides } from '../../support/testSchool';
import { chooseFiles, pressRow } from './districtSteps';

/** Each key is a row or button to press; its value is what to visit from the screen or sheet that opens. */
const DISTRICT_TAB = {
  'Cedar Ridge Elementary': {
    Details: {},
    Actions: { 'Copy to other schools': {} },
    'Response team': {},
    Classes: { 'Add class': {}, 'Grade 3A': { 'Add students': {} } },
    Students: { Ines: {} },
  },
  Accounts: { 'Add account': {}, 'Maya Torres': {} },
  Readiness: {},
  'Drill log': {},
};
const PROFILE_TAB = { 'Sound check': {}, Help: {}, Privacy: {}, About: {} };

async function visitRows(app, rows, inspect) {
  for (const [title, childRows] of Object.entries(rows)) {
    await pressRow(app, title);
    await inspect(title);
    await visitRows(app, childRows, inspect);
    await app.press((await app.getButton('Close').isVisible()) ? 'Close' : 'Back');
  }
}

/** Takes a district administrator through each screen of theirs, and calls `inspect` with its name. */
export async function visitDistrictScreens({ app, district, school, teacher, director, inspect }) {
  await district.addSchool({ name: 'Harbor Point Middle School' });
  await district.addAccounts(school, [
    { is_responder: true },
    { role: 'school_admin' },
    { enabled: false },
  ]);
  const classGroup = await district.addClass(school, { homeroom_staff_id: teacher.id });
  await district.addStudents(classGroup, [{ first_name: 'Ines' }, ...createOverrides(4)]);
  await app.signIn(director.email);
  await inspect('Choose a school');

  await app.openTab('Profile');
  await visitRows(app, PROFILE_TAB, inspect);
  await app.openTab('District');
  await inspect('District Admin');
  await visitRows(app, DISTRICT_TAB, inspect);

  await pressRow(app, 'Import');
  await inspect('Import');
  await chooseFiles(app, zipFiles(writeOneRoster(createSourceDistrict(`${district.id}.example`))));
  await expect(app.getButton('Apply import')).toBeVisible();
  await inspect('Import preview');
}
