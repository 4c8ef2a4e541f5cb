import { createContext, use } from 'react';
import type { App } from '../stores/app';
import type { Journal } from '../stores/journal';

export const AppContext = createContext<App | null>(null);
export const JournalContext = createContext<Journal | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs AppContext');
  return app;
}

/** For screens that are shown only while someone is signed in. */
export function useJournal(): Journal {
  const journal = use(JournalContext);
  if (!journal) throw new Error('useJournal needs an open journal');
  return journal;
}
