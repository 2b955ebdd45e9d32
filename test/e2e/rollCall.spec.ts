import { eventsCollection } from '../../domain/events/event';
import { rollCallEntriesCollection, rollCallsCollection } from '../../domain/rollCalls/rollCall';
import { formatStudentName } from '../../domain/schools/roster';
import { addRollCall } from '../support/eventData';
import { createOverrides } from '../support/testSchool';
import { markRestPresent, markStudent, openStudentsView } from './support/eventActions';
import { db, expect, test } from './support/fixtures';

/** An active Evacuate and the teacher's class, Grade 3A. */
async function addEvacuatedClass(district, school, teacher, studentCount) {
  const event = await district.addEvent(teacher, { type: 'evacuate' });
  const classGroup = await district.addClass(school, { homeroom_staff_id: teacher.id });
  const students = await district.addStudents(classGroup, createOverrides(studentCount));
  return { event, classGroup, students, names: students.map(formatStudentName) };
}

async function addOpenRollCall(district, school, teacher, studentCount) {
  const { event, classGroup, students, names } = await addEvacuatedClass(
    district,
    school,
    teacher,
    studentCount,
  );
  return { event, names, rollCall: await addRollCall(district, event, classGroup, students) };
}

async function openForm(app) {
  await app.openTab('Roll Calls, 1 open');
  await app.press(/^Grade 3A/);
}

test('Submit is blocked until all three students are marked @acceptance-9', async ({
  openApp,
  pushes,
  district,
  school,
  teacher,
  principal,
}) => {
  const { event, names } = await addEvacuatedClass(district, school, teacher, 3);
  const [maya, dana] = await Promise.all([openApp(teacher), openApp(principal)]);
  await dana.openEvent('Evacuate');
  await dana.press('Start Roll Call');
  await dana.press('Start 1 roll call');
  await pushes.expect([teacher], { kind: 'roll_call', urgency: 'normal' });
  await openForm(maya);

  await markStudent(maya, names[0], 'Present');
  await markStudent(maya, names[1], 'Absent');
  await maya.press('Submit');

  await expect(maya.getText('Mark every student first. 1 student is not marked.')).toBeVisible();
  expect(await db.find(rollCallsCollection, { event_id: event.id })).toMatchObject([
    { state: 'open' },
  ]);
  await markStudent(maya, names[2], 'Present');
  await maya.press('Submit');
  await expect(maya.getText(/Sent by Maya Torres/)).toBeVisible();
  await expect(maya.page.getByRole('radio')).toHaveCount(0);
  await dana.select('Accountability');
  await dana.select('Students');
  await expect(dana.getButton(/Grade 3A.*2 present · 1 absent/)).toBeVisible();
});

test('With Other Staff needs a name @acceptance-10', async ({
  openApp,
  district,
  school,
  teacher,
}) => {
  const { names, rollCall } = await addOpenRollCall(district, school, teacher, 3);
  const maya = await openApp(teacher);
  await openForm(maya);

  await markStudent(maya, names[0], 'With Other Staff');
  await markRestPresent(maya, 2);
  await maya.press('Submit');

  await expect(maya.getText(`Say who ${names[0]} is with.`)).toBeVisible();
  expect((await db.get(rollCallsCollection, rollCall.id)).state).toBe('open');
  await maya.getField('With whom?').fill('Nurse Lindqvist');
  await maya.press('Submit');
  await expect(maya.getText('With Nurse Lindqvist')).toBeVisible();
});

test('80 classes start in three taps @roll-call', async ({
  openApp,
  district,
  school,
  principal,
}) => {
  const event = await district.addEvent(principal, { type: 'evacuate' });
  for (const [index, teacher] of (
    await district.addAccounts(school, createOverrides(80))
  ).entries()) {
    const classGroup = await district.addClass(school, {
      name: `Class ${index + 1}`,
      homeroom_staff_id: teacher.id,
    });
    await district.addStudents(classGroup, createOverrides(2));
  }
  await district.addStudents(
    await district.addClass(school, { name: 'Unstaffed' }),
    createOverrides(2),
  );
  const dana = await openApp(principal);

  await dana.openEvent('Evacuate');
  await dana.press('Start Roll Call');
  await expect(dana.getText('Nobody to take roll (1)')).toBeVisible();
  await dana.press('Start 80 roll calls');

  await dana.select('Accountability');
  await dana.select('Students');
  await expect(dana.getText('0 of 162 accounted for')).toBeVisible();
  await expect(dana.getText('Classes that have not answered (80)')).toBeVisible();
  await expect(dana.getText('On no roll call (2)')).toBeVisible();
  expect(await db.find(rollCallsCollection, { event_id: event.id })).toHaveLength(80);
});

