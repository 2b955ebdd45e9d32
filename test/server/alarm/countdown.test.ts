import { expect, test } from 'vitest';
import { actionSettingsCollection } from '../../../domain/actions/actionSetting';
import { eventsCollection } from '../../../domain/events/event';
import { alarmCallable } from '../../../domain/events/eventCallables';
import { createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';
import { beginStart, completeStart, createStartRequest } from '../support/starts';

const server = await createTestServer();
const { db } = server;

test.each([
  [4_900, { status: 'too_early', remaining_ms: 100 }, 0],
  [5_000, { status: 'activated' }, 1],
  [60_000, { status: 'activated' }, 1],
  [61_000, { status: 'expired' }, 0],
])('activation after %i ms gives %o', async (elapsedMs, expectedResult, expectedPushCount) => {
  const { teacher, colleague } = await createTestSchool(db);
  const request = await beginStart(server, teacher);
  server.advanceTime(elapsedMs);

  expect(await server.call(teacher, alarmCallable, 'activate', request)).toMatchObject(
    expectedResult,
  );
  expect(server.getPushes(colleague)).toHaveLength(expectedPushCount);
});

test('a repeated begin does not restart the countdown', async () => {
  const { teacher } = await createTestSchool(db);
  const request = await beginStart(server, teacher);
  server.advanceTime(5_000);
  await server.call(teacher, alarmCallable, 'begin', request);

  expect(await server.call(teacher, alarmCallable, 'activate', request)).toMatchObject({
    status: 'activated',
  });
});

test('a cancel that overtakes its begin still cancels', async () => {
  const { teacher } = await createTestSchool(db);
  const request = createStartRequest(teacher);
  await server.call(teacher, alarmCallable, 'cancel', request);

  expect(await completeStart(server, teacher, request)).toMatchObject({ status: 'cancelled' });
});

test('a disabled type cannot be started', async () => {
  const { school, teacher } = await createTestSchool(db);
  await db
    .createBatch()
    .update(actionSettingsCollection, `${school.id}_lockdown`, { enabled: false })
    .commit();

  await expect(beginStart(server, teacher)).rejects.toThrow('Lockdown is not turned on');
});

test('staff cannot start a drill by default', async () => {
  const { teacher } = await createTestSchool(db);

  await expect(beginStart(server, teacher, { is_drill: true })).rejects.toThrow(
    'cannot run Lockdown drills',
  );
});

test('a drill and a real event of one type can both be active', async () => {
  const { teacher, principal } = await createTestSchool(db);
  await completeStart(server, principal, { is_drill: true });

  expect(await completeStart(server, teacher)).toMatchObject({ status: 'activated' });
});

test('an event keeps the procedure that it started with', async () => {
  const { school, teacher } = await createTestSchool(db);
  const { event_id } = await completeStart(server, teacher);
  await db
    .createBatch()
    .update(actionSettingsCollection, `${school.id}_lockdown`, { procedure_text: 'New' })
    .commit();

  expect((await db.get(eventsCollection, event_id)).procedure_text).toMatch(/^Lock your door/);
});

test.each([
  [14, 'already_active', 1],
  [15, 'realerted', 2],
])(
  'alerting again after %i minutes gives %s',
  async (minutes, expectedStatus, expectedAlarmCount) => {
    const { teacher, colleague, principal } = await createTestSchool(db);
    const { event_id } = await completeStart(server, teacher);
    server.advanceTime(minutes * 60_000);

    expect(await completeStart(server, colleague, { is_realert: true })).toEqual({
      status: expectedStatus,
      event_id,
    });
    expect(server.getPushes(principal)).toHaveLength(expectedAlarmCount);
  },
);

test('alerting again after three hours replaces the forgotten event', async () => {
  const { teacher, colleague, principal } = await createTestSchool(db);
  const forgotten = await completeStart(server, teacher);
  server.advanceTime(3 * 3_600_000);

  const { event_id } = await completeStart(server, colleague, { is_realert: true });

  expect(await db.get(eventsCollection, forgotten.event_id)).toMatchObject({
    state: 'ended',
    outcome: 'replaced',
  });
  expect(await completeStart(server, teacher)).toEqual({ status: 'already_active', event_id });
  expect(server.getPushes(principal)).toMatchObject([{ kind: 'start' }, { kind: 'start' }]);
});

test('a change to a type that is already active still links the two events', async () => {
  const { district, teacher, principal } = await createTestSchool(db);
  const secure = await district.addEvent(teacher, { type: 'secure' });
  const lockdown = await district.addEvent(teacher);

  await completeStart(server, principal, { changed_from_id: secure.id });

  expect((await db.get(eventsCollection, lockdown.id)).changed_from_ids).toEqual([secure.id]);
});
