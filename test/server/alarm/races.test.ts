import { countBy, delay } from 'es-toolkit';
import { expect, test } from 'vitest';
import { COUNTDOWN_MS } from '../../../domain/events/countdown';
import { eventsCollection } from '../../../domain/events/event';
import { alarmCallable, eventsCallable } from '../../../domain/events/eventCallables';
import { createLinked, createOverrides, createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';
import { beginStart } from '../support/starts';

const server = await createTestServer();
const { db } = server;

test(
  '20 simultaneous starts give one event and one alarm a person, 100 times',
  { timeout: 900_000 },
  async () => {
    const { district, school, teacher, colleague, principal, director } =
      await createTestSchool(db);
    const starters = await district.addAccounts(
      school,
      createOverrides(20, () => createLinked()),
    );
    await district.addDevices(starters);
    const accountIds = [...starters, teacher, colleague, principal, director].map(({ id }) => id);

    for (let round = 0; round < 100; round += 1) {
      const requests = await Promise.all(starters.map((starter) => beginStart(server, starter)));
      server.advanceTime(COUNTDOWN_MS);
      server.sentPushes.length = 0;

      const results = await Promise.all(
        starters.map((starter, index) =>
          server.call(starter, alarmCallable, 'activate', requests[index]),
        ),
      );

      const activeEvents = await db.find(eventsCollection, {
        school_id: school.id,
        state: 'active',
      });
      expect(activeEvents).toHaveLength(1);
      const [{ id: event_id, started_by }] = activeEvents;
      expect(countBy(results, (result) => `${result.status} ${result.event_id}`)).toEqual({
        [`activated ${event_id}`]: 1,
        [`already_active ${event_id}`]: 19,
      });
      expect(server.sentPushes.map((push) => push.accountId).sort()).toEqual(
        accountIds.filter((id) => id !== started_by).sort(),
      );
      await server.call(principal, eventsCallable, 'end', { event_id, outcome: 'resolved' });
    }
  },
);

test('a cancel racing an activation gives both the same outcome', async () => {
  const { colleague, principal } = await createTestSchool(db);

  for (let round = 0; round < 30; round += 1) {
    const request = await beginStart(server, principal, { is_drill: true });
    server.advanceTime(COUNTDOWN_MS);
    server.sentPushes.length = 0;

    const [activation, cancellation] = await Promise.all([
      server.call(principal, alarmCallable, 'activate', request),
      delay(round % 5).then(() => server.call(principal, alarmCallable, 'cancel', request)),
    ]);

    expect(cancellation).toEqual(activation);
    const { state } = await db.get(eventsCollection, request.event_id);
    expect([state, server.getPushes(colleague).length]).toEqual(
      activation.status === 'activated' ? ['active', 1] : ['cancelled', 0],
    );
  }
});

test('an activation sent five times at once alerts once', async () => {
  const { teacher, colleague } = await createTestSchool(db);
  const request = await beginStart(server, teacher);
  server.advanceTime(COUNTDOWN_MS);

  const results = await Promise.all(
    Array.from({ length: 5 }, () => server.call(teacher, alarmCallable, 'activate', request)),
  );

  expect(results.map((result) => result.status)).toEqual(Array(5).fill('activated'));
  expect(server.getPushes(colleague)).toHaveLength(1);
});
