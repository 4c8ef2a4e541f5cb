import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../documentPicker';

export const phoneDocumentPicker: DocumentPicker = {
  async pickFile(mimeTypes) {
    // iOS always copies the file into the app's temporary directory. `copyToCacheDirectory` would make a
    // second copy and hide the URI of the first, which could then not be deleted.
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: asset.size ?? file.size,
      readBytes: () => file.bytes(),
      readBase64: () => file.base64(),
      release() {
        // Android makes no copy: there the URI names the user's own file.
        if (Platform.OS === 'ios') file.delete();
      },
    };
  },
};
