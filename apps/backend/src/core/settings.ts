import { createPrivateKey } from 'node:crypto';
import * as z from 'zod/mini';

function wholeNumber(least: number, most: number, fallback: number): z.ZodMiniType<number> {
  return z._default(z.coerce.number().check(z.multipleOf(1), z.minimum(least), z.maximum(most)), fallback);
}

function setting<T extends z.ZodMiniType>(schema: T, description: string): T {
  return schema.check(z.describe(description));
}

function isEcKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}

const GENERAL = {
  DATABASE_URL: setting(
    z.string().check(z.regex(/^postgres(ql)?:\/\//)),
    "PostgreSQL's address, as postgres://user:password@host:5432/database",
  ),
  SECRET: setting(
    z.string().check(z.minLength(32)),
    '32 or more random characters, as from `openssl rand -hex 32`',
  ),
  SMTP_URL: setting(
    z.url({ protocol: /^smtps?$/ }),
    "the mail server's address, as smtps://user:password@host",
  ),
  MAIL_FROM: setting(z.string().check(z.includes('@')), 'the address that sign-in codes come from'),
  CONTACT_EMAIL: setting(z.optional(z.email()), 'an e-mail address'),
  CONTENT_DIR: setting(z.optional(z.string()), "the directory that holds the library's catalogue.json"),
  HOST: setting(z._default(z.string(), '127.0.0.1'), 'the address to listen on'),
  PORT: setting(wholeNumber(0, 65_535, 4000), 'a port number'),
  PROXIES: setting(wholeNumber(0, 10, 0), 'the number of proxies in front of the server'),
  IP_LIMIT: setting(wholeNumber(1, 1e9, 120), 'a number of requests an hour'),
  LOG_LEVEL: setting(z._default(z.enum(['info', 'warn']), 'info'), 'info or warn'),
};

const APPLE = {
  APPLE_CLIENT_ID: setting(z.string(), "the app's bundle identifier"),
  APPLE_TEAM_ID: setting(z.string(), "the Apple developer team's id"),
  APPLE_KEY_ID: setting(z.string(), 'the id of the Sign in with Apple key'),
  APPLE_PRIVATE_KEY: setting(z.string().check(z.refine(isEcKey)), "the text of that key's .p8 file"),
};

type Values<Shape extends z.core.$ZodShape> = z.infer<z.ZodMiniObject<Shape>>;

export type Settings = Values<typeof GENERAL> & { apple?: Values<typeof APPLE> };

function read<Shape extends z.core.$ZodShape>(shape: Shape, given: NodeJS.ProcessEnv): Values<Shape> {
  const result = z.object(shape).safeParse(given);
  if (result.success) return result.data as Values<Shape>;

  const names = new Set(result.error.issues.map(({ path }) => String(path[0])));
  const lines = [...names].map(
    (name) =>
      `${name} is ${given[name] ? 'wrong' : 'missing'}: set it to ${z.globalRegistry.get(shape[name]!)?.description}.`,
  );
  throw new Error(lines.join('\n'));
}

/** Throws an error that names each missing or wrong setting, and never quotes a value. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const wantsApple = Object.keys(APPLE).some((name) => name in given);
  return { ...read(GENERAL, given), apple: wantsApple ? read(APPLE, given) : undefined };
}
