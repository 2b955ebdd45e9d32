import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { rollCallEntriesCollection, rollCallsCollection } from '../../../domain/rollCalls/rollCall';
import { rollCallsCallable } from '../../../domain/rollCalls/rollCallsCallable';
import { tallyStudents } from '../../../domain/rollCalls/studentTally';
import { classGroupsCollection, studentsCollection } from '../../../domain/schools/roster';
import { refreshOpenRollCalls } from '../../../functions/src/rollCalls/refreshOpenRollCalls';
import { addRollCall, buildMarks } from '../../support/eventData';
import { createOverrides, createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
const { db } = server;

/** The teacher's open roll call of three students. Its valid `marks` have the first one missing. */
async function createOpenRollCall() {
  const people = await createTestSchool(db);
  const { district, school, teacher } = people;
  const event = await district.addEvent(teacher, { type: 'evacuate' });
  const classGroup = await district.addClass(school, { homeroom_staff_id: teacher.id });
  const students = await district.addStudents(classGroup, createOverrides(3));
  const { id: roll_call_id } = await addRollCall(district, event, classGroup, students);
  const marks = { ...buildMarks(students), ...buildMarks(students.slice(0, 1), 'missing') };
  const readRollCall = () => db.get(rollCallsCollection, roll_call_id);

  function submitMarks(overrides = {}, caller = teacher) {
    return server.call(caller, rollCallsCallable, 'submit', {
      submission_id: randomUUID(),
      roll_call_id,
      marks,
      ...overrides,
    });
  }
  async function expectMissingMarkKept() {
    const { entries } = tallyStudents(students, [await readRollCall()], []);
    expect(entries.missing).toMatchObject([{ student: { id: students[0].id } }]);
  }
  return {
    ...people,
    event,
    classGroup,
    students,
    roll_call_id,
    marks,
    readRollCall,
    submitMarks,
    expectMissingMarkKept,
  };
}

describe('submitting', () => {
  test('an unmarked student is refused', async () => {
    const { students, submitMarks } = await createOpenRollCall();

    await expect(submitMarks({ marks: buildMarks(students.slice(1)) })).rejects.toThrow(
      '1 student is not marked',
    );
  });

  test('With Other Staff and a blank name is refused', async () => {
    const { students, submitMarks } = await createOpenRollCall();

    await expect(submitMarks({ marks: buildMarks(students, 'with_other', ' ') })).rejects.toThrow(
      /Say who .* is with/,
    );
  });

  test('another person’s roll call is refused and unchanged', async () => {
    const { colleague, submitMarks, readRollCall } = await createOpenRollCall();

    await expect(submitMarks({}, colleague)).rejects.toThrow('assigned to someone else');
    expect(await readRollCall()).toMatchObject({ state: 'open', submission_id: null });
  });

  test('a student added meanwhile is named, and the Missing mark is kept', async () => {
    const { district, classGroup, submitMarks, readRollCall, expectMissingMarkKept } =
      await createOpenRollCall();
    await district.addStudents(classGroup, [{ first_name: 'Nia', last_name: 'Newcomer' }]);

    await expect(submitMarks()).rejects.toThrow('The roster now includes Nia Newcomer');
    expect((await readRollCall()).roster).toHaveLength(4);
    await expectMissingMarkKept();
  });

  test('a student of another class is refused, and the Missing mark is kept', async () => {
    const { district, school, marks, submitMarks, expectMissingMarkKept } =
      await createOpenRollCall();
    const outsiders = await district.addStudents(await district.addClass(school), [{}]);

    await expect(submitMarks({ marks: { ...marks, ...buildMarks(outsiders) } })).rejects.toThrow(
      'not in this class',
    );
    await expectMissingMarkKept();
  });

  test('a student who left the class meanwhile keeps their Missing mark', async () => {
    const { students, submitMarks, expectMissingMarkKept } = await createOpenRollCall();
    await db.createBatch().update(studentsCollection, students[0].id, { class_ids: [] }).commit();

    expect(await submitMarks()).toMatchObject({ state: 'submitted' });
    await expectMissingMarkKept();
  });

  test('a corrected resubmission replaces the marks of the refused one', async () => {
    const { students, submitMarks, readRollCall } = await createOpenRollCall();
    await expect(
      submitMarks({ marks: buildMarks(students.slice(0, 1), 'missing') }),
    ).rejects.toThrow();

    await submitMarks({ marks: buildMarks(students, 'absent') });

    expect((await readRollCall()).refused_marks).toEqual({});
  });

  test('the same submission sent twice at once is stored once', async () => {
    const { roll_call_id, submitMarks } = await createOpenRollCall();
    const submission_id = randomUUID();

    const [first, second] = await Promise.all([
      submitMarks({ submission_id }),
      submitMarks({ submission_id }),
    ]);

    expect(second).toEqual(first);
    expect(await db.find(rollCallEntriesCollection, { roll_call_id })).toHaveLength(3);
  });

  test('a second, different submission leaves the first as it was', async () => {
    const { students, marks, submitMarks, readRollCall } = await createOpenRollCall();
    await submitMarks();

    await expect(submitMarks({ marks: buildMarks(students, 'absent') })).rejects.toThrow(
      'already submitted',
    );
    expect((await readRollCall()).marks).toEqual(marks);
  });

  test('an assignee who was replaced while offline is told, and the Missing mark is kept', async () => {
    const { principal, colleague, roll_call_id, submitMarks, expectMissingMarkKept } =
      await createOpenRollCall();
    await server.call(principal, rollCallsCallable, 'reassign', {
      request_id: randomUUID(),
      roll_call_id,
      assigned_to: colleague.id,
    });

    await expect(submitMarks()).rejects.toThrow('was reassigned');
    await expectMissingMarkKept();
  });
});

describe('starting', () => {
  async function createStartRequest() {
    const { district, school, event, colleague, principal, director } = await createOpenRollCall();
    const { id: class_id } = await district.addClass(school);
    const startClass = ({ id: assigned_to }) =>
      server.call(principal, rollCallsCallable, 'start', {
        request_id: randomUUID(),
        event_id: event.id,
        assignments: [{ class_id, assigned_to }],
      });
    return { class_id, colleague, director, startClass };
  }

  test('two starts at once make one roll call and one notification', async () => {
    const { class_id, colleague, startClass } = await createStartRequest();

    await Promise.all([startClass(colleague), startClass(colleague)]);

    expect(await db.find(rollCallsCollection, { class_id })).toHaveLength(1);
    expect(server.getPushes(colleague)).toMatchObject([{ kind: 'roll_call' }]);
  });

  test('a class cannot be assigned to someone outside the school', async () => {
    const { director, startClass } = await createStartRequest();

    await expect(startClass(director)).rejects.toThrow('someone at this school');
  });
});

describe('refreshing', () => {
  test('an open roll call gains a new student', async () => {
    const { district, school, classGroup, readRollCall } = await createOpenRollCall();
    await district.addStudents(classGroup, [{}]);

    await refreshOpenRollCalls(db, school.id);

    expect((await readRollCall()).roster).toHaveLength(4);
  });

  test('a roll call whose class was deleted keeps its roster', async () => {
    const { school, classGroup, students, readRollCall } = await createOpenRollCall();
    await db
      .createBatch()
      .delete(classGroupsCollection, classGroup.id)
      .delete(studentsCollection, students[0].id)
      .commit();

    await refreshOpenRollCalls(db, school.id);

    expect((await readRollCall()).roster).toHaveLength(3);
  });
});
