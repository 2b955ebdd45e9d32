import { expect, test } from 'vitest';
import { eventsCollection } from '../../domain/events/event';
import { eventsCallable } from '../../domain/events/eventCallables';
import { createTestSchool } from '../support/testSchool';
import { createTestServer } from '../support/testServer';
import { completeStart } from './support/starts';

const server = await createTestServer();
const { db } = server;

async function createActiveEvent() {
  const people = await createTestSchool(db);
  const { id: event_id } = await people.district.addEvent(people.teacher);
  const endEvent = (caller, outcome = 'resolved') =>
    server.call(caller, eventsCallable, 'end', { event_id, outcome });
  return { ...people, event_id, endEvent };
}

test('ending an event lets the next one of its type start', async () => {
  const { teacher, principal, endEvent } = await createActiveEvent();
  await endEvent(principal);

  expect(await completeStart(server, teacher)).toMatchObject({ status: 'activated' });
});

test('two administrators ending at once notify once', async () => {
  const { colleague, principal, director, endEvent } = await createActiveEvent();

  await Promise.all([endEvent(principal), endEvent(director)]);

  expect(server.getPushes(colleague)).toMatchObject([{ kind: 'end' }]);
});

test('a repeated end does not free the lock of a later event', async () => {
  const { teacher, colleague, principal, endEvent } = await createActiveEvent();
  await endEvent(principal);
  await completeStart(server, teacher);

  await endEvent(principal);

  expect(await completeStart(server, colleague)).toMatchObject({ status: 'already_active' });
});

test('a real event cannot end as a completed drill', async () => {
  const { principal, endEvent } = await createActiveEvent();

  await expect(endEvent(principal, 'drill_complete')).rejects.toThrow('does not fit');
});

test('flagging a mistake tells the administrators and ends nothing', async () => {
  const { teacher, colleague, principal, event_id } = await createActiveEvent();

  await server.call(teacher, eventsCallable, 'flagMistake', { event_id });

  expect(server.getPushes(principal)).toMatchObject([{ kind: 'mistake' }]);
  expect(server.getPushes(colleague)).toEqual([]);
  expect((await db.get(eventsCollection, event_id)).state).toBe('active');
});

test('an instruction cannot be pinned after the end', async () => {
  const { principal, event_id, endEvent } = await createActiveEvent();
  await endEvent(principal);

  await expect(
    server.call(principal, eventsCallable, 'pinInstruction', { event_id, text: 'Stay' }),
  ).rejects.toThrow('not active');
});

test('an event that outlasts a Lockdown ends without a sound', async () => {
  const { district, teacher, principal, endEvent } = await createActiveEvent();
  const secure = await district.addEvent(teacher, { type: 'secure' });
  await endEvent(principal);

  await server.call(principal, eventsCallable, 'end', { event_id: secure.id, outcome: 'resolved' });

  expect(server.getPushes(teacher).at(-1)).toMatchObject({
    sound: null,
    body: 'Doors are opened in person.',
  });
});
