/** Opens the print dialog for `html`. In a browser, expo-print would print the app's own page. */
export async function exportPdf(fileName: string, html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = fileName;
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
