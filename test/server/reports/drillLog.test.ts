import { expect, test } from 'vitest';
import { reportsCallable } from '../../../domain/reports/reportsCallable';
import { createManualDrillRequest } from '../../support/reportFixtures';
import { createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer({ getTime: () => Date.parse('2025-10-06T15:00:00Z') });
const callReports = (caller, operation, input) =>
  server.call(caller, reportsCallable, operation, input);
const createFireTarget = (count, reason = 'Fire') => ({ type: 'evacuate', reason, count });

test('targets apply from their school year until a later year has its own', async () => {
  const { director } = await createTestSchool(server.db);
  await callReports(director, 'saveTargets', { school_year: 2023, targets: [createFireTarget(5)] });
  await callReports(director, 'saveTargets', { school_year: 2025, targets: [createFireTarget(8)] });

  const logs = await Promise.all(
    [2022, 2023, 2024, 2025].map((school_year) =>
      callReports(director, 'getDrillLog', { school_id: null, school_year }),
    ),
  );

  expect(logs.map((log) => log.targets[0]?.count)).toEqual([undefined, 5, 5, 8]);
});

test('two targets for one kind of drill are refused', async () => {
  const { director } = await createTestSchool(server.db);
  const targets = [createFireTarget(5), createFireTarget(2, 'fire')];

  await expect(
    callReports(director, 'saveTargets', { school_year: 2025, targets }),
  ).rejects.toThrow('same kind');
});

test('a school administrator cannot read the log of the whole district', async () => {
  const { principal } = await createTestSchool(server.db);

  await expect(
    callReports(principal, 'getDrillLog', { school_id: null, school_year: 2025 }),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});

test('a manual drill that is sent twice is logged once', async () => {
  const { school, principal } = await createTestSchool(server.db);
  const request = createManualDrillRequest(school);

  await callReports(principal, 'saveManualDrill', request);
  await callReports(principal, 'saveManualDrill', request);

  const log = await callReports(principal, 'getDrillLog', {
    school_id: school.id,
    school_year: 2025,
  });
  expect(log.schools[0].drills).toMatchObject([{ source: 'manual', entered_by: principal.id }]);
});

test.each([
  [{ local_time: '10:01' }, 'still to come'],
  [{ local_date: '2025-02-30' }, 'Choose the date'],
  [{ staff_count: 2.5 }, 'whole number'],
])('a manual drill with %o is refused', async (overrides, expectedMessage) => {
  const { school, principal } = await createTestSchool(server.db);
  const request = createManualDrillRequest(school, overrides);

  await expect(callReports(principal, 'saveManualDrill', request)).rejects.toThrow(expectedMessage);
});

test.each(['saveManualDrill', 'deleteManualDrill'])(
  '%s refuses the drill id of another school',
  async (operation) => {
    const owner = await createTestSchool(server.db);
    const other = await createTestSchool(server.db);
    const request = createManualDrillRequest(owner.school);
    await callReports(owner.principal, 'saveManualDrill', request);

    await expect(
      callReports(other.principal, operation, { ...request, school_id: other.school.id }),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  },
);
