import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { expect } from './fixtures';

export async function openDrillLog(app) {
  await app.openTab('Events');
  await app.press(/^Drill log/);
}

/** Expects each row, fact or tile that is named by a key of `expectedTexts` to contain its value. */
export async function expectGroupTexts(app, expectedTexts) {
  for (const [name, text] of Object.entries(expectedTexts)) {
    await expect(app.getGroup(name)).toContainText(text);
  }
}

/** Presses Export PDF and opens the document that was sent to the print dialog in a new page. */
export async function exportPrintedPage(app) {
  await app.page.evaluate(() => {
    window.printedHtml = new Promise((resolve) => {
      function replacePrint({ target }) {
        if (!(target instanceof HTMLIFrameElement)) return;
        target.contentWindow.print = () => resolve(target.srcdoc);
      }
      document.addEventListener('load', replacePrint, { capture: true });
    });
  });
  await app.press('Export PDF');
  const html = await app.page.evaluate(() => window.printedHtml);
  const printedPage = await app.context.newPage();
  // The printable area of US Letter, in CSS pixels.
  await printedPage.setViewportSize({ width: 709, height: 949 });
  await printedPage.setContent(html);
  return printedPage;
}

export async function exportCsvRows(app) {
  const download = app.page.waitForEvent('download');
  await app.press('Export CSV');
  const csv = await readFile(await (await download).path(), 'utf8');
  return Papa.parse(csv, { header: true }).data;
}
