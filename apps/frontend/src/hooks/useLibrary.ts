import { isItemLocked, type LocalizedItem } from '@desktide/shared/rules/library';
import type { LibraryItem } from '@desktide/shared/schemas/library';
import { useEffect, useEffectEvent } from 'react';
import { useAction, type Action } from './useAction';
import { useJournal } from './useApp';
import { useLanguage } from './useFormats';
import { useIsPremium, useRequirePremium } from './usePremium';
import { useQuery } from './useQuery';
import { useOnline } from './useWatched';

/** The cached catalogue: undefined while it is being read, null if it has never been fetched. */
export function useLibraryItems(): LocalizedItem[] | null | undefined {
  return useQuery(useJournal().library.queryItems(useLanguage()));
}

/** Refreshes the cached catalogue on mount and on reconnect. */
export function useLibraryRefresh(): Action<[]> {
  const isOnline = useOnline();
  const refresh = useAction(useJournal().library.refresh);
  const startRefresh = useEffectEvent(() => refresh.run());
  useEffect(() => {
    if (isOnline) startRefresh();
  }, [isOnline]);
  return refresh;
}

interface ItemAccess {
  isLocked: boolean;
  /** Runs `action` at once, or after a purchase on the Paywall if the item is locked. */
  requireAccess(action: () => void): void;
}

export function useItemAccess(item: LibraryItem): ItemAccess {
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  return {
    isLocked: isItemLocked(item, isPremium),
    requireAccess: (action) => (item.premium ? requirePremium(action) : action()),
  };
}
