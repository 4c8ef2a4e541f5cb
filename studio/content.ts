import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const CONTENT_DIRECTORY = fileURLToPath(new URL('../apps/backend/content', import.meta.url));

/** Returns the items whose id is in `ids`, or all items if `ids` is empty. */
export function selectByIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  const knownIds = items.map(({ id }) => id);
  const unknownId = ids.find((id) => !knownIds.includes(id));
  if (unknownId) throw new Error(`Unknown id "${unknownId}": expected one of ${knownIds.join(', ')}.`);
  return ids.length === 0 ? items : items.filter(({ id }) => ids.includes(id));
}

export async function runInTempDirectory(callback: (directory: string) => Promise<void>): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'desktide-studio-'));
  try {
    await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
