import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function readAsBase64({ uri }: DocumentPickerAsset): Promise<string> {
  return new File(uri).base64();
}

/** Deletes the picker's copy from the cache, since an export may hold passwords. */
export function releasePickedFile({ uri }: DocumentPickerAsset): void {
  new File(uri).delete();
}
