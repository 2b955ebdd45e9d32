import { expect, test } from 'vitest';
import { handleMessage } from '../../functions/src/messages/handleMessage';
import { buildMessage } from '../support/eventData';
import { createTestSchool } from '../support/testSchool';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();

async function createConversation() {
  const people = await createTestSchool(server.db);
  const event = await people.district.addEvent(people.teacher, { type: 'hold' });
  const sendMessage = (sender, sent_at) =>
    handleMessage(server.services, buildMessage(event, sender, { sent_at }));
  return { ...people, sendMessage };
}

test('a run of messages notifies each person once', async () => {
  const { teacher, colleague, principal, sendMessage } = await createConversation();

  for (const [index, sender] of [teacher, teacher, colleague, principal].entries())
    await sendMessage(sender, index);

  expect(
    [teacher, colleague, principal].map((account) => server.getPushes(account).length),
  ).toEqual([1, 1, 1]);
});

test('a message in a later window replaces the earlier notification', async () => {
  const { teacher, colleague, sendMessage } = await createConversation();

  await sendMessage(teacher, 0);
  await sendMessage(teacher, 30_000);

  const [first, second] = server.getPushes(colleague);
  expect(second.collapseId).toBe(first.collapseId);
});

test('nobody is told of their own message', async () => {
  const { teacher, sendMessage } = await createConversation();

  await sendMessage(teacher, 0);

  expect(server.getPushes(teacher)).toEqual([]);
});
