import type { Base, Query } from './base';

/** Gives a query's result now and after each change to its subjects, until the returned stop is called. */
export type Watcher = <T>(
  query: Query<T>,
  onResult: (result: T) => void,
  onError: (error: unknown) => void,
) => () => void;

export function createWatcher({ changes, closing }: Base): Watcher {
  return (query, onResult, onError) => {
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
      if (query.subjects.some((subject) => subjects.includes(subject))) void refresh();
    });
    void refresh();
    return () => {
      stopped = true;
      unsubscribe();
    };
  };
}
