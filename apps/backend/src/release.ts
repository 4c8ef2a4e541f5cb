import { existsSync } from 'node:fs';
import { APPLE_ORIGIN, createApple } from './core/apple';
import type { Context } from './core/context';
import { openDatabase } from './core/database';
import { createLog } from './core/log';
import { createSmtpMailer } from './core/mail';
import { readSettings, type Settings } from './core/settings';
import { shippedFolder } from './paths';
import { randomCode } from './services/emailSignIn';

/** Reads the environment, and `.env` in the working folder for whatever the environment leaves unset. */
export function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings(process.env);
}

/** The real services. A model and a store are connected here, as `ai` and `purchases`. */
export async function releaseContext({ apple, ...settings }: Settings): Promise<Context> {
  const log = createLog(settings.LOG_LEVEL);
  return {
    db: await openDatabase(settings.DATABASE_URL, log),
    log,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    secret: settings.SECRET,
    now: Date.now,
    makeCode: randomCode,
    ipLimit: settings.IP_LIMIT,
    contentDirectory: settings.CONTENT_DIR ?? shippedFolder('content'),
    apple:
      apple &&
      createApple({
        origin: APPLE_ORIGIN,
        clientId: apple.APPLE_CLIENT_ID,
        teamId: apple.APPLE_TEAM_ID,
        keyId: apple.APPLE_KEY_ID,
        privateKey: apple.APPLE_PRIVATE_KEY,
      }),
  };
}
