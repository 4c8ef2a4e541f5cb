import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_MINUTES,
  type CodeRequest,
  RESEND_SECONDS,
  type SignInReply,
  type VerifyRequest,
} from '@desktide/shared/schemas/auth';
import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { DAY, HOUR, MINUTE, SECOND } from '../core/durations';
import { ApiError } from '../core/errors';
import { keyedHash } from '../core/hash';
import { signInCodes } from '../models/signInCodes';
import { type Account, users } from '../models/users';
import { CODE_MAIL } from './codeMail';
import { clearCounts, type RateLimit, refund, spend } from './rateLimits';
import { startSession } from './sessions';

const SEND_LIMITS: RateLimit[] = [
  { name: 'codes a minute', most: 1, period: RESEND_SECONDS * SECOND },
  { name: 'codes an hour', most: 5, period: HOUR },
];
const TRIES_A_CODE = 5;
const TRIES_A_DAY: RateLimit = { name: 'tries a day', most: 10, period: DAY, refusal: 'sign_in_locked' };

export function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Never looks at the accounts, so that known and unknown addresses cannot be told apart. */
export async function sendCode(context: Context, { email, language }: CodeRequest): Promise<void> {
  const { db, mailer, secret, now, makeCode } = context;
  const addressHash = keyedHash(secret, email);
  for (const limit of SEND_LIMITS) await spend(context, limit, addressHash);

  const code = makeCode(email);
  const fresh = {
    codeHash: keyedHash(secret, email, code),
    language,
    tries: 0,
    expiresAt: new Date(now() + CODE_MINUTES * MINUTE),
  };
  await db
    .insert(signInCodes)
    .values({ addressHash, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh });

  try {
    await mailer.send({ to: email, ...CODE_MAIL[language](code) });
  } catch (cause) {
    for (const limit of SEND_LIMITS) await refund(context, limit, addressHash);
    throw new ApiError('mail_failed', 'The code could not be sent.', { cause });
  }
}

/** Counts the try before the code is compared, so that parallel guesses cannot outrun the count. */
async function countTry({ db }: Context, isLiveCode: SQL | undefined): Promise<void> {
  const { rowCount } = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(isLiveCode, lt(signInCodes.tries, TRIES_A_CODE)));
  if (rowCount) return;
  throw (await db.$count(signInCodes, isLiveCode))
    ? new ApiError('too_many_tries', 'This code has had all its tries. Ask for a new one.')
    : new ApiError('code_expired', 'This code has expired. Ask for a new one.');
}

/** The account of an address, made if it is new. */
export async function accountOfAddress(
  { db, now }: Context,
  { email, language }: CodeRequest,
): Promise<Account> {
  const [account] = await db
    .insert(users)
    .values({ email, language, createdAt: new Date(now()) })
    .onConflictDoUpdate({ target: users.email, set: { language } })
    .returning();
  return account!;
}

export async function signInWithCode(context: Context, { email, code }: VerifyRequest): Promise<SignInReply> {
  const { db, secret, now } = context;
  const addressHash = keyedHash(secret, email);
  const isLiveCode = and(
    eq(signInCodes.addressHash, addressHash),
    gt(signInCodes.expiresAt, new Date(now())),
  );
  await countTry(context, isLiveCode);
  await spend(context, TRIES_A_DAY, addressHash);

  const [used] = await db
    .delete(signInCodes)
    .where(and(isLiveCode, eq(signInCodes.codeHash, keyedHash(secret, email, code))))
    .returning();
  if (!used) throw new ApiError('wrong_code', 'This is not the code that was sent.');

  await clearCounts(context, addressHash);
  return startSession(context, await accountOfAddress(context, { email, language: used.language }));
}
