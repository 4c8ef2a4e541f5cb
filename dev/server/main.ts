import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import type { AppOptions } from '@desktide/backend/app';
import { runCommand } from '@desktide/backend/core/command';
import { openDatabase } from '@desktide/backend/core/database';
import { createLog } from '@desktide/backend/core/log';
import { createSmtpMailer } from '@desktide/backend/core/mail';
import { shippedFolder } from '@desktide/backend/paths';
import { startServer, stopSignal } from '@desktide/backend/server';
import { publishLibrary } from '@desktide/backend/services/library/publish';
import { aiStandIn } from '../../test/ai/standIn';
import { codeIn, SENDER, startInbox } from './inbox';
import { localPurchaseCheck } from './localPurchases';
import { makeDevCode, seedLogins, TEST_CODE, TEST_LOGINS } from './logins';
import { createDatabaseIfMissing, DATABASE_URL } from './postgres';

const OPTIONS = {
  /** Opens the app and the server to a phone on the same network. */
  lan: { type: 'boolean', default: false },
  'app-port': { type: 'string', default: '8081' },
  'server-port': { type: 'string', default: '4000' },
} as const;

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new Error('This computer is on no network: connect it, or leave out --lan.');
  return found.address;
}

function startExpo(flags: string[], serverUrl: string): ChildProcess {
  return fork(createRequire(import.meta.url).resolve('expo/bin/cli'), ['start', ...flags], {
    cwd: new URL('..', import.meta.url),
    execArgv: [],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  });
}

runCommand(async () => {
  const { lan, 'app-port': appPort, 'server-port': serverPort } = parseArgs({ options: OPTIONS }).values;
  const host = lan ? lanAddress() : 'localhost';

  await createDatabaseIfMissing(decodeURI(new URL(DATABASE_URL).pathname.slice(1)));
  const inbox = await startInbox((mail) => console.log(`Mail to ${mail.to}: code ${codeIn(mail)}`));
  const log = createLog('warn');
  const options: AppOptions = {
    db: await openDatabase(DATABASE_URL, log),
    log,
    mailer: createSmtpMailer(inbox.url, SENDER),
    secret: 'development',
    now: Date.now,
    makeCode: makeDevCode,
    ipLimit: Infinity,
    contentDirectory: shippedFolder('content'),
    ai: aiStandIn,
    purchases: localPurchaseCheck,
    webOrigins: [host, 'localhost', '127.0.0.1'].map((name) => `http://${name}:${appPort}`),
  };
  await seedLogins(options);
  await publishLibrary(options);
  const server = await startServer(options, lan ? '0.0.0.0' : '127.0.0.1', Number(serverPort));
  const serverUrl = `http://${host}:${server.port}`;

  console.log(`
App     http://localhost:${appPort}${lan ? `, or exp://${host}:${appPort} in Expo Go` : ''}
Server  ${serverUrl}

Test logins, all with the code ${TEST_CODE}:
${TEST_LOGINS.map(({ email, about }) => `  ${email.padEnd(24)}${about}`).join('\n')}
Any other address works too, and its code is printed here.
`);

  const expo = startExpo([lan ? '--lan' : '--localhost', '--port', appPort], serverUrl);
  void stopSignal().then(() => expo.kill());
  [process.exitCode] = await once(expo, 'exit');
  await Promise.all([server.close(0), inbox.close()]);
});
