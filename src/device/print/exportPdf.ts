import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** In points. Only iOS reads them; Android takes its margins from the page's `@page` rule. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Renders `html` to a PDF in the cache directory and opens the share sheet for it. */
export async function exportPdf(fileName: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  const file = new File(Paths.cache, fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: fileName,
  });
}
