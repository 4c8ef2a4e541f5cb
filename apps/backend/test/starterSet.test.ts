import { readdir, readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { COVERS } from '@desktide/shared/content/covers';
import { expect, test } from 'vitest';
import { shippedFolder } from '../src/paths';
import { readCatalogue } from '../src/services/library/catalogue';

const contentDirectory = shippedFolder('content');
const items = await readCatalogue(contentDirectory);
const playableItems = items.filter(({ type }) => type === 'audio' || type === 'video');

const filesByPath = new Map(
  items.flatMap(({ files }) => [files.vi, files.en]).map((file) => [file.path, file]),
);
const mediaFiles = [...filesByPath.values()];
const playableFiles = mediaFiles.filter(({ durationSec }) => durationSec !== null);

test.each([
  [10, 'audio'],
  [3, 'video'],
  [4, 'document'],
  [2, 'certificate'],
])('the starter set has %i items of type %s', (expectedCount, type) => {
  expect(items.filter((item) => item.type === type)).toHaveLength(expectedCount);
});

test('every track and lecture has a distinct cover that the app can draw', () => {
  expect(playableItems.map(({ cover }) => cover).sort()).toEqual([...COVERS].sort());
});

test.each(items.filter(({ type }) => type !== 'audio'))('$id has a file for each language', ({ files }) => {
  expect(files.vi.path).toContain('.vi.');
  expect(files.en.path).toContain('.en.');
});

test.each(playableFiles)('$path lasts at least three minutes', ({ durationSec }) => {
  expect(durationSec).toBeGreaterThanOrEqual(180);
});

test.each(playableFiles)(
  '$path starts with its moov box, so playback starts before the download ends',
  async ({ path }) => {
    const file = await readFile(join(contentDirectory, path));
    const ftypBoxSize = file.readUInt32BE(0);
    expect(file.toString('ascii', ftypBoxSize + 4, ftypBoxSize + 8)).toBe('moov');
  },
);

test('the content directory holds only the catalogue and the files it lists', async () => {
  const paths = await readdir(contentDirectory, { recursive: true });
  const filePaths = paths.filter((path) => extname(path) !== '');
  expect(filePaths.sort()).toEqual(['catalogue.json', ...filesByPath.keys()].sort());
});

test('the media files total less than 30 MB', () => {
  expect(mediaFiles.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(30_000_000);
});
