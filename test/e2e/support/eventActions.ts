import { expect } from '@playwright/test';

export function getOwnStatus(app) {
  return app.page.getByRole('status', { name: 'Your status' });
}

export function getMessage(app, text) {
  return app.page.getByRole('article').filter({ hasText: text });
}

export async function sendMessage(app, text) {
  await app.getField('Message').fill(text);
  await app.press('Send message');
  await expect(app.getField('Message')).toHaveValue('');
}

export async function markStudent(app, name, mark) {
  await app.page
    .getByRole('radiogroup', { name: `Mark for ${name}` })
    .getByRole('radio', { name: mark })
    .click();
}

export async function markRestPresent(app, expectedHeadCount) {
  await app.press('Mark the rest present');
  await app.pressInDialog(`Yes, I count ${expectedHeadCount}`);
}

export async function openStudentsView(app, eventTitle) {
  await app.openEvent(eventTitle);
  await app.select('Accountability');
  await app.select('Students');
}
