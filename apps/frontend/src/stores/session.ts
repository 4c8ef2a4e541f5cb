import { dayOf, type Day } from '@desktide/shared/rules/days';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteAccount, endSession } from '../api/auth';
import { createApi } from '../api/client';
import { openDatabase } from '../db/database';
import { failureCode, type FailureCode } from '../platform/failure';
import type { Services } from '../platform/services';
import type { Appearance } from './appearance';
import type { Account } from './base';
import { createJournal, type Journal } from './journal';
import type { Unsent } from './sync';

const KEY = 'desktide.session';

export interface SignedIn extends Account {
  token: string;
}

export type SessionState =
  | { status: 'starting' }
  | { status: 'signedOut'; reason: FailureCode | null }
  | { status: 'failed'; reason: FailureCode }
  | { status: 'open'; journal: Journal };

export interface Session {
  state: StoreApi<SessionState>;
  /** Opens the journal of whoever is signed in, with no network. Call it again to retry. */
  start(): Promise<void>;
  begin(signedIn: SignedIn): Promise<void>;
  /** Sends what it can, then asks. A journal with anything unsent waits here for the same account. */
  signOut(confirm: (unsent: Unsent | null) => Promise<boolean>): Promise<void>;
  deleteAccount(): Promise<void>;
}

function fileOf({ userId }: Account): string {
  return `journal-${userId}.db`;
}

function prefetchToday({ prefetchCache, entries, insights, topics }: Journal, today: Day): Promise<void> {
  return prefetchCache.prefetchQueries([
    entries.between(today, today),
    entries.latestReflections,
    insights.streak(today),
    topics.all,
  ]);
}

export function createSession(services: Services, appearance: Appearance): Session {
  const { vault, databases } = services;
  const state = createStore<SessionState>(() => ({ status: 'starting' }));
  const become = (next: SessionState): void => state.setState(next, true);
  const inTurn = pLimit(1);
  let api = createApi(services);

  function openJournal(): Journal | null {
    const current = state.getState();
    return current.status === 'open' ? current.journal : null;
  }

  function end({ wipe, reason }: { wipe: boolean; reason: FailureCode | null }): Promise<void> {
    return inTurn(async () => {
      const journal = openJournal();
      if (!journal) return;
      become({ status: 'starting' });
      try {
        await journal.close();
        if (wipe) await databases.remove(fileOf(journal.account));
        await vault.remove(KEY);
        if (wipe) await services.openFileStore(journal.account.userId).removeAll();
      } finally {
        become({ status: 'signedOut', reason });
      }
    });
  }

  async function open({ token, ...account }: SignedIn): Promise<void> {
    const database = await openDatabase(databases, fileOf(account));
    api = createApi(services, {
      token,
      onRefused(reason) {
        if (openJournal() === journal) void end({ wipe: reason === 'account_deleted', reason });
      },
    });
    const journal = createJournal({ services, appearance, account, database, api });
    await prefetchToday(journal, dayOf(services.now()));
    become({ status: 'open', journal });
  }

  const session: Session = {
    state,
    start: () =>
      inTurn(async () => {
        if (openJournal()) return;
        try {
          const [stored] = await Promise.all([vault.get(KEY), appearance.load()]);
          if (stored) await open(JSON.parse(stored) as SignedIn);
          else become({ status: 'signedOut', reason: null });
        } catch (error) {
          become({ status: 'failed', reason: failureCode(error) });
        }
      }),
    async begin(signedIn) {
      await inTurn(() => vault.set(KEY, JSON.stringify(signedIn)));
      await session.start();
    },
    async signOut(confirm) {
      const sync = openJournal()?.sync;
      if (!sync) return;
      await sync.flush();
      // A 401 during the flush has already ended the session and closed the database.
      if (!openJournal()) return;
      if (!(await confirm(await sync.unsent()))) return;
      await end({ wipe: (await sync.unsent()) === null, reason: null });
      // Offline, the token is only forgotten, and lapses on the server from disuse.
      endSession(api).catch(() => {});
    },
    async deleteAccount() {
      await deleteAccount(api);
      await end({ wipe: true, reason: 'account_deleted' });
    },
  };
  return session;
}
