import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../documentPicker';

function readDataUrl(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export const browserDocumentPicker: DocumentPicker = {
  async pickFile(mimeTypes) {
    // With `base64`, the picker would read the whole file before its size is checked.
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const asset = assets?.[0];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      readBase64: async () => (await readDataUrl(file)).replace(/^data:[^,]*,/, ''),
      release: () => URL.revokeObjectURL(uri),
    };
  },
};
