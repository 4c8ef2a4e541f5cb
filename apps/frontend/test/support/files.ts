import { assertDownloadSize } from '../../src/platform/files';

/**
 * An in-memory `openFileStore` that downloads over real HTTP. `files` maps `<userId>/<path>` to its content.
 * Set `transformBody` to delay, truncate or fail a download.
 */
export function createMemoryFileSystem() {
  const files = new Map();
  const fileSystem = {
    files,
    transformBody: async (body, _request) => body,
    openFileStore: (userId) => ({
      async download(request) {
        const response = await fetch(request.url, { signal: request.signal });
        if (!response.ok) throw new Error(`GET ${request.url} returned status ${response.status}`);
        const body = await fileSystem.transformBody(Buffer.from(await response.arrayBuffer()), request);
        request.signal.throwIfAborted();
        assertDownloadSize(request, body.length);
        files.set(`${userId}/${request.path}`, body);
      },
      getUri: async (path) => (files.has(`${userId}/${path}`) ? `file:///${userId}/${path}` : null),
      remove: async (path) => void files.delete(`${userId}/${path}`),
      async removeAll() {
        for (const key of files.keys()) if (key.startsWith(`${userId}/`)) files.delete(key);
      },
    }),
  };
  return fileSystem;
}
