import { expect, test } from 'vitest';
import { reachCallable } from '../../../domain/push/reachCallable';
import { writeNewSchool } from '../../../functions/src/schools/schoolWrites';
import { createLinked, createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer({ isPushConfigured: (platform) => platform === 'ios' });

function getReadiness(caller, schoolId = caller.school_id) {
  return server.call(caller, reachCallable, 'getReadiness', { school_id: schoolId });
}

test('a school where everyone has a phone has no gaps', async () => {
  const { principal } = await createTestSchool(server.db);

  expect(await getReadiness(principal)).toMatchObject({
    staff_count: 3,
    people: [],
    schools: [{ unreachable_count: 0, has_administrator: true, has_enabled_action: true }],
    unstaffed_classes: [],
  });
});

test('a school administrator cannot read the whole district', async () => {
  const { principal } = await createTestSchool(server.db);

  await expect(getReadiness(principal, null)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('the report of one school leaves out other schools', async () => {
  const { district, principal } = await createTestSchool(server.db);
  const otherSchool = await district.addSchool();
  await district.addAccount(otherSchool);
  await district.addClass(otherSchool);

  expect(await getReadiness(principal)).toMatchObject({ people: [], unstaffed_classes: [] });
});

test('disabled accounts, inactive schools and inactive classes are left out', async () => {
  const { district, school, director } = await createTestSchool(server.db);
  const closedSchool = await district.addSchool({ active: false });
  await district.addAccount(closedSchool);
  await district.addClass(closedSchool);
  await district.addAccount(school, { enabled: false });
  await district.addClass(school, { active: false });

  expect(await getReadiness(director)).toMatchObject({
    staff_count: 4,
    people: [],
    schools: [{ id: school.id }],
    unstaffed_classes: [],
  });
});

test('a phone whose channel is not set up does not count as reached', async () => {
  const { district, school, principal } = await createTestSchool(server.db);
  const account = await district.addAccount(school, createLinked());
  await district.addDevices([account], { platform: 'android' });

  expect(await getReadiness(principal)).toMatchObject({
    unconfigured_platforms: ['android'],
    people: [{ id: account.id, gap: 'no_channel' }],
    schools: [{ staff_count: 4, unreachable_count: 1 }],
  });
});

test('a new school has no administrator and no enabled action', async () => {
  const { school, director } = await createTestSchool(server.db);
  const newSchool = { ...school, id: `${school.id}-new` };
  const batch = server.db.createBatch();
  writeNewSchool(batch, newSchool);
  await batch.commit();

  expect((await getReadiness(director, newSchool.id)).schools).toMatchObject([
    { has_administrator: false, has_enabled_action: false },
  ]);
});

test('a class has no staff if its teacher is missing, disabled, deleted or elsewhere', async () => {
  const { district, school, teacher, director } = await createTestSchool(server.db);
  const teacherIds = {
    Staffed: teacher.id,
    Missing: null,
    Deleted: 'deleted-account',
    Disabled: (await district.addAccount(school, { enabled: false })).id,
    Elsewhere: (await district.addAccount(await district.addSchool())).id,
  };
  for (const [name, homeroom_staff_id] of Object.entries(teacherIds)) {
    await district.addClass(school, { name, homeroom_staff_id });
  }

  const classNames = (await getReadiness(director)).unstaffed_classes.map(({ name }) => name);

  expect(classNames).toEqual(['Deleted', 'Disabled', 'Elsewhere', 'Missing']);
});
