import { addReportedEvent } from '../../dev/sample/addPastEvent';
import { EMPTY_DETAILS } from '../../domain/events/eventDetails';
import { getLocalDate } from '../../domain/reports/localTime';
import { getSchoolYear } from '../../domain/reports/schoolYear';
import { saveManualDrill, saveTargets } from '../../functions/src/reports/editDrillLog';
import { createManualDrillRequest } from '../support/reportFixtures';
import { expect, services, test } from './support/fixtures';
import { expectGroupTexts, openDrillLog } from './support/reportSteps';

const LAST_YEAR = getSchoolYear(getLocalDate(Date.now(), 'America/Chicago')) - 1;
const FIRE = { type: 'evacuate', details: { ...EMPTY_DETAILS, reason: 'Fire' } };

test('the log counts across a school-year boundary and a daylight-saving change @report', async ({
  district,
  principal,
  director,
  openApp,
}) => {
  const addFireEvent = (startTime, overrides = {}) =>
    addReportedEvent(services, district, {
      administrator: principal,
      event: { ...FIRE, activated_at: Date.parse(startTime), ...overrides },
      endSeconds: 600,
    });
  // Chicago's clocks go back from 2:00 to 1:00 on the first Sunday of November, at 07:00 UTC.
  const changeDay = 7 - new Date(`${LAST_YEAR}-11-07`).getUTCDay();
  await addFireEvent(`${LAST_YEAR}-07-01T04:55:00Z`);
  await addFireEvent(`${LAST_YEAR}-07-01T05:05:00Z`);
  await addFireEvent(`${LAST_YEAR}-11-0${changeDay}T06:55:00Z`);
  await addFireEvent(`${LAST_YEAR}-12-01T05:30:00Z`);
  await addFireEvent(`${LAST_YEAR}-09-10T15:00:00Z`, { is_drill: false });
  await addFireEvent(`${LAST_YEAR}-09-11T15:00:00Z`, { outcome: 'false_alarm' });
  const created_at = Date.parse(`${LAST_YEAR}-09-12T15:00:00Z`);
  await district.addEvent(principal, {
    ...FIRE,
    is_drill: true,
    state: 'cancelled',
    created_at,
    activated_at: null,
  });
  await saveTargets(
    { ...services, caller: director },
    { school_year: LAST_YEAR - 1, targets: [{ type: 'evacuate', reason: 'Fire', count: 5 }] },
  );
  const app = await openApp(principal);

  await openDrillLog(app);
  await expectGroupTexts(app, { 'Evacuate · Fire': '0 of 5 · 5 due' });

  await app.press('Previous school year');
  await expectGroupTexts(app, { 'Evacuate · Fire': '3 of 5 · 2 due' });
  await expect(app.getText(`Jul 1, ${LAST_YEAR}, 12:05 AM`)).toBeVisible();
  await expect(app.getText(`Nov 30, ${LAST_YEAR}, 11:30 PM`)).toBeVisible();

  await app.getText(`Nov ${changeDay}, ${LAST_YEAR}, 1:55 AM`).click();
  await expectGroupTexts(app, {
    'Started by': '1:55 AM CDT',
    'Ended by': '1:05 AM CST',
    Outcome: 'Lasted 10:00',
  });
  await app.press('Back');

  await app.press('Previous school year');
  await expectGroupTexts(app, { 'Evacuate · Fire': '1 of 5 · 4 due' });
  await expect(app.getText(`Jun 30, ${LAST_YEAR}, 11:55 PM`)).toBeVisible();
});

test('a drill held without the app counts toward a new target at its school only @report', async ({
  district,
  school,
  director,
  openApp,
}) => {
  await district.addSchool({ name: 'Harbor Point Middle School' });
  const app = await openApp(director);
  await openDrillLog(app);
  await app.press('Edit targets');
  await app.press('Add a target');
  await app.select('Shelter');
  await app.select('Tornado');
  await app.getField('Drills a year').fill('2');
  await app.press('Add');
  await app.press('Save');

  await app.press(new RegExp(`^${school.name} 2 due`));
  await app.press('Add a drill held without the app');
  await app.select('Shelter');
  await app.select('Tornado');
  await app.getField('Start time').fill('00:00');
  await app.getField('Minutes it took').fill('9');
  await app.getField('Staff taking part').fill('24');
  await app.getField('Students taking part').fill('310');
  await app.press('Save');
  await expect(app.getButton(/^Shelter · Tornado Held without the app/)).toContainText(
    '24 staff · 310 students',
  );

  await app.press('Back');
  await expect(app.getButton(/^Cedar Ridge/)).toContainText('1 of 2 · 1 due');
  await expect(app.getButton(/^Harbor Point/)).toContainText('0 of 2 · 2 due');
});

test('a drill held without the app is deleted after a confirmation @report', async ({
  school,
  principal,
  openApp,
}) => {
  const request = createManualDrillRequest(school, { local_date: `${LAST_YEAR}-10-06` });
  await saveManualDrill({ ...services, caller: principal }, request);
  const app = await openApp(principal);
  await openDrillLog(app);
  await app.press('Previous school year');

  await app.press(/^Evacuate Held without the app/);
  await app.press('Delete this drill');
  await app.press('Delete');

  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await expect(app.getButton(/^Evacuate Held without the app/)).toBeHidden();
});
