import { expect, test } from './support/fixtures';

const ASSISTANCE_ALARM = { urgency: 'critical', sound: 'alarm_assistance' };

test('two calls from different rooms both reach the nurse and no other teacher @help', async ({
  openApp,
  pushes,
  district,
  school,
  teacher,
  colleague,
  nurse,
}) => {
  await district.addDevices([await district.addAccount(school)]);
  const [maya, ben, rosa] = await Promise.all([
    openApp(teacher),
    openApp(colleague),
    openApp(nurse),
  ]);

  await maya.startAction('Assistance', 'Room 12', 'Medical');
  await pushes.expect([nurse], {
    ...ASSISTANCE_ALARM,
    kind: 'start',
    body: expect.stringContaining('Medical · Room 12'),
  });
  await expect(ben.getBanner()).toContainText('Medical · Room 12');
  await ben.startAction('Assistance', 'Room 14', 'Fight');
  await ben.expectEventOpen('Assistance');
  await expect(ben.getText('An Assistance is already active')).toBeVisible();
  await ben.press('Send my call');

  await pushes.expect([nurse], { ...ASSISTANCE_ALARM, kind: 'need_help' });
  await rosa.openEvent('Assistance');
  await expect(rosa.getGroup('Maya Torres needs help')).toContainText('Room 12 · Medical');
  await expect(rosa.getGroup('Ben Okafor needs help')).toContainText('Room 14 · Fight');
  await expect.poll(() => rosa.sounds).toEqual(['alarm_assistance', 'alarm_assistance']);
  expect([...maya.sounds, ...ben.sounds]).toEqual([]);
});

test('the caller sees who is on the way @help', async ({ openApp, pushes, teacher, nurse }) => {
  const [maya, rosa] = await Promise.all([openApp(teacher), openApp(nurse)]);
  await maya.startAction('Assistance');
  await expect(maya.getGroup('Your call for help')).toContainText('Nobody has taken this call yet');

  await rosa.openEvent('Assistance');
  await rosa.press('On my way');

  await expect(maya.getGroup('Your call for help')).toContainText('Rosa Lindqvist is on the way');
  await pushes.expect([nurse], ASSISTANCE_ALARM);
});

test('a place added after the start reaches the call and the banner @help', async ({
  openApp,
  pushes,
  teacher,
  nurse,
}) => {
  const [maya, rosa] = await Promise.all([openApp(teacher), openApp(nurse)]);
  await maya.startAction('Assistance');

  await maya.press('More');
  await maya.press(/Add details/);
  await maya.page.getByRole('dialog').getByRole('checkbox', { name: 'Library' }).click();
  await maya.press('Save details');

  await expect(rosa.getBanner()).toContainText('Library');
  await rosa.openEvent('Assistance');
  await expect(rosa.getGroup('Maya Torres needs help')).toContainText('Library');
  await pushes.expect([nurse], ASSISTANCE_ALARM);
});

test('with no reachable team everyone at the school is alerted @help', async ({
  openApp,
  pushes,
  district,
  teacher,
  colleague,
  nurse,
  principal,
  director,
}) => {
  await district.addDevices([colleague, principal, director]);
  await district.addDevices([nurse], { alerts_allowed: false });
  const maya = await openApp(teacher);

  await maya.startAction('Assistance');

  await pushes.expect([colleague, nurse, principal], ASSISTANCE_ALARM);
});
