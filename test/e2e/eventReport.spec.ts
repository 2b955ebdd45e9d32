import { randomUUID } from 'node:crypto';
import { addEventRecords, addReportedEvent } from '../../dev/sample/addPastEvent';
import { eventReportsCollection } from '../../domain/reports/eventReport';
import { getRollCallId } from '../../domain/rollCalls/rollCall';
import { formatStudentName } from '../../domain/schools/roster';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { submitRollCall } from '../../functions/src/rollCalls/submitRollCall';
import { deleteClass } from '../../functions/src/schools/editClass';
import { addRollCallScripts, addRoster } from '../support/reportFixtures';
import { test as base, db, expect, services } from './support/fixtures';
import {
  expectGroupTexts,
  exportCsvRows,
  exportPrintedPage,
  openDrillLog,
} from './support/reportSteps';

const EXPECTED_FIGURES = {
  'First response': '0:12',
  'All staff': '1:35',
  'All students': '3:20',
  'Staff reached': '3 of 3',
  'Staff responding': '3 of 3',
  'Students counted': '5 of 5',
  'Roll calls in': '2 of 2',
  'Calls for help': '1 taken',
};

const test = base.extend({
  /** A fire drill that started ten minutes ago and gives EXPECTED_FIGURES. */
  script: async ({ district, school, teacher, colleague, principal }, provide) => {
    const firstClass = await addRoster(district, school, 3, {
      name: 'Grade 3A',
      homeroom_staff_id: teacher.id,
    });
    const secondClass = await addRoster(district, school, 2, {
      name: 'Grade 3B',
      homeroom_staff_id: colleague.id,
    });
    const studentName = formatStudentName(firstClass.students[0]);
    await provide({
      administrator: principal,
      event: {
        type: 'evacuate',
        is_drill: true,
        details: { reason: 'Fire', location: `Locker of ${studentName}`, destination: null },
        activated_at: Date.now() - 600_000,
      },
      endSeconds: 300,
      responses: [
        { accountId: teacher.id, seconds: 12 },
        { accountId: colleague.id, seconds: 40 },
        { accountId: principal.id, seconds: 95 },
      ],
      helpCalls: [
        {
          accountId: colleague.id,
          note: `${studentName} twisted an ankle`,
          seconds: 40,
          takenSeconds: 58,
          closedSeconds: 150,
        },
      ],
      rollCalls: [
        { ...firstClass, seconds: 130, marks: ['absent'] },
        { ...secondClass, seconds: 200 },
      ],
    });
  },
});

async function openReport(app) {
  await openDrillLog(app);
  await app.press(/^Evacuate · Fire/);
}