test('a school with periods starts one period @roll-call', async ({
  openApp,
  district,
  school,
  teacher,
  principal,
}) => {
  const event = await district.addEvent(principal, { type: 'evacuate' });
  for (const period of ['1', '2,3'])
    await district.addClass(school, { period, homeroom_staff_id: teacher.id });
  const dana = await openApp(principal);
  await dana.openEvent('Evacuate');
  await dana.press('Start Roll Call');

  await dana.select('Period 2');
  await dana.press('Start 1 roll call');

  await expect
    .poll(() => db.find(rollCallsCollection, { event_id: event.id }))
    .toMatchObject([{ period: '2,3' }]);
});

test('30 students are marked offline across a restart and submitted once @roll-call', async ({
  openApp,
  district,
  school,
  teacher,
}) => {
  const { names, rollCall } = await addOpenRollCall(district, school, teacher, 30);
  const maya = await openApp(teacher);
  await openForm(maya);
  await maya.goOffline();
  await markStudent(maya, names[4], 'Missing');
  await markStudent(maya, names[9], 'Absent');

  await maya.restart();
  await openForm(maya);
  await markRestPresent(maya, 28);
  await maya.press('Submit');
  await expect(maya.getText(/Not sent yet/)).toBeVisible();
  await maya.restart();
  await maya.goOnline();

  await maya.openTab('Roll Calls');
  await expect(maya.getButton(/Grade 3A.*28 present · 1 absent · 1 missing/)).toBeVisible();
  expect(await db.find(rollCallEntriesCollection, { roll_call_id: rollCall.id })).toHaveLength(30);
  expect((await db.get(rollCallsCollection, rollCall.id)).refused_marks).toEqual({});
});

test('a child marked Missing is found with another teacher @roll-call', async ({
  openApp,
  district,
  school,
  teacher,
  colleague,
  principal,
}) => {
  const { names } = await addOpenRollCall(district, school, teacher, 3);
  const [maya, ben, dana] = await Promise.all([
    openApp(teacher),
    openApp(colleague),
    openApp(principal),
  ]);
  await openStudentsView(dana, 'Evacuate');
  await openForm(maya);
  await markStudent(maya, names[0], 'Missing');
  await markRestPresent(maya, 2);
  await maya.press('Submit');
  await expect(dana.getText('2 of 3 accounted for')).toBeVisible();
  await expect(dana.getGroup(names[0])).toContainText('Marked missing by Maya Torres, Grade 3A');

  await ben.openEvent('Evacuate');
  await ben.press('A student is with me');
  await ben.select('Gym');
  await ben.getField('Student’s name').fill(names[0].slice(0, 5));
  await ben.press(names[0]);

  await expect(ben.getGroup(names[0])).toContainText('Sent');
  await expect(dana.getText('3 of 3 accounted for')).toBeVisible();
  await expect(dana.getGroup(names[0])).toContainText('Seen by Ben Okafor, Gym');
});

test('a name typed offline is matched by an administrator @roll-call', async ({
  openApp,
  district,
  school,
  teacher,
  colleague,
  principal,
}) => {
  const { names } = await addOpenRollCall(district, school, teacher, 3);
  const [ben, dana] = await Promise.all([openApp(colleague), openApp(principal)]);
  await ben.openEvent('Evacuate');
  await ben.goOffline();
  await ben.press('A student is with me');
  await ben.getField('Student’s name').fill('Red coat, third grade');
  await ben.press('Send the name as typed');
  await ben.goOnline();

  await openStudentsView(dana, 'Evacuate');
  await dana.press('Match to a student');
  await dana.pressInDialog(new RegExp(names[1]));

  await expect(dana.getText('1 of 3 accounted for')).toBeVisible();
});

test('an administrator reassigns a silent class and marks its missing child found @roll-call', async ({
  openApp,
  district,
  school,
  teacher,
  colleague,
  principal,
}) => {
  const { names } = await addOpenRollCall(district, school, teacher, 3);
  const [maya, dana] = await Promise.all([openApp(teacher), openApp(principal)]);
  await openForm(maya);
  await markStudent(maya, names[0], 'Missing');
  await openStudentsView(dana, 'Evacuate');

  await dana.press('Reassign');
  await dana.pressInDialog(colleague.display_name);
  await maya.press('Send my marks');
  await dana.press('Mark found');
  await dana.pressInDialog('Mark found');

  await expect(dana.getGroup('Grade 3A')).toContainText('Ben Okafor');
  await expect(dana.getGroup(names[0])).toContainText('Seen by Dana Whitfield');
  await expect(maya.getText(/reassigned\. Administrators can still see your marks/)).toBeVisible();
});

test('a submission after the end is marked late @roll-call', async ({
  openApp,
  district,
  school,
  teacher,
}) => {
  const { event } = await addOpenRollCall(district, school, teacher, 3);
  await db
    .createBatch()
    .update(eventsCollection, event.id, {
      state: 'ended',
      ended_at: Date.now(),
      ended_by: teacher.id,
      outcome: 'resolved',
    })
    .commit();
  const maya = await openApp(teacher);
  await openForm(maya);

  await markRestPresent(maya, 3);
  await maya.press('Submit');

  await expect(maya.getText('Submitted late, after the event ended')).toBeVisible();
});
