import { cp, mkdtemp, rm, symlink, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { shippedFolder } from '../src/paths';
import { publishLibrary } from '../src/services/library/publish';
import { sharedServer } from './support/servers';

const tempDirectory = await mkdtemp(join(tmpdir(), 'desktide-content-'));
afterAll(() => rm(tempDirectory, { recursive: true }));
const contentDirectory = join(tempDirectory, 'content');

function getContentPath(name: string) {
  return join(contentDirectory, name);
}

function copyStarterFile(source: string, name: string) {
  return cp(join(shippedFolder('content'), source), getContentPath(name));
}

const STARTER_PDF = 'documents/weekly-review.en.pdf';

await copyStarterFile('audio/low-tide.m4a', 'Sóng 100%.M4A');
await copyStarterFile('audio/rain-on-the-roof.m4a', 'rain.m4a');
await copyStarterFile('audio/rain-on-the-roof.m4a', '.tracks/rain.m4a');
await copyStarterFile('audio/embers.m4a', 'truncated.m4a');
await truncate(getContentPath('truncated.m4a'), 100_000);
await copyStarterFile(STARTER_PDF, 'worksheet.pdf');
await copyStarterFile(STARTER_PDF, 'truncated.pdf');
await truncate(getContentPath('truncated.pdf'), 10_000);
await copyStarterFile(STARTER_PDF, '../content-private.pdf');
await symlink(getContentPath('../content-private.pdf'), getContentPath('symlink.pdf'));
await writeFile(getContentPath('text.m4a'), 'plain text');
await writeFile(getContentPath('empty.m4a'), '');
await writeFile(getContentPath('catalogue.json'), '[]');

const server = await sharedServer({ contentDirectory });
const user = await server.signIn();

const track = {
  id: 'rain',
  type: 'audio',
  premium: false,
  title: { vi: 'Mưa', en: 'Rain' },
  description: { vi: 'Mưa rơi đều.', en: 'A shower.' },
  file: 'rain.m4a',
};
const worksheet = { ...track, id: 'worksheet', type: 'document', file: 'worksheet.pdf' };

async function publishCatalogue(contents: string | Buffer) {
  await writeFile(getContentPath('catalogue.json'), contents);
  await publishLibrary(server.context);
}

function publishItems(...items: unknown[]) {
  return publishCatalogue(JSON.stringify(items));
}

async function listItems() {
  return (await user.get('/library')).body.items;
}

beforeEach(() => publishItems(track));

test('publishing replaces the list with the items in catalogue order', async () => {
  await publishItems(worksheet, { ...track, id: 'drizzle' });
  expect(await listItems()).toMatchObject([{ id: 'worksheet' }, { id: 'drizzle' }]);
});

test('an item removed from the catalogue is no longer served', async () => {
  await publishItems(worksheet);
  expect((await user.get('/library/rain/file')).code).toBe('not_found');
});

test('durations are read from the files', async () => {
  await publishItems(track, worksheet);
  expect(await listItems()).toMatchObject([{ durationSec: 240 }, { durationSec: null }]);
});

test('an item with a file per language lists the longer duration', async () => {
  await publishItems({ ...track, file: { vi: 'Sóng 100%.M4A', en: './rain.m4a' } });
  expect(await listItems()).toMatchObject([{ durationSec: 300, perLanguage: true }]);
});

test.each(['Sóng 100%.M4A', '.tracks/rain.m4a'])('a file at the unusual path %s is served', async (file) => {
  await publishItems({ ...track, file });
  expect((await fetch(`${server.url}/library/rain/file`, { method: 'HEAD' })).status).toBe(200);
});

test('a cover that the app does not know is still listed', async () => {
  await publishItems({ ...track, cover: 'umbrella' });
  expect(await listItems()).toMatchObject([{ cover: 'umbrella' }]);
});

test.each([
  ['a byte-order mark', (json: string) => `\ufeff${json}`],
  ['CRLF line endings', (json: string) => json.replaceAll('\n', '\r\n')],
  ['decomposed accents', (json: string) => json.normalize('NFD')],
  ['spaces around a title', (json: string) => json.replace('"Rain"', '" Rain "')],
])('a catalogue with %s publishes the same items', async (_variant, transform) => {
  const expected = await listItems();

  await publishCatalogue(transform(JSON.stringify([track], null, 2)));

  expect(await listItems()).toEqual(expected);
});

test.each([
  [{ title: { en: 'Rain' } }, 'title.vi is missing or invalid'],
  [{ title: { vi: 'Mưa', en: '  ' } }, 'title.en is missing or invalid'],
  [{ title: { vi: 'Mưa\0', en: 'Rain' } }, 'title.vi is missing or invalid'],
  [{ description: { vi: 'a'.repeat(161), en: 'A shower.' } }, 'description.vi is missing or invalid'],
  [{ premium: 'yes' }, 'premium is missing or invalid: expected true or false.'],
  [{ type: 'podcast' }, 'type is missing or invalid'],
  [{ id: 'Low Tide' }, 'id is missing or invalid'],
  [{ id: 'worksheet' }, 'an earlier item has the same id.'],
  [{ durationSec: 60 }, 'durationSec is an unknown field.'],
  [{ file: { vi: 'rain.m4a' } }, 'file is missing or invalid'],
  [{ file: { vi: 'rain.m4a', en: 'missing.m4a' } }, 'missing.m4a does not exist.'],
  [{ file: 'worksheet.pdf' }, 'worksheet.pdf must end in .m4a or .mp3.'],
  [{ file: 'truncated.m4a' }, 'truncated.m4a cannot be parsed'],
  [{ file: 'text.m4a' }, 'text.m4a cannot be parsed'],
  [{ file: 'empty.m4a' }, 'empty.m4a has no audio stream'],
  [{ type: 'document', file: 'truncated.pdf' }, 'truncated.pdf is truncated'],
  [{ type: 'document', file: '../content-private.pdf' }, '../content-private.pdf is outside'],
  [{ type: 'document', file: 'symlink.pdf' }, 'symlink.pdf is outside'],
])('the error for %j names the item and the cause', async (overrides, expectedCause) => {
  const item = { ...track, ...overrides };
  await expect(publishItems(worksheet, item)).rejects.toThrow(`Item 2 (${item.id}): ${expectedCause}`);
});

test('one error names every invalid item', async () => {
  const expectedLines = [
    'Nothing was published.',
    'Item 1 (rain): missing.m4a does not exist.',
    'Item 3 (no id): expected an object.',
  ];
  await expect(publishItems({ ...track, file: 'missing.m4a' }, worksheet, null)).rejects.toThrow(
    expectedLines.join('\n'),
  );
});

test('one invalid item leaves the published list unchanged', async () => {
  await expect(publishItems(worksheet, { ...track, file: 'missing.m4a' })).rejects.toThrow();
  expect(await listItems()).toMatchObject([{ id: 'rain' }]);
});

test.each([
  ['is not JSON', '[{"id": "rain",}]', /catalogue\.json: .*JSON/],
  ['is not an array', '{}', /catalogue\.json: expected an array/],
  ['is not UTF-8', Buffer.from('["Sóng"]', 'latin1'), /catalogue\.json: .*utf-8/],
])('the error for a catalogue that %s names the cause', async (_fault, contents, expected) => {
  await expect(publishCatalogue(contents)).rejects.toThrow(expected);
});

test('concurrent publishing lists each item once', async () => {
  await Promise.all(Array.from({ length: 6 }, () => publishLibrary(server.context)));
  expect(await listItems()).toMatchObject([{ id: 'rain' }]);
});

test('a file deleted after publishing returns not_found', async () => {
  await copyStarterFile(STARTER_PDF, 'deleted.pdf');
  await publishItems({ ...worksheet, file: 'deleted.pdf' });

  await rm(getContentPath('deleted.pdf'));

  expect((await user.get('/library/worksheet/file')).code).toBe('not_found');
});
