import { accountOfAddress } from '@desktide/backend/services/emailSignIn';
import { startSession } from '@desktide/backend/services/sessions';
import { pullPages } from '../../../apps/backend/test/support/records';
import { apiClient } from '../../support/http';
import type { TestServer } from '../../support/server';
import { openSyncDevice } from './device';

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;

/** Creates an account whose sessions are issued directly, without the SMTP round trip. */
export async function createTestAccount({ context, url }: TestServer) {
  const email = `${crypto.randomUUID()}@example.com`;
  const account = await accountOfAddress(context, { email, language: 'en' });

  async function createSession() {
    const { token } = await startSession(context, account);
    return { token, userId: account.id, email };
  }

  const api = apiClient(url, (await createSession()).token);
  return {
    id: account.id,
    api,
    createSession,
    openDevice: async (services = {}) => openSyncDevice(url, await createSession(), services),
    /** Every record that the server holds for this account, ordered by id. */
    async fetchRecords() {
      const records = (await pullPages(api)).flat();
      return records.sort((a, b) => (a.id < b.id ? -1 : 1));
    },
  };
}
