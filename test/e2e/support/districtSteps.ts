import { expect } from '@playwright/test';
import { toBytes } from '../../support/rosters/uploads';

export const DESKTOP = { viewport: { width: 1280, height: 800 } };

/** Presses the row whose text starts with `title`. */
export async function pressRow(app, title: string) {
  await app.press(new RegExp(`^${title}`));
}

export async function openDistrictRows(app, ...titles: string[]) {
  await app.openTab('District');
  for (const title of titles) await pressRow(app, title);
}

export async function pickOption(app, fieldLabel: string, optionTitle: string) {
  await pressRow(app, `${fieldLabel}:`);
  const picker = app.page.getByRole('dialog', { name: fieldLabel, exact: true });
  await picker.getByRole('button', { name: optionTitle }).click();
}

export function getSwitch(app, name: string) {
  return app.page.getByRole('switch', { name, exact: true });
}

export async function saveSheet(app, buttonLabel = 'Save') {
  await app.press(buttonLabel);
  await expect(app.getButton('Close')).toBeHidden();
}

export async function chooseFiles(app, files) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Choose files'),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: toBytes(content),
    })),
  );
}
