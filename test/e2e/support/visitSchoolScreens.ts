import { expect } from '@playwright/test';
import { addMessages, addRollCall, addStatuses } from '../../support/eventData';
import { createOverrides } from '../../support/testSchool';
import { markRestPresent, markStudent, sendMessage } from './eventActions';

async function visitSignIn({ app, district, inspect }) {
  await expect(app.getButton('Continue with Google')).toBeVisible();
  await inspect('Sign-in');
  await app.submitSignIn((await district.addAccount(null)).email);
  await expect(app.getText('Waiting for your school')).toBeVisible();
  await inspect('Waiting');
  await app.press('Sign out');
  await inspect('Sign out');
  await app.pressInDialog('Sign out');
}

async function visitStart({ app, inspect }) {
  for (const tab of ['Events', 'Roll Calls', 'Profile', 'Actions']) {
    await app.openTab(tab);
    await inspect(tab);
  }
  await app.press('Evacuate');
  await app.select('Drill');
  await app.select('Fire');
  await inspect('Confirm Action');
  // The server never gets this start, so `inspect` has as long as it needs on the countdown.
  await app.context.route('**/musterbell-alarm', (route) => route.abort());
  await app.press('Start');
  await inspect('Countdown');
  await expect(app.getText('NOT SENT')).toBeVisible();
  await inspect('Not sent');
  await app.press('Cancel');
}

async function visitRollCall({ app, district, school, principal, inspect }, event, teacher) {
  const ownClass = await district.addClass(school, {
    homeroom_staff_id: principal.id,
    room: 'Room 12',
  });
  const namesake = { first_name: 'Sam', last_name: 'Lee', grade: '3' };
  await district.addStudents(ownClass, [
    { first_name: 'Ava', last_name: 'Aaron' },
    namesake,
    namesake,
    {},
  ]);
  const silentClass = await district.addClass(school, {
    name: 'Grade 3B',
    homeroom_staff_id: teacher.id,
  });
  await addRollCall(
    district,
    event,
    silentClass,
    await district.addStudents(silentClass, createOverrides(3)),
  );
  await district.addClass(school, { name: 'Library group' });

  await app.press('Start Roll Call');
  await inspect('Start Roll Call');
  await app.press('Start 1 roll call');
  await app.press('Take roll: Grade 3A');
  await markStudent(app, 'Ava Aaron', 'With Other Staff');
  await inspect('Roll Call Form');
  await markStudent(app, 'Ava Aaron', 'Missing');
  await markRestPresent(app, 3);
  await app.press('Submit');
  await expect(app.getText(/Sent by/)).toBeVisible();
  await inspect('Submitted roll call');
  await app.press('A student is with me');
  await app.getField('Student’s name').fill('Sam');
  await expect(app.getButton(/Sam Lee/)).toHaveCount(2);
  await inspect('A student is with me');
  await app.press('Back');
  await app.press('Back');
  await app.select('Students');
  await app.getButton(/^Grade 3A/).scrollIntoViewIfNeeded();
  await inspect('Students');
}

async function visitEvent(context) {
  const { app, district, school, inspect } = context;
  const [teacher, ...colleagues] = await district.addAccounts(school, createOverrides(4));
  const event = await district.addEvent(teacher, { type: 'evacuate' });
  await addStatuses(district, event, [teacher], {
    status: 'need_help',
    note: 'Student on crutches',
    location: 'Gym',
  });
  await addStatuses(district, event, colleagues.slice(0, 1));
  await addMessages(district, event, teacher, 1);
  await app.openEvent('Evacuate');
  await expect(app.getButton('On my way')).toBeVisible();
  await inspect('Event Detail');
  await sendMessage(app, 'Use the north gate.');
  await inspect('Conversation');
  await app.press('More');
  await inspect('More');
  await app.press(/Change to/);
  await inspect('Change to');
  await app.press('Close');
  await app.select('Accountability');
  await app.getGroup(colleagues[0].display_name).scrollIntoViewIfNeeded();
  await inspect('Accountability');
  await visitRollCall(context, event, teacher);
  await app.press('End Event');
  await inspect('End Event');
  await app.pressInDialog('End Event');
  await app.press('Event report');
  await inspect('Event Report');

  await district.addEvent(teacher);
  await app.openEvent('Lockdown');
  await app.press("I'm Safe");
  await inspect('Quiet screen');
}

/** Takes a school administrator through each screen, and calls `context.inspect` with its name. */
export async function visitSchoolScreens(context) {
  await visitSignIn(context);
  await context.app.signIn(context.principal.email);
  await visitStart(context);
  await visitEvent(context);
}