async function signOff(app) {
  await app.press('Sign off');
  await app.pressInDialog('Sign off');
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

test('a drill’s figures are unchanged after a class and an account are deleted @report', async ({
  district,
  school,
  teacher,
  colleague,
  principal,
  director,
  script,
  openApp,
}) => {
  const event = await district.addEvent(colleague, script.event);
  await addEventRecords(district, event, script);
  const app = await openApp(principal);
  await app.openEvent('Evacuate DRILL');
  await app.endEvent();
  await expect.poll(() => db.get(eventReportsCollection, event.id)).toBeDefined();

  await app.press('Event report');
  await expectGroupTexts(app, {
    ...EXPECTED_FIGURES,
    'Started by': 'Ben Okafor',
    'Ben Okafor': 'Dana Whitfield0:18 later',
  });
  await expect(
    app.page.getByRole('img', { name: 'Staff: 3 of 3. Students: 5 of 5.' }),
  ).toBeVisible();

  const directorContext = { ...services, caller: director };
  await deleteClass(directorContext, {
    id: script.rollCalls[1].classGroup.id,
    school_id: school.id,
  });
  await deleteAccount(directorContext, { id: colleague.id });
  await app.press('Back');
  await app.press('Event report');

  await expectGroupTexts(app, {
    'Started by': 'Former staff',
    'Grade 3A': teacher.display_name,
    'Grade 3B': 'Former staff2 students',
    ...EXPECTED_FIGURES,
  });
});

test('a roll call that arrives after sign-off is added and marked late @report', async ({
  district,
  colleague,
  principal,
  script,
  openApp,
}) => {
  const lateClass = script.rollCalls[1];
  lateClass.seconds = null;
  const report = await addReportedEvent(services, district, script);
  const app = await openApp(principal);
  await openReport(app);
  await expectGroupTexts(app, { 'All students': 'Never', 'Grade 3B': 'Not in' });
  await signOff(app);

  await submitRollCall(
    { ...services, caller: colleague, getTime: () => report.activated_at + 420_000 },
    {
      submission_id: randomUUID(),
      roll_call_id: getRollCallId(report.id, lateClass.classGroup.id),
      marks: Object.fromEntries(lateClass.students.map(({ id }) => [id, { mark: 'present' }])),
    },
  );
  await app.press('Back');
  await app.press(/Changed since signed/);

  await expectGroupTexts(app, {
    'All students': '7:00After the end',
    'Grade 3B': 'Late, 7:00',
    Signature: /Dana Whitfield.*has changed since/,
  });
});

test('the exports hold every figure and no student’s name @report', async ({
  district,
  teacher,
  principal,
  script,
  openApp,
}) => {
  script.messages = [{ accountId: principal.id, body: 'Meet at the flagpole', seconds: 20 }];
  await addReportedEvent(services, district, script);
  const app = await openApp(principal);
  await openReport(app);
  await app.press('Export');
  const reportPage = await exportPrintedPage(app);
  await app.press('Close');
  await app.press('Back');
  await app.press('Export');
  const logPage = await exportPrintedPage(app);
  const csvRows = await exportCsvRows(app);

  for (const [label, text] of Object.entries(EXPECTED_FIGURES)) {
    await expect(reportPage.locator(`dt:text-is("${label}") + dd`)).toContainText(text);
  }
  await expect(reportPage.getByRole('row', { name: teacher.display_name })).toContainText(
    '2 present · 1 absent',
  );
  await expect(logPage.getByRole('row', { name: 'Evacuate · Fire' })).toContainText(
    '3 of 3 staff · 5 of 5 studentsEveryone accounted for in 3:20',
  );
  expect(csvRows[0]).toMatchObject({
    'Duration (s)': '300',
    'Staff counted': '3',
    'Students counted': '5',
    'First response (s)': '12',
    'All staff (s)': '95',
    'All students (s)': '200',
  });
  const exportedText = [
    await reportPage.content(),
    await logPage.content(),
    JSON.stringify(csvRows),
  ].join();
  const students = script.rollCalls.flatMap((rollCall) => rollCall.students);
  const studentNames = students.flatMap((student) => [student.first_name, student.last_name]);
  for (const privateText of [...studentNames, 'ankle', 'flagpole', 'Ben Okafor called']) {
    expect(exportedText).not.toContain(privateText);
  }
});

test('notes are exported only when ticked, and stay text @report', async ({
  district,
  principal,
  script,
  openApp,
}) => {
  await addReportedEvent(services, district, { ...script, responses: [] });
  const app = await openApp(principal);
  await openReport(app);
  await app.press('Add notes');
  await app.getField('Conditions').fill('=1+1');
  await app.getField('Problems met').fill('<b>x</b>');
  await app.press('Save');
  await expect(app.page.getByRole('dialog')).toBeHidden();

  await app.press('Export');
  await expect((await exportPrintedPage(app)).locator('body')).not.toContainText('=1+1');
  await app.select('Include administrators’ notes');
  const printedPage = await exportPrintedPage(app);
  await expect(printedPage.getByText('<b>x</b>')).toBeVisible();
  await expect(printedPage.locator('b')).toHaveCount(0);

  await app.press('Close');
  await app.press('Back');
  await expect(app.getButton(/^Evacuate · Fire/)).toBeVisible();
  await app.press('Export');
  expect((await exportCsvRows(app))[0].Conditions).toBe('');
  await app.select('Include administrators’ notes');
  expect((await exportCsvRows(app))[0].Conditions).toBe("'=1+1");
});

test('a report of 80 classes prints with nothing cut off @report', async ({
  district,
  school,
  teacher,
  principal,
  script,
  openApp,
}, testInfo) => {
  const rollCalls = await addRollCallScripts(district, school, [teacher], 80, 2);
  rollCalls[0].classGroup.name = 'W'.repeat(60);
  await addReportedEvent(services, district, { ...script, rollCalls, endSeconds: 292 });
  const app = await openApp(principal);
  await openReport(app);
  await app.press('Export');

  const printedPage = await exportPrintedPage(app);
  await printedPage.pdf({ path: testInfo.outputPath('report.pdf') });

  await expect(printedPage.getByRole('row', { name: '2 students' })).toHaveCount(80);
  const overflowingTags = await printedPage
    .locator('html, td, dd, p')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => element.tagName),
    );
  expect(overflowingTags).toEqual([]);
});
