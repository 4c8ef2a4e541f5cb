import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal/es6';
import { use, useEffect, useEffectEvent, useState } from 'react';
import type { Query } from '../stores/base';
import { useJournal } from './useApp';

/**
 * A query's result, kept up to date. It is undefined until the first read, and when the key changes the
 * old result stays until the new one arrives. A read that fails goes to the error boundary.
 */
export function useQuery<T>(query: Query<T>): T | undefined {
  const { watch, prefetchCache } = useJournal();
  const [state, setState] = useState<{ result?: T; error?: unknown }>({
    result: prefetchCache.getResult(query),
  });
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);

  function isInUnselectedTab(): boolean {
    const navigator = navigation?.getState();
    return navigator?.type === 'tab' && navigator.routes[navigator.index]?.key !== route?.key;
  }

  const start = useEffectEvent(() =>
    watch(
      query,
      // An equal result keeps the previous state, which skips a render.
      (result) => setState((previous) => (isDeepEqual(previous, { result }) ? previous : { result })),
      (error) => setState({ error }),
      isInUnselectedTab,
    ),
  );
  useEffect(() => start(), [query.key]);

  if (state.error) throw state.error;
  return state.result;
}

/** What a form starts from: read once, so that later changes never rewrite what is being typed. */
export function useOnce<T>(read: () => Promise<T>): T | undefined {
  return useQuery({ key: 'once', subjects: [], read });
}
