import { sumBy } from 'es-toolkit';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import type { Upload } from '../../../domain/rosterImport/importCallables';
import { MAX_UPLOAD_BYTES, UPLOAD_TOO_LARGE_MESSAGE } from '../../../domain/rosterImport/limits';
import { RefusalError } from '../../api/errors';
import { readAsBase64, releasePickedFile } from './pickedFile';

function throwUnreadable(): never {
  throw new RefusalError({
    user_message: 'That could not be opened. Save it on this device and choose it again.',
  });
}

async function readUpload(asset: DocumentPickerAsset): Promise<Upload> {
  return { name: asset.name, base64: await readAsBase64(asset) };
}

/** Returns null if the person cancels. Any type is offered, since providers disagree on CSV's. */
export async function pickUploads(): Promise<Upload[] | null> {
  const { assets } = await getDocumentAsync({
    multiple: true,
    copyToCacheDirectory: true,
    base64: false,
  }).catch(throwUnreadable);
  if (!assets?.length) return null;
  try {
    if (sumBy(assets, ({ size = 0 }) => size) > MAX_UPLOAD_BYTES) {
      throw new RefusalError({ user_message: UPLOAD_TOO_LARGE_MESSAGE });
    }
    return await Promise.all(assets.map(readUpload)).catch(throwUnreadable);
  } finally {
    assets.forEach(releasePickedFile);
  }
}
