import { describe, expect, test, vi } from 'vitest';
import { setUpLibraryServer } from './support/library';

const HOUR_MS = 3_600_000;
const FREE_DOCUMENT = 'weekly-review';
const PREMIUM_DOCUMENT = 'annual-review';

const openLibraryDevice = setUpLibraryServer();

const truncateBody = async (body) => body.subarray(0, body.length / 2);

describe('catalogue', () => {
  test('is read from the cache after a restart', async () => {
    const { device, listItems } = await openLibraryDevice();
    await device.restart();
    expect((await listItems()).filter(({ type }) => type === 'audio')).toHaveLength(10);
  });

  test('has titles in the requested language', async () => {
    const { findItem } = await openLibraryDevice();
    expect((await findItem('low-tide', 'vi')).title).toBe('Triều xuống');
  });

  test('opens a Premium video at a URL that needs no bearer token', async () => {
    const openPage = vi.fn();
    const { library, findItem } = await openLibraryDevice({ premiumForMs: HOUR_MS, openPage });
    await library.openVideo(await findItem('feedback'));
    const response = await fetch(openPage.mock.lastCall[0], { method: 'HEAD' });
    expect(response.headers.get('content-type')).toBe('video/mp4');
  });

  test('is listed without opening the file store or the audio output', async () => {
    const services = { openFileStore: vi.fn(), createAudioOutput: vi.fn() };
    const { listItems } = await openLibraryDevice(services);
    await listItems();
    expect(services.openFileStore).not.toHaveBeenCalled();
    expect(services.createAudioOutput).not.toHaveBeenCalled();
  });
});

describe('a download', () => {
  test('stores a relative localPath that survives a restart', async () => {
    const { device, downloads, findItem } = await openLibraryDevice();
    await downloads.start(await findItem('low-tide'));
    await device.restart();
    expect((await findItem('low-tide')).localPath).toBe('low-tide/low-tide.m4a');
  });

  test('of a document applies to one language only', async () => {
    const { downloads, findItem } = await openLibraryDevice();
    expect(await downloads.start(await findItem(FREE_DOCUMENT, 'en'))).toBe(true);
    expect((await findItem(FREE_DOCUMENT, 'vi')).localPath).toBeNull();
  });

  test('of a track applies to both languages', async () => {
    const { downloads, findItem } = await openLibraryDevice();
    await downloads.start(await findItem('low-tide', 'en'));
    expect((await findItem('low-tide', 'vi')).localPath).toBe('low-tide/low-tide.m4a');
  });

  test('runs once after a double tap', async () => {
    const { downloads, findItem } = await openLibraryDevice();
    const item = await findItem(FREE_DOCUMENT);
    expect(await Promise.all([downloads.start(item), downloads.start(item)])).toEqual([true, false]);
  });

  test('fails and leaves localPath null when the body is truncated', async () => {
    const { downloads, fileSystem, findItem } = await openLibraryDevice();
    const item = await findItem(FREE_DOCUMENT);
    fileSystem.transformBody = truncateBody;
    await downloads.start(item);
    expect(downloads.transfers.getState()[item.fileKey]).toEqual({
      status: 'failed',
      failure: 'download_failed',
    });
    expect((await findItem(FREE_DOCUMENT)).localPath).toBeNull();
  });

  test('reports no failure when it is cancelled', async () => {
    const { downloads, findItem } = await openLibraryDevice();
    const item = await findItem(FREE_DOCUMENT);
    const isStored = downloads.start(item);
    downloads.cancel(item);
    expect(await isStored).toBe(false);
    expect(downloads.transfers.getState()[item.fileKey]).toBeUndefined();
  });

  test('can be restarted immediately after a cancel', async () => {
    const { downloads, findItem } = await openLibraryDevice();
    const item = await findItem(FREE_DOCUMENT);
    const firstAttempt = downloads.start(item);
    downloads.cancel(item);
    expect(await Promise.all([firstAttempt, downloads.start(item)])).toEqual([false, true]);
  });

  test('leaves no file when its record cannot be written', async () => {
    const { device, downloads, fileSystem, findItem } = await openLibraryDevice();
    const item = await findItem(FREE_DOCUMENT);
    device.services.databases.before = async (sql) => {
      if (sql.startsWith('INSERT')) throw new Error('SQLITE_FULL');
    };
    await downloads.start(item);
    expect(downloads.transfers.getState()[item.fileKey].failure).toBe('storage');
    expect(fileSystem.files.size).toBe(0);
  });

  test('of a Premium item is refused for a free user', async () => {
    const { downloads, findItem } = await openLibraryDevice();
    const item = await findItem(PREMIUM_DOCUMENT);
    await downloads.start(item);
    expect(downloads.transfers.getState()[item.fileKey].failure).toBe('premium_required');
  });
});

describe('a downloaded file', () => {
  async function openWithDownload() {
    const context = await openLibraryDevice();
    const item = await context.findItem(FREE_DOCUMENT);
    await context.downloads.start(item);
    expect(context.fileSystem.files.size).toBe(1);
    return { ...context, item };
  }

  test('is shared with its file name and MIME type', async () => {
    const { device, downloads, item } = await openWithDownload();
    await downloads.share(item);
    expect(device.services.sharing.shared).toMatchObject([
      { fileName: 'your-week-in-fifteen-minutes.pdf', mimeType: 'application/pdf' },
    ]);
  });

  test('can be downloaded again after the system has deleted it', async () => {
    const { downloads, fileSystem, findItem, item } = await openWithDownload();
    fileSystem.files.clear();
    await expect(downloads.share(item)).rejects.toMatchObject({ code: 'download_missing' });
    expect((await findItem(item.id)).localPath).toBeNull();
  });

  test.each(['remove', 'removeAll'])('is deleted with its localPath by %s', async (method) => {
    const { downloads, fileSystem, findItem, item } = await openWithDownload();
    await downloads[method](item);
    expect(fileSystem.files.size).toBe(0);
    expect((await findItem(item.id)).localPath).toBeNull();
  });

  test('is deleted on sign-out', async () => {
    const { device, fileSystem } = await openWithDownload();
    await device.app.session.signOut(async () => true);
    expect(fileSystem.files.size).toBe(0);
  });

  test('is deleted with the account', async () => {
    const { device, fileSystem } = await openWithDownload();
    await device.app.session.deleteAccount();
    expect(fileSystem.files.size).toBe(0);
  });
});

test('signing out aborts a running download', async () => {
  const { device, downloads, fileSystem, findItem } = await openLibraryDevice();
  fileSystem.transformBody = async (body) => {
    await device.app.session.signOut(async () => true);
    return body;
  };
  expect(await downloads.start(await findItem(FREE_DOCUMENT))).toBe(false);
  expect(fileSystem.files.size).toBe(0);
});
