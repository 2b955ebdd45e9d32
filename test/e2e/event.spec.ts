import { delay } from 'es-toolkit';
import { messagesCollection } from '../../domain/messages/message';
import { addMessages, addStatuses, buildMessage } from '../support/eventData';
import { createOverrides } from '../support/testSchool';
import { getMessage, getOwnStatus, sendMessage } from './support/eventActions';
import { db, expect, test } from './support/fixtures';

test('Need Help with a note is pinned on top and alerts the administrator @acceptance-6', async ({
  openApp,
  pushes,
  district,
  teacher,
  colleague,
  principal,
}) => {
  await district.addEvent(colleague, { type: 'evacuate' });
  const [maya, dana] = await Promise.all([openApp(teacher), openApp(principal)]);
  await Promise.all([maya.openEvent('Evacuate'), dana.openEvent('Evacuate')]);
  await dana.select('Accountability');

  await maya.getField('Note (optional)').fill('Student on crutches');
  await maya.press('I Need Help');

  await expect(getOwnStatus(maya)).toContainText(/Need Help.*Sent \d/);
  const firstRow = dana.getGroup(/^(Maya Torres|Ben Okafor|Dana Whitfield)$/).first();
  await expect(firstRow).toContainText(/Maya Torres.*Need Help.*\d:\d\d.*Student on crutches/);
  await pushes.expect([principal], {
    kind: 'need_help',
    urgency: 'critical',
    body: expect.not.stringContaining('crutches'),
  });
  await expect.poll(() => dana.sounds).toEqual(['alarm_assistance']);
});

test('six safe among ten staff count as 6, 0 and 4 @acceptance-7', async ({
  openApp,
  district,
  school,
  principal,
}) => {
  const staff = await district.addAccounts(school, createOverrides(9));
  await district.addAccount(school, { enabled: false });
  await addStatuses(
    district,
    await district.addEvent(principal, { type: 'shelter' }),
    staff.slice(0, 6),
  );
  const dana = await openApp(principal);

  await dana.openEvent('Shelter');
  await dana.select('Accountability');

  for (const counter of ['Safe 6', 'Need Help 0', 'No Response 4'])
    await expect(dana.getGroup(counter)).toBeVisible();
  await dana.select('No Response');
  await expect(dana.getGroup(staff[0].display_name)).toBeHidden();
  await dana.getField('Search staff by name').fill(staff[7].display_name.toLowerCase());
  await expect(dana.getGroup(staff[7].display_name)).toBeVisible();
  await expect(dana.getGroup(staff[8].display_name)).toBeHidden();
});

test('a message sent in airplane mode appears once on both devices @acceptance-8', async ({
  openApp,
  pushes,
  district,
  teacher,
  colleague,
}) => {
  const event = await district.addEvent(colleague, { type: 'hold' });
  const [maya, ben] = await Promise.all([openApp(teacher), openApp(colleague)]);
  await Promise.all([maya.openEvent('Hold'), ben.openEvent('Hold')]);
  await maya.goOffline();

  await sendMessage(maya, 'East hall is clear');
  await expect(getMessage(maya, 'East hall is clear')).toContainText('Not sent yet');
  await maya.goOnline();

  await expect(getMessage(maya, 'East hall is clear')).toHaveText([/Sent \d/]);
  await expect(getMessage(ben, 'East hall is clear')).toHaveText([/Maya Torres · Staff.*\d:\d\d/]);
  expect(await db.find(messagesCollection, { event_id: event.id })).toHaveLength(1);
  await pushes.expect([colleague], { kind: 'message', title: 'Hold: new messages', ttlSeconds: 0 });
});

test('ending an event closes it for everyone and moves it to Recent @acceptance-11', async ({
  openApp,
  pushes,
  district,
  teacher,
  principal,
}) => {
  await district.addEvent(teacher, { type: 'secure' });
  const [maya, dana] = await Promise.all([openApp(teacher), openApp(principal)]);
  await Promise.all([maya.openEvent('Secure'), dana.openEvent('Secure')]);
  await expect(maya.getButton("I'm Safe")).toBeVisible();

  await dana.endEvent();

  await expect(maya.getButton("I'm Safe")).toBeHidden();
  await expect(maya.getButton('I Need Help')).toBeHidden();
  await expect(maya.getField('Message')).toBeHidden();
  await maya.press('Back');
  await maya.openTab('Events');
  await expect(maya.page.getByRole('heading', { level: 2 })).toHaveText(['Recent']);
  await expect(maya.getButton(/Secure.*Ended/)).toBeVisible();
  await pushes.expect([teacher], { kind: 'end', urgency: 'normal' });
});

