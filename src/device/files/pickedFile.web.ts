import type { DocumentPickerAsset } from 'expo-document-picker';

export function readAsBase64({ file }: DocumentPickerAsset): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split('base64,')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file as File);
  });
}

export function releasePickedFile({ uri }: DocumentPickerAsset): void {
  URL.revokeObjectURL(uri);
}
