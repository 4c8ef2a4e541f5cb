import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileAddress, libraryList } from '@desktide/shared/schemas/library';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { TestUser } from '../../../test/support/server';
import { DAY, MINUTE, SECOND } from '../src/core/durations';
import { sharedServer } from './support/servers';

const FREE_TRACK = 'low-tide';
const PREMIUM_TRACK = 'rain-on-the-roof';
const PREMIUM_VIDEO = 'feedback';
const PREMIUM_TRACK_DURATION = 240 * SECOND;

const server = await sharedServer();
const [freeUser, premiumUser] = await Promise.all([server.signIn(), server.signIn()]);
await premiumUser.buyPremium();

const { items } = libraryList.parse((await freeUser.get('/library')).body);

function requestAddress(user: TestUser, id: string, language = 'en') {
  return user.get(`/library/${id}/address?language=${language}`);
}

async function getAddress(id: string, language?: string) {
  return fileAddress.parse((await requestAddress(premiumUser, id, language)).body);
}

/** Sends no bearer header, like a media player or the in-app browser. */
async function fetchFile(url: string, range?: string) {
  const response = await fetch(server.url + url, { headers: range ? { range: `bytes=${range}` } : {} });
  const body = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, body };
}

function readContentFile(path: string) {
  return readFile(join(server.context.contentDirectory, path));
}

async function signInExpiredUser() {
  const user = await server.signIn();
  await user.buyPremium(server.context.now() + DAY);
  server.skipTime(DAY);
  return user;
}

describe('listing', () => {
  test('an item has both titles, both descriptions and the duration of its file', () => {
    expect(items[0]).toEqual({
      id: 'low-tide',
      type: 'audio',
      titleVi: 'Triều xuống',
      titleEn: 'Low tide',
      descriptionVi: 'Sóng vỗ chầm chậm trên bãi biển vắng.',
      descriptionEn: 'Slow waves on an empty beach.',
      cover: 'sun-over-waves',
      url: '/library/low-tide/file',
      perLanguage: false,
      durationSec: 300,
      premium: false,
      localPath: null,
    });
  });

  test.each(['/library', '/library/low-tide/address'])('%s requires a session', async (path) => {
    expect((await server.api.get(path)).code).toBe('unauthorized');
  });
});

describe('Premium', () => {
  test('a free user gets an address for exactly three tracks', async () => {
    const tracks = items.filter(({ type }) => type === 'audio');

    const replies = await Promise.all(tracks.map(({ id }) => requestAddress(freeUser, id)));

    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 402, 402, 402, 402, 402, 402, 402]);
  });

  test.each(items)('the unsigned URL of $id is served only if the item is free', async ({ url, premium }) => {
    expect((await fetchFile(url, '0-9')).status).toBe(premium ? 402 : 206);
  });

  test('an expired subscription gets no address for a Premium item', async () => {
    const user = await signInExpiredUser();
    expect((await requestAddress(user, PREMIUM_TRACK)).code).toBe('premium_required');
  });

  test('an expired subscription still gets an address for a free item', async () => {
    const user = await signInExpiredUser();
    expect((await requestAddress(user, FREE_TRACK)).status).toBe(200);
  });

  test('an expired subscription still lists every item', async () => {
    const user = await signInExpiredUser();
    expect((await user.get('/library')).body).toEqual({ items });
  });
});

describe('an address', () => {
  test.each(['vi', 'en'])('serves the file of language %s', async (language) => {
    const expected = await readContentFile(`documents/weekly-review.${language}.pdf`);

    const { body } = await fetchFile((await getAddress('weekly-review', language)).url);

    expect(body.equals(expected)).toBe(true);
  });

  test.each([
    ['vi', 'trieu-xuong.m4a'],
    ['en', 'low-tide.m4a'],
  ])('derives its %s file name from the title', async (language, expected) => {
    expect((await getAddress(FREE_TRACK, language)).fileName).toBe(expected);
  });

  test('states the MIME type and size of the response', async () => {
    const address = await getAddress(PREMIUM_TRACK);

    const { headers, body } = await fetchFile(address.url);

    expect(address).toMatchObject({ mimeType: headers.get('content-type'), bytes: body.length });
  });

  test('is refused for an unsupported language', async () => {
    expect((await requestAddress(freeUser, FREE_TRACK, 'fr')).code).toBe('invalid_request');
  });
});

