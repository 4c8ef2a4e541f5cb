import type { Day } from '@desktide/shared/rules/days';
import { useSyncExternalStore } from 'react';
import type { Watched } from '../platform/services';
import { useApp } from './useApp';

export function useWatched<T>({ subscribe, get }: Watched<T>): T {
  return useSyncExternalStore(subscribe, get);
}

export function useToday(): Day {
  return useWatched(useApp().clock.today);
}

export function useOnline(): boolean {
  return useWatched(useApp().services.online);
}
