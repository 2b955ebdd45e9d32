import { randomUUID } from 'node:crypto';
import { rollCallsCallable } from '../../../domain/rollCalls/rollCallsCallable';
import { ADMINISTRATORS, PARTICIPANTS } from '../../support/accessMatrix';
import { addRollCall, buildMarks } from '../../support/eventData';
import { createTestServer } from '../../support/testServer';
import { describeCallableAccess } from '../support/callableAccess';

const server = await createTestServer();

/** One input that has the fields of every operation. */
async function createInput({ district, school, callers: { owner, staff } }) {
  const event = await district.addEvent(owner, { is_drill: true });
  const classGroup = await district.addClass(school, { homeroom_staff_id: owner.id });
  const students = await district.addStudents(classGroup, [{}]);
  const rollCall = await addRollCall(district, event, classGroup, students);
  const input = {
    request_id: randomUUID(),
    submission_id: randomUUID(),
    sighting_id: randomUUID(),
    event_id: event.id,
    roll_call_id: rollCall.id,
    assignments: [{ class_id: classGroup.id, assigned_to: owner.id }],
    assigned_to: staff.id,
    marks: buildMarks(students),
    student_id: students[0].id,
    student_name: 'Ava',
    location: null,
    text: 'Ava',
  };
  await server.call(owner, rollCallsCallable, 'reportSighting', input);
  return input;
}

describeCallableAccess(server, rollCallsCallable, {
  start: { allowed: ['schoolAdmin'], createInput },
  reassign: { allowed: ['schoolAdmin'], createInput },
  submit: { allowed: ['owner'], createInput },
  searchStudents: { allowed: PARTICIPANTS, createInput },
  reportSighting: { allowed: PARTICIPANTS, createInput },
  matchSighting: { allowed: ADMINISTRATORS, createInput },
  withdrawSighting: { allowed: ADMINISTRATORS, createInput },
});
