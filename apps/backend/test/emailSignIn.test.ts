import { PREFERENCE_IDS } from '@desktide/shared/content/preferences';
import { expect, test, vi } from 'vitest';
import type { Reply } from '../../../test/support/http';
import { preferenceRecords } from '../../../test/support/records';
import { DAY, HOUR, MINUTE, SECOND } from '../src/core/durations';
import { times } from './support/records';
import { sharedServer } from './support/servers';

const START = Date.now();
const server = await sharedServer({ now: () => START });

function visitor() {
  const email = `${crypto.randomUUID()}@example.com`;
  const enter = (code = server.codeFor(email)) => server.api.post('/auth/email/verify', { email, code });
  return {
    email,
    enter,
    ask: (language = 'en') => server.api.post('/auth/email/request', { email, language }),
    guess: () => enter(server.codeFor(email) === '000000' ? '000001' : '000000'),
  };
}

function tally(replies: Reply[]) {
  const counts: Record<string, number> = {};
  for (const { code = 'ok' } of replies) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

test.each([
  ['en', 'is your Desktide sign-in code'],
  ['vi', 'là mã đăng nhập Desktide của bạn'],
])('a code asked for in %s arrives in that language and opens a new account', async (language, words) => {
  const lan = visitor();
  await lan.ask(language);

  expect(server.mails.at(-1)).toMatchObject({
    to: lan.email,
    subject: `${server.codeFor(lan.email)} ${words}`,
  });
  expect((await lan.enter()).body.user).toEqual({
    id: expect.any(String),
    email: lan.email,
    createdAt: server.context.now(),
    premiumUntil: null,
    language,
    reminderTime: null,
    onboarded: false,
  });
});

test('a second phone signs in to the preferences that the first one synced', async () => {
  const first = await server.signIn();
  const preferences = { language: 'vi', reminderTime: '18:30', onboarded: true } as const;
  await first.sync(preferenceRecords(preferences));
  expect((await server.signIn(first.email, 'en')).user).toEqual({ ...first.user, ...preferences });

  await first.sync([{ id: PREFERENCE_IDS.language, type: 'preference', updatedAt: 9e12, body: null }]);
  expect((await server.signIn(first.email, 'en')).user.language).toBe('en');
});

test('an address and a code work however they are spaced or capitalised', async () => {
  const { user } = await server.signIn('lan@example.com');
  await server.api.send('/auth/email/request', { email: ' Lan@Example.com ', language: 'en' });
  const code = server.codeFor('lan@example.com').replace(/.../g, ' $&\u00a0');

  const { body } = await server.api.post('/auth/email/verify', { email: 'LAN@example.com\n', code });

  expect(body.user.id).toBe(user.id);
});

test.each(['', 'lan', 'lan@example', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'no mail goes to %j',
  async (email) => {
    const sent = server.mails.length;
    expect((await server.api.post('/auth/email/request', { email, language: 'en' })).code).toBe(
      'invalid_email',
    );
    expect(server.mails).toHaveLength(sent);
  },
);

test('a known address is answered just as an unknown one is', async () => {
  const [known, unknown] = [visitor(), visitor()];
  await server.signIn(known.email);
  const answers = async ({ enter, ask, guess }: typeof known) =>
    [await enter('111111'), await ask(), await ask(), await guess()].map(({ status, body }) => [
      status,
      body,
    ]);

  expect(await answers(known)).toEqual(await answers(unknown));
});

test('a code works for ten minutes', async () => {
  const [prompt, late] = [visitor(), visitor()];
  await Promise.all([prompt.ask(), late.ask()]);

  server.skipTime(10 * MINUTE - 1);
  expect((await prompt.enter()).status).toBe(200);
  server.skipTime(1);
  expect((await late.enter()).code).toBe('code_expired');
});

test('a code works once, even when sent several times at once', async () => {
  const lan = visitor();
  await lan.ask();

  expect(tally(await times(4, () => lan.enter())).ok).toBe(1);
  expect((await lan.enter()).code).toBe('code_expired');
});

test('a new code replaces the last', async () => {
  const lan = visitor();
  await lan.ask();
  const old = server.codeFor(lan.email);
  server.skipTime(MINUTE);
  await lan.ask();

  expect((await lan.enter(old)).code).toBe('wrong_code');
  expect((await lan.enter()).status).toBe(200);
});

test('an address gets one code a minute and five an hour, however many are asked for at once', async () => {
  const lan = visitor();
  for (let minute = 0; minute < 5; minute++) {
    expect(tally(await times(8, () => lan.ask()))).toEqual({ ok: 1, rate_limited: 7 });
    server.skipTime(15 * SECOND);
    expect((await lan.ask()).headers.get('retry-after')).toBe('45');
    server.skipTime(45 * SECOND);
  }
  expect((await lan.ask()).body.error).toMatchObject({ code: 'rate_limited', retryAfter: 55 * 60 });
  expect(server.mails.filter(({ to }) => to === lan.email)).toHaveLength(5);

  server.skipTime(HOUR);
  expect((await lan.ask()).status).toBe(204);
});

test('parallel guesses get five tries a code and ten a day, and a new code does not reset the day', async () => {
  const lan = visitor();
  for (let round = 0; round < 2; round++) {
    await lan.ask();
    expect(tally(await times(40, lan.guess))).toEqual({ wrong_code: 5, too_many_tries: 35 });
    expect((await lan.enter()).code).toBe('too_many_tries');
    server.skipTime(MINUTE);
  }
  await lan.ask();
  expect(await lan.enter()).toMatchObject({ status: 429, code: 'sign_in_locked' });

  server.skipTime(DAY);
  await lan.ask();
  expect((await lan.enter()).status).toBe(200);
});

test('signing in forgives earlier slips and waits', async () => {
  const lan = visitor();
  for (let round = 0; round < 6; round++) {
    await lan.ask();
    await times(4, lan.guess);
    expect((await lan.enter()).status).toBe(200);
  }
});

test('when mail fails the user is told, and can try again at once', async () => {
  const lan = visitor();
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error(`Mailbox ${lan.email} is full`));

  expect((await lan.ask()).code).toBe('mail_failed');
  expect((await lan.ask()).status).toBe(204);
  expect(server.logLines.join()).not.toContain('@example.com');
});
