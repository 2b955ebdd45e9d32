// Safari reads the object URL after click() returns, so it cannot be revoked synchronously.
const REVOKE_DELAY_MS = 60_000;

/** Downloads `text` as a file. */
export async function saveTextFile(
  fileName: string,
  mimeType: string,
  text: string,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
