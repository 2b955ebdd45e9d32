import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addEventRecords } from '../../../dev/sample/addPastEvent';
import { districtCallable } from '../../../domain/district/districtCallable';
import { eventsCallable } from '../../../domain/events/eventCallables';
import { EMPTY_REVIEW, isSignedOff } from '../../../domain/reports/eventReport';
import { reportsCallable } from '../../../domain/reports/reportsCallable';
import { getRollCallId, rollCallsCollection } from '../../../domain/rollCalls/rollCall';
import { rollCallsCallable } from '../../../domain/rollCalls/rollCallsCallable';
import { addRoster } from '../../support/reportFixtures';
import { createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();

/** A drill that just ended, with one class of 3 counted and one class of 2 still open. */
async function createEndedDrill() {
  const people = await createTestSchool(server.db);
  const { district, school, teacher, colleague, principal } = people;
  const countedClass = await addRoster(district, school, 3, {
    name: '3A',
    homeroom_staff_id: teacher.id,
  });
  const openClass = await addRoster(district, school, 2, {
    name: '3B',
    homeroom_staff_id: colleague.id,
  });
  const activated_at = server.services.getTime() - 300_000;
  const event = await district.addEvent(teacher, { is_drill: true, activated_at });
  await addEventRecords(district, event, {
    administrator: principal,
    event,
    endSeconds: 300,
    responses: [{ accountId: teacher.id, seconds: 12 }],
    rollCalls: [
      { ...countedClass, seconds: 90 },
      { ...openClass, seconds: null },
    ],
  });
  const event_id = event.id;
  await server.call(principal, eventsCallable, 'end', { event_id, outcome: 'drill_complete' });
  server.advanceTime(60_000);

  const callReports = (operation, input = {}) =>
    server.call(principal, reportsCallable, operation, { event_id, ...input });
  const openRollCallId = getRollCallId(event_id, openClass.classGroup.id);
  return {
    ...people,
    event,
    openClass,
    openRollCallId,
    callReports,
    getReport: async () => (await callReports('getReport')).report,
    submitLateRollCall: (students = openClass.students, mark = 'present') =>
      server.call(colleague, rollCallsCallable, 'submit', {
        submission_id: randomUUID(),
        roll_call_id: openRollCallId,
        marks: Object.fromEntries(students.map(({ id }) => [id, { mark, with_whom: null }])),
      }),
  };
}

test('a report first written after the school changed counts the school as of the end', async () => {
  const { district, school, colleague, director, openClass, getReport } = await createEndedDrill();
  await server.call(director, districtCallable, 'deleteAccount', { id: colleague.id });
  await district.addAccounts(school, [{}, {}, {}]);
  await server.call(director, districtCallable, 'updateStudent', {
    id: openClass.students[0].id,
    active: false,
  });

  expect(await getReport()).toMatchObject({
    staff: { total_count: 3, responded_count: 1 },
    students: { total_count: 5, accounted_count: 3 },
    classes: [{ student_count: 3 }, { student_count: 2 }],
    delayed_baseline_at: null,
  });
});

test('a report first written more than an hour after the end records that', async () => {
  const { getReport } = await createEndedDrill();
  server.advanceTime(2 * 60 * 60_000);

  expect((await getReport()).delayed_baseline_at).toBe(server.services.getTime());
});

test('concurrent first requests get the same report', async () => {
  const { getReport } = await createEndedDrill();

  const [first, second] = await Promise.all([getReport(), getReport()]);

  expect(second).toEqual(first);
});

test('a late roll call is added and marked late', async () => {
  const { getReport, submitLateRollCall } = await createEndedDrill();
  await getReport();

  await submitLateRollCall();

  expect(await getReport()).toMatchObject({
    students: { accounted_count: 5, late_count: 2, all_accounted_ms: 360_000 },
    classes: [{ is_late: false }, { is_late: true }],
  });
});

test('a late roll call reaches the log without the report being opened again', async () => {
  const { school, callReports, getReport, submitLateRollCall } = await createEndedDrill();
  const { school_year } = await getReport();

  await submitLateRollCall();

  const log = await callReports('getDrillLog', { school_id: school.id, school_year });
  expect(log.schools[0].drills[0].report.students.accounted_count).toBe(5);
});

test('a student reported found after the end is added', async () => {
  const { teacher, event, openClass, getReport } = await createEndedDrill();
  await getReport();

  await server.call(teacher, rollCallsCallable, 'reportSighting', {
    sighting_id: randomUUID(),
    event_id: event.id,
    student_id: openClass.students[0].id,
    student_name: 'Ava Abbott',
    location: null,
  });

  expect((await getReport()).students).toMatchObject({ accounted_count: 4, late_count: 1 });
});

test('a submission that raced the end is added', async () => {
  const { event, openRollCallId, getReport } = await createEndedDrill();
  await getReport();

  const changes = { state: 'submitted', submitted_at: event.activated_at + 299_000 };
  await server.db.createBatch().update(rollCallsCollection, openRollCallId, changes).commit();

  expect((await getReport()).roll_calls.submitted_count).toBe(2);
});

test('a student enrolled after the end is not counted by a late roll call', async () => {
  const { district, openClass, getReport, submitLateRollCall } = await createEndedDrill();
  const newStudents = await district.addStudents(openClass.classGroup, [{}]);

  await submitLateRollCall([...openClass.students, ...newStudents], 'missing');

  expect((await getReport()).students).toMatchObject({ total_count: 5, missing_count: 2 });
});

test('a late roll call keeps the notes and outdates the signature', async () => {
  const { principal, callReports, getReport, submitLateRollCall } = await createEndedDrill();
  const review = { ...EMPTY_REVIEW, problems: 'The gate was locked.' };
  await callReports('saveReview', { review, previous_review: EMPTY_REVIEW });
  await callReports('signReport', { revision: 2 });

  await submitLateRollCall();

  const report = await getReport();
  expect(report).toMatchObject({ review, signature: { account_id: principal.id } });
  expect(isSignedOff(report)).toBe(false);
});

test('a report that changed since it was read cannot be signed', async () => {
  const { callReports, getReport, submitLateRollCall } = await createEndedDrill();
  const { revision } = await getReport();
  await submitLateRollCall();

  await expect(callReports('signReport', { revision })).rejects.toThrow('changed while');
});

test('notes do not overwrite notes that their author has not read', async () => {
  const { callReports } = await createEndedDrill();
  const saveProblems = (problems) =>
    callReports('saveReview', {
      review: { ...EMPTY_REVIEW, problems },
      previous_review: EMPTY_REVIEW,
    });
  await saveProblems('First');

  await expect(saveProblems('Second')).rejects.toThrow('another administrator');
});

test('an active event has no report', async () => {
  const { district, principal } = await createTestSchool(server.db);
  const { id: event_id } = await district.addEvent(principal);

  await expect(server.call(principal, reportsCallable, 'getReport', { event_id })).rejects.toThrow(
    'has ended',
  );
});
