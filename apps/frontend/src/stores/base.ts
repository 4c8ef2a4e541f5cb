import type { Api } from '../api/client';
import type { Changes } from '../db/changes';
import type { Database } from '../db/database';
import type { Records } from '../db/records';
import type { Services } from '../platform/services';
import type { Appearance } from './appearance';

export interface Account {
  userId: string;
  email: string | null;
  /** At sign-in it had not been through onboarding, on any device. */
  isNew: boolean;
}

/** What every store of an open journal is built from. */
export interface Base {
  services: Services;
  appearance: Appearance;
  account: Account;
  database: Database;
  records: Records;
  changes: Changes;
  api: Api;
  /** Aborts when the journal closes. */
  closing: AbortSignal;
}

/** Something a screen reads with `useQuery`, and reads again whenever one of its subjects changes. */
export interface Query<T> {
  /** Names the query and its arguments. */
  key: string;
  subjects: readonly string[];
  read(): Promise<T>;
}
