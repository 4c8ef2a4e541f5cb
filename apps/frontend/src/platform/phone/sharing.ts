import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../sharing';

function outbox(): Directory {
  return new Directory(Paths.cache, 'outbox');
}

export const phoneSharing: Sharing = {
  file: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  // On Android the other app reads the file after the sheet has closed, so it stays until the next one.
  async textFile(text, fileName) {
    phoneSharing.tidy();
    const file = new File(outbox(), fileName);
    file.create({ intermediates: true });
    file.write(text);
    await phoneSharing.file({ uri: file.uri, fileName, mimeType: 'text/plain' });
  },
  async message(message) {
    await Share.share({ message });
  },
  tidy() {
    if (outbox().exists) outbox().delete();
  },
};
