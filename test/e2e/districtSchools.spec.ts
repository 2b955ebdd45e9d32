import {
  DESKTOP,
  getSwitch,
  openDistrictRows,
  pickOption,
  pressRow,
  saveSheet,
} from './support/districtSteps';
import { expect, test } from './support/fixtures';

async function typeStudent(app, firstName: string, lastName: string) {
  await expect(app.getField('First name')).toBeFocused();
  await app.page.keyboard.type(`${firstName}\n`);
  await expect(app.getField('Last name')).toBeFocused();
  await app.page.keyboard.type(`${lastName}\n`);
}

test('a class is typed in from the keyboard, and a failed entry is kept @district', async ({
  openApp,
  school,
  teacher,
  director,
}) => {
  const victor = await openApp(director, DESKTOP);
  await openDistrictRows(victor, school.name, 'Classes', 'Add class');
  await victor.getField('Class name').fill('Grade 4B');
  await pickOption(victor, 'Homeroom staff', teacher.display_name);
  await saveSheet(victor);
  await pressRow(victor, 'Grade 4B Maya Torres');
  await victor.press('Add students');
  await victor.context.route('**/musterbell-district', (route) => route.abort(), { times: 1 });

  await typeStudent(victor, 'Ines', 'Abara');
  await typeStudent(victor, 'Theo', 'Brandt');
  await typeStudent(victor, 'Wen', 'Chao');
  await expect(victor.getGroup('Ines Abara')).toContainText('Not added');
  await victor.press('Retry');
  await expect(victor.getText(/^Added$/)).toHaveCount(3);
  await victor.press('Close');

  await expect(victor.getText('3 active students')).toBeVisible();
});

test('students are moved and deactivated, and outlive their deleted class @district', async ({
  openApp,
  district,
  school,
  director,
}) => {
  await district.addClass(school, { name: 'Grade 3B' });
  await district.addStudents(await district.addClass(school), [
    { first_name: 'Ines' },
    { first_name: 'Theo' },
    { first_name: 'Wen' },
  ]);
  const victor = await openApp(director);
  await openDistrictRows(victor, school.name, 'Classes', 'Grade 3A', 'Ines');

  await pickOption(victor, 'Home class', 'Grade 3B');
  await saveSheet(victor);
  await pressRow(victor, 'Theo');
  await getSwitch(victor, 'Active').click();
  await saveSheet(victor);
  await pressRow(victor, 'Class details');
  await victor.press('Delete class');
  await victor.press('Delete');
  await expect(victor.getButton(/^Grade 3/)).toHaveText([/Grade 3B/]);
  await victor.press('Back');
  await pressRow(victor, 'Students');

  await expect(victor.getButton(/^Ines/)).toContainText('Grade 3B');
  await expect(victor.getButton(/^Wen/)).toContainText('No class');
  await victor.select('Inactive');
  await expect(victor.getButton(/^(Ines|Theo|Wen)/)).toHaveText([/Theo/]);
});

test('a procedure copied to another school reaches its staff @district', async ({
  openApp,
  district,
  teacher,
  director,
}) => {
  const sourceSchool = await district.addSchool({ name: 'Harbor Point Middle' });
  const [maya, victor] = await Promise.all([openApp(teacher), openApp(director)]);
  await openDistrictRows(victor, sourceSchool.name, 'Actions', 'Edit Hold');

  await victor.getField('Procedure').fill('Close the blue doors.');
  await victor.select('Staff');
  await saveSheet(victor);
  await victor.press('Copy to other schools');
  await victor.select('Cedar Ridge Elementary');
  await saveSheet(victor, 'Copy');

  await maya.press('Hold');
  await expect(maya.getText('Close the blue doors.')).toBeVisible();
  await expect(maya.page.getByRole('radio', { name: 'Drill' })).toBeVisible();
});
