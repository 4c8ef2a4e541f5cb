import type { SyncReply } from '@desktide/shared/schemas/sync';
import type { Context } from '../../core/context';
import type { Account } from '../../models/users';
import { readChanges, readCopies, storeLater } from './queries';
import { screen } from './screen';

/** The last change that a cursor has seen, or null when this database did not issue it. */
function positionOf(cursor: string, account: Account): number | null {
  const [, epoch, seq] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  return epoch === account.syncEpoch && Number(seq) <= account.lastSeq ? Number(seq) : null;
}

/** One round: stores what a device pushed, and answers with what it lacks. */
export async function sync(
  { db }: Context,
  account: Account,
  request: { cursor: string | null; records: { id: string }[] },
): Promise<SyncReply> {
  const { accepted, rejected } = screen(request.records);
  if (accepted.length > 0) await storeLater(db, account.id, accepted);

  const position = request.cursor === null ? 0 : positionOf(request.cursor, account);
  const changes = await readChanges(db, account.id, position ?? 0);
  const last = changes.at(-1);

  // The server's copy tells the device whether its version won, lost or tied.
  const inPage = new Set(changes.map(({ record }) => record.id));
  const unanswered = accepted.map(({ id }) => id).filter((id) => !inPage.has(id));
  const copies = unanswered.length > 0 ? await readCopies(db, account.id, unanswered) : [];

  return {
    cursor: `${account.syncEpoch}.${last?.seq ?? position ?? 0}`,
    hasMore: last?.more ?? false,
    records: [...changes, ...copies].map(({ record }) => record),
    rejected,
    ...(position === null && { reset: true }),
  };
}
