import { expect, vi } from 'vitest';
import { openDevice } from '../../../apps/frontend/test/support/device';
import { startFaultProxy, type Interceptor } from './proxy';

export type SyncDevice = Awaited<ReturnType<typeof openSyncDevice>>;

/** Polls `condition`. The timeout exceeds the first retry delays of the sync schedule. */
export function waitUntil(condition: () => unknown) {
  return vi.waitUntil(condition, { timeout: 30_000, interval: 5 });
}

/** Opens the app's stores on a SQLite file. Nothing syncs automatically until `services.online` is set. */
export async function openSyncDevice(serverUrl: string, session, services = {}) {
  const proxy = await startFaultProxy(serverUrl);
  const device = await openDevice({ serverUrl: proxy.url, ...services }, session);

  /** Every local record in the wire format, plus its `syncState`, ordered by id. */
  async function readRecords() {
    const rows = await device.services.databases.connection.getAllAsync(
      `SELECT id, type, updated_at AS updatedAt, coalesce(body, unreadable) AS body, sync_state AS syncState
       FROM records ORDER BY id`,
    );
    return rows.map((row) => ({ ...row, body: JSON.parse(row.body) }));
  }

  const readEntry = (id: string) => device.journal.entries.byId(id).read();
  const getSessionState = () => device.app.session.state.getState();

  return Object.assign(device, {
    proxy,
    session,
    readRecords,
    readEntry,
    getSessionState,
    readRecord: async (id: string) => (await readRecords()).find((record) => record.id === id),
    readSyncStatus: () => device.journal.sync.status.read(),
    waitForSignOut: () => waitUntil(() => getSessionState().status === 'signedOut'),
    async readReplacedTexts(id: string): Promise<string[]> {
      const replacedTexts = await device.journal.replacedTexts.of(id).read();
      return replacedTexts.map(({ text }) => text);
    },
    /** Runs one sync, with `interceptors` on its first requests. Returns its failure code, or null. */
    async runSync(...interceptors: Interceptor[]) {
      const { sync } = device.journal;
      proxy.interceptors.push(...interceptors);
      await sync.run();
      return sync.activity.getState().failure;
    },
    async addEntry(note: string): Promise<string> {
      const form = { ...device.journal.entries.newForm('checkin'), mood: 3, note };
      await device.journal.entries.add(form);
      return form.id;
    },
    async editEntry(id: string, note: string) {
      const original = await readEntry(id);
      await device.journal.entries.edit({ ...original, note }, original);
    },
  });
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) expect(await device.runSync(), 'sync failure code').toBeNull();
}
