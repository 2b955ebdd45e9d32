import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { reachCallable } from '../../../domain/push/reachCallable';
import { createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();

function sendTest(caller) {
  return server.call(caller, reachCallable, 'sendTest', { test_id: randomUUID() });
}

test('the test chimes on the phone of its caller and of nobody else', async () => {
  const { teacher, colleague } = await createTestSchool(server.db);

  const result = await sendTest(teacher);

  expect(result.devices).toEqual([{ platform: 'ios', alerts_allowed: true, status: 'accepted' }]);
  expect(server.getPushes(teacher)).toMatchObject([{ kind: 'test', sound: 'chime' }]);
  expect(server.getPushes(colleague)).toEqual([]);
});

test('the test is soundless during a real Lockdown', async () => {
  const { district, teacher, principal } = await createTestSchool(server.db);
  await district.addEvent(principal);

  await sendTest(teacher);

  expect(server.getPushes(teacher)).toMatchObject([{ urgency: 'silent', sound: null }]);
});
