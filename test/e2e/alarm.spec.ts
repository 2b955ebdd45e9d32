import { eventsCollection } from '../../domain/events/event';
import { db, expect, test } from './support/fixtures';

const LOCKDOWN_ALARM = { kind: 'start', urgency: 'critical', sound: 'alarm_lockdown' };

test('a Hold cancelled at three seconds alerts nobody @acceptance-3', async ({
  openApp,
  school,
  teacher,
  colleague,
}) => {
  const [maya, ben] = await Promise.all([openApp(teacher), openApp(colleague)]);

  await maya.startAction('Hold');
  await expect(maya.page.getByRole('timer')).toHaveText(/[32]/);
  await maya.press('Cancel');

  await expect
    .poll(() => db.find(eventsCollection, { school_id: school.id }))
    .toMatchObject([{ type: 'hold', state: 'cancelled' }]);
  await maya.page.waitForTimeout(4_000);
  await expect(maya.getButton('Hold')).toBeVisible();
  await expect(maya.getBanner()).toBeHidden();
  await expect(ben.getBanner()).toBeHidden();
  expect(ben.sounds).toEqual([]);
});

test('a Lockdown sounds on every other phone within ten seconds @acceptance-4', async ({
  openApp,
  pushes,
  district,
  school,
  teacher,
  colleague,
  principal,
}) => {
  await district.addDevices([principal]);
  const [maya, ben] = await Promise.all([openApp(teacher), openApp(colleague)]);

  await maya.startAction('Lockdown');

  await pushes.expect([colleague, principal], {
    ...LOCKDOWN_ALARM,
    title: 'Lockdown at Cedar Ridge Elementary',
  });
  const [event] = await db.find(eventsCollection, { school_id: school.id });
  expect(event.state).toBe('active');
  expect(Date.now() - event.activated_at).toBeLessThan(10_000);
  await maya.expectEventOpen('Lockdown');
  await expect(ben.getBanner()).toContainText(/Lockdown\s*0:\d\d/);
  await expect.poll(() => ben.sounds).toEqual(['alarm_lockdown']);
  expect(maya.sounds).toEqual([]);
  expect(maya.vibrationCount).toBeGreaterThan(0);
});

test('a second Lockdown opens the first @acceptance-5', async ({
  openApp,
  district,
  school,
  teacher,
  colleague,
}) => {
  const lockdown = await district.addEvent(teacher);
  const ben = await openApp(colleague);

  await ben.startAction('Lockdown');

  await ben.expectEventOpen('Lockdown');
  await expect(ben.getText('A Lockdown is already active')).toBeVisible();
  await expect(ben.getText(/Started by Maya Torres/)).toBeVisible();
  const activeEvents = await db.find(eventsCollection, { school_id: school.id, state: 'active' });
  expect(activeEvents).toMatchObject([{ id: lockdown.id }]);
});

test('an Evacuate drill says DRILL everywhere and only chimes @acceptance-12', async ({
  openApp,
  pushes,
  teacher,
  principal,
}) => {
  const [maya, dana] = await Promise.all([openApp(teacher), openApp(principal)]);

  await dana.startAction('Evacuate', 'Drill');

  await pushes.expect([teacher], {
    title: 'Evacuate DRILL at Cedar Ridge Elementary',
    isDrill: true,
    urgency: 'normal',
    sound: 'chime',
  });
  await expect(maya.getBanner()).toContainText(/Evacuate\s*DRILL/);
  await expect.poll(() => maya.sounds).toEqual(['chime']);
  await dana.expectEventOpen('Evacuate DRILL');
  await dana.press('Back');
  await expect(dana.getBanner()).toContainText('DRILL');
});

test('the Events tab lists thirty days in the school’s timezone @events', async ({
  openApp,
  district,
  teacher,
}) => {
  const getPastNoon = (dayCount) => new Date().setUTCHours(12, 7) - dayCount * 86_400_000;
  const school = await district.addSchool({ timezone: 'America/Phoenix' });
  const viewer = await district.addAccount(school);
  const ended = { state: 'ended', school_id: school.id };
  await district.addEvent(teacher, { ...ended, type: 'secure', activated_at: getPastNoon(32) });
  const app = await openApp(viewer);
  await app.openTab('Events');
  await expect(app.getText('No events in the last 30 days.')).toBeVisible();

  await district.addEvent(teacher, { ...ended, type: 'hold', activated_at: getPastNoon(28) });

  await expect(app.getButton(/Hold.*Ended.*Cedar Ridge Elementary.*5:07\sAM/)).toBeVisible();
});
