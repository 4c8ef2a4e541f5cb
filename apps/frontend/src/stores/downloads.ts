import type { LocalizedItem } from '@desktide/shared/rules/library';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { fetchFileAddress } from '../api/library';
import { deleteAllDownloads, listDownloads, selectDownload, type DownloadRecord } from '../db/downloads';
import { Failure, type FailureCode } from '../platform/failure';
import type { FileStore } from '../platform/files';
import type { SharedFile } from '../platform/sharing';
import type { Base, Query } from './base';

export const DOWNLOADS_SUBJECT = 'downloads';

export type Transfer = { status: 'running'; percent: number } | { status: 'failed'; failure: FailureCode };

export interface Downloads {
  /** Running and failed downloads by `fileKey`. A completed one is the item's `localPath`. */
  transfers: StoreApi<Partial<Record<string, Transfer>>>;
  usage: Query<{ fileCount: number; totalBytes: number }>;
  /** Resolves to whether this call stored the file. Never rejects: a failure is published in `transfers`. */
  start(item: LocalizedItem): Promise<boolean>;
  cancel(item: LocalizedItem): void;
  /** Null if the item is not downloaded. Deletes the record of a file that no longer exists. */
  findFile(item: LocalizedItem): Promise<SharedFile | null>;
  share(item: LocalizedItem): Promise<void>;
  remove(item: LocalizedItem): Promise<void>;
  removeAll(): Promise<void>;
}

export function createDownloads({ services, account, database, changes, api, closing }: Base): Downloads {
  const transfers: Downloads['transfers'] = createStore(() => ({}));
  const controllers = new Map<string, AbortController>();
  let fileStore: FileStore | undefined;

  function getFileStore(): FileStore {
    return (fileStore ??= services.openFileStore(account.userId));
  }

  function setTransfer(fileKey: string, transfer: Transfer | undefined): void {
    transfers.setState({ [fileKey]: transfer });
  }

  function endTransfer(fileKey: string, failure?: FailureCode): void {
    controllers.get(fileKey)?.abort();
    controllers.delete(fileKey);
    setTransfer(fileKey, failure && { status: 'failed', failure });
  }

  function endAllTransfers(): void {
    for (const fileKey of [...controllers.keys()]) endTransfer(fileKey);
  }

  function announceChange(): void {
    changes.announce({ subjects: [DOWNLOADS_SUBJECT], toSend: false });
  }

  async function saveRecord(fileKey: string, record: DownloadRecord | null): Promise<void> {
    await selectDownload(database, fileKey).set(record);
    announceChange();
  }

  async function storeFile({ id, language, fileKey }: LocalizedItem, signal: AbortSignal): Promise<void> {
    const { url, fileName, mimeType, bytes } = await fetchFileAddress(api, id, language);
    const path = `${fileKey}/${fileName}`;
    await getFileStore().download({
      url: services.serverUrl + url,
      path,
      expectedBytes: bytes,
      signal,
      onProgress(receivedBytes) {
        const percent = Math.min(100, Math.floor((100 * receivedBytes) / bytes));
        if (!signal.aborted) setTransfer(fileKey, { status: 'running', percent });
      },
    });
    try {
      await saveRecord(fileKey, { fileKey, path, fileName, mimeType, bytes });
    } catch (error) {
      await getFileStore().remove(path);
      throw error;
    }
  }

  async function findFile({ fileKey }: LocalizedItem): Promise<SharedFile | null> {
    const record = await selectDownload(database, fileKey).get();
    if (!record) return null;
    const uri = await getFileStore().getUri(record.path);
    if (uri) return { uri, fileName: record.fileName, mimeType: record.mimeType };
    await saveRecord(fileKey, null);
    return null;
  }

  closing.addEventListener('abort', endAllTransfers);

  return {
    transfers,
    usage: {
      key: 'download usage',
      subjects: [DOWNLOADS_SUBJECT],
      async read() {
        const records = await listDownloads(database);
        return { fileCount: records.length, totalBytes: records.reduce((sum, { bytes }) => sum + bytes, 0) };
      },
    },
    async start(item) {
      const { fileKey } = item;
      if (controllers.has(fileKey)) return false;
      const controller = new AbortController();
      controllers.set(fileKey, controller);
      setTransfer(fileKey, { status: 'running', percent: 0 });

      let failure: FailureCode | undefined;
      try {
        await storeFile(item, controller.signal);
      } catch (error) {
        failure = error instanceof Failure ? error.code : 'download_failed';
      }
      // A cancelled transfer has already ended, and a newer one may own `fileKey`.
      if (controller.signal.aborted) return false;
      endTransfer(fileKey, failure);
      return failure === undefined;
    },
    cancel: ({ fileKey }) => endTransfer(fileKey),
    findFile,
    async share(item) {
      const file = await findFile(item);
      if (!file) throw new Failure('download_missing');
      await services.sharing.file(file);
    },
    async remove({ fileKey }) {
      const record = await selectDownload(database, fileKey).get();
      if (record) await getFileStore().remove(record.path);
      await saveRecord(fileKey, null);
    },
    async removeAll() {
      endAllTransfers();
      await getFileStore().removeAll();
      await deleteAllDownloads(database);
      announceChange();
    },
  };
}
