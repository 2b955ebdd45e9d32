import { randomUUID } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { devicesCollection } from '../../../domain/push/device';
import { reachCallable } from '../../../domain/push/reachCallable';
import { LEASE_MS } from '../../../functions/src/notifications/pendingNotification';
import { resumeNotification } from '../../../functions/src/notifications/resumeNotification';
import { createMockedPushSender } from '../../support/pushMocks/mockedPushSender';
import {
  createApnsError,
  createFcmError,
  startPushMockServers,
} from '../../support/pushMocks/pushMockServers';
import { createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';
import { completeStart } from '../support/starts';

vi.mock('firebase-functions/logger');

const mocks = await startPushMockServers();
const server = await createTestServer({ push: createMockedPushSender(mocks.addresses) });
afterAll(() => mocks.stop());

async function createSchoolWithPhones() {
  const { district, teacher, colleague } = await createTestSchool(server.db);
  const [iphone] = await district.addDevices([colleague]);
  const [android] = await district.addDevices([colleague], { platform: 'android' });
  return { teacher, colleague, iphone, android };
}

test('an alarm removes the dead tokens of both platforms', async () => {
  const { teacher, iphone, android } = await createSchoolWithPhones();
  mocks.queueReplies(iphone, createApnsError(410, 'Unregistered', Date.now()));
  mocks.queueReplies(android, createFcmError(404, 'UNREGISTERED'));

  await completeStart(server, teacher);

  expect(await server.db.get(devicesCollection, iphone.id)).toBeUndefined();
  expect(await server.db.get(devicesCollection, android.id)).toBeUndefined();
});

test('the notification test removes a dead token', async () => {
  const { colleague, android } = await createSchoolWithPhones();
  mocks.queueReplies(android, createFcmError(404, 'UNREGISTERED'));

  await server.call(colleague, reachCallable, 'sendTest', { test_id: randomUUID() });

  expect(await server.db.get(devicesCollection, android.id)).toBeUndefined();
});

test('a throttled alarm is resent later, only to the phone that missed it', async () => {
  const { teacher, iphone, android } = await createSchoolWithPhones();
  mocks.queueReplies(android, createFcmError(429, 'QUOTA_EXCEEDED'));
  const { event_id } = await completeStart(server, teacher);

  server.advanceTime(LEASE_MS);
  await resumeNotification(server.services, `start_${event_id}_1`);

  expect(mocks.getRequests(android)).toHaveLength(2);
  expect(mocks.getRequests(iphone)).toHaveLength(1);
});
