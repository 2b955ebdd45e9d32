import { SOUND_NAMES } from '../../domain/push/pushGateway';
import { expect, test } from './support/fixtures';

async function openSoundCheck(app) {
  await app.openTab('Profile');
  await app.press(/^Sound check/);
  await expect(app.getButton(/^Play /)).toHaveCount(SOUND_NAMES.length);
  return app.getButton(/^Play /).all();
}

test('Profile shows the account and remembers the theme @profile', async ({
  openApp,
  school,
  teacher,
}) => {
  const maya = await openApp(teacher);
  await maya.openTab('Profile');
  await maya.select('Dark');
  await expect
    .poll(() => maya.page.evaluate(() => localStorage['persist:preferences']))
    .toContain('dark');

  await maya.restart();
  await maya.openTab('Profile');

  for (const text of [teacher.display_name, teacher.email, school.name, /^Staff$/]) {
    await expect(maya.getText(text).last()).toBeVisible();
  }
  await expect(maya.page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the sound check plays each alarm and the chime @profile', async ({ openApp, teacher }) => {
  const maya = await openApp(teacher);

  for (const [index, button] of (await openSoundCheck(maya)).entries()) {
    await button.click();
    await expect.poll(() => maya.sounds).toHaveLength(index + 1);
  }

  expect(maya.sounds).toEqual(SOUND_NAMES);
});

test('the sound check is off during a real Lockdown @profile', async ({
  openApp,
  district,
  teacher,
}) => {
  await district.addEvent(teacher);
  const maya = await openApp(teacher);

  for (const button of await openSoundCheck(maya)) await expect(button).toBeDisabled();

  await expect(maya.getText('Sounds stay off during a Lockdown.')).toBeVisible();
});
