import AxeBuilder from '@axe-core/playwright';
import { subHours } from 'date-fns';
import { writeNewSchool } from '../../functions/src/schools/schoolWrites';
import { createLinked } from '../support/testSchool';
import { db, expect, test } from './support/fixtures';

async function openReadiness(app) {
  await app.openTab('Profile');
  await app.press(/^Readiness/);
}

test('a principal sees by name each person whom an alarm would miss @reach', async ({
  openApp,
  district,
  school,
  principal,
}) => {
  const [, , muted, dormant, nonCritical, ready] = await district.addAccounts(school, [
    { display_name: 'Nora Quist' },
    ...['Paul Ibarra', 'Alma Reyes', 'Omar Haddad', 'Cleo Park', 'Rita Novak'].map((display_name) =>
      createLinked({ display_name }),
    ),
  ]);
  await district.addDevices([muted], { alerts_allowed: false });
  await district.addDevices([dormant], { updated_at: subHours(Date.now(), 61 * 24).getTime() });
  await district.addDevices([nonCritical], { critical_allowed: false });
  await district.addDevices([ready]);
  const dana = await openApp(principal);

  await openReadiness(dana);

  await expect(dana.getText('An alarm would reach 3 of 7 people')).toBeVisible();
  await expect(dana.getGroup('Nora Quist')).toContainText('Never signed in');
  await expect(dana.getGroup('Paul Ibarra')).toContainText('No phone');
  await expect(dana.getGroup('Alma Reyes')).toContainText('Alerts off');
  await expect(dana.getGroup('Omar Haddad')).toContainText('Last opened 61 days ago');
  await expect(dana.getGroup('Cleo Park')).toContainText('Critical alerts off');
  await expect(dana.getGroup('Rita Novak')).toBeHidden();
  const { violations } = await new AxeBuilder({ page: dana.page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
});

test('a teacher leaves the list by signing in @reach', async ({ openApp, teacher, principal }) => {
  const dana = await openApp(principal);
  await openReadiness(dana);
  await expect(dana.getGroup('Maya Torres')).toContainText('Never signed in');

  await openApp(teacher);
  await dana.press('Check again');

  await expect(dana.getText('Everyone is ready')).toBeVisible();
});

test('a district administrator finds the school and the class that are not ready @reach', async ({
  openApp,
  district,
  school,
  director,
}) => {
  await district.addAccount(school, { role: 'school_admin' });
  await district.addClass(school, { name: 'Grade 5B' });
  const batch = db.createBatch();
  writeNewSchool(batch, { ...school, id: `${school.id}-new`, name: 'Lakeview Academy' });
  await batch.commit();
  const victor = await openApp(director);
  await openReadiness(victor);

  await victor.select('Classes (1)');
  await expect(victor.getGroup('Grade 5B')).toContainText('Cedar Ridge Elementary');

  await victor.select('Schools');
  await victor.press(/^Lakeview Academy/);
  await expect(victor.getText('Add accounts in the District tab.')).toBeVisible();
  await expect(victor.getText('Lakeview Academy has no administrator')).toBeVisible();
  await expect(victor.getText('Lakeview Academy has no enabled action')).toBeVisible();
});

test('the notification test goes through the server and chimes once', async ({
  openApp,
  pushes,
  teacher,
}) => {
  const maya = await openApp(teacher);

  await maya.openTab('Profile');
  await maya.press(/^Send a test notification/);

  await pushes.expect([teacher], { kind: 'test', urgency: 'normal' });
  await expect(maya.getText('Sent to your iPhone')).toBeVisible();
  await expect.poll(() => maya.sounds).toEqual(['chime']);
});
