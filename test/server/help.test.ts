import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createHelpCall, helpCallsCollection } from '../../domain/help/helpCall';
import { helpCallable } from '../../domain/help/helpCallable';
import { staffStatusCollection } from '../../domain/status/staffStatus';
import { handleStatusChange } from '../../functions/src/help/handleStatusChange';
import { ADMINISTRATORS } from '../support/accessMatrix';
import { buildStatus } from '../support/eventData';
import { createLinked, createTestSchool } from '../support/testSchool';
import { createTestServer } from '../support/testServer';
import { describeCallableAccess } from './support/callableAccess';
import { completeStart } from './support/starts';

const server = await createTestServer();
const { db, services } = server;

async function addCall(district, caller, type = 'assistance') {
  const event = await district.addEvent(caller, { type, is_drill: true });
  const fields = {
    id: randomUUID(),
    caller_id: caller.id,
    source: 'need_help',
    note: null,
    location: null,
    created_at: 0,
  };
  await district.addDocuments(helpCallsCollection, [createHelpCall(event, fields)]);
  return { call_id: fields.id };
}

const answerAccess = {
  allowed: ['responder', ...ADMINISTRATORS],
  createInput: ({ district, callers }) => addCall(district, callers.owner),
};
describeCallableAccess(server, helpCallable, {
  take: answerAccess,
  release: answerAccess,
  close: answerAccess,
});

test('the response team cannot take a call outside an Assistance', async () => {
  const { district, school, teacher } = await createTestSchool(db);
  const nurse = await district.addAccount(school, createLinked({ is_responder: true }));

  await expect(
    server.call(nurse, helpCallable, 'take', await addCall(district, teacher, 'lockdown')),
  ).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('of two people taking a call at once, one is told that it is taken', async () => {
  const { district, teacher, principal, director } = await createTestSchool(db);
  const request = await addCall(district, teacher);

  const results = await Promise.allSettled(
    [principal, director].map((taker) => server.call(taker, helpCallable, 'take', request)),
  );

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

/** Stores the last of `rows` as the teacher's status, and returns the changes that led to it. */
async function createStatusChanges(...rowOverrides) {
  const { district, teacher, principal } = await createTestSchool(db);
  const event = await district.addEvent(teacher, { type: 'hold' });
  const rows = rowOverrides.map((overrides, index) =>
    buildStatus(event, teacher, { updated_at: index, ...overrides }),
  );
  await district.addDocuments(staffStatusCollection, rows.slice(-1));
  return {
    principal,
    changes: rows.map((after, index) => ({ before: rows[index - 1], after })),
    readCalls: async () =>
      (await db.find(helpCallsCollection, { event_id: event.id })).sort(
        (a, b) => a.created_at - b.created_at,
      ),
  };
}

test('a repeated trigger makes one call and one notification', async () => {
  const { principal, changes, readCalls } = await createStatusChanges({ status: 'need_help' });

  await handleStatusChange(services, changes[0]);
  await handleStatusChange(services, changes[0]);

  expect(await readCalls()).toMatchObject([{ closed_at: null }]);
  expect(server.getPushes(principal)).toMatchObject([{ kind: 'need_help' }]);
});

test.each([[[0, 1, 2]], [[2, 0, 1]], [[2, 1, 0]], [[1, 2, 0]]])(
  'Need Help, Safe, Need Help with triggers in the order %j leaves the last call open',
  async (order) => {
    const { changes, readCalls } = await createStatusChanges(
      { status: 'need_help' },
      { status: 'safe' },
      { status: 'need_help' },
    );

    for (const index of order) await handleStatusChange(services, changes[index]);

    expect(await readCalls()).toMatchObject([
      { created_at: 0 },
      { created_at: 2, closed_at: null },
    ]);
  },
);

test('a call whose trigger runs after that of its Safe is kept, closed', async () => {
  const { changes, readCalls } = await createStatusChanges(
    { status: 'need_help', note: 'Smoke' },
    { status: 'safe' },
  );

  for (const change of changes.reverse()) await handleStatusChange(services, change);

  expect(await readCalls()).toMatchObject([{ note: 'Smoke', closed_at: 1 }]);
});

test('a first Safe notifies nobody', async () => {
  const { principal, changes } = await createStatusChanges({ status: 'safe' });

  await handleStatusChange(services, changes[0]);

  expect(server.getPushes(principal)).toEqual([]);
});

test('the starter’s own Safe leaves their Assistance call open', async () => {
  const { teacher } = await createTestSchool(db);
  const { event_id } = await completeStart(server, teacher, { type: 'assistance' });
  const safe = buildStatus({ ...teacher, id: event_id }, teacher, {
    updated_at: services.getTime() + 1,
  });

  await handleStatusChange(services, { before: safe, after: safe });

  expect(await db.find(helpCallsCollection, { event_id })).toMatchObject([{ closed_at: null }]);
});

test('a second tap on Need Help keeps the note and who is on the way', async () => {
  const { principal, changes, readCalls } = await createStatusChanges(
    { status: 'need_help', note: 'Smoke' },
    { status: 'need_help' },
  );
  await handleStatusChange(services, changes[0]);
  await server.call(principal, helpCallable, 'take', { call_id: (await readCalls())[0].id });

  await handleStatusChange(services, changes[1]);

  expect(await readCalls()).toMatchObject([
    { closed_at: 1 },
    { closed_at: null, note: 'Smoke', taken_by: principal.id },
  ]);
});

test('a note sent after Help given reopens the call and alerts again', async () => {
  const needHelp = { status: 'need_help', call_id: randomUUID() };
  const laterNote = { ...needHelp, note: 'Again', revision: 2, updated_at: services.getTime() + 1 };
  const { principal, changes, readCalls } = await createStatusChanges(needHelp, laterNote);
  await handleStatusChange(services, changes[0]);
  const [{ id: call_id }] = await readCalls();
  for (const operation of ['take', 'close'])
    await server.call(principal, helpCallable, operation, { call_id });

  await handleStatusChange(services, changes[1]);

  expect(await readCalls()).toMatchObject([{ closed_at: null, taken_by: null, note: 'Again' }]);
  expect(server.getPushes(principal)).toHaveLength(2);
});