test('a note after Need Help updates the call without a second alarm @status', async ({
  openApp,
  pushes,
  district,
  teacher,
  principal,
}) => {
  await district.addEvent(teacher, { type: 'shelter' });
  const [maya, dana] = await Promise.all([openApp(teacher), openApp(principal)]);
  await Promise.all([maya.openEvent('Shelter'), dana.openEvent('Shelter')]);
  await maya.press('I Need Help');
  await pushes.expect([principal], { kind: 'need_help' });

  await maya.select('Room 12');
  await maya.getField('Note (optional)').fill('Broken window');
  await maya.press('Send note');
  await expect(dana.getGroup('Maya Torres needs help')).toContainText('Room 12 · Broken window');

  await maya.press("I'm Safe");
  await expect(dana.getGroup('Maya Torres needs help')).toBeHidden();
  await pushes.expect([principal], { kind: 'now_safe', urgency: 'normal' });
});

test('blank and over-long messages get a clear error and stay in the field @conversation', async ({
  openApp,
  district,
  teacher,
}) => {
  await district.addEvent(teacher, { type: 'hold' });
  const maya = await openApp(teacher);
  await maya.openEvent('Hold');

  for (const [text, expectedError] of [
    [' \n ', 'Type a message first.'],
    [`${'🔥'.repeat(500)}!`, 'A message can be up to 1,000 characters.'],
  ]) {
    await maya.getField('Message').fill(text);
    await maya.press('Send message');
    await expect(maya.getText(expectedError)).toBeVisible();
    await expect(maya.getField('Message')).toHaveValue(text);
  }
});

test('emoji, right-to-left and markup-like messages are stored as typed @conversation', async ({
  openApp,
  district,
  teacher,
}) => {
  await district.addEvent(teacher, { type: 'hold' });
  const maya = await openApp(teacher);
  await maya.openEvent('Hold');

  for (const text of ['🔥'.repeat(500), 'نحن بخير في الغرفة ١٢', '<b>x</b> & "y"']) {
    await sendMessage(maya, text);
    await expect(getMessage(maya, text)).toContainText(/Sent \d/);
  }
});

test('older messages load on demand, and a new one does not move the reader @conversation', async ({
  openApp,
  pushes,
  district,
  teacher,
  colleague,
}) => {
  const event = await district.addEvent(teacher, { type: 'hold' });
  // One at a time, because the emulator starts a process for each concurrent trigger.
  for (let index = 0; index < 31; index += 1) {
    await addMessages(district, event, teacher, 1);
    await delay(150);
  }
  const maya = await openApp(teacher);
  await maya.openEvent('Hold');
  await expect(maya.page.getByRole('article')).toHaveCount(30);
  await maya.press('Show earlier messages');
  await expect(maya.page.getByRole('article')).toHaveCount(31);

  await district.addDocuments(messagesCollection, [
    buildMessage(event, colleague, { body: 'Latest news' }),
  ]);

  await expect(getMessage(maya, 'Latest news')).toBeAttached();
  await expect(getMessage(maya, 'Latest news')).not.toBeInViewport();
  await maya.press('New messages');
  await expect(getMessage(maya, 'Latest news')).toBeInViewport();
  await pushes.expect([teacher], { kind: 'message' });
});

test('a No Response row changes to seen when that person’s app shows the event @reach', async ({
  openApp,
  pushes,
  district,
  school,
  teacher,
  colleague,
  principal,
}) => {
  const withoutPhone = await district.addAccount(school);
  await district.addDevices([colleague], { alerts_allowed: false });
  const [maya, dana] = await Promise.all([openApp(teacher), openApp(principal)]);
  await maya.page.close();
  await dana.startAction('Secure');
  await dana.select('Accountability');
  await expect(dana.getGroup('Maya Torres')).toContainText('Sent to their phone');
  await expect(dana.getGroup('Ben Okafor')).toContainText('Alerts off');
  await expect(dana.getGroup(withoutPhone.display_name)).toContainText('No phone');

  await maya.launch();

  await expect(dana.getGroup('Maya Torres')).toContainText(/No Response.*Seen at \d/);
  await expect(dana.getGroup('No Response 4')).toBeVisible();
  expect(maya.sounds, 'opening the app does not repeat the alarm').toEqual([]);
  await pushes.expect([teacher, colleague], { kind: 'start' });
});
