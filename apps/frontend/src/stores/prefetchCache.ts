import type { Base, Query } from './base';

/** Query results that are read before their screen mounts, so that its first render is complete. */
export interface PrefetchCache {
  /** Never rejects: the screen's own read reports a failure. */
  prefetchQueries(queries: Query<unknown>[]): Promise<void>;
  /** Undefined if `query` was not prefetched, or if anything has changed since. */
  getResult<T>(query: Query<T>): T | undefined;
}

export function createPrefetchCache({ changes }: Base): PrefetchCache {
  let resultsByKey = new Map<string, unknown>();
  changes.subscribe(() => (resultsByKey = new Map()));
  return {
    async prefetchQueries(queries) {
      // A change during the reads replaces `resultsByKey`, which discards these results.
      const results = resultsByKey;
      await Promise.allSettled(queries.map(async (query) => results.set(query.key, await query.read())));
    },
    getResult: <T>(query: Query<T>) => resultsByKey.get(query.key) as T | undefined,
  };
}
