import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { Mail } from '@desktide/backend/core/mail';
import { shippedFolder } from '@desktide/backend/paths';
import { SENDER, startInbox } from '../../dev/server/inbox';
import { signInHelpers } from './http';
import { createTestDatabase } from './postgres';

const run = promisify(execFile);

/** As in `npm start`. */
const HEAP_LIMIT = '--max-old-space-size=256';

export const WEB_PAGE = '<!doctype html><title>The app</title>';

/** Builds the server's release outside the checkout, and gives it a database and an inbox. */
export async function prepareRelease() {
  const folder = await mkdtemp(join(tmpdir(), 'desktide-release-'));
  const web = join(folder, 'exported');
  await mkdir(web);
  await writeFile(join(web, 'index.html'), WEB_PAGE);
  await run(process.execPath, ['--import', 'tsx', 'build.ts', folder, web], { cwd: shippedFolder('.') });

  const mails: Mail[] = [];
  const inbox = await startInbox((mail) => mails.push(mail));
  const database = await createTestDatabase();
  const settings = {
    DATABASE_URL: database.url,
    SECRET: crypto.randomUUID(),
    SMTP_URL: inbox.url,
    MAIL_FROM: SENDER,
    PORT: '0',
  };
  const optionsWith = (changes: NodeJS.ProcessEnv) => ({ cwd: folder, env: { ...settings, ...changes } });
  const stops: ((signal: NodeJS.Signals) => Promise<unknown>)[] = [];

  /** Starts a server process, and waits until it listens. */
  async function start(changes = {}) {
    const child = spawn(process.execPath, [HEAP_LIMIT, 'server/main.mjs'], {
      ...optionsWith(changes),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit').then(([code]) => code as number | null);
    const stop = (signal: NodeJS.Signals) => {
      child.kill(signal);
      return exit;
    };
    stops.push(stop);

    const lines = createInterface(child.stdout);
    const logged = (message: string) =>
      new Promise<{ port: number }>((resolve, reject) => {
        lines.on('line', (line) => line.includes(`"msg":"${message}"`) && resolve(JSON.parse(line)));
        lines.on('close', () => reject(new Error(`The server ended before it logged "${message}".`)));
      });
    const url = `http://127.0.0.1:${(await logged('listening')).port}`;
    return { url, pid: child.pid!, stop, logged, ...signInHelpers(url, mails) };
  }

  const stopAll = () => Promise.all(stops.map((stop) => stop('SIGKILL')));

  return {
    folder,
    database,
    start,
    stopAll,
    /** Runs one of the release's programs to its end. */
    run: (args: string[], changes = {}) => run(process.execPath, args, optionsWith(changes)),
    async remove() {
      await stopAll();
      await Promise.all([inbox.close(), database.drop(), rm(folder, { recursive: true })]);
    },
  };
}
