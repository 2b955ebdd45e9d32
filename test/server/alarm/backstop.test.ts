import { expect, test, vi } from 'vitest';
import { eventsCallable } from '../../../domain/events/eventCallables';
import { receiptsCollection } from '../../../domain/push/delivery';
import { LEASE_MS } from '../../../functions/src/notifications/pendingNotification';
import {
  resumeNotification,
  watchNotification,
} from '../../../functions/src/notifications/resumeNotification';
import { createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';
import { completeStart } from '../support/starts';

vi.mock('firebase-functions/logger');

/** Starts a Lockdown whose first send is replaced by `firstSend`. */
async function startWithFaultySend(
  firstSend = () => Promise.reject(new Error('Instance crashed.')),
) {
  const server = await createTestServer();
  const people = await createTestSchool(server.db);
  vi.spyOn(server.services.push, 'send').mockImplementationOnce(firstSend);
  const { event_id } = await completeStart(server, people.teacher);
  return { server, ...people, event_id, notificationId: `start_${event_id}_1` };
}

test('a failure between commit and send still alerts everyone once', async () => {
  const { server, colleague, principal, director, notificationId } = await startWithFaultySend();
  server.advanceTime(LEASE_MS);

  await Promise.all([1, 2, 3].map(() => watchNotification(server.services, notificationId)));

  for (const account of [colleague, principal, director]) {
    expect(server.getPushes(account)).toMatchObject([
      { kind: 'start', collapseId: notificationId },
    ]);
  }
});

test('nothing is resent while the first sender holds the lease', async () => {
  const { server, notificationId } = await startWithFaultySend();
  server.advanceTime(LEASE_MS - 1);

  await resumeNotification(server.services, notificationId);

  expect(server.sentPushes).toEqual([]);
});

test('only the devices that failed are retried', async () => {
  const { server, principal, notificationId } = await startWithFaultySend(
    async (accountIds, _payload, devices) =>
      devices
        .filter((device) => accountIds.includes(device.account_id))
        .map((device) => ({
          device,
          status: device.role === 'school_admin' ? 'failed' : 'accepted',
        })),
  );
  server.advanceTime(LEASE_MS);

  await watchNotification(server.services, notificationId);

  expect(server.sentPushes).toMatchObject([{ accountId: principal.id }]);
});

test('an unsent alarm is dropped once its event has ended', async () => {
  const { server, colleague, principal, event_id, notificationId } = await startWithFaultySend();
  await server.call(principal, eventsCallable, 'end', { event_id, outcome: 'resolved' });
  server.advanceTime(LEASE_MS);

  await watchNotification(server.services, notificationId);

  expect(server.getPushes(colleague)).toMatchObject([{ kind: 'end' }]);
});

test('a late attempt does not sound for someone who has seen the alarm', async () => {
  const { server, district, colleague, principal, event_id, notificationId } =
    await startWithFaultySend();
  const receipt = {
    ...colleague,
    event_id,
    account_id: colleague.id,
    seen_at: server.services.getTime(),
  };
  await district.addDocuments(receiptsCollection, [receipt]);
  server.advanceTime(LEASE_MS);

  await watchNotification(server.services, notificationId);

  expect([colleague, principal].map((account) => server.getPushes(account).length)).toEqual([0, 1]);
});

test('an Assistance goes to everyone when the team’s only token is dead', async () => {
  const server = await createTestServer();
  const { district, school, teacher, colleague } = await createTestSchool(server.db);
  const [device] = await district.addDevices([
    await district.addAccount(school, { is_responder: true }),
  ]);
  vi.spyOn(server.services.push, 'send').mockResolvedValueOnce([
    { device, status: 'unregistered' },
  ]);

  await completeStart(server, teacher, { type: 'assistance' });

  expect(server.getPushes(colleague)).toMatchObject([{ sound: 'alarm_assistance' }]);
});

test('a resumed Assistance still goes to everyone after only its starter has seen it', async () => {
  const server = await createTestServer();
  const { district, school, teacher, colleague } = await createTestSchool(server.db);
  const [device] = await district.addDevices([
    await district.addAccount(school, { is_responder: true }),
  ]);
  vi.spyOn(server.services.push, 'send')
    .mockRejectedValueOnce(new Error('Instance crashed.'))
    .mockResolvedValueOnce([{ device, status: 'unregistered' }]);
  const { event_id } = await completeStart(server, teacher, { type: 'assistance' });
  const seen_at = server.services.getTime();
  await district.addDocuments(receiptsCollection, [
    { ...teacher, event_id, account_id: teacher.id, seen_at },
  ]);
  server.advanceTime(LEASE_MS);

  await watchNotification(server.services, `start_${event_id}_1`);

  expect(server.getPushes(colleague)).toMatchObject([{ sound: 'alarm_assistance' }]);
});
