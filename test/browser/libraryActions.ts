import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { localizeItem } from '@desktide/shared/rules/library';
import type { LibraryItem } from '@desktide/shared/schemas/library';
import { clickButton, getButton, getRadio, openTab } from './controls';
import type { App } from './fixtures';

export async function openLibrary(app: App, segment: 'videos' | 'documents' | 'audio') {
  await openTab(app, 'Practice');
  await clickButton(app, 'library.title');
  await getRadio(app, `library.segments.${segment}`).click();
}

export async function fetchItemTitle({ account, language }: App, itemId: string) {
  const items: LibraryItem[] = (await account.get('/library')).body.items;
  return localizeItem(
    items.find(({ id }) => id === itemId)!,
    language,
  ).title;
}

/** The tile of a track or the card of a video. */
export function getItemButton({ page }: App, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

/** A button whose accessible name is "<label>: <title>". */
export function getTrackAction(app: App, labelKey: string, title: string) {
  return getButton(app, 'common.labelled', { label: app.t(labelKey), value: title });
}

export function getDocumentAction({ page, t }: App, labelKey: string, title: string) {
  return page.getByRole('group', { name: title }).getByRole('button', { name: t(labelKey), exact: true });
}

/** The paths in the browser's file store, across all accounts. */
export function listStoredFiles({ page }: App) {
  return page.evaluate(async () => {
    const paths = [];
    for (const cacheName of await caches.keys()) {
      const requests = await (await caches.open(cacheName)).keys();
      paths.push(...requests.map(({ url }) => new URL(url).pathname));
    }
    return paths;
  });
}

/** Makes the next request for the item's file stall after half of its body. The returned function resets the connection. */
export async function stallNextDownload({ page }: App, itemId: string) {
  let fileUrl = '';
  const proxy = createServer(async (_request, response) => {
    const body = Buffer.from(await (await fetch(fileUrl)).arrayBuffer());
    response.writeHead(200, { 'Content-Length': body.length, 'Content-Type': 'application/octet-stream' });
    response.write(body.subarray(0, Math.ceil(body.length / 2)));
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  await page.route(
    `**/library/${itemId}/file?*`,
    (route) => {
      fileUrl = route.request().url();
      return route.continue({ url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}` });
    },
    { times: 1 },
  );
  return () => proxy.close().closeAllConnections();
}
