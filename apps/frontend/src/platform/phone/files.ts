import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { assertDownloadSize, type FileStore } from '../files';

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function openPhoneFileStore(userId: string): FileStore {
  const rootDirectory = new Directory(Paths.document, 'downloads', userId);
  // Android streams into the destination file, so a download is staged here and moved once complete.
  const stagingDirectory = new Directory(Paths.cache, 'partial-downloads');
  // Discards the partial files of a process that was killed during a download.
  deleteIfExists(stagingDirectory);

  return {
    async download(request) {
      const { url, path, signal, onProgress } = request;
      const stagingName = randomUUID();
      stagingDirectory.create({ idempotent: true });
      try {
        const stagedFile = await File.downloadFileAsync(url, new File(stagingDirectory, stagingName), {
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        });
        if (signal.aborted) throw new Error(`Download of ${path} was aborted`);
        assertDownloadSize(request, stagedFile.size);
        const destination = new File(rootDirectory, path);
        destination.parentDirectory.create({ intermediates: true, idempotent: true });
        stagedFile.moveSync(destination, { overwrite: true });
      } finally {
        // A new handle, because `moveSync` points the moved handle at its destination.
        deleteIfExists(new File(stagingDirectory, stagingName));
      }
    },
    async getUri(path) {
      const file = new File(rootDirectory, path);
      return file.exists ? file.uri : null;
    },
    remove: async (path) => deleteIfExists(new File(rootDirectory, path)),
    removeAll: async () => deleteIfExists(rootDirectory),
  };
}
