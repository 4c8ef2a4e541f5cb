import axios from 'axios';
import { assertDownloadSize, type FileStore } from '../files';

/** Backed by Cache Storage, with one cache per account. */
export function openBrowserFileStore(userId: string): FileStore {
  const cacheName = `desktide.downloads.${userId}`;
  const objectUrls = new Map<string, string>();

  return {
    async download(request) {
      const { url, path, signal, onProgress } = request;
      const cache = await caches.open(cacheName);
      const { data } = await axios.get<Blob>(url, {
        responseType: 'blob',
        signal,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      assertDownloadSize(request, data.size);
      await cache.put(`/${path}`, new Response(data));
    },
    async getUri(path) {
      const response = await caches.match(`/${path}`, { cacheName });
      if (!response) return null;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(await response.blob());
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    async remove(path) {
      objectUrls.delete(path);
      const cache = await caches.open(cacheName);
      await cache.delete(`/${path}`);
    },
    async removeAll() {
      objectUrls.clear();
      await caches.delete(cacheName);
    },
  };
}
