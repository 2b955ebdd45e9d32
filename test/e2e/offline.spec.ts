import { messagesCollection } from '../../domain/messages/message';
import { getMessage, getOwnStatus, sendMessage } from './support/eventActions';
import { db, expect, test } from './support/fixtures';

async function readMessageBodies(event) {
  return (await db.find(messagesCollection, { event_id: event.id })).map(({ body }) => body);
}

test('a queued message survives a restart and is sent once @offline', async ({
  openApp,
  district,
  teacher,
}) => {
  const event = await district.addEvent(teacher, { type: 'hold' });
  const maya = await openApp(teacher);
  await maya.openEvent('Hold');
  await maya.goOffline();
  await sendMessage(maya, 'Two students with me');

  await maya.restart();
  await expect(maya.getButton('1 item not sent')).toBeVisible();
  await maya.goOnline();

  await maya.openEvent('Hold');
  await expect(getMessage(maya, 'Two students with me')).toHaveText([/Sent \d/]);
  expect(await readMessageBodies(event)).toEqual(['Two students with me']);
});

test('a stored message that loses its reply shows once, as sent @offline', async ({
  openApp,
  district,
  teacher,
}) => {
  const event = await district.addEvent(teacher, { type: 'hold' });
  const maya = await openApp(teacher);
  await maya.openEvent('Hold');
  let commitCount = 0;
  await maya.context.route(/documents:commit/, async (route) => {
    if (!route.request().postData().includes('Gym is empty')) return route.continue();
    commitCount += 1;
    await route.fetch();
    await route.abort();
  });

  await sendMessage(maya, 'Gym is empty');

  await expect(getMessage(maya, 'Gym is empty')).toHaveText([/Sent \d/]);
  await maya.press('Back');
  await expect(maya.getButton('1 item not sent')).toBeHidden();
  expect(commitCount).toBe(1);
  expect(await readMessageBodies(event)).toEqual(['Gym is empty']);
});

test('a message that waits past the end stays visible as not sent and blocks nothing @offline', async ({
  openApp,
  pushes,
  district,
  teacher,
  principal,
}) => {
  const hold = await district.addEvent(teacher, { type: 'hold' });
  await district.addEvent(teacher, { type: 'secure' });
  const [maya, dana] = await Promise.all([openApp(teacher), openApp(principal)]);
  await Promise.all([maya.openEvent('Hold'), dana.openEvent('Hold')]);
  await maya.goOffline();
  await sendMessage(maya, 'Too late');
  await maya.openEvent('Secure');
  await sendMessage(maya, 'Queued behind it');

  await dana.endEvent();
  await maya.goOnline();

  await expect(getMessage(maya, 'Queued behind it')).toContainText(/Sent \d/);
  await maya.press('Back');
  await maya.openTab('Events');
  await maya.press(/Hold.*Ended/);
  await expect(getMessage(maya, 'Too late')).toContainText(/Not sent\. The event has ended.*Retry/);
  await maya.press('Discard');
  await expect(getMessage(maya, 'Too late')).toBeHidden();
  expect(await readMessageBodies(hold)).toEqual([]);
  await pushes.expect([teacher], { kind: 'end', body: 'Still active: Secure.' });
  await pushes.expect([principal], { kind: 'message' });
});

test('the app opens with no connection and shows the event and its procedure @offline', async ({
  openApp,
  district,
  teacher,
}) => {
  await district.addEvent(teacher, { type: 'shelter', procedure_text: 'Go to the inner hallway.' });
  const maya = await openApp(teacher);
  await maya.openEvent('Shelter');
  await maya.goOffline();

  await maya.restart();

  await expect(maya.getText('Offline — actions may not send.')).toBeVisible();
  await maya.openEvent('Shelter');
  await expect(maya.getText('Go to the inner hallway.')).toBeVisible();
});

test('an unsent Need Help says to call emergency services @offline', async ({
  openApp,
  district,
  teacher,
}) => {
  await district.addEvent(teacher, { type: 'shelter' });
  const maya = await openApp(teacher);
  await maya.openEvent('Shelter');
  await maya.goOffline();

  await maya.press('I Need Help');

  await expect(getOwnStatus(maya)).toContainText(
    /Need Help.*Not sent yet.*Call emergency services/,
  );
  await maya.goOnline();
  await expect(getOwnStatus(maya)).toHaveText(/Need Help\s*Sent \d/);
});

test('signing out with an unsent message asks first, and it is never sent as someone else @offline', async ({
  openApp,
  district,
  teacher,
  colleague,
}) => {
  const event = await district.addEvent(teacher, { type: 'hold' });
  const app = await openApp(teacher);
  await app.openEvent('Hold');
  await app.goOffline();
  await sendMessage(app, 'From Maya');
  await app.press('Back');
  await app.openTab('Profile');

  await app.press('Sign out');
  await expect(app.getText(/1 item that you entered never reached the server/)).toBeVisible();
  await app.pressInDialog('Delete and sign out');
  await expect(app.getButton('Continue with Google')).toBeVisible();
  await app.goOnline();
  await app.signIn(colleague.email);

  await app.openEvent('Hold');
  await expect(app.getText('No messages yet.')).toBeVisible();
  expect(await readMessageBodies(event)).toEqual([]);
});

test('Accountability says how old it is while offline @offline', async ({
  openApp,
  district,
  principal,
}) => {
  await district.addEvent(principal, { type: 'evacuate' });
  const dana = await openApp(principal);
  await dana.openEvent('Evacuate');
  await dana.select('Accountability');
  await expect(dana.getGroup('No Response 1')).toBeVisible();

  await dana.goOffline();

  await expect(dana.getText(/Not live\. Last updated \d+ seconds? ago/)).toBeVisible();
});
