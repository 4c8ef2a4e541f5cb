import type { Body } from '@desktide/shared/schemas/records';
import type { SyncRecord } from '@desktide/shared/schemas/sync';
import type { apiClient } from '../../../../test/support/http';
import * as build from '../../../../test/support/records';

export function record(type: string, body: SyncRecord['body']): SyncRecord {
  return { id: crypto.randomUUID(), type, updatedAt: 1000, body };
}

export function checkIn(fields: Partial<Body<'entry'>> & Record<string, unknown> = {}): SyncRecord {
  const note = 'Khách dời hạn lên thứ Sáu, cả nhóm phải ở lại muộn';
  return build.checkIn({
    updatedAt: 1000,
    mood: 2,
    choice: 'tight-deadline',
    note,
    tags: ['deadline-pressure'],
    ...fields,
  });
}

export function checkIns(count: number): SyncRecord[] {
  return Array.from({ length: count }, () => checkIn());
}

export function edited(original: SyncRecord, updatedAt: number, note: string): SyncRecord {
  return { ...original, updatedAt, body: { ...original.body, note } };
}

export function deleted(original: SyncRecord, updatedAt: number): SyncRecord {
  return { ...original, updatedAt, body: null };
}

/** Every page from the beginning, as a new device would fetch them. */
export async function pullPages(client: ReturnType<typeof apiClient>) {
  let reply = await client.sync();
  const pages = [reply.records];
  while (reply.hasMore) {
    reply = await client.sync([], reply.cursor);
    pages.push(reply.records);
  }
  return pages;
}

export function times<T>(count: number, run: (index: number) => Promise<T>): Promise<T[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}
