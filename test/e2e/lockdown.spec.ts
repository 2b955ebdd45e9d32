import { addStatuses } from '../support/eventData';
import { createOverrides } from '../support/testSchool';
import { getMessage, getOwnStatus, markRestPresent, sendMessage } from './support/eventActions';
import { expect, test } from './support/fixtures';

const ALARM = { kind: 'start', urgency: 'critical', sound: 'alarm_lockdown' };
const SILENT = { urgency: 'silent', sound: null };
const HIDDEN_PHONES_WARNING = 'This will sound on the phones of people who are hiding';

test('yesterday’s unended Lockdown does not stop today’s alarm @lockdown', async ({
  openApp,
  pushes,
  district,
  teacher,
  colleague,
}) => {
  const forgotten = await district.addEvent(colleague, {
    activated_at: Date.now() - 24 * 3_600_000,
  });
  await addStatuses(district, forgotten, [teacher]);
  const [maya, ben] = await Promise.all([openApp(teacher), openApp(colleague)]);

  await maya.press('Lockdown');
  await expect(maya.getText('It started 1 day ago.')).toBeVisible();
  await maya.press('Alert everyone again');

  await pushes.expect([colleague], ALARM);
  await expect.poll(() => ben.sounds).toEqual(['alarm_lockdown']);
  await expect(maya.getText(/Started by Maya Torres/)).toBeVisible();
  await expect(getOwnStatus(maya), 'yesterday’s Safe does not count today').toBeHidden();
});

test('after the alarm, nothing up to and including the end makes a sound @lockdown', async ({
  openApp,
  pushes,
  district,
  school,
  teacher,
  principal,
}) => {
  await district.addStudents(
    await district.addClass(school, { homeroom_staff_id: teacher.id }),
    createOverrides(2),
  );
  const [maya, dana] = await Promise.all([openApp(teacher), openApp(principal)]);
  await maya.startAction('Lockdown');
  await pushes.expect([principal], ALARM);
  await Promise.all([maya.expectEventOpen('Lockdown'), dana.openEvent('Lockdown')]);
  await expect.poll(() => dana.sounds).toEqual(['alarm_lockdown']);
  const earlierVibrationCounts = [maya.vibrationCount, dana.vibrationCount];
  await expect(maya.page.locator('body')).toHaveCSS('background-color', 'rgb(0, 0, 0)');

  await maya.press('Door locked');
  await pushes.expect([principal], { ...SILENT, kind: 'message' });
  await sendMessage(dana, 'Police are here');
  await pushes.expect([teacher], { ...SILENT, kind: 'message' });
  await expect(getMessage(maya, 'Police are here')).toBeVisible();
  await maya.press('I Need Help');
  await pushes.expect([principal], { ...SILENT, kind: 'need_help' });
  await maya.press("I'm Safe");
  await pushes.expect([principal], { ...SILENT, kind: 'now_safe' });
  await dana.press('Start Roll Call');
  await dana.press('Start 1 roll call');
  await pushes.expect([teacher], { ...SILENT, kind: 'roll_call' });
  await maya.press('Take roll: Grade 3A');
  await markRestPresent(maya, 2);
  await maya.press('Submit');
  await maya.press('Back');
  await dana.endEvent();
  await pushes.expect([teacher], { ...SILENT, kind: 'end', body: 'Doors are opened in person.' });

  await expect(maya.getText('This Lockdown has ended')).toBeVisible();
  expect([maya.sounds, dana.sounds]).toEqual([[], ['alarm_lockdown']]);
  expect([maya.vibrationCount, dana.vibrationCount]).toEqual(earlierVibrationCounts);
});

test('a Secure changed to Lockdown and then ended is no all-clear, and its call stays in view @lockdown', async ({
  openApp,
  pushes,
  district,
  teacher,
  principal,
}) => {
  await district.addEvent(teacher, { type: 'secure' });
  const [maya, dana] = await Promise.all([openApp(teacher), openApp(principal)]);
  await Promise.all([maya.openEvent('Secure'), dana.openEvent('Secure')]);
  await maya.press('I Need Help');
  await pushes.expect([principal], { kind: 'need_help' });

  await dana.press('More');
  await dana.press(/Change to/);
  await dana.startAction('Lockdown');
  await pushes.expect([teacher], ALARM);
  await dana.press('Changed from Secure');
  await dana.press('End Event');
  await expect(dana.page.getByRole('dialog')).toContainText(/1 open call for help\s*Maya Torres/);
  await dana.pressInDialog('End Event');

  await pushes.expect([teacher], { ...SILENT, kind: 'end', body: 'Still active: Lockdown.' });
  await expect(maya.getText('Still active: Lockdown.')).toBeVisible();
  await expect(maya.getBanner()).toContainText('Lockdown');
  await dana.openEvent('Lockdown');
  await expect(dana.getGroup('Maya Torres needs help')).toBeVisible();
});

test('a mistaken start is flagged and ends as a false alarm @lockdown', async ({
  openApp,
  pushes,
  district,
  teacher,
  principal,
}) => {
  await district.addEvent(teacher);
  const [maya, dana] = await Promise.all([openApp(teacher), openApp(principal)]);
  await Promise.all([maya.openEvent('Lockdown'), dana.openEvent('Lockdown')]);

  await maya.press('More');
  await maya.press(/Started by mistake/);
  await maya.press('Tell the administrators');
  await pushes.expect([principal], { ...SILENT, kind: 'mistake' });
  await expect(dana.getText('Flagged as started by mistake')).toBeVisible();
  await dana.endEvent('False alarm');

  await pushes.expect([teacher], {
    ...SILENT,
    kind: 'end',
    body: expect.stringContaining('false alarm'),
  });
  await expect(maya.getText(/^False alarm$/)).toBeVisible();
});

test('starting anything during a Lockdown warns and offers I Need Help first @lockdown', async ({
  openApp,
  district,
  teacher,
}) => {
  await district.addEvent(teacher);
  const maya = await openApp(teacher);

  await maya.press('Assistance');
  await expect(maya.getText(HIDDEN_PHONES_WARNING)).toBeVisible();
  await expect(maya.getButton('Start')).toBeEnabled();
  await maya.press('I Need Help');

  await maya.expectEventOpen('Lockdown');
  await expect(getOwnStatus(maya)).toContainText(/Need Help.*Sent \d/);
});

test('an administrator’s pinned instruction shows to staff @lockdown', async ({
  openApp,
  district,
  teacher,
  principal,
}) => {
  await district.addEvent(teacher);
  const [maya, dana] = await Promise.all([openApp(teacher), openApp(principal)]);
  await Promise.all([maya.openEvent('Lockdown'), dana.openEvent('Lockdown')]);

  await dana.press('More');
  await dana.press(/Pin an instruction/);
  await dana.getField('Instruction').fill('Ignore the fire bell.');
  await dana.press('Pin');

  await expect(maya.page.getByRole('status', { name: 'Pinned instruction' })).toContainText(
    /Ignore the fire bell.*Dana Whitfield/,
  );
});
