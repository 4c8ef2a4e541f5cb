import { createPrivateKey } from 'node:crypto';
import { z } from 'zod/v3';

function isEcKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}

const GENERAL = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe("PostgreSQL's address, as postgres://user:password@host:5432/database"),
  SECRET: z.string().min(32).describe('32 or more random characters, as from `openssl rand -hex 32`'),
  SMTP_URL: z
    .string()
    .url()
    .regex(/^smtps?:\/\//)
    .describe("the mail server's address, as smtps://user:password@host"),
  MAIL_FROM: z.string().includes('@').describe('the address that sign-in codes come from'),
  CONTACT_EMAIL: z.string().email().optional().describe('an e-mail address'),
  CONTENT_DIR: z.string().optional().describe("the directory that holds the library's catalogue.json"),
  HOST: z.string().default('127.0.0.1').describe('the address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000).describe('a port number'),
  PROXIES: z.coerce
    .number()
    .int()
    .min(0)
    .max(10)
    .default(0)
    .describe('the number of proxies in front of the server'),
  IP_LIMIT: z.coerce.number().int().min(1).max(1e9).default(120).describe('a number of requests an hour'),
  LOG_LEVEL: z.enum(['info', 'warn']).default('info').describe('info or warn'),
};

const APPLE = {
  APPLE_CLIENT_ID: z.string().describe("the app's bundle identifier"),
  APPLE_TEAM_ID: z.string().describe("the Apple developer team's id"),
  APPLE_KEY_ID: z.string().describe('the id of the Sign in with Apple key'),
  APPLE_PRIVATE_KEY: z.string().refine(isEcKey).describe("the text of that key's .p8 file"),
};

type Values<Shape extends z.ZodRawShape> = z.infer<z.ZodObject<Shape>>;

export type Settings = Values<typeof GENERAL> & { apple?: Values<typeof APPLE> };

function read<Shape extends z.ZodRawShape>(shape: Shape, given: NodeJS.ProcessEnv): Values<Shape> {
  const result = z.object(shape).safeParse(given);
  if (result.success) return result.data as Values<Shape>;

  const names = new Set(result.error.issues.map(({ path }) => String(path[0])));
  const lines = [...names].map(
    (name) => `${name} is ${given[name] ? 'wrong' : 'missing'}: set it to ${shape[name]?.description}.`,
  );
  throw new Error(lines.join('\n'));
}

/** Throws an error that names each missing or wrong setting, and never quotes a value. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const wantsApple = Object.keys(APPLE).some((name) => name in given);
  return { ...read(GENERAL, given), apple: wantsApple ? read(APPLE, given) : undefined };
}
