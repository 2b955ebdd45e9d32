import { AxeBuilder } from '@axe-core/playwright';
import { actionSettingsCollection } from '../../domain/actions/actionSetting';
import { TEXT_LIMITS } from '../../domain/fields';
import { getOwnStatus } from './support/eventActions';
import { db, expect, test } from './support/fixtures';
import { visitDistrictScreens } from './support/visitDistrictScreens';
import { visitSchoolScreens } from './support/visitSchoolScreens';

/** Doubles all text, as a phone's largest text setting does. Icons and the counter keep their size. */
const LARGE_TEXT_CSS = '[dir="auto"]:not([aria-hidden], [role="timer"] *) { zoom: 2; }';

async function expectNoSeriousViolations({ page }, screenName) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  // A sheet that is still fading in has lower contrast.
  await page.waitForFunction(() =>
    document.getAnimations().every((animation) => animation.effect.getTiming().iterations > 1),
  );
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect.soft(seriousViolations, screenName).toEqual([]);
}

async function pressWithKeyboard(app, name) {
  const button = app.getButton(name);
  await expect(button).toBeEnabled();
  for (let tabCount = 0; tabCount < 40; tabCount += 1) {
    await app.page.keyboard.press('Tab');
    if (await button.evaluate((element) => element === document.activeElement)) break;
  }
  await expect(button).toBeFocused();
  await app.page.keyboard.press('Enter');
}

async function expectWholeAndUncovered(button) {
  const measureButton = (element) => {
    element.scrollIntoView({ block: 'center' });
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const corners = [left + 8, right - 8].flatMap((x) =>
      [top + 8, bottom - 8].map((y) => document.elementFromPoint(x, y)),
    );
    return {
      isCovered: !corners.every((corner) => element.contains(corner)),
      isLabelClipped:
        element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight,
    };
  };
  await expect
    .poll(() => button.evaluate(measureButton))
    .toEqual({ isCovered: false, isLabelClipped: false });
}

function createLongText(length) {
  return ''.padEnd(length, 'Wolfeschlegelstein Memorial ');
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on the school’s screens, ${colorScheme} @accessibility`, async ({
    launchApp,
    pushes,
    district,
    school,
    principal,
  }) => {
    test.slow();
    const app = await launchApp({ colorScheme });

    await visitSchoolScreens({
      app,
      district,
      school,
      principal,
      inspect: (name) => expectNoSeriousViolations(app, name),
    });

    await pushes.expect([principal], { kind: 'need_help' });
    await pushes.expect([principal], { kind: 'message' });
  });

  test(`axe finds nothing serious on the district’s screens, ${colorScheme} @accessibility`, async ({
    launchApp,
    district,
    school,
    teacher,
    director,
  }) => {
    test.slow();
    const app = await launchApp({ colorScheme });

    await visitDistrictScreens({
      app,
      district,
      school,
      teacher,
      director,
      inspect: (name) => expectNoSeriousViolations(app, name),
    });
  });
}

test('a Lockdown is started and a status set by keyboard alone @accessibility', async ({
  openApp,
  teacher,
}) => {
  const maya = await openApp(teacher);

  for (const name of ['Lockdown', 'Start', "I'm Safe"]) await pressWithKeyboard(maya, name);

  await expect(getOwnStatus(maya)).toContainText(/Safe.*Sent \d/);
});

test('at 320 wide with large text and the longest names, every emergency control is whole @accessibility', async ({
  openApp,
  district,
}) => {
  const school = await district.addSchool({ name: createLongText(TEXT_LIMITS.schoolName) });
  const room = createLongText(TEXT_LIMITS.location);
  const teacher = await district.addAccount(school, {
    display_name: createLongText(TEXT_LIMITS.displayName),
    room,
  });
  const procedure_text = createLongText(TEXT_LIMITS.procedure);
  await db
    .createBatch()
    .update(actionSettingsCollection, `${school.id}_lockdown`, { procedure_text })
    .commit();
  const app = await openApp(teacher, {
    viewport: { width: 320, height: 568 },
    reducedMotion: 'reduce',
  });
  await app.page.addStyleTag({ content: LARGE_TEXT_CSS });

  for (const name of ['Hold', 'Secure', 'Lockdown', 'Evacuate', 'Shelter', 'Assistance']) {
    await expectWholeAndUncovered(app.getButton(name));
  }
  await app.press('Lockdown');
  await app.select(room);
  await expectWholeAndUncovered(app.getButton('Start'));
  await app.press('Start');
  await expect(app.getButton('Cancel')).toBeEnabled();
  await expectWholeAndUncovered(app.getButton('Cancel'));
  await expectWholeAndUncovered(app.getButton("I'm Safe"));
  await expectWholeAndUncovered(app.getButton('I Need Help'));
  await app.press('Back');
  await expectWholeAndUncovered(app.getButton(/^Lockdown is active/));
  await expectWholeAndUncovered(app.getButton('Assistance'));
});
