import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi } from '../api/client';
import { openDatabase } from '../db/database';
import { failureCode, type FailureCode } from '../platform/failure';
import type { Services } from '../platform/services';
import type { Appearance } from './appearance';
import type { Account } from './base';
import { createJournal, type Journal } from './journal';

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
  /** A journal that is not wiped waits on the device for the same account. */
  end(how: { wipe: boolean; reason?: FailureCode }): Promise<void>;
}

function fileOf({ userId }: Account): string {
  return `journal-${userId}.db`;
}

export function createSession(services: Services, appearance: Appearance): Session {
  const { vault, databases } = services;
  const state = createStore<SessionState>(() => ({ status: 'starting' }));
  const become = (next: SessionState): void => state.setState(next, true);
  const inTurn = pLimit(1);

  function openJournal(): Journal | null {
    const current = state.getState();
    return current.status === 'open' ? current.journal : null;
  }

  async function open({ token, ...account }: SignedIn): Promise<void> {
    const database = await openDatabase(databases, fileOf(account));
    const api = createApi(services, {
      token,
      onRefused(reason) {
        if (openJournal() === journal) void session.end({ wipe: reason === 'account_deleted', reason });
      },
    });
    const journal = createJournal({ services, appearance, account, database, api });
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
    end: ({ wipe, reason }) =>
      inTurn(async () => {
        const journal = openJournal();
        if (!journal) return;
        become({ status: 'starting' });
        try {
          await journal.close();
          if (wipe) await databases.remove(fileOf(journal.account));
          await vault.remove(KEY);
          services.sharing.tidy();
        } finally {
          become({ status: 'signedOut', reason: reason ?? null });
        }
      }),
  };
  return session;
}
