import { errorReply } from '@desktide/shared/schemas/errors';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR } from '../src/core/durations';
import { checkIn, checkIns } from './support/records';
import { ownServer, sharedServer } from './support/servers';

const server = await sharedServer({ contact: "o'neil@example.com" });
const lan = await server.signIn();
await lan.buyPremium();

const CRASH = {
  errorType: 'TypeError',
  frames: [{ name: 'EntryCard', file: 'index.android.bundle', line: 1, column: 5210 }],
  appVersion: '1.0.0',
  platform: 'android',
};
const asked = { language: 'en', today: '2027-01-12' };

const GOOD_BODIES = {
  '/auth/email/request': { email: 'lan@example.com', language: 'en' },
  '/auth/email/verify': { email: 'lan@example.com', code: '111111' },
  '/auth/apple': { identityToken: 'a.b.c', authorizationCode: 'c', nonce: 'n'.repeat(16), language: 'en' },
  '/sync': { cursor: null, records: [checkIn()] },
  '/crash': CRASH,
  '/billing/proof': { proof: null },
  '/ai/chat': { ...asked, question: 'Why?', history: [] },
  '/ai/insights': asked,
  '/ai/steps': { ...asked, topicName: 'Listening' },
  '/ai/document': { ...asked, kind: 'cv', maskedText: '[NAME]' },
};

describe.each(Object.entries(GOOD_BODIES))('%s', (path, good) => {
  const withExtra = (json: string) => JSON.stringify(good).replace('{', `{"extra":${json},`);

  test('refuses a body that is malformed, oversized or deeply nested', async () => {
    const deep = withExtra('['.repeat(30_000) + ']'.repeat(30_000));
    for (const body of [undefined, '', '{"a":', 'null', '[]', '{}', '"text"', deep]) {
      expect(await lan.post(path, body)).toMatchObject({
        status: 400,
        code: expect.stringMatching(/^invalid_/),
      });
    }
    expect(await lan.post(path, withExtra(`"${'x'.repeat(1_400_000)}"`))).toMatchObject({
      status: 413,
      code: 'too_large',
    });
  });

  test('never fails, whatever one field holds', async () => {
    const value = fc.oneof(
      fc.jsonValue(),
      fc.constantFrom('\0', '\ud800', '0000-01-01', '9999-12-31', [{ id: '\0' }], [null]),
    );
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...Object.keys(good)), value, async (field, wrong) => {
        const { status, body } = await lan.post(path, { ...good, [field]: wrong });
        if (status >= 400)
          expect(errorReply.parse(body).error.code).not.toMatch(/^(server_error|unavailable)$|failed/);
      }),
      { numRuns: 30 },
    );
  });
});

test('a push of more than 500 records is refused whole', async () => {
  await expect(lan.sync(checkIns(501))).rejects.toThrow('400 invalid_request');
});

test('a crash report is logged without its message, and one with words in a frame is refused', async () => {
  const words = 'Cannot read: sếp lại mắng';
  const wordy = { ...CRASH, frames: [{ ...CRASH.frames[0], name: words }] };
  server.logLines.length = 0;

  expect((await lan.post('/crash', { ...CRASH, message: words })).status).toBe(204);
  expect((await lan.post('/crash', wordy)).status).toBe(400);
  expect((await lan.post('/crash', `{"errorType": ${words}`)).status).toBe(400);

  expect(server.logLines.flatMap((line) => JSON.parse(line).crash ?? [])).toEqual([CRASH]);
  expect(server.logLines.join()).not.toMatch(new RegExp(`sếp|${lan.user.id}`));
});

test("a query that fails logs its cause and none of the entry's text", async () => {
  const own = await ownServer();
  const minh = await own.signIn();
  await own.db.$client.query('alter table records add check (false)');

  await expect(minh.sync([checkIn({ note: 'Cried\n    at my desk' })])).rejects.toThrow('500 server_error');

  expect(own.logLines.join()).toContain('"code":"23514"');
  expect(own.logLines.join()).not.toMatch(/Cried|my desk/);
});

test.each([
  ['behind a proxy, each network has its own allowance', 1, [204, 429, 204, 204, 429, 204]],
  ['with no proxy, a forwarded address is not believed', 0, [204, 429, 429, 429, 429, 429]],
])('%s', async (_, proxies, expected) => {
  const own = await ownServer({ ipLimit: 1, proxies });
  const reportFrom = async (ip: string) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': ip };
    return (await fetch(`${own.url}/crash`, { method: 'POST', headers, body: JSON.stringify(CRASH) })).status;
  };

  const statuses = [];
  for (const ip of [
    '192.0.2.1',
    '::ffff:192.0.2.1',
    '192.0.2.2',
    '2001:db8::1',
    '2001:db8::2',
    '2001:db8:0:1::1',
  ]) {
    statuses.push(await reportFrom(ip));
  }
  expect(statuses).toEqual(expected);

  own.skipTime(HOUR);
  expect(await reportFrom('192.0.2.1')).toBe(204);
});

test.each([
  ['/privacy?lang=en', 'en', 'not end-to-end encrypted'],
  ['/privacy?lang=vi', 'vi', 'không được mã hóa đầu cuối'],
  ['/terms?lang=en', 'en', 'Terms of use'],
  ['/terms', 'vi', 'Điều khoản sử dụng'],
  ['/terms?lang=<b>', 'en', 'Terms of use'],
])('a Vietnamese browser reads %s in %s', async (path, language, words) => {
  const page = await (await fetch(server.url + path, { headers: { 'accept-language': 'vi-VN' } })).text();

  expect(page).toContain(`<html lang="${language}">`);
  expect(page).toContain(words);
  expect(page).toContain('mailto:o&#39;neil@example.com');
});
