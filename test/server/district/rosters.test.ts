import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getRollCallId, rollCallsCollection } from '../../../domain/rollCalls/rollCall';
import { rollCallsCallable } from '../../../domain/rollCalls/rollCallsCallable';
import { studentsCollection } from '../../../domain/schools/roster';
import { createDistrictFixture, db, server } from './districtFixture';
import { createStudentRequest } from './requests';

/** A student in a homeroom and an elective, with an open roll call for the homeroom. */
async function createRosterFixture() {
  const fixture = await createDistrictFixture();
  const { district, school, teacher, principal } = fixture;
  const [homeroom, elective] = [await district.addClass(school), await district.addClass(school)];
  const [student] = await district.addStudents(homeroom, [
    { class_ids: [elective.id, homeroom.id] },
  ]);
  const event = await district.addEvent(teacher);
  await server.call(principal, rollCallsCallable, 'start', {
    request_id: randomUUID(),
    event_id: event.id,
    assignments: [{ class_id: homeroom.id, assigned_to: teacher.id }],
  });
  return {
    ...fixture,
    homeroom,
    elective,
    student,
    getStudent: () => db.get(studentsCollection, student.id),
    getRollCall: () => db.get(rollCallsCollection, getRollCallId(event.id, homeroom.id)),
  };
}

test('an added student joins the open roll call once, even if the request repeats', async () => {
  const { homeroom, call, getRollCall } = await createRosterFixture();
  const request = createStudentRequest(homeroom);

  await call('createStudent', request);
  await call('createStudent', request);

  expect((await getRollCall()).roster).toHaveLength(2);
});

test('a deactivated student leaves the open roll call', async () => {
  const { student, call, getRollCall } = await createRosterFixture();

  await call('updateStudent', { id: student.id, active: false });

  expect((await getRollCall()).roster).toEqual([]);
});

test('renaming a student updates the search keys and keeps the home class', async () => {
  const { student, homeroom, call, getStudent } = await createRosterFixture();

  await call('updateStudent', { id: student.id, first_name: 'Zoë', last_name: 'O’Neil' });

  expect(await getStudent()).toMatchObject({ last_first_key: 'oneil zoe', class_id: homeroom.id });
});

test('a student moved to another school leaves the old classes and their roll calls', async () => {
  const { district, student, call, getStudent, getRollCall } = await createRosterFixture();
  const newSchool = await district.addSchool();

  await call('updateStudent', { id: student.id, school_id: newSchool.id });

  expect(await getStudent()).toMatchObject({
    school_id: newSchool.id,
    class_id: null,
    class_ids: [],
  });
  expect((await getRollCall()).roster).toEqual([]);
});

test('deleting a home class makes another of the student’s classes the home class', async () => {
  const { homeroom, elective, call, getStudent } = await createRosterFixture();

  await call('deleteClass', homeroom);

  expect(await getStudent()).toMatchObject({
    class_id: elective.id,
    class_ids: [elective.id],
    active: true,
  });
});

test('deleting a class leaves its open roll call whole', async () => {
  const { homeroom, student, call, getRollCall } = await createRosterFixture();

  await call('deleteClass', homeroom);

  expect((await getRollCall()).roster).toMatchObject([{ id: student.id }]);
});

test('roster changes leave a submitted roll call whole', async () => {
  const { teacher, homeroom, student, call, getRollCall } = await createRosterFixture();
  const submitted = await server.call(teacher, rollCallsCallable, 'submit', {
    submission_id: randomUUID(),
    roll_call_id: (await getRollCall()).id,
    marks: { [student.id]: { mark: 'present', with_whom: null } },
  });

  await call('updateStudent', { id: student.id, last_name: 'Renamed', active: false });
  await call('deleteClass', homeroom);

  expect(await getRollCall()).toEqual(submitted);
});
