import { expect, test } from 'vitest';
import { eventsCollection } from '../../domain/events/event';
import { runSweep } from '../../functions/src/sweep/runSweep';
import { createTestSchool } from '../support/testSchool';
import { createIsolatedDatabase, createTestServer } from '../support/testServer';
import { beginStart, completeStart } from './support/starts';

// The sweep covers every district, so it must not see the documents of other test files.
const db = createIsolatedDatabase('sweep');
const server = await createTestServer({ db });

test.each([
  [59_000, 'countdown'],
  [61_000, 'cancelled'],
])('a countdown abandoned for %i ms is left as %s', async (elapsedMs, expectedState) => {
  const { teacher } = await createTestSchool(db);
  const { event_id } = await beginStart(server, teacher);
  server.advanceTime(elapsedMs);

  await runSweep(server.services);

  expect((await db.get(eventsCollection, event_id)).state).toBe(expectedState);
});

test('an event open for an hour reminds its school’s administrators once', async () => {
  const { teacher, principal } = await createTestSchool(db);
  await completeStart(server, teacher, { type: 'hold' });
  server.sentPushes.length = 0;

  for (const minutes of [59, 1, 1]) {
    server.advanceTime(minutes * 60_000);
    await runSweep(server.services);
  }

  expect(server.sentPushes).toMatchObject([
    { accountId: principal.id, payload: { title: 'Hold is still open' } },
  ]);
});
