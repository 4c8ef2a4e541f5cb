import type { AppOptions } from '@desktide/backend/app';
import { openDatabase, withConnection } from '@desktide/backend/core/database';
import { createLog } from '@desktide/backend/core/log';
import { createSmtpMailer, type Mail } from '@desktide/backend/core/mail';
import { shippedFolder } from '@desktide/backend/paths';
import { startServer } from '@desktide/backend/server';
import { randomCode } from '@desktide/backend/services/emailSignIn';
import { publishLibrary } from '@desktide/backend/services/library/publish';
import { SENDER, startInbox } from '../../dev/server/inbox';
import { localPurchaseCheck } from '../../dev/server/localPurchases';
import { aiStandIn } from '../ai/standIn';
import { signInHelpers } from './http';
import { createTestDatabase } from './postgres';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

/**
 * The real app on a free loopback port, with a database and an SMTP inbox of its own. Give `webRoot` to serve
 * a web build from the same origin, `now` to set the clock, or a service as `undefined` to leave it out.
 * It publishes the catalogue in `contentDirectory`, which defaults to the starter set.
 * `sqlDump` is restored into the database before the migrations run.
 */
export async function startTestServer(overrides: Partial<AppOptions> = {}, sqlDump?: string) {
  const mails: Mail[] = [];
  const logLines: string[] = [];
  let skipped = 0;

  const database = await createTestDatabase();
  if (sqlDump) await withConnection(database.url, (client) => client.query(sqlDump));
  const inbox = await startInbox((mail) => mails.push(mail));
  const log = createLog('info', { write: (line) => logLines.push(line) });
  const db = await openDatabase(database.url, log);
  const context: AppOptions = {
    db,
    log,
    mailer: createSmtpMailer(inbox.url, SENDER),
    secret: crypto.randomUUID(),
    makeCode: randomCode,
    ipLimit: Infinity,
    contentDirectory: shippedFolder('content'),
    ai: aiStandIn,
    purchases: localPurchaseCheck,
    ...overrides,
    now: () => (overrides.now ?? Date.now)() + skipped,
  };
  await publishLibrary(context);
  const listener = await startServer(context, '127.0.0.1', 0);
  const url = `http://127.0.0.1:${listener.port}`;

  return {
    url,
    db,
    databaseUrl: database.url,
    context,
    mails,
    logLines,
    ...signInHelpers(url, mails),
    /** Moves the server's clock forward. */
    skipTime(ms: number) {
      skipped += ms;
    },
    async close() {
      await listener.close(0);
      await inbox.close();
      await database.drop();
    },
  };
}
