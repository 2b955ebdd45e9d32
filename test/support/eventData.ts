import { randomUUID } from 'node:crypto';
import { messagesCollection } from '../../domain/messages/message';
import { createRollCall } from '../../domain/rollCalls/createRollCall';
import { rollCallsCollection } from '../../domain/rollCalls/rollCall';
import { getEventAccountId, staffStatusCollection } from '../../domain/status/staffStatus';
import { getEventScope } from '../../src/api/eventScope';

export function buildStatus(event, account, overrides = {}) {
  return {
    ...getEventScope(event),
    id: getEventAccountId(event.id, account.id),
    account_id: account.id,
    status: 'safe',
    note: null,
    location: null,
    client_id: randomUUID(),
    call_id: overrides.status === 'need_help' ? randomUUID() : null,
    installation_id: randomUUID(),
    revision: 1,
    first_responded_at: Date.now(),
    updated_at: Date.now(),
    ...overrides,
  };
}

export function buildMessage(event, sender, overrides = {}) {
  const id = randomUUID();
  return {
    ...getEventScope(event),
    id,
    client_id: id,
    sender_id: sender.id,
    body: 'Hello',
    sent_at: Date.now(),
    ...overrides,
  };
}

export function buildMarks(students, mark = 'present', with_whom = null) {
  return Object.fromEntries(students.map(({ id }) => [id, { mark, with_whom }]));
}

export function addStatuses(district, event, accounts, overrides = {}) {
  return district.addDocuments(
    staffStatusCollection,
    accounts.map((account) => buildStatus(event, account, overrides)),
  );
}

/** Adds "Message 1" to "Message `count`", a second apart, ending now. */
export function addMessages(district, event, sender, count) {
  const messages = Array.from({ length: count }, (_, index) =>
    buildMessage(event, sender, {
      body: `Message ${index + 1}`,
      sent_at: Date.now() - (count - index) * 1000,
    }),
  );
  return district.addDocuments(messagesCollection, messages);
}

/** Adds an open roll call without notifying its assignee. */
export async function addRollCall(district, event, classGroup, students, overrides = {}) {
  const assigned_to = classGroup.homeroom_staff_id;
  const assignment = {
    assigned_to,
    assigned_by: assigned_to,
    assigned_at: Date.now(),
    assignment_id: randomUUID(),
  };
  const rollCall = { ...createRollCall(event, classGroup, students, assignment), ...overrides };
  await district.addDocuments(rollCallsCollection, [rollCall]);
  return rollCall;
}
