import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Databases } from '../databases';
import { Failure } from '../failure';

/** Long enough for a page that is being reloaded to let go. */
const CLAIM_MS = 2000;

/** Only one tab can hold SQLite's files, and one that tries and fails cannot try again. So it asks first. */
function claimStorage(): Promise<boolean> {
  return new Promise((answer) => {
    navigator.locks
      .request('desktide.journal', { signal: AbortSignal.timeout(CLAIM_MS) }, () => {
        answer(true);
        return new Promise<never>(() => {});
      })
      .catch(() => answer(false));
  });
}

export function browserDatabases(): Databases {
  let claimed = false;
  return {
    async open(name) {
      claimed ||= await claimStorage();
      if (!claimed) throw new Failure('journal_in_use');
      return openDatabaseAsync(name);
    },
    remove: deleteDatabaseAsync,
  };
}
