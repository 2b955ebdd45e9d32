import { DistrictBuilder } from '../../dev/sample/districtBuilder';
import { accountsCollection } from '../../domain/accounts/account';
import { db, expect, test } from './support/fixtures';

function readAuthKeys(app) {
  return app.page.evaluate(() =>
    Object.keys(localStorage).filter((key) => key.includes('authUser')),
  );
}

test('an account that no district lists is turned away @acceptance-2', async ({ launchApp }) => {
  const stranger = await launchApp();

  await stranger.submitSignIn('stranger@gmail.com');

  await expect(
    stranger.getText('Your account is not approved by a participating district'),
  ).toBeVisible();
  await expect(stranger.getButton('Continue with Google')).toBeVisible();
  expect(await readAuthKeys(stranger)).toEqual([]);
});

test('a teacher signs in with Microsoft and stays signed in @sign-in', async ({
  launchApp,
  teacher,
}) => {
  const maya = await launchApp();

  await maya.signIn(teacher.email.toUpperCase(), 'Microsoft');
  await maya.restart();

  await expect(maya.getButton('Lockdown')).toBeVisible();
  expect(await readAuthKeys(maya)).toHaveLength(1);
  expect(await db.get(accountsCollection, teacher.id)).toMatchObject({ provider: 'microsoft' });
});

test('a slow approval spins for ten seconds and then offers Retry @sign-in', async ({
  launchApp,
  teacher,
}) => {
  const maya = await launchApp();
  await maya.context.route('**/musterbell-session', () => {}, { times: 1 });

  await maya.submitSignIn(teacher.email);
  await expect(maya.getText('Checking your account…')).toBeVisible();
  await expect(maya.getButton('Retry')).toBeVisible();
  expect(await readAuthKeys(maya)).toEqual([]);

  await maya.press('Retry');
  await expect(maya.getButton('Lockdown')).toBeVisible();
});

test('a person whom two districts list is asked which @sign-in', async ({ launchApp, teacher }) => {
  const otherDistrict = await DistrictBuilder.create(db, { name: 'Birch Lake Schools' });
  const otherSchool = await otherDistrict.addSchool({ name: 'Birch Lake High' });
  await otherDistrict.addAccount(otherSchool, { email: teacher.email });
  const maya = await launchApp();

  await maya.submitSignIn(teacher.email);
  await maya.press('Birch Lake Schools');

  await expect(maya.getText('Birch Lake High')).toBeVisible();
});
