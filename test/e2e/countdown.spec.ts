import { eventsCollection } from '../../domain/events/event';
import { db, expect, test } from './support/fixtures';

const NO_CONNECTION = 'No connection. Use your building alarm and call emergency services.';

async function readEventStates(school) {
  const events = await db.find(eventsCollection, { school_id: school.id });
  return events.map((event) => event.state);
}

/** Presses Start once the function is warm, and waits until the server has the countdown. */
async function beginCountdown(app, label) {
  const waitForAnswer = () => app.page.waitForResponse('**/musterbell-alarm');
  await Promise.all([waitForAnswer(), app.press(label)]);
  await Promise.all([waitForAnswer(), app.press('Start')]);
}

test('Start is blocked offline @countdown', async ({ openApp, school, teacher }) => {
  const maya = await openApp(teacher);
  await maya.press('Lockdown');

  await maya.goOffline();

  await expect(maya.getText('Offline — actions may not send.')).toBeVisible();
  await expect(maya.getText(NO_CONNECTION)).toBeVisible();
  await expect(maya.getButton('Start')).toBeDisabled();
  expect(await readEventStates(school)).toEqual([]);
});

test('an app closed in the countdown alerts nobody and reopens on NOT SENT @countdown', async ({
  openApp,
  pushes,
  district,
  school,
  teacher,
  colleague,
}) => {
  await district.addDevices([colleague]);
  const maya = await openApp(teacher);
  await beginCountdown(maya, 'Lockdown');

  await maya.restart();

  await expect(maya.getText('NOT SENT')).toBeVisible();
  await maya.page.waitForTimeout(6_000);
  expect(await readEventStates(school)).toEqual(['countdown']);
  await pushes.assertNothingUnexpected();

  await maya.press('Send now');
  await maya.expectEventOpen('Lockdown');
  await pushes.expect([colleague], { kind: 'start' });
});

test('a link that drops in the countdown shows NOT SENT until the server has it @countdown', async ({
  openApp,
  pushes,
  district,
  school,
  teacher,
  colleague,
}) => {
  await district.addDevices([colleague]);
  const maya = await openApp(teacher);
  await beginCountdown(maya, 'Secure');

  await maya.goOffline();

  await expect(maya.getText('NOT SENT')).toBeVisible();
  await expect(maya.getText(NO_CONNECTION)).toBeVisible();
  await expect(maya.getButton('Cancel')).toBeEnabled();
  expect(await readEventStates(school)).toEqual(['countdown']);

  await maya.goOnline();
  await maya.expectEventOpen('Secure');
  await pushes.expect([colleague], { kind: 'start', sound: 'alarm_secure' });
});

test('an activation that gets no answer reads Not confirmed and can be cancelled @countdown', async ({
  openApp,
  school,
  teacher,
}) => {
  const maya = await openApp(teacher);
  await maya.context.route('**/musterbell-alarm', (route) =>
    route.request().postData()?.includes('"activate"') ? route.abort() : route.continue(),
  );

  await maya.startAction('Hold');
  await expect(maya.getText('Not confirmed')).toBeVisible();
  await maya.press('Cancel');

  await expect(maya.getButton('Hold')).toBeVisible();
  expect(await readEventStates(school)).toEqual(['cancelled']);
});

test('a return after more than a minute offers Start again @countdown', async ({
  openApp,
  school,
  teacher,
}) => {
  const maya = await openApp(teacher);
  await beginCountdown(maya, 'Hold');

  await maya.page.close();
  await maya.context.clock.setSystemTime(Date.now() + 61_000);
  await maya.launch();

  await expect(maya.getText('NOT SENT')).toBeVisible();
  await expect(maya.getButton('Send now')).toBeHidden();
  await maya.press('Start again');
  await maya.expectEventOpen('Hold');
  expect((await readEventStates(school)).sort()).toEqual(['active', 'countdown']);
});
