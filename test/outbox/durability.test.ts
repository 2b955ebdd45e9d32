import { delay } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { eventsCallable } from '../../domain/events/eventCallables';
import { queueMessage } from '../../src/store/slices/messagesSlice';
import { accountReceived, sessionExpired } from '../../src/store/slices/sessionSlice';
import { waitUntil } from '../support/waitUntil';
import {
  createOutboxFixture,
  readMessageBodies,
  readStatus,
  server,
  tapStatus,
} from './support/outboxFixture';

test('a queued message survives an expired session', async () => {
  const { event, teacher, openPhone } = await createOutboxFixture();
  const phone = await openPhone();
  phone.setLinkMode('dropped');
  await phone.store.dispatch(queueMessage(event, 'Still here'));

  phone.store.dispatch(sessionExpired());
  phone.setLinkMode('up');
  phone.store.dispatch(accountReceived(teacher));
  await phone.waitUntilOutboxSettles();

  expect(await readMessageBodies(event)).toEqual(['Still here']);
});

test('a stored message whose reply was lost counts as sent even after the end', async () => {
  const { event, principal, openPhone } = await createOutboxFixture();
  const phone = await openPhone();
  phone.setLinkMode('repliesLost');
  await phone.store.dispatch(queueMessage(event, 'Just in time'));
  await waitUntil('the message is stored', async () => (await readMessageBodies(event)).length > 0);
  phone.setLinkMode('dropped');

  await server.call(principal, eventsCallable, 'end', { event_id: event.id, outcome: 'resolved' });
  phone.setLinkMode('up');
  await phone.waitUntilOutboxSettles();

  expect(phone.state.outbox.items).toEqual([]);
});

test('a full disk is reported, and the message is still sent', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const { event, openPhone } = await createOutboxFixture();
  const phone = await openPhone();
  phone.isDiskFull = true;

  await phone.store.dispatch(queueMessage(event, 'From memory'));
  await phone.waitUntilOutboxSettles();

  expect(phone.state.outbox.hasStorageFailed).toBe(true);
  expect(await readMessageBodies(event)).toEqual(['From memory']);
});

test('a write that hangs does not hold back the next alarm', async () => {
  const { district, event, colleague, openPhone } = await createOutboxFixture();
  const phone = await openPhone();
  phone.setLinkMode('writesHung');
  await phone.store.dispatch(queueMessage(event, 'Stuck'));
  await delay(1_000);

  await district.addEvent(colleague, { type: 'lockdown' });

  await expect.poll(() => phone.sounds, { timeout: 30_000 }).toEqual(['alarm_lockdown']);
});

test('a Need Help that waited past its event’s end moves to the event that replaced it', async () => {
  const { district, event, teacher, principal, openPhone } = await createOutboxFixture();
  const phone = await openPhone();
  phone.setLinkMode('dropped');
  await tapStatus(phone, event, 'need_help', 'Trapped');
  const lockdown = await district.addEvent(principal, { changed_from_ids: [event.id] });
  await server.call(principal, eventsCallable, 'end', { event_id: event.id, outcome: 'resolved' });

  phone.setLinkMode('up');

  await expect
    .poll(() => readStatus(lockdown, teacher), { timeout: 30_000 })
    .toMatchObject({ status: 'need_help', note: 'Trapped' });
});
