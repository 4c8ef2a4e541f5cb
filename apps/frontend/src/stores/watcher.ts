import type { Base, Query } from './base';

const HIDDEN_REFRESH_DELAY_MS = 300;

/** Gives a query's result now and after each change to its subjects, until the returned stop is called. */
export type Watcher = <T>(
  query: Query<T>,
  onResult: (result: T) => void,
  onError: (error: unknown) => void,
  /** While it returns true, a change is read after `HIDDEN_REFRESH_DELAY_MS`, so that visible queries go first. */
  isHidden?: () => boolean,
) => () => void;

export function createWatcher({ changes, closing }: Base): Watcher {
  return (query, onResult, onError, isHidden) => {
    let stopped = false;
    let reading = false;
    let stale = false;
    const wanted = (): boolean => !stopped && !closing.aborted;

    // However many changes arrive during a read, one more read follows it.
    async function refresh(): Promise<void> {
      stale = true;
      if (reading) return;
      reading = true;
      try {
        while (stale && wanted()) {
          stale = false;
          const result = await query.read();
          if (wanted()) onResult(result);
        }
      } catch (error) {
        if (wanted()) onError(error);
      } finally {
        reading = false;
      }
    }

    const unsubscribe = changes.subscribe(({ subjects }) => {
      if (!query.subjects.some((subject) => subjects.includes(subject))) return;
      if (isHidden?.()) setTimeout(refresh, HIDDEN_REFRESH_DELAY_MS);
      else void refresh();
    });
    void refresh();
    return () => {
      stopped = true;
      unsubscribe();
    };
  };
}
