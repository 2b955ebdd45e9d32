import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Writes `text` to the cache directory and opens the share sheet for it. */
export async function saveTextFile(
  fileName: string,
  mimeType: string,
  text: string,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