describe('a signed URL', () => {
  test.each([
    ['another item', PREMIUM_TRACK, 'embers'],
    ['another language', 'language=en', 'language=vi'],
    ['a later expiry', 'expires=', 'expires=9'],
    ['a truncated signature', /.$/, ''],
    ['a different signature', /signature=.*/, `signature=${'A'.repeat(43)}`],
    ['no signature', /&signature=.*/, ''],
  ])('is refused with %s', async (_change, pattern, replacement) => {
    const { url } = await getAddress(PREMIUM_TRACK);
    expect((await server.api.get(url.replace(pattern, replacement))).code).toBe('premium_required');
  });

  test('is valid 29 minutes after the duration of its track', async () => {
    const { url } = await getAddress(PREMIUM_TRACK);

    server.skipTime(PREMIUM_TRACK_DURATION + 29 * MINUTE);

    expect((await fetchFile(url, '1000-1999')).status).toBe(206);
  });

  test('expires 30 minutes after the duration of its track', async () => {
    const { url } = await getAddress(PREMIUM_TRACK);

    server.skipTime(PREMIUM_TRACK_DURATION + 30 * MINUTE);

    expect((await fetchFile(url, '1000-1999')).status).toBe(402);
  });

  test.each([
    ['en', 'This link has expired'],
    ['vi', 'Liên kết này đã hết hạn'],
  ])('returns an HTML page in %s to a browser once it has expired', async (language, expected) => {
    const { url } = await getAddress(PREMIUM_VIDEO, language);
    server.skipTime(DAY);

    const response = await fetch(server.url + url, { headers: { accept: 'text/html,*/*;q=0.8' } });

    expect(response.status).toBe(402);
    expect(await response.text()).toContain(`<h1>${expected}</h1>`);
  });

  test('is excluded from shared caches', async () => {
    const { headers } = await fetchFile((await getAddress(PREMIUM_TRACK)).url, '0-9');
    expect(headers.get('cache-control')).toBe('private, no-cache');
  });

  test('is logged as its route pattern only', async () => {
    await fetchFile((await getAddress(PREMIUM_TRACK)).url, '0-9');

    await expect.poll(() => server.logLines.at(-1)).toContain('/library/:id/file');
    expect(server.logLines.join()).not.toMatch(/rain-on-the-roof|signature/);
  });
});

describe('a file request', () => {
  test('returns exactly the requested byte range', async () => {
    const { url } = await getAddress(PREMIUM_TRACK);
    const file = await readContentFile(`audio/${PREMIUM_TRACK}.m4a`);

    await fc.assert(
      fc.asyncProperty(fc.nat(file.length - 1), fc.nat(100_000), async (start, length) => {
        const { headers, body } = await fetchFile(url, `${start}-${start + length}`);

        const expectedEnd = Math.min(start + length, file.length - 1);
        expect(headers.get('content-range')).toBe(`bytes ${start}-${expectedEnd}/${file.length}`);
        expect(body.equals(file.subarray(start, expectedEnd + 1))).toBe(true);
      }),
      { numRuns: 25 },
    );
  });

  test('returns 416 and the file size for a range past the end', async () => {
    const { url, bytes } = await getAddress(PREMIUM_TRACK);

    const { status, headers } = await fetchFile(url, `${bytes}-`);

    expect(status).toBe(416);
    expect(headers.get('content-range')).toBe(`bytes */${bytes}`);
  });

  test.each([
    '/library/..%2F..%2Fpackage.json/file',
    '/library/catalogue.json/file',
    '/library/audio%2Fembers.m4a/file',
    '/library/low-tide%00/file',
    '/library/low-tide/file/..%2Fembers.m4a',
    '/library/unpublished/file',
    '/content/audio/embers.m4a',
  ])('returns not_found for %s, which is not a published item', async (path) => {
    expect((await premiumUser.get(path)).code).toBe('not_found');
  });
});
